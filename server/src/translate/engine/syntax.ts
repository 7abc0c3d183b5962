import pluralize from 'pluralize';

import {
  hasDeterminer,
  hasKind,
  hasLemma,
  isBareNoun,
  isConjugated,
  isNoun,
  isVerb,
  type NounPhrase,
  type Phrase,
  type VerbGroup,
} from './phrase';
import type { PhraseList } from './phrase-list';
import { INALIENABLE_NOUNS, TIME_NOUNS } from './tables/nouns';
import { PERSONAL_PRONOUNS } from './tables/pronouns';

export const DASH = /\s*(?:[—―–]|--|(?<=^|\s)-|-(?=$|[\s.,;:]))\s*/;

export function hasDash({ lemma, english }: Phrase): boolean {
  return lemma === '.' && DASH.test(english);
}

/** The leading `phrases`, up to and excluding the first that `isEnd` accepts. */
export function takeUntil(phrases: Phrase[], isEnd: (phrase: Phrase) => boolean): Phrase[] {
  const endIndex = phrases.findIndex(isEnd);
  return endIndex === -1 ? phrases : phrases.slice(0, endIndex);
}

/** The phrase after `phrase`, skipping adverbs. */
export function findComplement(list: PhraseList, phrase: Phrase): Phrase | undefined {
  return list.getFollowing(phrase).find((next) => next.kind !== 'adverb' || next.isInterrogative);
}

/** The phrase before `phrase`, skipping adverbs. */
export function findGovernor(list: PhraseList, phrase: Phrase): Phrase | undefined {
  return list.getPreceding(phrase).find(({ kind }) => kind !== 'adverb');
}

/** The last complement of `verb`, or `verb` itself. */
export function findClauseEnd(list: PhraseList, verb: VerbGroup): Phrase {
  const complements = takeUntil(list.getFollowing(verb), (phrase) =>
    hasKind(phrase, 'punctuation', 'conjunction'),
  );
  return complements.at(-1) ?? verb;
}

export function findPreviousVerb(list: PhraseList, phrase: Phrase): VerbGroup | undefined {
  return list.getPreceding(phrase).find(isVerb);
}

/** The verb whose subject is `noun`. */
export function findPredicate(list: PhraseList, noun: NounPhrase): VerbGroup | undefined {
  return list.getVerbs().find(({ subject }) => subject === noun);
}

export function findDirectObject(list: PhraseList, verb: VerbGroup): NounPhrase | undefined {
  const complement = findComplement(list, verb);
  return isNoun(complement) && !isTimeNoun(complement) ? complement : undefined;
}

export function isTimeNoun(phrase: Phrase | undefined): boolean {
  return isNoun(phrase) && TIME_NOUNS.has(phrase.lemma);
}

/** Whether a preposition governs `noun`, directly or through coordination: "de pan y vino". */
export function isPrepositional(list: PhraseList, noun: Phrase): boolean {
  const [previous, conjunct] = list.getPreceding(noun).filter(({ lemma }) => lemma !== '"');
  if (previous?.kind === 'determiner') return isPrepositional(list, previous);
  if (hasLemma(previous, 'y', 'o') && isNoun(conjunct) && isNoun(noun)) {
    const sharesPreposition = noun.type === conjunct.type && noun.determiners.length === 0;
    return sharesPreposition && noun.type !== 'pronoun' && isPrepositional(list, conjunct);
  }
  return previous?.kind === 'preposition';
}

/** After a possessive, "de" depends on the verb: "me habló mi padre de sus planes". */
function takesComplement(noun: Phrase, complement: NounPhrase): boolean {
  if (!isNoun(noun)) return true;
  const hasSuppliedPossessive = hasDeterminer(noun, '') && INALIENABLE_NOUNS.has(noun.english);
  return (
    !hasSuppliedPossessive && (isBareNoun(complement) || !hasDeterminer(noun, 'mi', 'tu', 'su'))
  );
}

/** The last phrase of `noun` with its "de" complements and coordinated nouns. */
export function findNounPhraseEnd(list: PhraseList, noun: Phrase): Phrase {
  const [link, next] = list.getFollowing(noun);
  if (isNoun(link) && link.type === 'name' && !link.isAnimate) return findNounPhraseEnd(list, link);
  if (!isNoun(next) || PERSONAL_PRONOUNS.has(noun.lemma)) return noun;
  const startsClause = list.getVerbs().some(({ clause }) => clause.before[0] === next);
  const isAttached = hasLemma(link, 'de')
    ? takesComplement(noun, next)
    : hasLemma(link, 'y', 'o') && !startsClause;
  return isAttached ? findNounPhraseEnd(list, next) : noun;
}

/** The nouns that a relative pronoun may refer to, nearest first: both in "la casa del rey que". */
export function findAntecedents(list: PhraseList, relative: Phrase): NounPhrase[] {
  const preceding = list.getPreceding(relative);
  const nouns = takeUntil(preceding, (phrase) => hasKind(phrase, 'verb', 'relative')).filter(
    isNoun,
  );
  // Relative clauses in a series share their antecedent: "un rumor que crecía, que se acercaba".
  const earlierRelative = preceding.find(({ kind }) => kind === 'relative');
  return nouns.length === 0 && earlierRelative ? findAntecedents(list, earlierRelative) : nouns;
}

/** The text of the stop that opens the part of the sentence containing `phrase`. */
function getOpeningMark(list: PhraseList, phrase: Phrase): string {
  return list.getHistory(phrase).find(({ lemma }) => lemma === '.')?.english ?? '';
}

export function isInQuestion(list: PhraseList, phrase: Phrase): boolean {
  return getOpeningMark(list, phrase).includes('¿');
}

export function isInExclamation(list: PhraseList, phrase: Phrase): boolean {
  return getOpeningMark(list, phrase).includes('¡');
}

export function getConjugatedVerbs(list: PhraseList): VerbGroup[] {
  return list.getVerbs().filter(isConjugated);
}

/** A body part or garment with a plain definite article: "los ojos". */
export function isInalienable(noun: NounPhrase): boolean {
  return hasLemma(noun.determiners[0], 'el') && INALIENABLE_NOUNS.has(noun.english);
}

export function getSingular(noun: NounPhrase): string {
  return noun.isPlural ? pluralize.singular(noun.english) : noun.english;
}

export function isPastTense({ tense }: VerbGroup): boolean {
  return tense === 'pret' || tense === 'impf' || tense === 'subjra' || tense === 'subjse';
}
