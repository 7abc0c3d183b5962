import { isContentWord } from '../dictionary/entry';
import { agree } from './affinities';
import { cueStrength } from './cues';
import { verbFit } from './verb-fit';
import { isReflexive } from './verb-pronouns';
import { wordAfter, wordBefore, type Candidate, type Word } from './word';

const MAX_CUE_SCORE = 6;

/** Like joins like: alto y seco, come y calla. */
function parallelScore(words: Word[], index: number, candidate: Candidate): number {
  const isListed = words[index]?.gap === 'comma';
  const isJoined = wordBefore(words, index)?.chosen.role === 'and';
  const partner = isJoined || isListed ? words[index - (isJoined ? 2 : 1)]?.chosen : undefined;
  if (partner?.role !== candidate.role || !isContentWord(candidate)) return 0;
  const isAlike =
    partner.role === 'noun' || (partner.person === candidate.person && agree(partner, candidate));
  return isAlike ? (isJoined ? 1.2 : 0.5) : 0;
}

/** An adjective with no noun to lean on is likelier a noun itself: la política, a mi amigo. */
function strandedScore(words: Word[], index: number, adjective: Candidate): number {
  const before = wordBefore(words, index)?.chosen.pos;
  const next = wordAfter(words, index)?.candidates ?? [];
  if (next.some((noun) => (noun.role === 'noun' || noun.role === 'name') && agree(adjective, noun)))
    return 0;
  if (!before) return next.length === 0 ? -1.5 : -0.5;
  return before === 'determiner' || before === 'preposition' || before === 'numeral' ? -2.5 : 0;
}

/** A common noun needs an article to be a subject, so Cordero dijo starts with a name. */
function bareSubjectScore(words: Word[], index: number): number {
  if (words[index]?.gap !== 'opening') return 0;
  const next = wordAfter(words, index)?.chosen;
  return next && (next.person === '3s' || next.role === 'clitic' || next.role === 'not') ? -3 : 0;
}

/** A reading gains when its cues hold (fue a is ir), and loses when it has no sense without them. */
function cueScore(words: Word[], index: number, reading: Candidate): number {
  const site = { words, first: index, last: index, reading };
  let best = 0;
  for (const sense of reading.entry.senses) best = Math.max(best, cueStrength(sense, site));
  if (best === 0 && reading.needsCue) return -6;
  if (reading.entry.isPronominal && reading.person)
    return isReflexive(words, index, reading) ? 3 : -2;
  return best < 1 ? 0 : Math.min(MAX_CUE_SCORE, best * (reading.tense ? 1.2 : 0.7));
}

/** What the sentence says for a reading, beyond the classes of its two neighbours. */
export function sentenceFit(words: Word[], index: number, candidate: Candidate): number {
  if (!isContentWord(candidate) && !candidate.needsCue) return 0;
  const { person, role } = candidate;
  return (
    (person ? verbFit(words, index, candidate, person) : 0) +
    (role === 'noun' ? bareSubjectScore(words, index) : 0) +
    (role === 'adjective' || role === 'participle' ? strandedScore(words, index, candidate) : 0) +
    parallelScore(words, index, candidate) +
    cueScore(words, index, candidate)
  );
}
