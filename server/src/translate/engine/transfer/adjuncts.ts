import { hasKind, hasLemma, isNoun, type Phrase, type VerbGroup } from '../phrase';
import type { PhraseList } from '../phrase-list';
import { findNounPhraseEnd, isTimeNoun } from '../syntax';
import { FOCUS_ADVERBS } from '../tables/function-words';

/** The adverb or short prepositional phrase directly after `verb`. */
function getAdjunct(list: PhraseList, verb: VerbGroup): Phrase[] {
  const [first, second] = list.getFollowing(verb);
  if (first?.kind === 'preposition' && isNoun(second)) {
    return [first, second];
  }
  const isMovable = first?.kind === 'adverb' && first.lemma !== '' && !first.isInterrogative;
  return isMovable && !FOCUS_ADVERBS.has(first.lemma) ? [first] : [];
}

/** Moves an adjunct from between a verb and its object: "filled the jug with milk". */
export function reorderAdjuncts(list: PhraseList): void {
  for (const verb of list.getVerbs()) {
    const adjunct = getAdjunct(list, verb);
    const object = list.getNext(adjunct.at(-1));
    if (!isNoun(object) || isTimeNoun(object) || object.isInterrogative || verb.lemma === 'ser')
      continue;
    const end = findNounPhraseEnd(list, object);
    if (!hasKind(list.getNext(end), 'relative', 'verb') && !hasLemma(list.getNext(end), 'de'))
      list.insertAfter(end, ...adjunct);
  }
}
