import { expressionAt, type Sentence, type WordInSentence } from '../book';
import { BAND_COUNT, bandOfRank } from '../frequency';
import { inBand, type ByBand } from './bands';

const KEY_WORD_COUNT = 10;
/** However often a word of a better-known band occurs, it is not worth the reader's time. */
const FAMILIAR_SHARE = 0.75;
/** Even the best reader is offered words from here on. */
const FIRST_RARE_BAND = bandOfRank(10_000);

type Candidate = { word: WordInSentence; band: number; count: number };

/** Each word and expression that has a meaning, by lemma, where it first occurs. */
function candidatesIn(sentences: Sentence[]): Map<string, Candidate> {
  const candidates = new Map<string, Candidate>();
  for (const sentence of sentences) {
    sentence.tokens.forEach((written, token) => {
      const word = { sentence, token };
      const expression = expressionAt(word);
      const { lemma, band, sense } = expression ?? written;
      if (band === null || sense === null || (expression && expression.tokens[0] !== token)) return;
      const candidate = candidates.get(lemma) ?? { word, band, count: 0 };
      candidate.count += 1;
      candidates.set(lemma, candidate);
    });
  }
  return candidates;
}

/** The words whose learning would spare the reader the most look-ups, the best first. */
export function keyWords(
  sentences: Sentence[],
  known: ByBand,
  isSettled: (lemma: string) => boolean,
): Candidate[] {
  const isUnfamiliar = (band: number) =>
    band >= FIRST_RARE_BAND || inBand(known, band) < FAMILIAR_SHARE;
  // A common word will be met again in other chapters, which counts for up to one more use.
  const worth = ({ band, count }: Candidate) =>
    (1 - inBand(known, band)) * (count + 1 - band / BAND_COUNT);
  return [...candidatesIn(sentences)]
    .filter(([lemma, { band }]) => isUnfamiliar(band) && !isSettled(lemma))
    .map(([, candidate]) => candidate)
    .sort((a, b) => worth(b) - worth(a))
    .slice(0, KEY_WORD_COUNT);
}
