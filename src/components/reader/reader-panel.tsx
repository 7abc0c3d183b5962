import { SentenceSheet } from '@/components/lookup/sentence-sheet';
import { WordCardSheet } from '@/components/lookup/word-card-sheet';
import { ChapterWordsSheet } from '@/components/tutor/chapter-words-sheet';
import type { Panel, ReaderActions } from '@/hooks/reader/use-reader-actions';
import { useStoreSelector } from '@/hooks/use-store';
import type { ReadingSession } from '@/services/reading/session';

import { AppearanceSheet } from './appearance-sheet';
import { ContentsSheet } from './contents-sheet';
import { ProgressPanel } from './progress-panel';
import { SentenceMenu } from './sentence-menu';

type ReaderPanelProps = { panel: Panel; session: ReadingSession; actions: ReaderActions };

export function ReaderPanel({ panel, session, actions }: ReaderPanelProps) {
  const view = useStoreSelector(session.state, (state) => state.view);
  if (!view) return null;
  const lookup = { bookId: session.bookId, onClose: actions.close };

  function chooseChapter(place: number) {
    actions.close();
    actions.jumpTo(place);
  }

  switch (panel.name) {
    case 'contents':
      return <ContentsSheet view={view} onChoose={chooseChapter} onClose={actions.close} />;
    case 'appearance':
      return <AppearanceSheet overPage onClose={actions.close} />;
    case 'progress':
      return <ProgressPanel view={view} actions={actions} />;
    case 'key-words':
    case 'look-ups':
      return <ChapterWordsSheet list={panel.name} view={view} onClose={actions.close} />;
    case 'word-card':
      return <WordCardSheet word={panel.word} {...lookup} />;
    case 'translation':
      return (
        <SentenceSheet word={panel.word} before={panel.before} after={panel.after} {...lookup} />
      );
    case 'sentence-menu':
      return <SentenceMenu sentence={panel.word.sentence} actions={actions} />;
    case 'held':
      return null;
  }
}
