import {
  getBaseVerb,
  hasKind,
  hasLemma,
  isNoun,
  isVerb,
  type NounPhrase,
  type VerbGroup,
} from '../phrase';
import type { PhraseList } from '../phrase-list';
import { findAntecedents, findComplement, isPrepositional } from '../syntax';
import { isAccusative } from '../tables/pronouns';
import { COPULAS, ERGATIVE_VERBS, HUMAN_VERBS, MOTION_VERBS } from '../tables/verbs';
import { agreesWithVerb, isIntransitive } from './agreement';

function hasObject(list: PhraseList, verb: VerbGroup): boolean {
  const complement = findComplement(list, verb);
  const isClausal = hasLemma(complement, 'que', 'a') || (isVerb(complement) && !complement.person);
  const isQuantity = hasLemma(list.getNext(verb), 'mucho', 'poco');
  const hasClitic = verb.clitics.some((clitic) => clitic === 'se' || isAccusative(clitic));
  return hasClitic || isClausal || isQuantity || hasKind(complement, 'noun', 'adjective');
}

/** Whether a verb with no object in its clause must take `antecedent` as one. */
function needsObject(list: PhraseList, verb: VerbGroup, antecedent: NounPhrase): boolean {
  const baseVerbs = [verb, ...verb.auxiliaries].map(getBaseVerb);
  if (baseVerbs.some((english) => HUMAN_VERBS.has(english)))
    return !antecedent.isAnimate || hasLemma(verb, 'conocer', 'amar', 'ver');
  if (hasLemma(verb, 'tener', 'traer', 'dar', 'hacer', 'recibir', 'dejar', 'poner')) return true;
  const canStandAlone =
    verb.lemma.includes(' ') ||
    [ERGATIVE_VERBS, COPULAS, MOTION_VERBS].some((verbs) => verbs.has(getBaseVerb(verb)));
  const endsClause = !hasKind(list.getNext(verb), 'preposition', 'adverb', 'conjunction');
  return endsClause && !canStandAlone && !antecedent.isAnimate && verb.clitics.length === 0;
}

/** The antecedent of a relative pronoun, or the question word, when that is the subject. */
export function findExtractedSubject(list: PhraseList, verb: VerbGroup): NounPhrase | undefined {
  const { subordinator } = verb.clause;
  if (!subordinator || isPrepositional(list, subordinator)) return undefined;
  const isSaturated = isIntransitive(verb) || hasObject(list, verb);
  if (isNoun(subordinator)) {
    const isSubject = (subordinator.lemma === 'quién' || isSaturated) && verb.lemma !== 'ser';
    return isSubject && agreesWithVerb(subordinator, verb) ? subordinator : undefined;
  }
  if (subordinator.kind !== 'relative') return undefined;
  const antecedents = findAntecedents(list, subordinator);
  const antecedent = antecedents.find(
    (noun) => subordinator.lemma === 'quien' || agreesWithVerb(noun, verb),
  );
  return antecedent && (isSaturated || !needsObject(list, verb, antecedent))
    ? antecedent
    : undefined;
}
