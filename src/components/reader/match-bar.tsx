import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Fill } from '@/components/ui/row';
import type { ReaderActions } from '@/hooks/reader/use-reader-actions';
import { useBackButton } from '@/hooks/use-back-button';
import type { SearchSelection } from '@/services/search/book-search';

import { BAR_TEXT_PROPS } from './dimensions';
import { TextLink } from './text-link';

type MatchBarProps = { selection: SearchSelection; actions: ReaderActions; onClose(): void };

/** Steps through search matches on the page, in place of the header's title and buttons. */
export function MatchBar({ selection, actions, onClose }: MatchBarProps) {
  const { t } = useTranslation('reader', { keyPrefix: 'search' });
  const { query, matches, index } = selection;
  useBackButton(onClose);
  return (
    <>
      <Fill>
        <TextLink icon="magnify" label={query} onPress={() => actions.open({ name: 'search' })} />
      </Fill>
      <IconButton
        icon="chevron-left"
        label={t('previous')}
        disabled={index === 0}
        onPress={() => actions.showMatch({ ...selection, index: index - 1 })}
      />
      <AppText aria-live="polite" variant="caption" color="textSecondary" {...BAR_TEXT_PROPS}>
        {t('position', { number: index + 1, total: matches.length })}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t('next')}
        disabled={index === matches.length - 1}
        onPress={() => actions.showMatch({ ...selection, index: index + 1 })}
      />
      <IconButton icon="close" color="textSecondary" label={t('end')} onPress={onClose} />
    </>
  );
}
