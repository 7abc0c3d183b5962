import {
  createNounPhrase,
  getBaseVerb,
  hasKind,
  hasLemma,
  isCoordinator,
  isNoun,
  isVerb,
  type Phrase,
  type Term,
} from '../phrase';
import type { PhraseList } from '../phrase-list';
import { findGovernor, findPreviousVerb, isTimeNoun } from '../syntax';
import { PERSONAL_PRONOUNS } from '../tables/pronouns';
import { CLAUSE_VERBS } from '../tables/verbs';

/** Whether the preposition before `phrase` follows a noun: "la casa en la que". */
function hasPrepositionalAntecedent(list: PhraseList, phrase: Phrase): boolean {
  const [preposition, previous] = list.getPreceding(phrase);
  const isPartitive =
    hasLemma(preposition, 'de') && isNoun(previous) && previous.type === 'pronoun';
  const followsNoun = hasKind(previous, 'noun', 'adjective') || hasLemma(previous, ',');
  return preposition?.kind === 'preposition' && followsNoun && !isPartitive;
}

/** "lo que" is "what", "todo lo que" is "all that", and ", lo que" is "which". */
function resolveNeuterRelative(list: PhraseList, article: Phrase, relative: Term): void {
  const previous = list.getPrevious(article);
  const refersToClause = hasLemma(previous, ',') && findPreviousVerb(list, article) !== undefined;
  if (previous?.lemma === 'por' && hasLemma(list.getPrevious(previous), ',')) {
    Object.assign(relative, { kind: 'conjunction', lemma: 'así que', english: 'so' });
    list.remove(previous, article);
    return;
  }
  const isUniversal = hasLemma(previous, 'todo');
  if (isUniversal) list.remove(previous);
  if (relative.lemma === 'cual' || refersToClause) relative.english = 'which';
  else relative.english = isUniversal ? 'that' : 'what';
  list.replace(article, createNounPhrase({ lemma: 'lo', english: isUniversal ? 'all' : '' }));
}

/** "el que" is "the one who", unless it has an antecedent. */
function resolveArticleRelative(list: PhraseList, article: Phrase, relative: Term): void {
  if (relative.lemma === 'cual' || hasPrepositionalAntecedent(list, article)) {
    list.remove(article);
    return;
  }
  const { gender, isPlural } = article;
  const english = isPlural ? 'those' : 'the one';
  list.replace(article, createNounPhrase({ english, gender, isPlural, isAnimate: true }));
}

/** In "dijo el rey que" and "dijo a Ana que", the clause belongs to the verb and not to the noun. */
function isVerbComplement(list: PhraseList, word: Phrase): boolean {
  const verb = findPreviousVerb(list, word);
  if (!verb || !CLAUSE_VERBS.has(getBaseVerb(verb))) return false;
  const between = list.getRange(verb, word).slice(1, -1);
  if (between.some((phrase) => hasLemma(phrase, 'un') && !isTimeNoun(list.getNext(phrase))))
    return false;
  if (between.length > 2 && hasLemma(between[0], ',') && hasLemma(between.at(-1), ',')) return true;
  if (between.some((phrase) => hasKind(phrase, 'punctuation', 'conjunction'))) return false;
  const startsWithAdjunct = between[0]?.kind === 'preposition' && !hasLemma(between[0], 'a', 'de');
  const noun = between.find(isNoun);
  const isPerceived = hasLemma(verb, 'ver', 'oír') && hasLemma(between[0], 'a');
  return !isPerceived && (startsWithAdjunct || !noun || noun.isAnimate || isTimeNoun(noun));
}

/** The "que" of "tan alto que". */
function isConsecutive(list: PhraseList, word: Phrase): boolean {
  const opener = list
    .getPreceding(word)
    .find((phrase) => phrase.lemma === 'que' || /^(?:so \w|such|in such)/.test(phrase.english));
  return opener !== undefined && !hasKind(opener, 'conjunction', 'relative');
}

function classifyQue(list: PhraseList, word: Term): Term['kind'] {
  const [previous, beforePrevious] = list.getPreceding(word);
  if (!previous || isVerb(findGovernor(list, word)) || hasLemma(previous, 'de'))
    return 'conjunction';
  if (PERSONAL_PRONOUNS.has(previous.lemma) && isVerb(beforePrevious)) return 'conjunction';
  if (isVerbComplement(list, word) || isConsecutive(list, word)) return 'conjunction';
  if (isCoordinator(previous)) {
    const earlier = list.getPreceding(word).find(({ lemma }) => lemma === 'que');
    return earlier?.kind === 'relative' ? 'relative' : 'conjunction';
  }
  if (isNoun(previous) || (hasLemma(previous, ',') && isNoun(beforePrevious))) return 'relative';
  if (previous.kind === 'adjective') return isVerb(beforePrevious) ? 'conjunction' : 'relative';
  if (previous.kind === 'preposition')
    return isNoun(beforePrevious) && !beforePrevious.isAnimate ? 'relative' : 'conjunction';
  return word.kind;
}

function isHeadless(list: PhraseList, relative: Phrase): boolean {
  const preceding = list.getPreceding(relative);
  return (
    hasKind(preceding[0], 'verb', 'conjunction') ||
    !preceding.some((phrase) => phrase.lemma === ',' || (isNoun(phrase) && phrase.isAnimate))
  );
}

/** "quien canta" is "he who sings", and "no hay quien" is "there is no one who". */
function createRelativeHead({ isPlural }: Phrase, previous: Phrase | undefined): Phrase {
  const fields = { isPlural, isAnimate: true };
  if (isVerb(previous) && previous.isNegated && hasLemma(previous, 'haber', 'tener')) {
    return createNounPhrase(fields, { lemma: 'nadie', english: 'no one' });
  }
  const singular =
    hasKind(previous, 'verb', 'preposition') || hasLemma(previous, 'como') ? 'one' : 'he';
  return createNounPhrase(fields, { english: isPlural ? 'those' : singular });
}

/** Tells relative "que" from the conjunction, and gives "el que", "lo que" and "quien" a head. */
export function resolveRelatives(list: PhraseList): void {
  for (const word of list.getByLemma('que', 'cual', 'quien')) {
    if (word.kind !== 'relative' && word.kind !== 'conjunction') continue;
    const previous = list.getPrevious(word);
    if (previous && word.lemma !== 'quien' && hasLemma(previous, 'el', 'lo', 'eso', 'aquello')) {
      word.kind = 'relative';
      const resolve = previous.lemma === 'el' ? resolveArticleRelative : resolveNeuterRelative;
      resolve(list, previous, word);
    } else if (word.lemma === 'que') {
      word.kind = classifyQue(list, word);
    } else if (word.lemma === 'quien' && isHeadless(list, word)) {
      list.insertBefore(word, createRelativeHead(word, previous));
    }
  }
}
