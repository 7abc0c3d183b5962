import { sharesFirstAndThird } from '../../../spanish/verbs/tenses';
import {
  getBaseVerb,
  hasKind,
  hasLemma,
  isNoun,
  type NounPhrase,
  type Phrase,
  type VerbGroup,
} from '../phrase';
import type { PhraseList } from '../phrase-list';
import { isPrepositional, isTimeNoun } from '../syntax';
import { COLLECTIVE_NOUNS } from '../tables/nouns';
import { PERSON_REFERENTS, PERSONAL_PRONOUNS } from '../tables/pronouns';
import { INTRANSITIVE_VERBS, PRESENTATIVE_VERBS } from '../tables/verbs';

export function agreesWith(first: Phrase, second: Phrase): boolean {
  const hasSameGender = !first.gender || !second.gender || first.gender === second.gender;
  return hasSameGender && first.isPlural === second.isPlural;
}

export function agreesWithVerb(noun: NounPhrase, { person, tense }: VerbGroup): boolean {
  const personal = PERSONAL_PRONOUNS.get(noun.lemma);
  if (personal === 'I') return person === '1s' || (person === '3s' && sharesFirstAndThird(tense));
  if (personal === 'you' || personal === 'we') return PERSON_REFERENTS[person ?? '3s'] === personal;
  if (noun.isPlural) return person === '3p';
  return person === '3s' || (person === '1s' && sharesFirstAndThird(tense));
}

export function isIntransitive(verb: VerbGroup): boolean {
  if (hasLemma(verb, 'subir', 'bajar', 'devolver', 'recorrer')) return false;
  if (verb.lemma === 'partir') return verb.english === 'leave';
  return INTRANSITIVE_VERBS.has(getBaseVerb(verb)) || PRESENTATIVE_VERBS.has(verb.lemma);
}

/** Whether a singular `noun` heads a plural subject: "Ana y Luis", "la mayoría de los niños". */
function headsPlural(list: PhraseList, noun: NounPhrase, phrases: Phrase[]): boolean {
  const isCoordinated = phrases
    .slice(phrases.indexOf(noun))
    .some((phrase) => hasLemma(phrase, 'y', 'o', 'ni') && isNoun(list.getNext(phrase)));
  return isCoordinated || COLLECTIVE_NOUNS.has(noun.lemma) || noun.type === 'number';
}

/** A noun of time is adverbial, except in "llegó la noche" or "pasaron diez días". */
function isTemporalSubject(list: PhraseList, verb: VerbGroup, noun: NounPhrase): boolean {
  if (verb.lemma === 'pasar')
    return !hasKind(list.getNext(noun), 'preposition', 'verb', 'adjective');
  if (hasLemma(verb, 'ser', 'transcurrir', 'faltar')) return true;
  if (verb.lemma === 'quedar') return !verb.isPronominal;
  const isPlain =
    hasLemma(noun.determiners[0], 'el') &&
    hasLemma(noun, 'día', 'noche', 'tarde', 'hora', 'tiempo', 'momento', 'invierno', 'verano');
  return (
    isPlain && noun.modifiers.length === 0 && (isIntransitive(verb) || list.getNext(noun) === verb)
  );
}

/** The nouns among `phrases` that could be the subject of `verb`. */
export function findSubjectCandidates(
  list: PhraseList,
  verb: VerbGroup,
  phrases: Phrase[],
): NounPhrase[] {
  const candidates = phrases.filter(isNoun).filter((noun) => {
    if (isPrepositional(list, noun) || noun.english.startsWith('with ')) return false;
    if (hasLemma(noun, 'mucho', 'poco', 'tanto') && !noun.isPlural) return false;
    const allowsCompound = verb.person === '3p' || (verb.person === '1p' && noun.isAnimate);
    return agreesWithVerb(noun, verb) || (allowsCompound && headsPlural(list, noun, phrases));
  });
  const nonTemporal = candidates.filter((noun) => !isTimeNoun(noun));
  return nonTemporal.length > 0
    ? nonTemporal
    : candidates.filter((noun) => isTemporalSubject(list, verb, noun));
}
