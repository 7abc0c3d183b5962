import { detectVariety } from '@glosa/server/spanish/text/variety';

import { isRightBubble, isRightTap, readLabels } from '../support/bubbles';
import { tapAt } from '../support/spanish';
import { findOccurrence } from './words-catalog';

/** Each row has a word, its accepted lemmas, its accepted English and a sentence. */
export async function scoreHardTaps(spanish, file) {
  return (await readLabels(file)).map(([word, lemmas, english, sentence]) => {
    const { start } = findOccurrence([sentence], word, 1);
    return isRightTap(tapAt(spanish, sentence, start), lemmas, english);
  });
}

/** Each row has a book's id, a word, which occurrence of it is meant and its accepted English. */
export async function scoreCatalogTaps(spanish, catalog, file) {
  return (await readLabels(file)).map(([bookId, word, occurrence, english]) => {
    const { paragraph, start } = findOccurrence(catalog.get(bookId), word, Number(occurrence));
    const variety = detectVariety(catalog.get(bookId));
    const analyze = (text) => spanish.analyze(text, variety);
    const { bubble } = tapAt({ ...spanish, analyze }, paragraph, start);
    return {
      isRight: isRightBubble(bubble, english),
      isFirstMeaningRight: isRightBubble(bubble && bubble.split(', ')[0], english),
      description: `${word} (${bookId}): "${bubble}", expected ${english}`,
    };
  });
}
