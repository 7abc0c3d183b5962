import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { BookFinished } from '@/components/tutor/book-finished';
import { FocusLayer } from '@/components/ui/focus-layer';
import { Fill } from '@/components/ui/row';
import { LoadingState } from '@/components/ui/states';
import { useNarrationLifecycle } from '@/hooks/reader/use-narration-lifecycle';
import { usePageFormat } from '@/hooks/reader/use-page-format';
import { usePageKeys } from '@/hooks/reader/use-page-keys';
import { useReaderActions } from '@/hooks/reader/use-reader-actions';
import { useReading } from '@/hooks/reader/use-reading';
import { useScreenReader } from '@/hooks/reader/use-screen-reader';
import { usePalette } from '@/hooks/use-palette';
import { useStore, useStoreSelector } from '@/hooks/use-store';
import type { RootParams } from '@/types/navigation';

import { PageSurface } from './page-surface';
import { ReaderFooter } from './reader-footer';
import { ReaderHeader } from './reader-header';
import { ReaderPanel } from './reader-panel';
import { ProblemState } from './reader-states';
import { ReadingHint } from './reading-hint';
import { SpokenPage } from './spoken-page';
import { WordBubble } from './word-bubble';

/** Each part watches its own store, so neither a tap nor a page turn renders this again. */
export function BookReader(params: RootParams['Reader']) {
  const reading = useReading(params);
  const { session } = reading;
  const { panel, actions } = useReaderActions(reading);
  const isLoaded = useStoreSelector(session.state, ({ view }) => view !== null);
  const finalView = useStoreSelector(session.state, ({ view, finished }) =>
    finished ? view : null,
  );
  const problem = useStoreSelector(session.state, (state) => state.problem);
  const isListening = useStore(reading.narrator.active);
  const measurePage = usePageFormat(session);
  const hasScreenReader = useScreenReader();
  const palette = usePalette();
  usePageKeys(actions, panel === null || panel.name === 'progress');
  useNarrationLifecycle(reading.narrator);

  const showsPage = isLoaded && !finalView;
  const isSearching = panel?.name === 'search';
  const openPanel = panel && <ReaderPanel panel={panel} reading={reading} actions={actions} />;
  return (
    <Fill style={{ backgroundColor: palette.page }}>
      <SafeAreaView style={styles.screen}>
        <FocusLayer covered={isSearching} style={styles.screen}>
          <ReaderHeader reading={reading} actions={actions} />
          <Fill onLayout={measurePage}>
            {!isLoaded && !problem && <LoadingState />}
            {problem && <ProblemState problem={problem} onRetry={session.retry} />}
            {showsPage && <PageSurface reading={reading} panel={panel} actions={actions} />}
            {showsPage && hasScreenReader && <SpokenPage reading={reading} actions={actions} />}
            {finalView && (
              <BookFinished
                view={finalView}
                onShowLookUps={() => actions.open({ name: 'look-ups' })}
                onTurnBack={() => actions.turn(-1)}
              />
            )}
          </Fill>
          <ReaderFooter reading={reading} actions={actions} />
          {showsPage && !panel && !isListening && <ReadingHint />}
          <WordBubble
            reading={reading}
            onPress={(word) => actions.open({ name: 'word-card', word })}
          />
          {!isSearching && openPanel}
        </FocusLayer>
      </SafeAreaView>
      {isSearching && openPanel}
    </Fill>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
