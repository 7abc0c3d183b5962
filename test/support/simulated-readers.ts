import { readFile } from 'node:fs/promises';

import { foldText } from '@glosa/core/text';
import { readLearnerDictionary } from '@glosa/server/spanish/dictionary/learner-dictionary';

import { sharedPath } from '../../dev/server/local-defaults';

/** Park and Miller's generator. */
export function seededRandom(seed) {
  return () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
}

function sharesOf(rows) {
  const total = rows.reduce((sum, [, count]) => sum + Number(count), 0);
  const shares = new Map();
  for (const [lemma, count] of rows) shares.set(lemma, (shares.get(lemma) ?? 0) + count / total);
  return shares;
}

/** The share of letter pairs that two words have in common. */
function likeness(a, b) {
  const pairsOf = (word) =>
    [...`${word}$`].map((letter, index) => (word[index - 1] ?? '^') + letter);
  const [ours, theirs] = [pairsOf(a), pairsOf(b)];
  return (2 * ours.filter((pair) => theirs.includes(pair)).length) / (ours.length + theirs.length);
}

/** How often each lemma is met in books and in speech, and how like its English it looks. */
export async function readLanguage(spanish) {
  const { frequencies } = await readLearnerDictionary();
  const inBooks = sharesOf(frequencies.map(([lemma, , count]) => [lemma, count]));
  const subtitles = sharedPath('content/dictionary/frequency.csv');
  const rows = subtitles ? (await readFile(subtitles, 'utf8')).matchAll(/^(\d+),([^,]+)/gm) : null;
  const inSpeech = rows
    ? sharesOf(Array.from(rows, ([, count, lemma]) => [lemma, count]))
    : inBooks;
  const traits = new Map();

  return function traitsOf(lemma) {
    if (!traits.has(lemma)) {
      const english = spanish.readings(lemma).find((reading) => reading.lemma === lemma)?.senses[0];
      const looks = (english?.meaning.match(/[a-z]{3,}/g) ?? []).map((word) =>
        likeness(foldText(lemma), word),
      );
      traits.set(lemma, {
        inBooks: inBooks.get(lemma) ?? 0,
        inSpeech: inSpeech.get(lemma) ?? 0,
        likeEnglish: Math.max(0, ...looks),
      });
    }
    return traits.get(lemma);
  };
}

/** Knows a word that they have met often enough, or that looks English. No band or curve is used. */
export function simulateReader(traitsOf, random) {
  const between = (low, high) => low + (high - low) * random();
  const wordsMet = 10 ** between(5, 6.7);
  const bookishness = between(0, 1);
  const eyeForCognates = between(0.55, 0.8);
  const overclaiming = 0.3 * random() ** 2;
  const modesty = between(0, 0.08);
  const tapping = between(0.35, 1);
  const strayTapping = between(0, 0.01);
  const known = new Map();

  function knows(lemma) {
    if (!known.has(lemma)) {
      const { inBooks, inSpeech, likeEnglish } = traitsOf(lemma);
      const luck = 3 ** between(-1, 1);
      const meetings = wordsMet * luck * (bookishness * inBooks + (1 - bookishness) * inSpeech);
      known.set(lemma, meetings >= between(2, 20) || likeEnglish >= eyeForCognates);
    }
    return known.get(lemma);
  }

  return {
    knows,
    claims: (lemma) => random() < (knows(lemma) ? 1 - modesty : overclaiming),
    taps: (lemma) => random() < (knows(lemma) ? strayTapping : tapping),
  };
}
