import {
  getBaseVerb,
  hasDeterminer,
  hasKind,
  hasLemma,
  isBareNoun,
  isDefinite,
  isNoun,
  isVerb,
  type NounPhrase,
  type VerbGroup,
} from '../phrase';
import type { PhraseList } from '../phrase-list';
import {
  findAntecedents,
  findNounPhraseEnd,
  isInalienable,
  isPrepositional,
  isTimeNoun,
  takeUntil,
} from '../syntax';
import { isAccusative, PERSONAL_PRONOUNS } from '../tables/pronouns';
import {
  CONSUMPTION_VERBS,
  COPULAS,
  ERGATIVE_VERBS,
  HUMAN_VERBS,
  TRANSITIVE_PRONOMINAL_VERBS,
} from '../tables/verbs';
import { agreesWithVerb, findSubjectCandidates, isIntransitive } from './agreement';

/** "es grande la casa", "¿quién es ese hombre?". */
function isCopularSubject(list: PhraseList, verb: VerbGroup, noun: NounPhrase): boolean {
  const followsPredicate = hasKind(list.getPrevious(noun), 'adjective', 'noun');
  const isIdentified = isDefinite(noun) || noun.type === 'name' || noun.type === 'pronoun';
  return isIdentified && (followsPredicate || verb.clause.subordinator?.isInterrogative === true);
}

/** Whether the relative pronoun or question word before `verb` can only be its object. */
function hasExtractedObject(list: PhraseList, verb: VerbGroup): boolean {
  const { subordinator } = verb.clause;
  if (!subordinator || isPrepositional(list, subordinator)) return false;
  if (isNoun(subordinator)) return !subordinator.isAnimate;
  if (subordinator.kind !== 'relative' || hasLemma(list.getPrevious(subordinator), ','))
    return false;
  const mayBeSubject = findAntecedents(list, subordinator).some((noun) =>
    agreesWithVerb(noun, verb),
  );
  return subordinator.english === 'what' || !mayBeSubject;
}

/** "se puso el sombrero" has an object, where "se abrió la puerta" has a subject. */
function takesObjectWithSe(verb: VerbGroup, noun: NounPhrase): boolean {
  if (verb.clitics.length > 1 || noun.lemma === 'sol') return false;
  const isTransitive = verb.isPronominal && TRANSITIVE_PRONOMINAL_VERBS.has(verb.lemma);
  const { coordinate } = verb.clause;
  const continuesPerson =
    coordinate?.person === verb.person && coordinate.subject?.isAnimate === true;
  const isSpontaneous =
    ERGATIVE_VERBS.has(getBaseVerb(verb)) || hasLemma(verb, 'oír', 'ver', 'hacer', 'apagar');
  if (verb.english.includes('oneself') || (continuesPerson && !isSpontaneous)) return true;
  if (hasLemma(verb, 'comprar', 'preparar', 'tomar') && hasDeterminer(noun, 'un')) return true;
  const isPredicate = COPULAS.has(verb.english) && isBareNoun(noun);
  return isTransitive || isPredicate || CONSUMPTION_VERBS.has(verb.lemma);
}

function isSubject(list: PhraseList, verb: VerbGroup, noun: NounPhrase): boolean {
  if (PERSONAL_PRONOUNS.has(noun.lemma) || noun.lemma === 'vuestra merced') return true;
  if (verb.isDialogueTag && list.getNext(verb) === noun && !isInalienable(noun)) return true;
  if (verb.form === 'imperative') return false;
  if (hasLemma(verb, 'ser', 'parecer')) return isCopularSubject(list, verb, noun);
  if (verb.clitics.some(isAccusative)) return noun.lemma !== 'todo';
  if (verb.clitics.join() === 'se' && isInalienable(noun)) return false;
  if (isTimeNoun(noun) || (verb.lemma === 'pasar' && hasLemma(list.getNext(verb), 'por')))
    return true;
  if (noun.type === 'number' && isDefinite(noun) && HUMAN_VERBS.has(verb.english)) return true;
  if (isIntransitive(verb))
    return noun.isAnimate || !hasLemma(verb, 'vivir', 'dormir', 'llorar', 'andar', 'trabajar');
  // As an object, a particular person would need the personal "a".
  if (noun.isAnimate && (noun.type !== 'common' || isDefinite(noun)))
    return verb.english !== 'be called';
  if (hasLemma(noun, 'nada', 'todo') && hasLemma(verb, 'cambiar', 'acabar', 'terminar'))
    return true;
  if (!isBareNoun(noun) && hasExtractedObject(list, verb)) return true;
  if (verb.clitics[0] === 'se') return !takesObjectWithSe(verb, noun);
  const next = list.getNext(findNounPhraseEnd(list, noun));
  return isDefinite(noun) && isNoun(next) && !isTimeNoun(next);
}

export function findPostverbalSubject(list: PhraseList, verb: VerbGroup): NounPhrase | undefined {
  // A gerund may come between a tag and its speaker: "dijo sonriendo Ana".
  const after = verb.clause.after.slice(verb.isDialogueTag && isVerb(list.getNext(verb)) ? 1 : 0);
  const reachable = takeUntil(
    after,
    (phrase) => hasKind(phrase, 'verb', 'relative', 'conjunction') || phrase.lemma === ',',
  );
  const [noun] = findSubjectCandidates(list, verb, after);
  if (!noun || noun.isInterrogative || !reachable.includes(noun)) return undefined;
  return isSubject(list, verb, noun) ? noun : undefined;
}
