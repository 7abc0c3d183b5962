import { hasKind, hasLemma, isBareNoun, isInfinitive } from '../phrase';
import type { PhraseList } from '../phrase-list';

/** Translates the conjunctions whose English depends on their position in the sentence. */
export function translateConjunctions(list: PhraseList): void {
  for (const conjunction of list.getAll().filter(({ kind }) => kind === 'conjunction')) {
    const previous = list.getPrevious(conjunction);
    const following = list.getFollowing(conjunction);
    const [next] = following;
    const startsSentence = previous?.kind === 'punctuation' && previous.precedesCapital;
    if (conjunction.lemma === 'pues' && startsSentence) {
      conjunction.english = !next || next.lemma === ',' ? 'well' : 'well,';
    } else if (conjunction.lemma === 'o' && hasLemma(previous, '.', 'que')) {
      if (following.some(({ lemma }) => lemma === 'o')) conjunction.english = 'either';
    } else if (
      conjunction.lemma === 'como' &&
      isBareNoun(next) &&
      !previous?.english.startsWith('as ')
    ) {
      conjunction.english = next?.isPlural ? 'like' : 'as';
    } else if (conjunction.lemma === 'si' && isInfinitive(next)) {
      conjunction.english = 'whether';
    } else if (conjunction.lemma === 'que') {
      // English has no "that" in "dijo que no" or "preguntó que dónde".
      const quotesAnswer =
        hasLemma(next, 'sí', 'no') && hasKind(list.getNext(next), 'punctuation', 'preposition');
      const givesReason = hasLemma(previous, ',') && conjunction.english === 'because';
      if (!givesReason) conjunction.english = quotesAnswer || next?.isInterrogative ? '' : 'that';
    }
  }
}
