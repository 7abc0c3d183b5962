import type { WordInSentence } from '@glosa/core/book';
import { useState } from 'react';

import { termOf, wordsOfLine } from '@/services/translations/term';
import type { Gloss } from '@/types/gloss';

import { useLoaded } from './use-loaded';
import { useAccount } from './use-services';

/** `gloss` is undefined while the line is being looked up. */
export type LineWord = { word: WordInSentence; surface: string; gloss: Gloss | undefined };

/** A sentence word by word, with the held word picked until the reader picks another. */
export function useWordLine(bookId: string, held: WordInSentence) {
  const { translations } = useAccount();
  const [pickedToken, pick] = useState(held.token);
  const line = wordsOfLine(held);
  const { value: glosses, reload } = useLoaded(`${bookId}/${held.sentence.id}/${held.token}`, () =>
    translations.glossAll(bookId, line),
  );
  const words = line.map((word, index): LineWord => ({
    word,
    surface: termOf(word).surface,
    gloss: glosses?.[index],
  }));
  return {
    words,
    picked: words.find(({ word }) => word.token === pickedToken),
    pick,
    retry: reload,
  };
}
