import {
  createTerm,
  hasKind,
  hasLemma,
  isBareNoun,
  isCoordinator,
  isInfinitive,
  type VerbGroup,
} from '../phrase';
import type { PhraseList } from '../phrase-list';

/** "apenas llegó, cenó" is "as soon as he arrived, he had supper". */
function convertApenas(list: PhraseList, verb: VerbGroup): void {
  if (
    verb.tense !== 'pret' ||
    verb.adverbs[0] !== 'hardly' ||
    !hasLemma(list.getPrevious(verb), '.', 'y', 'pero')
  )
    return;
  const main = list.getVerbs().find(({ clause }) => clause.coordinate === verb);
  if (!main || list.getRange(verb, main).some(isCoordinator)) return;
  verb.adverbs.shift();
  list.insertBefore(verb, createTerm('conjunction', 'as soon as'));
}

/** Translates the conjunctions whose English depends on their position in the sentence. */
export function translateConjunctions(list: PhraseList): void {
  for (const verb of list.getVerbs()) convertApenas(list, verb);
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
