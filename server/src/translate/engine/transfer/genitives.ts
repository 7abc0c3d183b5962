import { renderNounPhrase } from '../english/sentence';
import {
  createTerm,
  hasKind,
  hasLemma,
  isBareNoun,
  isDefinite,
  isNoun,
  type NounPhrase,
} from '../phrase';
import type { PhraseList } from '../phrase-list';
import { getSingular } from '../syntax';
import {
  ATTRIBUTIVE_NOUNS,
  COMPOUND_HEADS,
  MONTHS,
  PARTITIVE_NOUNS,
  TOPONYMIC_NOUNS,
} from '../tables/nouns';
import { PERSONAL_PRONOUNS, PRONOUNS } from '../tables/pronouns';

function isPossession(head: NounPhrase, owner: NounPhrase): boolean {
  const isNamed = owner.type === 'name' && owner.determiners.length === 0;
  const isSimpleOwner =
    isNamed || (owner.type === 'common' && isDefinite(owner) && owner.modifiers.length < 2);
  const hasPlainArticle = head.determiners.length === 1 && hasLemma(head.determiners[0], 'el');
  // "el marqués de Carabás" and "la ciudad de Toledo" name a place, not an owner.
  const namesPlace =
    isNamed && (/^\p{Lu}/u.test(head.english) || TOPONYMIC_NOUNS.has(getSingular(head)));
  return (
    owner.isAnimate && isSimpleOwner && hasPlainArticle && !namesPlace && owner.lemma !== 'Dios'
  );
}

function isCompound(head: NounPhrase, complement: NounPhrase): boolean {
  if (!isBareNoun(complement) || complement.modifiers.length > 1) return false;
  return (
    ATTRIBUTIVE_NOUNS.has(complement.english) ||
    (MONTHS.has(complement.lemma) && hasLemma(head, 'mañana', 'tarde', 'noche')) ||
    COMPOUND_HEADS.has(getSingular(head))
  );
}

/** Rewrites "de" between nouns as a possessive ("the king's palace") or a compound ("silk suit"). */
export function convertGenitives(list: PhraseList): void {
  for (const preposition of list.getByLemma('de').reverse()) {
    const head = list.getPrevious(preposition);
    const [complement, next] = list.getFollowing(preposition);
    if (preposition.english !== 'of' || !isNoun(head) || !isNoun(complement)) continue;
    if (MONTHS.has(head.lemma) && complement.type === 'number') list.remove(preposition);
    if (head.type !== 'common' || PARTITIVE_NOUNS.has(getSingular(head))) continue;
    const isCoordinated =
      hasLemma(next, 'y', 'o') && hasKind(list.getNext(next), 'noun', 'preposition');
    if (hasKind(next, 'relative', 'adjective') || hasLemma(next, 'de') || isCoordinated) continue;

    const pronoun = PERSONAL_PRONOUNS.get(complement.lemma);
    if (pronoun && hasLemma(head.determiners[0], 'el')) {
      head.determiners[0] = createTerm('determiner', PRONOUNS[pronoun].possessive);
    } else if (isPossession(head, complement)) {
      const owner = renderNounPhrase(complement);
      const suffix = complement.isPlural && owner.endsWith('s') ? "'" : "'s";
      head.determiners = [createTerm('determiner', owner.replace(/'s$/, '') + suffix)];
    } else if (isCompound(head, complement)) {
      head.modifiers.push(...complement.modifiers, getSingular(complement));
    } else continue;
    list.remove(preposition, complement);
  }
}
