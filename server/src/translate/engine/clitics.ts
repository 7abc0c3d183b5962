import { findAddress, getSpeakerHistory, isInSpeech } from './discourse';
import { getBaseVerb, hasLemma, isInfinitive, isNoun, type VerbGroup } from './phrase';
import type { PhraseList } from './phrase-list';
import { findClauseSubject, getNounMentions, isPerson, type Mention } from './referents';
import { isInalienable, isPrepositional } from './syntax';
import { CLITIC_REFERENTS, type Referent } from './tables/pronouns';
import { CLAUSE_VERBS, OFTEN_PERSONAL_OBJECT_VERBS, PERSONAL_OBJECT_VERBS } from './tables/verbs';

function resolveDative(list: PhraseList, verb: VerbGroup, mentions: Mention[]): Referent {
  const person = mentions.find(isPerson);
  const isNamedInSpeech = getSpeakerHistory(list, verb).some((phrase) => phrase === person?.noun);
  const address = verb.isDialogueTag ? undefined : findAddress(list, verb);
  const mayBeListener =
    address === 'usted' || (!address && isInSpeech(list, verb) && !verb.isDialogueTag);
  const isListener =
    mayBeListener && !isNamedInSpeech && findClauseSubject(list, verb)?.referent !== 'formal';
  return isListener ? 'formal' : (person?.referent ?? 'he');
}

function resolveAccusative(
  list: PhraseList,
  verb: VerbGroup,
  gender: 'm' | 'f',
  mentions: Mention[],
): Referent {
  const baseVerb = getBaseVerb(verb);
  const person = gender === 'f' ? 'she' : 'he';
  if (verb.clitics.length > 1) return 'it';
  const [next, afterNext] = list.getFollowing(verb);
  const hasBodyPart = next?.english === 'by' && isNoun(afterNext) && isInalienable(afterNext);
  if (PERSONAL_OBJECT_VERBS.has(baseVerb) || isInfinitive(next) || hasBodyPart) return person;
  const takesPerson = OFTEN_PERSONAL_OBJECT_VERBS.has(verb.lemma);
  const isNeuter =
    gender === 'm' && !takesPerson && (CLAUSE_VERBS.has(baseVerb) || verb.lemma === 'hacer');
  if (isNeuter) return 'it';

  const matches = mentions.filter(
    (mention) =>
      mention.gender === gender &&
      mention.referent !== 'they' &&
      !(mention.noun && isInalienable(mention.noun)),
  );
  const isEarlierObject = ({ noun }: Mention) =>
    noun && list.includes(noun) && !isPrepositional(list, noun);
  const match =
    matches.find(isEarlierObject) ??
    (takesPerson ? matches.find(isPerson) : undefined) ??
    matches[0];
  return (
    match?.referent ??
    (takesPerson || hasLemma(next, 'muerto', 'dormido', 'solo', 'vivo') ? person : 'it')
  );
}

/** Resolves an object pronoun, which never refers to the subject of its own clause. */
export function resolveClitic(list: PhraseList, verb: VerbGroup, clitic: string): Referent {
  const fallback = CLITIC_REFERENTS.get(clitic) ?? 'it';
  if (fallback !== 'he' && fallback !== 'it') return fallback;
  const subject = findClauseSubject(list, verb);
  const mentions = getNounMentions(list.getHistory(verb)).filter(
    ({ noun, referent }) => referent !== 'formal' && noun?.lemma !== subject?.noun?.lemma,
  );
  if (fallback === 'he') return resolveDative(list, verb, mentions);
  return resolveAccusative(list, verb, clitic === 'la' ? 'f' : 'm', mentions);
}
