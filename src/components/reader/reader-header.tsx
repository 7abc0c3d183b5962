import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Space } from '@/constants/theme';
import type { ReaderActions } from '@/hooks/reader/use-reader-actions';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useStore, useStoreSelector } from '@/hooks/use-store';
import type { ReadingState } from '@/services/reading/page-display';
import type { Reading } from '@/services/reading/reading';

import { BAR_TEXT_PROPS, HEADER_HEIGHT } from './dimensions';
import { MatchBar } from './match-bar';

/** A longer title would leave the chapter no room. */
const MAX_TITLE_CHARS = 20;

function runningTitle({ view }: ReadingState): string | null {
  if (!view) return null;
  const { title, chapters } = view.book.outline;
  const chapter = chapters.length > 1 && chapters[view.page.chapter]?.title;
  if (!chapter || chapter === title) return title;
  const cut = title.length > MAX_TITLE_CHARS ? title.lastIndexOf(' ', MAX_TITLE_CHARS) : -1;
  return `${cut === -1 ? title : `${title.slice(0, cut)}…`} · ${chapter}`;
}

type ReaderHeaderProps = { reading: Reading; actions: ReaderActions };

export function ReaderHeader({ reading: { session, search }, actions }: ReaderHeaderProps) {
  const { t } = useTranslation(['reader', 'common']);
  const navigation = useRootNavigation();
  const title = useStoreSelector(session.state, runningTitle);
  const selection = useStore(search.selection);
  return (
    <Row style={styles.header}>
      <IconButton
        icon="arrow-left"
        color="textSecondary"
        label={t('common:back')}
        onPress={() => navigation.goBack()}
      />
      {selection && (
        <MatchBar
          selection={selection}
          actions={actions}
          onClose={() => search.selection.set(null)}
        />
      )}
      {title !== null && !selection && (
        <>
          <AppText
            role="heading"
            variant="caption"
            color="textSecondary"
            style={styles.title}
            {...BAR_TEXT_PROPS}>
            {title}
          </AppText>
          <IconButton
            icon="magnify"
            color="textSecondary"
            label={t('search.title')}
            onPress={() => actions.open({ name: 'search' })}
          />
          <IconButton
            icon="format-list-bulleted"
            color="textSecondary"
            label={t('contents.title')}
            onPress={() => actions.open({ name: 'contents' })}
          />
          <IconButton
            icon="format-letter-case"
            color="textSecondary"
            label={t('appearance.title')}
            onPress={() => actions.open({ name: 'appearance' })}
          />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { height: HEADER_HEIGHT, gap: 0, paddingHorizontal: Space.sm },
  title: { flex: 1 },
});
