import {
  hasLemma,
  isConjugated,
  isCoordinator,
  isInfinitive,
  isNoun,
  isVerb,
  type Clause,
  type Phrase,
  type VerbGroup,
} from '../phrase';
import type { PhraseList } from '../phrase-list';
import { isPrepositional } from '../syntax';

type OpenClause = { clause: Clause; verb?: VerbGroup; parent?: OpenClause };

function openClause(fields: Partial<Clause> = {}, parent?: OpenClause): OpenClause {
  return { clause: { before: [], after: [], ...fields }, parent };
}

function appendPhrases({ clause, verb }: OpenClause, ...phrases: Phrase[]): void {
  (verb ? clause.after : clause.before).push(...phrases);
}

function canSubordinate(phrase: Phrase): boolean {
  const isConjunction = phrase.kind === 'conjunction' && !isCoordinator(phrase);
  return isConjunction || phrase.kind === 'relative' || phrase.isInterrogative;
}

/** False for "como un niño" and "más que tú", which have no verb of their own. */
function isSubordinator(list: PhraseList, phrase: Phrase): boolean {
  if (!canSubordinate(phrase) || hasLemma(phrase, 'sino', 'no solo', 'no sólo')) return false;
  const following = list.getFollowing(phrase);
  if (isInfinitive(following[0])) return false;
  const isComparison = /\b(?:like|as|than)$/.test(phrase.english);
  if (!isComparison && !phrase.isInterrogative) return following.some(isConjugated);
  const boundary = following.find(
    (next) =>
      isConjugated(next) || canSubordinate(next) || isCoordinator(next) || next.lemma === ',',
  );
  return isConjugated(boundary);
}

/** The index in `phrases` of the conjunction or comma where the next clause starts, or -1. */
function findBoundary(list: PhraseList, phrases: Phrase[]): number {
  const lastIndex = phrases.findLastIndex(
    (phrase) => isCoordinator(phrase) || phrase.lemma === ',',
  );
  const hasSubject = phrases
    .slice(lastIndex + 1)
    .some((phrase) => isNoun(phrase) && !isPrepositional(list, phrase));
  const strongIndex = phrases.findLastIndex((phrase) => {
    const next = list.getNext(phrase);
    const isSetOff = hasLemma(list.getPrevious(phrase), ',') || hasLemma(next, ',');
    return isCoordinator(phrase) && (isSetOff || next?.kind === 'conjunction');
  });
  const isLastClear = isCoordinator(phrases[lastIndex]) !== hasSubject;
  return isLastClear || strongIndex === -1 ? lastIndex : strongIndex;
}

/** Finds the clause of a conjugated verb: one that lacks a verb, or else a new coordinate one. */
function findClauseFor(list: PhraseList, current: OpenClause): OpenClause {
  const { clause, verb, parent } = current;
  if (!verb) return current;
  const boundaryIndex = findBoundary(list, clause.after);
  const carried = boundaryIndex === -1 ? [] : clause.after.splice(boundaryIndex);
  const [boundary, ...before] = carried;
  const endsSubordinate = parent?.verb && hasLemma(list.getPrevious(boundary), ',');
  if (parent && (!isCoordinator(boundary) || endsSubordinate)) {
    appendPhrases(parent, ...carried);
    return findClauseFor(list, parent);
  }
  return openClause({ before, coordinate: boundary && verb }, parent);
}

/** Assigns the phrases around each conjugated verb to its `clause`. */
export function splitClauses(list: PhraseList): void {
  let current = openClause();
  let outsideBrackets = current;
  for (const phrase of list.getAll()) {
    if (hasLemma(phrase, '.', '(')) {
      if (phrase.lemma === '(') outsideBrackets = current;
      current = openClause();
    } else if (phrase.lemma === ')') {
      current = outsideBrackets;
    } else if (isVerb(phrase) && isConjugated(phrase)) {
      current = findClauseFor(list, current);
      current.verb = phrase;
      phrase.clause = current.clause;
    } else if (isSubordinator(list, phrase)) {
      appendPhrases(current, phrase);
      current = openClause({ subordinator: phrase }, current);
    } else {
      appendPhrases(current, phrase);
    }
  }
}
