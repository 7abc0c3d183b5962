import { normalizeWord } from '@glosa/core/text';

import type { AnalyzedSentence, Spanish } from './types';

/** What the app shows above a tapped word, found as the app finds it: among the readings. */
export function bubbleText(
  spanish: Spanish,
  sentence: AnalyzedSentence,
  token: number,
): string | null {
  const expression = sentence.expressions.find(({ tokens }) => tokens.includes(token));
  const analysis = expression ?? sentence.tokens[token];
  if (!analysis?.sense) return null;
  const written = (expression?.tokens ?? [token]).map((index) => sentence.tokens[index]?.surface);
  const reading = spanish
    .readings(normalizeWord(written.join(' ')))
    .find(
      ({ lemma, pos, form }) =>
        lemma === analysis.lemma && pos === analysis.pos && form === analysis.form,
    );
  return reading?.senses.find(({ id }) => id === analysis.sense)?.gloss ?? null;
}
