import { SentenceSheet } from '@/components/lookup/sentence-sheet';
import { WordCardSheet } from '@/components/lookup/word-card-sheet';
import { ChapterWordsSheet } from '@/components/tutor/chapter-words-sheet';
import type { Panel, ReaderActions } from '@/hooks/reader/use-reader-actions';
import { useStoreSelector } from '@/hooks/use-store';
import type { Reading } from '@/services/reading/reading';

import { AppearanceSheet } from './appearance-sheet';
import { ContentsSheet } from './contents-sheet';
import { ProgressPanel } from './progress-panel';
import { SearchPanel } from './search-panel';
import { SentenceMenu } from './sentence-menu';
import { SpeedPanel } from './speed-panel';

type ReaderPanelProps = { panel: Panel; reading: Reading; actions: ReaderActions };

export function ReaderPanel({ panel, reading: { session, search }, actions }: ReaderPanelProps) {
  const view = useStoreSelector(session.state, (state) => state.view);
  if (!view) return null;
  const lookup = { bookId: session.bookId, onClose: actions.close };

  switch (panel.name) {
    case 'contents':
      return <ContentsSheet view={view} actions={actions} />;
    case 'appearance':
      return <AppearanceSheet overPage onClose={actions.close} />;
    case 'progress':
      return <ProgressPanel view={view} actions={actions} />;
    case 'search':
      return <SearchPanel search={search} outline={view.book.outline} actions={actions} />;
    case 'speed':
      return <SpeedPanel onClose={actions.close} />;
    case 'key-words':
    case 'look-ups':
      return <ChapterWordsSheet list={panel.name} view={view} onClose={actions.close} />;
    case 'word-card':
      return <WordCardSheet word={panel.word} {...lookup} />;
    case 'translation':
      return <SentenceSheet word={panel.word} before={panel.before} {...lookup} />;
    case 'sentence-menu':
      return <SentenceMenu sentence={panel.word.sentence} actions={actions} />;
    case 'held':
      return null;
  }
}
