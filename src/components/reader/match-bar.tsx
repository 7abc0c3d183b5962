import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Fill } from '@/components/ui/row';
import type { ReaderActions } from '@/hooks/reader/use-reader-actions';
import { useSearchResults } from '@/hooks/reader/use-search-results';
import { useBackButton } from '@/hooks/use-back-button';
import type { BookSearch } from '@/services/search/book-search';

import { BAR_TEXT_PROPS } from './dimensions';
import { TextLink } from './text-link';

type MatchBarProps = { search: BookSearch; actions: ReaderActions };

/** Steps through search matches on the page, in place of the header's title and buttons. */
export function MatchBar({ search, actions }: MatchBarProps) {
  const { t } = useTranslation('reader', { keyPrefix: 'search' });
  const { query, matches, selectedIndex } = useSearchResults(search);
  const previous = matches[selectedIndex - 1];
  const next = matches[selectedIndex + 1];
  const endSearch = () => search.selectedMatch.set(null);
  useBackButton(endSearch);
  return (
    <>
      <Fill>
        <TextLink icon="magnify" label={query} onPress={() => actions.open({ name: 'search' })} />
      </Fill>
      <IconButton
        icon="chevron-left"
        label={t('previous')}
        disabled={!previous}
        onPress={() => previous && actions.showMatch(previous)}
      />
      <AppText aria-live="polite" variant="caption" color="textSecondary" {...BAR_TEXT_PROPS}>
        {t('position', { number: selectedIndex + 1, total: matches.length })}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t('next')}
        disabled={!next}
        onPress={() => next && actions.showMatch(next)}
      />
      <IconButton icon="close" color="textSecondary" label={t('end')} onPress={endSearch} />
    </>
  );
}
