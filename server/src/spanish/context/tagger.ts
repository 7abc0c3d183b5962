import { scoreReading } from './sentence-fit';
import { scoreSentenceEnd, scoreTransition } from './transitions';
import { getWord, type Candidate, type Word } from './word';

/** The best run of readings that ends with `candidate`. */
type Path = { candidate: Candidate; score: number; previous: Path | null };

/** Extends whichever of `paths` leads best to `candidate`, a reading of `word`. */
function extendBestPath(paths: Path[], word: Word, candidate: Candidate): Path {
  let previous: Path | null = null;
  let score = -Infinity;
  for (const path of paths) {
    const total = path.score + scoreTransition(path.candidate, word, candidate);
    if (total <= score) continue;
    previous = path;
    score = total;
  }
  return { candidate, score, previous };
}

function findBestFinalPath(paths: Path[]): Path {
  return paths.reduce((best, path) => (scoreFinalPath(path) > scoreFinalPath(best) ? path : best));
}

function scoreFinalPath({ score, candidate }: Path): number {
  return score + scoreSentenceEnd(candidate);
}

/** Runs Viterbi over the ambiguous words from `start`, and returns the index after the last. */
function resolveAmbiguousRun(words: Word[], start: number): number {
  const before = getWord(words, start - 1)?.chosen;
  let paths: Path[] = [];
  let end = start;
  for (let word = words[end]; word && word.candidates.length > 1; word = words[++end]) {
    const extended: Path[] = [];
    for (const candidate of word.candidates) {
      const path =
        end === start
          ? { candidate, score: scoreTransition(before, word, candidate), previous: null }
          : extendBestPath(paths, word, candidate);
      path.score += candidate.weight + scoreReading(words, end, candidate);
      extended.push(path);
    }
    paths = extended;
  }

  const next = words[end];
  let path = next ? extendBestPath(paths, next, next.chosen).previous : findBestFinalPath(paths);
  for (let index = end - 1; path; index -= 1, path = path.previous) {
    const word = words[index];
    if (word) word.chosen = path.candidate;
  }
  return end;
}

/** Sets each word's `chosen`, from left to right, so that later words see the earlier choices. */
export function chooseReadings(words: Word[]): void {
  for (let index = 0; index < words.length; index += 1) {
    if (words[index]?.candidates.length !== 1) index = resolveAmbiguousRun(words, index);
  }
}
