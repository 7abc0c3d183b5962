import type { WordInSentence } from '@glosa/core/book';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/sheet';
import { useGloss } from '@/hooks/use-gloss';
import { wordAlone } from '@/services/translations/term';

import { ExpressionLink } from './expression-link';
import { MissingWord } from './missing-word';
import { WordCard } from './word-card';

type WordCardSheetProps = { bookId: string; word: WordInSentence; onClose(): void };

export function WordCardSheet({ bookId, word: tapped, onClose }: WordCardSheetProps) {
  const { t } = useTranslation('lookup');
  const [alone, setAlone] = useState(false);
  const word = alone ? wordAlone(tapped) : tapped;
  const { gloss, retry } = useGloss(bookId, word);
  const link = <ExpressionLink word={tapped} alone={alone} onPress={() => setAlone(!alone)} />;

  return (
    <Sheet undimmed label={t('card.title')} onClose={onClose}>
      {gloss?.kind === 'found' ? (
        <WordCard key={String(alone)} bookId={bookId} word={word} gloss={gloss} link={link} />
      ) : (
        <>
          <MissingWord word={word} reason={gloss?.kind} onRetry={retry} />
          {link}
        </>
      )}
    </Sheet>
  );
}
