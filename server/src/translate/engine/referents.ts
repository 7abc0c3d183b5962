import { hasDeterminer, hasLemma, isNoun, isVerb, type NounPhrase, type Phrase } from './phrase';
import type { PhraseList } from './phrase-list';
import { isPastTense, isTimeNoun } from './syntax';
import { CLITIC_REFERENTS, PERSONAL_PRONOUNS, type Referent } from './tables/pronouns';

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
    .filter((noun) => noun.type !== 'pronoun' || PERSONAL_PRONOUNS.has(noun.lemma))
    .map((noun) => ({ referent: getReferent(noun), gender: noun.gender, noun }));
}

/** The phrases since the last dialogue dash, nearest first. Undefined outside dialogue. */
export function getCurrentSpeech(list: PhraseList, phrase: Phrase): Phrase[] | undefined {
  const history = list.getHistory(phrase);
  const dashIndex = history.findIndex(
    ({ lemma, english }) => lemma === '.' && /[—―–-]/.test(english),
  );
  const dash = history[dashIndex];
  if (!dash || (isVerb(phrase) && phrase.isDialogueTag)) return undefined;
  // The context has no paragraph breaks, so a past tense after it is taken for narration.
  const isNarration = isVerb(phrase) && isPastTense(phrase) && !list.includes(dash);
  return isNarration ? undefined : history.slice(0, dashIndex);
}

function isFamiliarAddress(phrase: Phrase): boolean {
  if (isNoun(phrase)) return hasDeterminer(phrase, 'tu') || hasLemma(phrase, 'tú', 'ti', 'contigo');
  if (!isVerb(phrase)) return false;
  const isFamiliarCommand = phrase.form === 'imperative' && phrase.tense === 'pres';
  return phrase.person === '2s' || phrase.clitics.includes('te') || isFamiliarCommand;
}

/** Whether the sentence, or the dialogue before it, speaks to someone as "tú". */
export function addressesListener(list: PhraseList, phrase: Phrase): boolean {
  const dialogue = getCurrentSpeech(list, phrase) ? list.getHistory(phrase) : [];
  return [...list.getAll(), ...dialogue].some(isFamiliarAddress);
}

/** The subject of `phrase` if it is a verb that has one, or else of the nearest verb before it. */
export function findClauseSubject(list: PhraseList, phrase: Phrase): Mention | undefined {
  return getSubjectMentions([
    phrase,
    ...list.getPreceding(phrase),
    ...list.getFollowing(phrase),
  ])[0];
}

/** Resolves an object pronoun, which never refers to the subject of its own clause. */
export function resolveClitic(
  list: PhraseList,
  verb: Phrase,
  clitic: string,
  prefersPerson = false,
): Referent {
  const fallback = CLITIC_REFERENTS.get(clitic) ?? 'it';
  if (fallback !== 'he' && fallback !== 'it') return fallback;
  const subject = findClauseSubject(list, verb);
  const speech = getCurrentSpeech(list, verb);
  const mentions = getNounMentions(list.getHistory(verb)).filter(({ noun, referent }) =>
    referent === 'formal'
      ? subject?.referent !== 'formal' &&
        !(isVerb(verb) && verb.isDialogueTag) &&
        (speech || list.includes(noun ?? verb))
      : noun?.lemma !== subject?.noun?.lemma,
  );
  if (fallback === 'he') {
    const mention = mentions.find(isPerson);
    const isListener =
      speech &&
      !speech.some((phrase) => phrase === mention?.noun) &&
      !addressesListener(list, verb);
    return isListener && subject?.referent !== 'formal' ? 'formal' : (mention?.referent ?? 'he');
  }

  const gender = clitic === 'la' ? 'f' : 'm';
  if (prefersPerson) return gender === 'f' ? 'she' : 'he';
  const match = mentions.find(
    (mention) => mention.gender === gender && mention.referent !== 'they',
  );
  return match?.referent ?? 'it';
}
