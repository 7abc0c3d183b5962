import {
  createTerm,
  hasDeterminer,
  hasKind,
  hasLemma,
  isNoun,
  isVerb,
  type NounPhrase,
} from '../phrase';
import type { PhraseList } from '../phrase-list';
import { findGovernor, findPredicate, isTimeNoun, takeUntil } from '../syntax';
import { FOCUS_ADVERBS } from '../tables/function-words';
import { WEEKDAYS } from '../tables/nouns';
import { TIME_OBJECT_VERBS } from '../tables/verbs';

const POINTS_IN_TIME = new Set([...WEEKDAYS, 'día', 'mañana', 'tarde', 'noche', 'madrugada']);

function isDuration(noun: NounPhrase): boolean {
  const isQuantified =
    hasKind(noun.determiners[0], 'numeral') ||
    hasDeterminer(noun, 'un', 'mucho', 'alguno', 'varios', 'tanto', 'un par de');
  return (isQuantified || noun.lemma === 'mucho tiempo') && noun.lemma !== 'vez';
}

/** "tiene veinte años" is "is twenty years old". */
function convertAge(list: PhraseList, noun: NounPhrase): boolean {
  if (noun.lemma !== 'año') return false;
  const [next, afterNext] = list.getFollowing(noun);
  const governor = noun.isInterrogative
    ? list.getFollowing(noun).find(isVerb)
    : findGovernor(list, noun);
  const namesAge = hasLemma(next, 'de') && hasLemma(afterNext, 'edad');
  const isCounted = noun.isInterrogative || noun.determiners.some(({ kind }) => kind === 'numeral');
  if (!governor || !isCounted || !(governor.lemma === 'tener' || namesAge)) return false;
  if (namesAge) list.remove(next, afterNext);
  if (governor.lemma === 'de') list.remove(governor);
  if (governor.lemma === 'tener') governor.english = 'be';
  if (noun.isInterrogative) Object.assign(noun, { english: 'how old', determiners: [] });
  else noun.postmodifiers.push('old');
  return true;
}

function convertTimeAdverbial(list: PhraseList, noun: NounPhrase): void {
  const governor = findGovernor(list, noun);
  const next = list.getNext(noun);
  const isArgument =
    TIME_OBJECT_VERBS.has(governor?.lemma ?? '') || findPredicate(list, noun) !== undefined;
  if (governor?.kind === 'preposition') {
    if (governor.lemma === 'durante' && isDuration(noun)) governor.english = 'for';
    const followsClockTime =
      hasLemma(list.getPrevious(governor), 'hora') && hasLemma(noun, 'mañana', 'tarde', 'noche');
    if (governor.lemma === 'de' && followsClockTime)
      Object.assign(governor, { lemma: '', english: 'in' });
  } else if (
    isArgument ||
    next?.kind === 'adjective' ||
    hasLemma(next, 'hacer', 'después', 'antes', 'más tarde')
  ) {
    return;
  } else if (POINTS_IN_TIME.has(noun.lemma) && hasDeterminer(noun, 'un') && !noun.isPlural) {
    noun.determiners = [createTerm('determiner', 'one')];
  } else if (isDuration(noun) && (isVerb(governor) || isNoun(governor))) {
    const approximators = takeUntil(
      list.getPreceding(noun),
      ({ lemma, english }) => !FOCUS_ADVERBS.has(lemma) && english !== 'than',
    );
    list.insertBefore(approximators.at(-1) ?? noun, createTerm('literal', 'for'));
  }
}

/** Translates ages, durations ("lloró un rato") and points in time ("una noche"). */
export function convertTimePhrases(list: PhraseList): void {
  for (const noun of list.getNouns().filter(isTimeNoun)) {
    const few = noun.determiners.find(({ english }) => english === 'few');
    if (few) few.english = 'a few';
    if (!convertAge(list, noun)) convertTimeAdverbial(list, noun);
  }
}
