import {
  getBaseVerb,
  hasLemma,
  isConjugated,
  isCoordinator,
  isInfinitive,
  isNoun,
  isVerb,
  type Phrase,
  type VerbForm,
  type VerbGroup,
} from '../phrase';
import type { PhraseList } from '../phrase-list';
import { findGovernor, findNounPhraseEnd, findPreviousVerb } from '../syntax';
import { INFINITIVE_GOVERNORS } from '../tables/prepositions';
import {
  BARE_INFINITIVE_VERBS,
  GERUND_VERBS,
  INTRANSITIVE_VERBS,
  PRESENTATIVE_VERBS,
} from '../tables/verbs';

/** "para ver" is "to see", and "sin ver" is "without seeing". */
function convertAfterPreposition(list: PhraseList, preposition: Phrase): VerbForm {
  const governor = findGovernor(list, preposition);
  const conjunct = isCoordinator(governor) ? findPreviousVerb(list, preposition) : undefined;
  const takesInfinitive = conjunct
    ? /^(?:bare|infinitive)$/.test(getMainVerbForm(conjunct))
    : INFINITIVE_GOVERNORS.has(governor?.english.replace(/.* /, '') ?? '');
  const isDelayed =
    preposition.lemma === 'en' && hasLemma(findPreviousVerb(list, preposition), 'tardar');
  const isSelected = isDelayed || (hasLemma(preposition, 'de', 'en', 'por') && takesInfinitive);
  if (hasLemma(preposition, 'a', 'para') || isSelected) {
    const verb = list.getNext(preposition);
    if (preposition.lemma === 'para' && isVerb(verb) && verb.isNegated)
      Object.assign(preposition, { lemma: '', english: 'so as' });
    else list.remove(preposition);
    return 'infinitive';
  }
  if (preposition.lemma === 'por') Object.assign(preposition, { lemma: '', english: 'for' });
  if (preposition.lemma === 'con') preposition.english = 'by';
  return /(?:order|about|enough|as|intending) to$/.test(preposition.english) ? 'bare' : 'gerund';
}

/** The form of the last verb in a group: the bare infinitive in "can go". */
function getMainVerbForm(verb: VerbGroup): VerbForm {
  return verb.auxiliaries.at(-1)?.governs ?? verb.form;
}

function chooseForm(list: PhraseList, verb: VerbGroup): VerbForm {
  const previous = findGovernor(list, verb);
  const previousVerb = findPreviousVerb(list, verb);
  if (list.getPrevious(verb)?.isInterrogative) return 'infinitive';
  if (previous?.kind === 'preposition') return convertAfterPreposition(list, previous);
  if (previous?.lemma === 'que') {
    if (list.getPrevious(previous)?.kind !== 'preposition') list.remove(previous);
    return 'infinitive';
  }
  if (!previousVerb) return list.getFollowing(verb).some(isConjugated) ? 'gerund' : 'infinitive';
  if (hasLemma(previousVerb, 'poder', 'deber')) return 'bare';
  if (hasLemma(previous, 'y', 'o', 'ni', ',')) {
    const conjunctForm = getMainVerbForm(previousVerb);
    if (conjunctForm === 'finite') return 'infinitive';
    return conjunctForm === 'gerund' ? 'gerund' : 'bare';
  }
  const baseVerb = getBaseVerb(previousVerb);
  if (GERUND_VERBS.has(baseVerb) && previous === previousVerb) return 'gerund';
  const isCausative =
    BARE_INFINITIVE_VERBS.has(previousVerb.english) && previousVerb.lemma !== 'tener';
  return isCausative ? 'bare' : 'infinitive';
}

/** "hizo entrar al rey" is "made the king enter". */
function frontAgent(list: PhraseList, verb: VerbGroup): void {
  const governor = list.getPrevious(verb);
  if (!isVerb(governor) || governor.objects.length > 0) return;
  if (!hasLemma(governor, 'hacer', 'dejar', 'ver', 'oír', 'sentir', 'mandar', 'permitir')) return;
  const [next, afterNext] = list.getFollowing(verb);
  const isMarked =
    hasLemma(next, 'a') && isNoun(afterNext) && (afterNext.isAnimate || hasLemma(governor, 'oír'));
  const agent = isMarked ? afterNext : next;
  if (!isNoun(agent)) return;
  const isPerceived = isMarked && hasLemma(governor, 'ver', 'oír');
  if (
    !isPerceived &&
    !INTRANSITIVE_VERBS.has(getBaseVerb(verb)) &&
    !PRESENTATIVE_VERBS.has(verb.lemma)
  ) {
    // After a transitive verb the noun is its object: "mandó parar el coche".
    if (!hasLemma(governor, 'hacer', 'mandar')) return;
    governor.english = 'have';
    verb.form = 'participle';
  }
  if (isMarked) list.remove(next);
  list.insertBefore(verb, ...list.getRange(agent, findNounPhraseEnd(list, agent)));
}

/** Chooses "to go", "go" or "going" for each Spanish infinitive. */
export function convertInfinitives(list: PhraseList): void {
  for (const verb of list.getVerbs()) {
    if (isInfinitive(verb) && verb.form === 'infinitive') verb.form = chooseForm(list, verb);
    if (isInfinitive(verb)) frontAgent(list, verb);
  }
}
