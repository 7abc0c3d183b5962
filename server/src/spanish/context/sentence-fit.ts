import { isContentWord } from '../dictionary/entry';
import { agree, modifiesNoun } from './affinities';
import { cueStrength } from './cues';
import type { Role } from './roles';
import { verbFit } from './verb-fit';
import { isReflexive } from './verb-pronouns';
import { wordAfter, wordBefore, type Candidate, type Word } from './word';

const MAX_CUE_SCORE = 6;
const NOT_AFTER_BARE_NOUN = new Set<Role>([
  'clitic',
  'not',
  'article',
  'determiner',
  'quantifier',
  'adverb',
]);

/** Like joins like: alto y seco, come y calla. */
function parallelScore(words: Word[], index: number, candidate: Candidate): number {
  const isListed = words[index]?.gap === 'comma';
  const isJoined = wordBefore(words, index)?.chosen.role === 'and';
  const partner = isJoined || isListed ? words[index - (isJoined ? 2 : 1)] : undefined;
  if (candidate.tense === 'imp' && partner?.gap === 'opening') {
    return partner.candidates.some(({ tense }) => tense === 'imp') ? 2.5 : 0;
  }
  const other = partner?.chosen;
  if (other?.role !== candidate.role) return 0;
  const isAlike =
    other.role === 'noun' || (other.person === candidate.person && agree(other, candidate));
  return isAlike ? (isJoined ? 1.2 : 0.5) : 0;
}

/** An adjective with no noun to lean on is likelier a noun itself: la política, a mi amigo. */
function strandedScore(words: Word[], index: number, adjective: Candidate): number {
  const before = wordBefore(words, index)?.chosen.pos;
  const next = wordAfter(words, index)?.candidates ?? [];
  if (next.some((noun) => (noun.role === 'noun' || noun.role === 'name') && agree(adjective, noun)))
    return 0;
  if (wordBefore(words, index)?.chosen.role === 'degree') return 1;
  if (!before) return next.length === 0 ? -1.5 : -0.5;
  return before === 'determiner' || before === 'preposition' || before === 'numeral' ? -2.5 : 0;
}

/** A noun needs an article to be a subject (Cordero dijo), or to outweigh an adverb (llegó tarde). */
function bareNounScore(words: Word[], index: number): number {
  const before = wordBefore(words, index)?.chosen;
  const isAlsoAdverb = words[index]?.candidates.some(({ pos }) => pos === 'adverb');
  if (isAlsoAdverb && !(before && (modifiesNoun(before) || before.lemma === 'haber'))) return -2.5;
  if (words[index]?.gap !== 'opening') return 0;
  const next = wordAfter(words, index)?.chosen;
  return next && (next.person === '3s' || NOT_AFTER_BARE_NOUN.has(next.role)) ? -3 : 0;
}

/** Oye, mira, anda: a verb that stands alone is nearly always a command. */
function loneCommandScore(words: Word[], index: number): number {
  return wordBefore(words, index) || wordAfter(words, index) ? 0 : 2;
}

function roleScore(words: Word[], index: number, candidate: Candidate): number {
  const { role, tense } = candidate;
  if (role === 'noun') return bareNounScore(words, index);
  if (role === 'adjective' || role === 'participle') return strandedScore(words, index, candidate);
  return tense === 'imp' ? loneCommandScore(words, index) : 0;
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
  const { person } = candidate;
  return (
    (person ? verbFit(words, index, candidate, person) : 0) +
    roleScore(words, index, candidate) +
    parallelScore(words, index, candidate) +
    (candidate.hasCues || person ? cueScore(words, index, candidate) : 0)
  );
}
