import {
  createTerm,
  hasDeterminer,
  hasLemma,
  isBareNoun,
  isConjugated,
  isNoun,
  isVerb,
  type Phrase,
  type VerbGroup,
} from '../phrase';
import type { PhraseList } from '../phrase-list';
import { findClauseEnd, takeUntil } from '../syntax';
import { NEGATIVE_CONCORD } from '../tables/function-words';

/** The phrases that a negation reaches: those up to the next clause. */
function getScope(list: PhraseList, negator: Phrase): Phrase[] {
  return takeUntil(
    list.getFollowing(negator),
    (phrase) => isConjugated(phrase) || hasLemma(phrase, 'pero', 'sino', 'y', 'porque'),
  );
}

function translateUnderNegation(word: Phrase, next: Phrase | undefined): string {
  if (word.english === 'more' && next?.kind === 'punctuation') return 'any more';
  if (word.lemma === 'nada' && isNoun(next)) return 'at all';
  return NEGATIVE_CONCORD.get(word.lemma) ?? word.english;
}

/** "no vi nada" is "I did not see anything". */
function removeConcord(list: PhraseList, negator: Phrase): void {
  for (const phrase of getScope(list, negator)) {
    for (const word of isNoun(phrase) ? [phrase, ...phrase.determiners] : [phrase]) {
      word.english = translateUnderNegation(word, list.getNext(phrase));
    }
  }
}

function replaceAdverb(verb: VerbGroup, from: string, to: string): boolean {
  const index = verb.adverbs.indexOf(from);
  if (index !== -1) verb.adverbs[index] = to;
  return index !== -1;
}

/** "no tiene más que uno" and "no tiene sino uno" are "has only one". */
function convertRestriction(list: PhraseList, verb: VerbGroup): boolean {
  const [next, afterNext] = list.getFollowing(verb);
  const isComparative = hasLemma(next, 'más') && afterNext?.english === 'than';
  if (!next || (!isComparative && next.lemma !== 'sino')) return false;
  if (isComparative) list.remove(afterNext);
  const restricted = list.getNext(next);
  next.english = verb.lemma === 'hacer' ? 'nothing but' : 'only';
  if (verb.lemma === 'hacer' && isVerb(restricted)) restricted.form = 'bare';
  return true;
}

/** Moves the negation off the verb where English prefers it elsewhere: "never", "has no". */
function relocateNegation(list: PhraseList, verb: VerbGroup): void {
  const scope = getScope(list, verb);
  const [object] = scope;
  const isRepeated = scope.some(({ english }) => english === 'again');
  const never = scope.find(
    ({ lemma }) => lemma === 'nunca' || (isRepeated && lemma === 'nunca más'),
  );
  if (never) {
    list.remove(never);
    verb.adverbs.unshift('never');
  }
  if (
    (hasLemma(object, 'ni') && scope.filter(({ lemma }) => lemma === 'ni').length > 1) ||
    convertRestriction(list, verb) ||
    replaceAdverb(verb, 'almost', 'hardly') ||
    verb.adverbs.includes('never') ||
    replaceAdverb(verb, 'already', 'no longer')
  ) {
    verb.isNegated = false;
  } else if (hasLemma(verb, 'haber', 'tener') && verb.auxiliaries.length === 0 && isNoun(object)) {
    const isNegativeObject = hasLemma(object, 'nada', 'nadie') || hasDeterminer(object, 'ninguno');
    if (isBareNoun(object)) object.determiners.push(createTerm('determiner', 'no'));
    else if (!isNegativeObject) return;
    verb.isNegated = false;
  }
}

function hasNegativeSubject({ subject, clause }: VerbGroup): boolean {
  if (!subject || clause.subordinator?.kind === 'relative') return false;
  return /^(?:nadie|nada|ningun[oa])\b/.test(subject.lemma) || hasDeterminer(subject, 'ninguno');
}

/** "no vino nadie" is "no one came". */
function removeVerbNegation(verb: VerbGroup): void {
  verb.isNegated = false;
  replaceAdverb(verb, 'never', 'ever');
  replaceAdverb(verb, 'no longer', 'now');
}

function isNegative(verb: VerbGroup): boolean {
  const hasNegativeAdverb = verb.adverbs.some((adverb) =>
    /^(?:never|no longer|hardly)/.test(adverb),
  );
  return verb.isNegated || hasNegativeAdverb || hasNegativeSubject(verb);
}

/** "ni" before a verb is "nor", a pair is "neither … nor", and one alone is "not even". */
function translateNi(list: PhraseList, conjunction: Phrase): void {
  const previous = list.getPrevious(conjunction);
  const isFirst = !list.getPreceding(conjunction).some(({ lemma }) => lemma === 'ni');
  const opensPair =
    !isNoun(previous) &&
    !hasLemma(previous, ',') &&
    list.getFollowing(conjunction).some(({ lemma }) => lemma === 'ni');
  const joinsPhrases =
    isNoun(previous) || previous?.kind === 'adjective' || previous?.lemma === ',';
  const next = list.getNext(conjunction);
  const joinsVerbs = isVerb(previous) && (isVerb(next) || next?.isInterrogative);
  if (!isFirst || joinsVerbs || (joinsPhrases && !opensPair)) return;
  if (conjunction.english === 'or') conjunction.english = opensPair ? 'either' : 'even';
  else conjunction.english = opensPair ? 'neither' : 'not even';
}

/** "tampoco vino" is "he did not come either". */
function convertTampoco(list: PhraseList, adverb: Phrase): void {
  const verb = list.getFollowing(adverb).slice(0, 2).find(isVerb);
  if (!verb || isVerb(list.getPrevious(adverb))) return;
  verb.isNegated = true;
  adverb.english = 'either';
  list.insertAfter(findClauseEnd(list, verb), adverb);
}

/** Leaves each clause with one negation, as English has. */
export function convertNegation(list: PhraseList): void {
  for (const adverb of list.getByLemma('tampoco')) convertTampoco(list, adverb);
  for (const verb of list.getVerbs()) {
    if (replaceAdverb(verb, 'not even', 'even') || replaceAdverb(verb, 'not yet', 'yet'))
      verb.isNegated = true;
    if (hasNegativeSubject(verb)) removeVerbNegation(verb);
    if (verb.isNegated) relocateNegation(list, verb);
    if (isNegative(verb)) removeConcord(list, verb);
  }
  for (const negator of list.getByLemma('sin', 'sin que')) removeConcord(list, negator);
  for (const conjunction of list.getByLemma('ni')) translateNi(list, conjunction);
}
