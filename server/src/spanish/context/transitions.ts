import { getAffinity } from './affinities';
import { agree, modifiesNoun } from './agreement';
import { ROLES } from './roles';
import type { Candidate, Word } from './word';

const OPENING = ROLES.indexOf('opening');
const COMMA = ROLES.indexOf('comma');
const DISAGREEMENT = -5;
/** An adjective after a noun may belong to an earlier one: ojos de mujer hermosos. */
const LOOSE_DISAGREEMENT = -2.5;

function scoreAdjacent(before: Candidate, after: Candidate): number {
  const score = getAffinity(before.roleAheadIndex, after.roleIndex);
  const isAdjectival = after.role === 'adjective' || after.role === 'participle';
  if (!isAdjectival && after.role !== 'noun') return score;
  if (modifiesNoun(before)) return agree(before, after) ? score : score + DISAGREEMENT;
  if (!isAdjectival) return score;
  if (before.roleAhead === 'noun') return agree(before, after) ? score : score + LOOSE_DISAGREEMENT;
  const needsBaseForm = before.roleAhead === 'haber' || before.roleAhead === 'neuter';
  return needsBaseForm && (after.plural || after.gender === 'f') ? score + DISAGREEMENT : score;
}

/** `pauseIndex` is the punctuation's index in `ROLES`. */
function scoreAcrossPause(before: Candidate, pauseIndex: number, after: Candidate): number {
  const score =
    getAffinity(before.roleAheadIndex, pauseIndex) + getAffinity(pauseIndex, after.roleIndex);
  const hasNoAntecedent = after.role === 'relative' && (before.person || before.pos === 'adverb');
  return hasNoAntecedent ? score + LOOSE_DISAGREEMENT : score;
}

/** Scores `candidate` of `word` after `before`, which is undefined at the start of a sentence. */
export function scoreTransition(
  before: Candidate | undefined,
  word: Word,
  candidate: Candidate,
): number {
  if (!before) return getAffinity(OPENING, candidate.roleIndex);
  if (word.gap === 'space') return scoreAdjacent(before, candidate);
  return scoreAcrossPause(before, word.gap === 'comma' ? COMMA : OPENING, candidate);
}

export function scoreSentenceEnd(last: Candidate): number {
  return getAffinity(last.roleAheadIndex, OPENING);
}
