import { compareAdjective, IRREGULAR_SUPERLATIVES } from '../english/comparison';
import { hasKind, hasLemma, isNoun, type Phrase, type Term } from '../phrase';
import type { PhraseList } from '../phrase-list';
import { isInExclamation } from '../syntax';
import { DEGREE_ADVERBS } from '../tables/function-words';
import { agreesWith } from './agreement';

function isModifier(phrase: Phrase | undefined): phrase is Term {
  return hasKind(phrase, 'adjective', 'adverb');
}

/** The "como" of "tan alto como". */
function findEquative(list: PhraseList, modifier: Phrase): Phrase | undefined {
  const next = list.getFollowing(modifier).find((phrase) => hasLemma(phrase, 'como', 'que', ','));
  return hasLemma(next, 'como') ? next : undefined;
}

function applyDegree(list: PhraseList, degree: Phrase, modifier: Term): void {
  const equative = degree.lemma === 'tan' ? findEquative(list, modifier) : undefined;
  if (equative) equative.english = 'as';
  if (degree.lemma === 'más' && !modifier.superlative) {
    [modifier.english, modifier.superlative] = compareAdjective(modifier.english);
    return;
  }
  if (degree.lemma === 'menos') modifier.superlative = `least ${modifier.english}`;
  const gradesComparative = degree.lemma === 'poco' && modifier.kind === 'adverb';
  const english = gradesComparative ? undefined : DEGREE_ADVERBS.get(degree.lemma);
  const adverb = equative ? 'as' : (english ?? degree.english);
  modifier.english = `${adverb} ${modifier.english}`;
  modifier.isInterrogative ||= degree.isInterrogative;
}

function absorbDegreeAdverbs(list: PhraseList, modifier: Term): void {
  for (const previous of list.getPreceding(modifier)) {
    const isMannerAdverb = modifier.kind === 'adjective' && previous.lemma.endsWith('mente');
    const isDegree =
      previous.kind === 'adverb' && (DEGREE_ADVERBS.has(previous.lemma) || isMannerAdverb);
    const isExclamative =
      previous.lemma === 'qué' &&
      (modifier.kind === 'adjective' || isInExclamation(list, previous));
    if (previous.lemma === 'qué' && isNoun(list.getNext(modifier))) return;
    if (!isDegree && !isExclamative) return;
    applyDegree(list, previous, modifier);
    list.remove(previous);
  }
}

function absorbPrecedingConjunct(list: PhraseList, adjective: Term): void {
  const [conjunction, first] = list.getPreceding(adjective);
  if (first?.kind !== 'adjective' || !hasLemma(conjunction, 'y', 'o')) return;
  if (!agreesWith(first, adjective) || hasLemma(first, 'mío', 'tuyo', 'suyo', 'mismo')) return;
  if (adjective.isParticiple && list.getNext(adjective)?.kind === 'preposition') return;
  if (adjective.lemma === 'lleno') return;
  const joinConjuncts = (left: string, right: string) => `${left} ${conjunction?.english} ${right}`;
  adjective.superlative =
    first.superlative &&
    joinConjuncts(first.superlative, adjective.superlative ?? adjective.english);
  adjective.english = joinConjuncts(first.english, adjective.english);
  adjective.isInterrogative = first.isInterrogative;
  list.remove(first, conjunction);
}

/** Groups each adjective or adverb with its degree words, and joins coordinated adjectives. */
export function groupModifiers(list: PhraseList): void {
  for (const modifier of list.getAll().filter(isModifier).reverse()) {
    if (
      !list.includes(modifier) ||
      hasLemma(modifier, 'no', 'aquí', 'allí', 'ahí', 'hoy', 'ahora', 'ya', 'así')
    )
      continue;
    modifier.superlative = IRREGULAR_SUPERLATIVES.get(modifier.english);
    if (!modifier.lemma.includes(' ') || modifier.kind === 'adjective') {
      absorbDegreeAdverbs(list, modifier);
    }
  }
  for (const modifier of list.getAll()) {
    if (modifier.kind === 'adjective') absorbPrecedingConjunct(list, modifier);
  }
}
