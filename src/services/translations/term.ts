import { expressionAt, type Analysis, type Token, type WordInSentence } from '@glosa/core/book';
import { normalizeWord } from '@glosa/core/text';
import { clipSentence, MAX_WORD_CHARS } from '@glosa/core/translate-api';
import { toWordAnswer, type Reading } from '@glosa/core/translation';

import type { Gloss } from '@/types/gloss';

/** What a tap looks up: the word, or the whole expression that it is part of. */
export type Term = { key: string; surface: string; tokens: Token[]; analysis: Analysis };

const UNANALYSED: Analysis = { lemma: '', pos: 'unknown', form: '', sense: null, band: null };

export function termOf(word: WordInSentence): Term {
  const expression = expressionAt(word);
  const indexes = expression?.tokens ?? [word.token];
  const tokens = indexes.flatMap((index) => word.sentence.tokens[index] ?? []);
  const surface = tokens.map((token) => token.surface).join(' ');
  const analysis = expression ?? tokens[0] ?? UNANALYSED;
  return { key: normalizeWord(surface), surface, tokens, analysis };
}

/** The same word, to be looked up without its expression. */
export function wordAlone({ sentence, token }: WordInSentence): WordInSentence {
  return { sentence: { ...sentence, expressions: [] }, token };
}

/** One word for each term of a sentence's translated part, and the held word wherever it is. */
export function wordsOfLine(held: WordInSentence): WordInSentence[] {
  const { sentence } = held;
  const limit = clipSentence(sentence.text).length;
  return sentence.tokens.flatMap(({ end }, token) => {
    if (token === held.token) return held;
    if (end > limit) return [];
    const group = expressionAt({ sentence, token })?.tokens ?? [token];
    return group[0] === token && !group.includes(held.token) ? { sentence, token } : [];
  });
}

/** A name or an unknown word needs no look-up. */
export function glossFromToken({ key, analysis }: Term): Gloss | undefined {
  if (analysis.sense !== null && key !== '' && key.length <= MAX_WORD_CHARS) return undefined;
  return { kind: analysis.pos === 'name' ? 'name' : 'unknown' };
}

/** How a reading agrees with the token, the weightiest point first. */
function agreement(reading: Reading, analysis: Analysis): boolean[] {
  return [
    reading.lemma === analysis.lemma,
    reading.pos === analysis.pos,
    reading.senses.some(({ id }) => id === analysis.sense),
    reading.form === analysis.form,
  ];
}

export function hasExactReading({ analysis }: Term, readings: Reading[]): boolean {
  return readings.some((reading) => agreement(reading, analysis).every(Boolean));
}

/** The token's own reading and sense or, for a book analysed by an older dictionary, the closest. */
export function closestGloss({ key, analysis }: Term, readings: Reading[]): Gloss {
  const scores = readings.map((reading) =>
    agreement(reading, analysis).reduce((score, agrees) => 2 * score + Number(agrees), 0),
  );
  const reading = readings[scores.indexOf(Math.max(...scores))];
  const sense = reading?.senses.find(({ id }) => id === analysis.sense) ?? reading?.senses[0];
  if (!reading || !sense) return { kind: 'unknown' };
  return { kind: 'found', text: sense.gloss, reading, sense, answer: toWordAnswer(key, readings) };
}
