import { hasLemma, isNoun } from '../phrase';
import type { PhraseList } from '../phrase-list';

/** "a casa" is the adverb "home". */
export function groupPrepositions(list: PhraseList): void {
  for (const preposition of list.getByLemma('a')) {
    const [noun, next] = list.getFollowing(preposition);
    if (!isNoun(noun) || noun.lemma !== 'casa' || hasLemma(next, 'de')) continue;
    Object.assign(preposition, { kind: 'adverb', lemma: 'a casa', english: 'home' });
    list.remove(noun);
  }
}
