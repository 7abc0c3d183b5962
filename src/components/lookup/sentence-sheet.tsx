import type { WordInSentence } from '@glosa/core/book';
import { FREE_SENTENCES_PER_DAY } from '@glosa/core/limits';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Fill, Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useSentenceTranslation } from '@/hooks/use-sentence-translation';
import { useWordLine } from '@/hooks/use-word-line';

import { SaveContext } from './save-context';
import { SentenceTranslation } from './sentence-translation';
import { SpeakButton } from './speak-button';
import { WordLine } from './word-line';

/** Leaves the top of the page uncovered, where the Reader shows the held sentence. */
const MAX_HEIGHT_SHARE = 0.64;

type SentenceSheetProps = {
  bookId: string;
  /** The word that was held. */
  word: WordInSentence;
  /** The text before the sentence. */
  before?: string;
  onClose(): void;
};

export function SentenceSheet({ bookId, word, before, onClose }: SentenceSheetProps) {
  const { t } = useTranslation('lookup');
  const { sentence } = word;
  const { outcome, retry, upgrade } = useSentenceTranslation({ bookId, sentence, before });
  const line = useWordLine(bookId, word);

  function retryAll() {
    retry();
    line.retry();
  }

  return (
    <Sheet undimmed maxHeightShare={MAX_HEIGHT_SHARE} label={t('sentence.title')} onClose={onClose}>
      <Row>
        <Fill>
          <AppText role="heading" variant="small" color="textSecondary">
            {t(outcome?.kind === 'translated' ? 'sentence.machineHeading' : 'sentence.heading')}
          </AppText>
        </Fill>
        <SpeakButton text={sentence.text} />
      </Row>
      <SentenceTranslation outcome={outcome} onRetry={retryAll} onUpgrade={upgrade} />
      <WordLine words={line.words} picked={line.picked} onPick={line.pick} />
      {line.picked && <SaveContext bookId={bookId} picked={line.picked} />}
      {outcome?.kind === 'translated' && outcome.left !== null && (
        <AppText variant="small" color="textSecondary" centered>
          {t('sentence.left', { left: outcome.left, limit: FREE_SENTENCES_PER_DAY })}
        </AppText>
      )}
    </Sheet>
  );
}
