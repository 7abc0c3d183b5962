import { isContentWord } from '../dictionary/entry';
import { wordSet } from '../text/word-set';
import { agree, modifiesNoun } from './affinities';
import { followsCommand, scoreImperative } from './commands';
import { cueStrength } from './cues';
import { precedesNoun } from './neighbours';
import { isNounExpected, isPrenominalAdjective } from './noun-phrases';
import type { Role } from './roles';
import { verbFit } from './verb-fit';
import { isReflexive } from './verb-pronouns';
import { wordAfter, wordBefore, type Candidate, type Word } from './word';

const MAX_CUE_SCORE = 6;
const AUXILIARY_REACH = 3;
const TAKES_PARTICIPLE = wordSet(
  'tener llevar dejar traer ir venir andar ver hallar sentir seguir',
);
const NEVER_AFTER_ARTICLE = wordSet('este ese nada');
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
  if (isPrenominalAdjective(words, index, adjective)) return 2;
  const before = wordBefore(words, index)?.chosen.pos;
  const next = wordAfter(words, index)?.candidates ?? [];
  if (next.some((noun) => (noun.role === 'noun' || noun.role === 'name') && agree(adjective, noun)))
    return 0;
  if (wordBefore(words, index)?.chosen.role === 'degree') return 1;
  // Aquel desconocido o supuesto abismo.
  const partner = next[0]?.role === 'and' ? wordAfter(words, index + 1)?.chosen : undefined;
  if (partner?.classNames.includes('adj') && precedesNoun(words, index + 2, partner)) return 1;
  if (!before) return next.length === 0 ? -1.5 : -0.5;
  return before === 'determiner' || before === 'preposition' || before === 'numeral' ? -2.5 : 0;
}

function hasAdjectiveReading(word: Word | undefined): boolean {
  return !!word?.candidates.some(({ role, entry }) => role === 'adjective' && entry.isOwn);
}

/** A noun needs an article to be a subject (Cordero dijo), or to outweigh an adverb (llegó tarde). */
function bareNounScore(words: Word[], index: number, noun: Candidate): number {
  const before = wordBefore(words, index)?.chosen;
  const isAlsoAdverb = words[index]?.candidates.some(({ pos }) => pos === 'adverb');
  if (isAlsoAdverb && !(before && (modifiesNoun(before) || before.lemma === 'haber'))) return -2.5;
  // Sirve como ayuda.
  if (before?.lemma === 'como' && wordBefore(words, index - 1)) return 1.5;
  // No tardes; el que parte; es difícil cantar.
  if (before?.role === 'not' || (before?.lemma === 'que' && !noun.plural)) return -2;
  const isAlsoInfinitive = words[index]?.candidates.some(({ tense }) => tense === 'inf');
  if (
    isAlsoInfinitive &&
    wordBefore(words, index - 1)?.chosen.roleAhead === 'copula' &&
    before?.role === 'adjective'
  )
    return -3;
  // Yacía muerto: after a verb, a singular noun with no article is rarer than an adjective.
  if (
    before?.roleAhead === 'verb' &&
    noun.entry.hasFeminine &&
    !noun.plural &&
    hasAdjectiveReading(words[index])
  )
    return -2;
  if (words[index]?.gap !== 'opening') return 0;
  const next = wordAfter(words, index)?.chosen;
  return next && (next.person === '3s' || NOT_AFTER_BARE_NOUN.has(next.role)) ? -3 : 0;
}

/** A participle with an entry as an adjective is that adjective, outside a perfect or a passive. */
function scoreParticiple(words: Word[], index: number): number {
  if (wordAfter(words, index)?.key === 'por') return words[index]?.gap === 'comma' ? 3 : 0;
  if (!hasAdjectiveReading(words[index])) {
    // Dar vista: most verbs take the noun.
    const before = wordBefore(words, index)?.chosen;
    return before?.roleAhead === 'verb' && !TAKES_PARTICIPLE.has(before.lemma) ? -1.5 : 0;
  }
  const auxiliary = words
    .slice(Math.max(0, index - AUXILIARY_REACH), index)
    .findLast(({ chosen }) => chosen.tense)?.chosen;
  if (auxiliary?.roleAhead === 'haber') return 1;
  return auxiliary?.lemma === 'ser' && auxiliary.tense !== 'pres' && auxiliary.tense !== 'impf'
    ? 0
    : -3;
}

function scoreFunctionWord(words: Word[], index: number, { lemma, pos }: Candidate): number {
  // Cierra, que hace frío.
  if (lemma === 'que' && pos === 'conjunction') {
    return words[index]?.gap === 'comma' && followsCommand(words, index) ? 3 : 0;
  }
  const before = wordBefore(words, index)?.chosen;
  const followsArticle = before?.roleAhead === 'article' || before?.roleAhead === 'al';
  return followsArticle && NEVER_AFTER_ARTICLE.has(lemma) ? -6 : 0;
}

function roleScore(words: Word[], index: number, candidate: Candidate): number {
  const { role, tense } = candidate;
  if (role === 'noun') return bareNounScore(words, index, candidate);
  if (role === 'adjective') return strandedScore(words, index, candidate);
  if (role === 'participle') {
    return strandedScore(words, index, candidate) + scoreParticiple(words, index);
  }
  return tense === 'imp' ? scoreImperative(words, index, candidate) : 0;
}

/** A reading gains when its cues hold (fue a is ir), and loses when it has no sense without them. */
function cueScore(words: Word[], index: number, reading: Candidate): number {
  const site = { words, first: index, last: index, reading };
  let best = 0;
  for (const sense of reading.entry.senses) best = Math.max(best, cueStrength(sense, site));
  if (best === 0 && reading.needsCue) return -6;
  if (reading.entry.isPronominal && reading.person)
    return isReflexive(words, index, reading) ? 3 : -2;
  // In vino y velas para todos, a cue must not make a command of a plain noun.
  if (reading.pronouns.length > 0 && words[index]?.chosen.pos !== 'verb') return 0;
  return best < 1 ? 0 : Math.min(MAX_CUE_SCORE, best * (reading.tense ? 1.2 : 0.7));
}

/** What the sentence says for a reading, beyond the classes of its two neighbours. */
export function sentenceFit(words: Word[], index: number, candidate: Candidate): number {
  if (!isContentWord(candidate) && !candidate.needsCue) {
    return scoreFunctionWord(words, index, candidate);
  }
  const { person } = candidate;
  return (
    (person ? verbFit(words, index, candidate, person) : 0) +
    roleScore(words, index, candidate) +
    parallelScore(words, index, candidate) +
    (candidate.tense && candidate.lemma !== 'ser' && isNounExpected(words, index) ? -2.5 : 0) +
    (candidate.hasCues || candidate.entry.isPronominal ? cueScore(words, index, candidate) : 0)
  );
}
