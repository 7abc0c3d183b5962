import { placeOf, type Sentence, type WordInSentence } from '@glosa/core/book';
import type { SavedWord } from '@glosa/core/words';

import type { Gloss } from '@/types/gloss';

import { termOf } from '../translations/term';
import type { Span } from '../tutor/places';

/** A word is learned once its review interval reaches this many days. */
const LEARNED_INTERVAL_DAYS = 21;

type SavedWords = ReadonlyMap<string, SavedWord>;

/** Returns, in reading order, the span of each token of a saved word that is not yet learned. */
export function findUnlearnedSpans(sentences: Sentence[], savedWords: SavedWords): Span[] {
  function isUnlearned({ lemma }: { lemma: string }): boolean {
    const saved = savedWords.get(lemma);
    return saved !== undefined && saved.intervalDays < LEARNED_INTERVAL_DAYS;
  }

  return sentences.flatMap((sentence) => {
    const position = placeOf(sentence);
    const expressionTokens = sentence.expressions
      .filter(isUnlearned)
      .flatMap(({ tokens }) => tokens);
    return sentence.tokens
      .filter((token, index) => isUnlearned(token) || expressionTokens.includes(index))
      .map(({ start, end }) => ({ start: position + start, end: position + end }));
  });
}

/** Returns the saved translation when the user edited it or `gloss` is unavailable offline. */
export function findSavedTranslation(
  word: WordInSentence,
  gloss: Gloss | null,
  savedWords: SavedWords,
): string | null {
  const { lemma, pos } = termOf(word).analysis;
  const saved = savedWords.get(lemma);
  if (!saved?.translation) return null;
  // The noun "sobre" (envelope) shares its lemma with the preposition, but not its translation.
  if (saved.pos !== pos) return null;
  return saved.translationEdited || gloss?.kind === 'offline' ? saved.translation : null;
}
