import { affinity, linkScore, pauseScore } from './affinities';
import { ROLES } from './roles';
import { sentenceFit } from './sentence-fit';
import type { Candidate, Word } from './word';

/** The best run of readings that ends with `candidate`. */
type Path = { candidate: Candidate; score: number; previous: Path | null };

const OPENING = ROLES.indexOf('opening');
const COMMA = ROLES.indexOf('comma');

function stepScore(before: Candidate, word: Word, candidate: Candidate): number {
  if (word.gap === 'space') return linkScore(before, candidate);
  return pauseScore(before, word.gap === 'comma' ? COMMA : OPENING, candidate);
}

function extend(paths: Path[], word: Word, candidate: Candidate, fit: number): Path {
  let previous: Path | null = null;
  let best = paths.length === 0 ? affinity(OPENING, candidate.roleIndex) : -Infinity;
  for (const path of paths) {
    const isForced = paths.length === 1 && word.candidates.length === 1;
    const score = isForced ? 0 : path.score + stepScore(path.candidate, word, candidate);
    if (score > best) {
      best = score;
      previous = path;
    }
  }
  return { candidate, score: best + fit, previous };
}

/** Sets each word's `chosen` to its reading in the likeliest run through the sentence (Viterbi). */
export function chooseReadings(words: Word[]): void {
  let paths: Path[] = [];
  words.forEach((word, index) => {
    const isAmbiguous = word.candidates.length > 1;
    paths = word.candidates.map((candidate) => {
      const fit = isAmbiguous ? candidate.weight + sentenceFit(words, index, candidate) : 0;
      const ending = index === words.length - 1 ? affinity(candidate.roleAheadIndex, OPENING) : 0;
      return extend(paths, word, candidate, fit + ending);
    });
  });

  let path: Path | null | undefined = paths.sort((a, b) => b.score - a.score)[0];
  for (const word of words.toReversed()) {
    word.chosen = path?.candidate ?? word.chosen;
    path = path?.previous;
  }
}
