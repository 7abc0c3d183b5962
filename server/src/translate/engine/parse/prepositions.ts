import { hasLemma, isNoun } from '../phrase';
import type { PhraseList } from '../phrase-list';
import { ADVERBIAL_PREPOSITIONS } from '../tables/function-words';

/** Joins an adverb and "de" into one preposition, and makes an adverb of "a casa". */
export function groupPrepositions(list: PhraseList): void {
  for (const preposition of list.getByLemma('de')) {
    const adverb = list.getPrevious(preposition);
    const english = ADVERBIAL_PREPOSITIONS.get(adverb?.lemma ?? '');
    if (adverb?.kind !== 'adverb' || !english) continue;
    const isApproximation =
      hasLemma(adverb, 'cerca', 'alrededor') && list.getNext(preposition)?.kind === 'numeral';
    const lemma = `${adverb.lemma} de`;
    Object.assign(
      preposition,
      isApproximation ? { kind: 'adverb', lemma: '', english: 'about' } : { lemma, english },
    );
    list.remove(adverb);
  }
  for (const preposition of list.getByLemma('a')) {
    const [noun, next] = list.getFollowing(preposition);
    if (!isNoun(noun) || noun.lemma !== 'casa' || hasLemma(next, 'de')) continue;
    Object.assign(preposition, { kind: 'adverb', lemma: 'a casa', english: 'home' });
    list.remove(noun);
  }
}
