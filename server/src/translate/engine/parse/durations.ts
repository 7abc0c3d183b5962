import { createTerm, hasLemma, isInfinitive, isVerb, type VerbGroup } from '../phrase';
import type { PhraseList } from '../phrase-list';
import { findClauseEnd, isTimeNoun } from '../syntax';

/** Gives `main` the tense and person of `verb`, which it replaces. */
function promoteVerb(list: PhraseList, verb: VerbGroup, main: VerbGroup): void {
  main.form = verb.form;
  main.tense = verb.tense;
  main.person = verb.person;
  main.isNegated ||= verb.isNegated;
  main.auxiliaries.unshift(...verb.auxiliaries);
  main.adverbs.unshift(...verb.adverbs);
  list.remove(verb);
}

/** "llevo una hora esperando" is "I have been waiting for an hour". */
function convertLlevar(list: PhraseList, verb: VerbGroup): void {
  const [duration, next, afterNext] = list.getFollowing(verb);
  const isNegative = hasLemma(next, 'sin');
  const main = isNegative ? afterNext : next;
  if (!duration || !isTimeNoun(duration) || !isVerb(main)) return;
  if (main.tense !== (isNegative ? 'inf' : 'ger') || verb.clitics.length > 0) return;
  if (isNegative) list.remove(next);
  else main.auxiliaries.unshift({ english: 'be', governs: 'gerund' });
  main.auxiliaries.unshift({ english: 'have', governs: 'participle' });
  main.isNegated = isNegative;
  promoteVerb(list, verb, main);
  list.insertAfter(findClauseEnd(list, main), createTerm('preposition', 'for'), duration);
}

/** "sigo sin entender" is "I still do not understand". */
function convertSeguirSin(list: PhraseList, verb: VerbGroup): void {
  const [preposition, main] = list.getFollowing(verb);
  if (!hasLemma(preposition, 'sin') || !isVerb(main) || !isInfinitive(main)) return;
  promoteVerb(list, verb, main);
  main.isNegated = true;
  main.adverbs.unshift('still');
  list.remove(preposition);
}

/** Converts the periphrases that say how long something has gone on. */
export function convertDurations(list: PhraseList): void {
  for (const verb of list.getVerbs()) {
    if (verb.lemma === 'llevar') convertLlevar(list, verb);
    else if (hasLemma(verb, 'seguir', 'continuar')) convertSeguirSin(list, verb);
  }
}
