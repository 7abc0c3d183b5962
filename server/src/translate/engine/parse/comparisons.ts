import { hasKind, hasLemma, isConjugated, isNoun, type Phrase } from '../phrase';
import type { PhraseList } from '../phrase-list';
import { takeUntil } from '../syntax';

function isComparative(phrase: Phrase): boolean {
  const hasDegree = (phrase.kind === 'adjective' || phrase.kind === 'adverb') && phrase.superlative;
  return (
    Boolean(hasDegree) ||
    hasLemma(phrase, 'más', 'menos', 'más bien', 'mayor', 'menor', 'otra cosa')
  );
}

/** The phrases before `phrase`, nearest first, back to a comma or a subordinating word. */
function getPrecedingInClause(list: PhraseList, phrase: Phrase): Phrase[] {
  return takeUntil(list.getPreceding(phrase), (previous) => hasLemma(previous, ',', 'que', 'como'));
}

function convertQue(list: PhraseList, word: Phrase): void {
  const preceding = getPrecedingInClause(list, word);
  if (isConjugated(list.getNext(word)) || hasKind(preceding[0], 'determiner', 'preposition'))
    return;
  const comparative = preceding.find(isComparative);
  const isSuperlative = [1, 2].some((distance) =>
    hasLemma(list.getPrevious(comparative, distance), 'el', 'lo'),
  );
  const followsVerb = isConjugated(preceding[0]);
  if (comparative && !isSuperlative && !followsVerb) {
    Object.assign(word, { kind: 'conjunction', lemma: '', english: 'than' });
  } else if (preceding.slice(0, 2).some((phrase) => hasLemma(phrase, 'mismo', 'igual'))) {
    Object.assign(word, { kind: 'conjunction', lemma: '', english: 'as' });
  }
}

/** "tanto pan como" is "as much bread as", and "tanto Ana como Luis" is "both Ana and Luis". */
function convertTanto(list: PhraseList, word: Phrase): void {
  const quantifier = getPrecedingInClause(list, word).find(({ lemma }) => lemma === 'tanto');
  if (!quantifier) return;
  const next = list.getNext(quantifier);
  const quantifiesNoun =
    isNoun(next) && next.type === 'common' && next.isPlural === quantifier.isPlural;
  if (next === word || quantifiesNoun) {
    quantifier.english = quantifier.isPlural ? 'as many' : 'as much';
    word.english = 'as';
  } else {
    Object.assign(quantifier, { kind: 'adverb', lemma: '', english: 'both' });
    Object.assign(word, { lemma: 'y', english: 'and' });
  }
}

/** Translates the word that introduces the second term of a comparison. */
export function convertComparisons(list: PhraseList): void {
  for (const word of list.getByLemma('que')) convertQue(list, word);
  for (const word of list.getByLemma('como')) convertTanto(list, word);
  for (const word of list.getByLemma('de')) {
    const [next, afterNext] = list.getFollowing(word);
    const previous = list.getPrevious(word);
    if (!previous || !isComparative(previous)) continue;
    const isClausal = hasLemma(next, 'lo') && hasLemma(afterNext, 'que');
    const isQuantity = next?.kind === 'numeral' || hasLemma(next, 'un', 'medio');
    if (!isClausal && !(isQuantity && hasLemma(previous, 'más', 'menos'))) continue;
    Object.assign(word, { kind: isClausal ? 'conjunction' : 'adverb', lemma: '', english: 'than' });
    if (isClausal) list.remove(next, afterNext);
  }
}
