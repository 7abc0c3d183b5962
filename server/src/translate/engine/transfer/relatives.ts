import { getBaseVerb, hasLemma, type Phrase, type VerbGroup } from '../phrase';
import type { PhraseList } from '../phrase-list';
import { findAntecedents, findDirectObject, findPreviousVerb } from '../syntax';
import { isAccusative } from '../tables/pronouns';
import { COPULAS, INTRANSITIVE_VERBS } from '../tables/verbs';

/** Whether the clause has no gap for a relative pronoun to fill. */
function isComplete(list: PhraseList, verb: VerbGroup): boolean {
  const object = findDirectObject(list, verb);
  const needsNoObject = COPULAS.has(getBaseVerb(verb)) || INTRANSITIVE_VERBS.has(getBaseVerb(verb));
  return (
    needsNoObject ||
    verb.clitics.some(isAccusative) ||
    (object !== undefined && object !== verb.subject)
  );
}

function chooseRelative(list: PhraseList, relative: Phrase): string {
  const previous = list.getPrevious(relative);
  const antecedents = findAntecedents(list, relative);
  const verb = list.getVerbs().find(({ clause }) => clause.subordinator === relative);
  const subject = antecedents.find((noun) => noun === verb?.subject);
  const isAnimate = relative.lemma === 'quien' || (subject ?? antecedents[0])?.isAnimate;
  if (
    relative.lemma === 'que' &&
    hasLemma(previous, ',') &&
    verb &&
    !subject &&
    isComplete(list, verb)
  ) {
    // After a command, "que" gives the reason: "ven, que es tarde".
    const main = findPreviousVerb(list, relative);
    return !main || main.form === 'imperative' || main.referent === 'you' ? 'because' : 'that';
  }
  if (previous?.kind === 'preposition') return isAnimate ? 'whom' : 'which';
  if (isAnimate && (subject || !verb || relative.lemma === 'quien')) return 'who';
  if (!hasLemma(previous, ',', '.', '(')) return 'that';
  return isAnimate ? 'whom' : 'which';
}

/** Chooses who, whom, which or that for each relative pronoun. */
export function translateRelatives(list: PhraseList): void {
  for (const word of list.getByLemma('que', 'cual', 'quien')) {
    if (word.kind !== 'relative' || hasLemma(list.getPrevious(word), 'lo')) continue;
    word.english = chooseRelative(list, word);
  }
}
