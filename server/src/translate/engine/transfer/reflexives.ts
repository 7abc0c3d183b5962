import { REFLEXIVE_PRONOUNS } from '../../../spanish/verbs/tenses';
import { getBaseVerb, hasLemma, isNoun, type Phrase, type VerbGroup } from '../phrase';
import type { PhraseList } from '../phrase-list';
import { findClauseSubject } from '../referents';
import { findComplement, findDirectObject, findPreviousVerb, isPastTense } from '../syntax';
import { CLITIC_REFERENTS, isAccusative, PRONOUNS, type Referent } from '../tables/pronouns';
import {
  CLAUSE_VERBS,
  CONSUMPTION_VERBS,
  COPULAS,
  ERGATIVE_VERBS,
  INTRANSITIVE_VERBS,
  RECIPROCAL_VERBS,
} from '../tables/verbs';

function hasReflexiveClitic(
  list: PhraseList,
  verb: VerbGroup,
  referent: Referent | undefined,
): boolean {
  const [first, second = ''] = verb.clitics;
  if (!first || first.startsWith('l')) return false;
  if (verb.isPronominal) return true;
  // In "se lo dio", "se" stands for "le".
  if (first === 'se') return !isAccusative(second) || CONSUMPTION_VERBS.has(verb.lemma);
  if (verb.person)
    return REFLEXIVE_PRONOUNS[verb.person] === first || (first === 'me' && referent === 'I');
  const hasOtherAgent = findPreviousVerb(list, verb)?.clitics.some((clitic) => clitic !== first);
  return CLITIC_REFERENTS.get(first) === referent && !hasOtherAgent;
}

function makePassive(verb: VerbGroup): void {
  verb.auxiliaries.push({ english: 'be', governs: 'participle' });
}

/** "se dice que" is "it is said that", and "se vive bien" is "one lives well". */
function convertImpersonal(list: PhraseList, verb: VerbGroup): boolean {
  if (verb.subject || verb.person !== '3s' || verb.form !== 'finite') return false;
  const baseVerb = getBaseVerb(verb);
  const complement = findComplement(list, verb);
  const isGeneral =
    !verb.antecedent && (!isPastTense(verb) || verb.auxiliaries[0]?.english === 'can');
  if (CLAUSE_VERBS.has(baseVerb) && hasLemma(complement, 'que', 'si')) {
    verb.referent = 'it';
    makePassive(verb);
  } else if (
    hasLemma(verb, 'poder', 'deber') ||
    (isGeneral &&
      (INTRANSITIVE_VERBS.has(baseVerb) ||
        hasLemma(verb, 'fumar', 'entrar', 'hablar', 'comer', 'saber') ||
        isNoun(complement)))
  ) {
    verb.referent = 'one';
  } else if (isGeneral && !ERGATIVE_VERBS.has(baseVerb)) {
    verb.referent = 'it';
    makePassive(verb);
  } else return false;
  return true;
}

/** With no subject, "no se veía a nadie" is "one could not see anyone", and "se veían" is mutual. */
function convertPerception(list: PhraseList, verb: VerbGroup): boolean {
  if (!hasLemma(verb, 'ver', 'oír') || verb.subject || verb.form !== 'finite') return false;
  const next = list.getNext(verb);
  const isImpersonal = verb.person === '3s' && hasLemma(next, 'a', 'más', 'sino');
  const isMutual = verb.person === '3p' && verb.english === 'be seen';
  if (!isImpersonal && !isMutual) return false;
  verb.english = verb.lemma === 'ver' ? 'see' : 'hear';
  if (isMutual) verb.objects.push('each other');
  else verb.referent = 'one';
  if (isImpersonal && verb.auxiliaries.length === 0)
    verb.auxiliaries.push({ english: 'can', governs: 'bare' });
  return true;
}

function convertReflexive(list: PhraseList, verb: VerbGroup, clitic: string): void {
  const baseVerb = getBaseVerb(verb);
  if (clitic === 'se' && convertPerception(list, verb)) return;
  if (verb.isPronominal || COPULAS.has(baseVerb)) return;
  if (clitic !== 'se' && CONSUMPTION_VERBS.has(verb.lemma)) return;
  if (clitic === 'se' && convertImpersonal(list, verb)) return;
  if (
    INTRANSITIVE_VERBS.has(baseVerb) ||
    ERGATIVE_VERBS.has(baseVerb) ||
    verb.clitics.some(isAccusative)
  )
    return;
  const [next, afterNext] = list.getFollowing(verb);
  // "a sí mismo" already gives the pronoun.
  if (hasLemma(next, 'a') && afterNext?.lemma.includes(' mism')) return;

  const { referent = 'one', noun } = findClauseSubject(list, verb) ?? {};
  const object = findDirectObject(list, verb);
  const isPlural = referent === 'they' || referent === 'we';
  const isPatient =
    (noun ? !noun.isAnimate : referent === 'it') || hasLemma(verb, 'oír', 'vender', 'usar');
  if (object && object !== noun) return;
  if (clitic === 'se' && isPatient) makePassive(verb);
  else if (isPlural && RECIPROCAL_VERBS.has(baseVerb)) verb.objects.push('each other');
  else verb.objects.push(`${baseVerb === 'say' ? 'to ' : ''}${PRONOUNS[referent].reflexive}`);
}

/** Dictionary English has "oneself" and "one's" for the subject's pronouns. */
function bindPlaceholders(list: PhraseList, phrase: Phrase): void {
  if (!/\bone(?:self|'s)/.test(phrase.english)) return;
  const { reflexive, possessive } = PRONOUNS[findClauseSubject(list, phrase)?.referent ?? 'one'];
  phrase.english = phrase.english.replace('oneself', reflexive).replace(/\bone's/, possessive);
}

/** Translates "se" and the other reflexives as a passive, "himself", "each other" or nothing. */
export function convertReflexives(list: PhraseList): void {
  for (const phrase of list.getAll()) bindPlaceholders(list, phrase);
  for (const verb of list.getVerbs()) {
    const subject = findClauseSubject(list, verb);
    if (!hasReflexiveClitic(list, verb, subject?.referent)) continue;
    convertReflexive(list, verb, verb.clitics.shift() ?? '');
  }
}
