import { isBareNoun, isNoun, isVerb, type NounPhrase, type Phrase } from './phrase';
import type { PhraseList } from './phrase-list';
import { isTimeNoun } from './syntax';
import { FORMAL_VOCATIVES } from './tables/nouns';
import { PERSONAL_PRONOUNS, type Referent } from './tables/pronouns';

/** An earlier noun or subject that a pronoun may refer to. */
export type Mention = { referent: Referent; gender: Phrase['gender']; noun?: NounPhrase };

const REFERENT_GENDERS: Partial<Record<Referent, 'm' | 'f'>> = { he: 'm', she: 'f' };

export function getReferent(noun: NounPhrase): Referent {
  const personal = PERSONAL_PRONOUNS.get(noun.lemma);
  if (personal) return personal;
  if (noun.english === 'everyone') return 'everyone';
  if (noun.isPlural || /^(?:people|clothes|police)$/.test(noun.english)) return 'they';
  if (!noun.isAnimate) return 'it';
  return noun.gender === 'f' ? 'she' : 'he';
}

export function isPerson({ referent }: Mention): boolean {
  return referent === 'he' || referent === 'she' || referent === 'formal';
}

export function getSubjectMentions(phrases: Phrase[]): Mention[] {
  return phrases.filter(isVerb).flatMap(({ referent, subject, antecedent, person }) => {
    if (!referent || !person) return [];
    const noun = antecedent ?? subject;
    return { referent, gender: REFERENT_GENDERS[referent] ?? noun?.gender ?? null, noun };
  });
}

export function getNounMentions(phrases: Phrase[]): Mention[] {
  return phrases
    .filter(isNoun)
    .filter((noun) => !isTimeNoun(noun) && noun.lemma !== 'Dios')
    .filter((noun) => !(isBareNoun(noun) && FORMAL_VOCATIVES.has(noun.lemma)))
    .filter((noun) => noun.type !== 'pronoun' || PERSONAL_PRONOUNS.has(noun.lemma))
    .map((noun) => ({ referent: getReferent(noun), gender: noun.gender, noun }));
}

/** The subject of `phrase` if it is a verb that has one, or else of the nearest verb before it. */
export function findClauseSubject(list: PhraseList, phrase: Phrase): Mention | undefined {
  return getSubjectMentions([
    phrase,
    ...list.getPreceding(phrase),
    ...list.getFollowing(phrase),
  ])[0];
}
