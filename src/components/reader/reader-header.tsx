import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Space } from '@/constants/theme';
import type { ReaderActions } from '@/hooks/reader/use-reader-actions';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useStore, useStoreSelector } from '@/hooks/use-store';
import type { Reading } from '@/services/reading/reading';

import { HEADER_HEIGHT } from './dimensions';
import { MatchBar } from './match-bar';
import { RunningTitle } from './running-title';

type ReaderHeaderProps = { reading: Reading; actions: ReaderActions };

export function ReaderHeader({ reading: { session, search }, actions }: ReaderHeaderProps) {
  const { t } = useTranslation(['reader', 'common']);
  const navigation = useRootNavigation();
  const isLoaded = useStoreSelector(session.state, ({ view }) => view !== null);
  const showsMatch = useStore(search.selectedMatch) !== null;
  return (
    <Row style={styles.header}>
      <IconButton
        icon="arrow-left"
        color="textSecondary"
        label={t('common:back')}
        onPress={() => navigation.goBack()}
      />
      {showsMatch && <MatchBar search={search} actions={actions} />}
      {isLoaded && !showsMatch && (
        <>
          <RunningTitle session={session} />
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
});
