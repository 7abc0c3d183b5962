import { findAddress } from '../discourse';
import { hasLemma, isNoun, type Phrase, type VerbGroup } from '../phrase';
import type { PhraseList } from '../phrase-list';
import { isInQuestion, isPrepositional } from '../syntax';
import { IMPERSONAL_VERBS, NON_COMMAND_VERBS } from '../tables/verbs';

function excludesCommand(list: PhraseList, phrase: Phrase): boolean {
  const isVocative = hasLemma(list.getNext(phrase), ',');
  const isSubject = isNoun(phrase) && !isPrepositional(list, phrase) && !isVocative;
  return isSubject || /^(?:quizás?|acaso|tal vez|puede que|ojalá|.*mente)$/.test(phrase.lemma);
}

/** "mira" is "look" or "he looks". It is a command in words addressed to "tú". */
function isFamiliarCommand(list: PhraseList, verb: VerbGroup): boolean {
  const isPlain =
    !verb.isNegated && verb.clitics.length + verb.auxiliaries.length + verb.adverbs.length === 0;
  if (verb.tense !== 'pres' || verb.person !== '3s' || !isPlain) return false;
  if (NON_COMMAND_VERBS.has(verb.lemma.replace(/ .*/, '')) || IMPERSONAL_VERBS.has(verb.lemma))
    return false;
  const next = list.getNext(verb);
  if (verb.isDialogueTag || (isNoun(next) && next.isAnimate)) return false;
  return !isInQuestion(list, verb) && findAddress(list, verb) === 'tú';
}

function isCommand(list: PhraseList, verb: VerbGroup): boolean {
  const { subordinator, coordinate, before } = verb.clause;
  if (subordinator || before.some((phrase) => excludesCommand(list, phrase))) return false;
  if (
    coordinate?.tense === verb.tense &&
    coordinate.person === verb.person &&
    coordinate.form !== 'imperative'
  )
    return false;
  if (verb.tense === 'subj') return verb.auxiliaries[0]?.english !== 'have';
  return isFamiliarCommand(list, verb);
}

/** Marks the commands that share a form with another tense: "no vuelvas", "venga usted", "mira". */
export function markCommands(list: PhraseList): void {
  for (const verb of list.getVerbs()) {
    if (isCommand(list, verb)) verb.form = 'imperative';
    const isCheer =
      verb.lemma === 'vivir' && verb.form === 'imperative' && isNoun(list.getNext(verb));
    if (isCheer) verb.adverbs.push('long');
  }
}
