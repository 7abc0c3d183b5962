import { scoreReading } from './sentence-fit';
import { scoreSentenceEnd, scoreTransition } from './transitions';
import type { Candidate, Word } from './word';

/** The best run of readings that ends with `candidate`. */
type Path = { candidate: Candidate; score: number; previous: Path | null };

function findBestPath(paths: Path[], scoreNext: (last: Candidate) => number) {
  let previous: Path | null = null;
  let score = -Infinity;
  for (const path of paths) {
    const total = path.score + scoreNext(path.candidate);
    if (total <= score) continue;
    previous = path;
    score = total;
  }
  return { previous, score };
}

/** Runs Viterbi over the ambiguous words from `start`, and returns the index after the last. */
function resolveAmbiguousRun(words: Word[], start: number): number {
  let paths: Path[] = [];
  let end = start;
  for (; ; end += 1) {
    const word = words[end];
    if (!word || word.candidates.length === 1) break;
    paths = word.candidates.map((candidate) => {
      const fit = candidate.weight + scoreReading(words, end, candidate);
      const { previous, score } =
        end === start
          ? { previous: null, score: scoreTransition(words[start - 1]?.chosen, word, candidate) }
          : findBestPath(paths, (last) => scoreTransition(last, word, candidate));
      return { candidate, score: score + fit, previous };
    });
  }

  const next = words[end];
  let path = findBestPath(paths, (last) =>
    next ? scoreTransition(last, next, next.chosen) : scoreSentenceEnd(last),
  ).previous;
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
