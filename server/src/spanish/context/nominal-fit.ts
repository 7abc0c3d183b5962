import { toClassMask } from '../dictionary/cue-step';
import { wordSet } from '../text/word-set';
import { agree, modifiesNoun } from './agreement';
import { precedesNoun } from './neighbours';
import { isPrenominalAdjective } from './noun-phrases';
import type { Role } from './roles';
import { wordAfter, wordBefore, type Candidate, type Word } from './word';

const ADJECTIVE_MASK = toClassMask(['adj']);
const AUXILIARY_REACH = 3;
const TAKES_PARTICIPLE = wordSet(
  'tener llevar dejar traer ir venir andar ver hallar sentir seguir',
);
const NOT_AFTER_BARE_NOUN = new Set<Role>([
  'clitic',
  'not',
  'article',
  'determiner',
  'quantifier',
  'adverb',
]);

/** An adjective with no noun to lean on is likelier a noun itself: la política, a mi amigo. */
export function scoreAdjective(words: Word[], index: number, adjective: Candidate): number {
  if (isPrenominalAdjective(words, index, adjective)) return 2;
  const before = wordBefore(words, index)?.chosen.pos;
  const next = wordAfter(words, index)?.candidates ?? [];
  if (next.some((noun) => (noun.role === 'noun' || noun.role === 'name') && agree(adjective, noun)))
    return 0;
  if (wordBefore(words, index)?.chosen.role === 'degree') return 1;
  // Two adjectives may share a noun: aquel desconocido o supuesto abismo.
  const partner = next[0]?.role === 'and' ? wordAfter(words, index + 1)?.chosen : undefined;
  const isAdjective = partner !== undefined && (partner.classMask & ADJECTIVE_MASK) !== 0;
  if (isAdjective && precedesNoun(words, index + 2, partner)) return 1;
  if (!before) return next.length === 0 ? -1.5 : -0.5;
  return before === 'determiner' || before === 'preposition' || before === 'numeral' ? -2.5 : 0;
}

function hasAdjectiveReading(word: Word | undefined): boolean {
  return !!word?.candidates.some(({ role, entry }) => role === 'adjective' && entry.isOwn);
}

/** Whether the word can be an infinitive after a copula and an adjective: es difícil cantar. */
function isInfinitiveSubject(words: Word[], index: number): boolean {
  return (
    wordBefore(words, index)?.chosen.role === 'adjective' &&
    wordBefore(words, index - 1)?.chosen.roleAhead === 'copula' &&
    !!words[index]?.candidates.some(({ tense }) => tense === 'inf')
  );
}

/** A noun needs an article to be a subject (Cordero dijo), or to outweigh an adverb (llegó tarde). */
export function scoreNoun(words: Word[], index: number, noun: Candidate): number {
  const before = wordBefore(words, index)?.chosen;
  const isAlsoAdverb = words[index]?.candidates.some(({ pos }) => pos === 'adverb');
  if (isAlsoAdverb && !(before && (modifiesNoun(before) || before.lemma === 'haber'))) return -2.5;
  // A noun needs no article after como: sirve como ayuda.
  if (before?.lemma === 'como' && wordBefore(words, index - 1)) return 1.5;
  // A verb is likelier after no or que: no tardes; el que parte.
  if (before?.role === 'not' || (before?.lemma === 'que' && !noun.plural)) return -2;
  if (isInfinitiveSubject(words, index)) return -3;
  // Sonreía curioso: after a verb, a person noun with no article is rarer than its adjective.
  const isOnePerson = noun.entry.hasFeminine && !noun.plural;
  if (before?.roleAhead === 'verb' && isOnePerson && hasAdjectiveReading(words[index])) return -2;
  if (words[index]?.gap !== 'opening') return 0;
  const next = wordAfter(words, index)?.chosen;
  return next && (next.person === '3s' || NOT_AFTER_BARE_NOUN.has(next.role)) ? -3 : 0;
}

/** A participle with an entry as an adjective is that adjective, outside a perfect or a passive. */
export function scoreParticiple(words: Word[], index: number): number {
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
