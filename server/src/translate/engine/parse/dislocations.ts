import { hasLemma, isDefinite, isNoun, type VerbGroup } from '../phrase';
import type { PhraseList } from '../phrase-list';
import { getConjugatedVerbs, isPrepositional, isTimeNoun } from '../syntax';
import { isAccusative, PERSONAL_PRONOUNS } from '../tables/pronouns';
import { agreesWithVerb } from './agreement';
import { findPostverbalSubject } from './postverbal-subjects';

/** "a Juan lo mataron" is "they killed Juan". */
function restoreFrontedObject(list: PhraseList, verb: VerbGroup): void {
  const [object, marker] = list.getPreceding(verb);
  const clitic = verb.clitics.find(isAccusative);
  if (!isNoun(object) || isTimeNoun(object) || !(isDefinite(object) || object.type === 'name'))
    return;
  const agreeingClitic = `l${object.gender === 'f' ? 'a' : 'o'}${object.isPlural ? 's' : ''}`;
  const hasPersonalA =
    marker?.lemma === 'a' && object.isAnimate && verb.clause.before[0] === marker;
  if (clitic !== agreeingClitic || (!hasPersonalA && isPrepositional(list, object))) return;
  const subject = findPostverbalSubject(list, verb);
  const hasOtherSubject = subject?.isAnimate || !agreesWithVerb(object, verb);
  if (!hasPersonalA && (object.isAnimate || !hasOtherSubject)) return;

  if (hasPersonalA) list.remove(marker);
  list.insertAfter(verb, object);
  verb.clause.before = verb.clause.before.filter((phrase) => phrase !== object);
  verb.clitics = verb.clitics
    .filter((other) => other !== clitic)
    .map((other) => (other === 'se' && !verb.isPronominal ? 'le' : other));
}

/** In "¿y tú qué sabes?", the subject precedes the question word. */
function restoreFrontedSubject(list: PhraseList, verb: VerbGroup): void {
  const { subordinator, before } = verb.clause;
  const pronoun = list.getPrevious(subordinator);
  if (!subordinator?.isInterrogative || !isNoun(pronoun) || !PERSONAL_PRONOUNS.has(pronoun.lemma))
    return;
  if (!hasLemma(list.getPrevious(pronoun), '.', ',', 'y', 'pero') || !agreesWithVerb(pronoun, verb))
    return;
  list.insertBefore(verb, pronoun);
  before.push(pronoun);
}

/** Returns a phrase that Spanish fronts for emphasis to its position in the clause. */
export function restoreDislocations(list: PhraseList): void {
  for (const verb of getConjugatedVerbs(list)) {
    restoreFrontedObject(list, verb);
    restoreFrontedSubject(list, verb);
  }
}
