import { sharesFirstAndThird, type Person } from '../../../spanish/verbs/tenses';
import { findAddress, getSpeakerHistory, isInSpeech } from '../discourse';
import {
  getBaseVerb,
  hasDeterminer,
  hasLemma,
  isNoun,
  isVerb,
  type Phrase,
  type VerbGroup,
} from '../phrase';
import type { PhraseList } from '../phrase-list';
import { getNounMentions, getSubjectMentions, isPerson, type Mention } from '../referents';
import {
  findComplement,
  findPredicate,
  findPreviousVerb,
  getConjugatedVerbs,
  isInQuestion,
  isPastTense,
} from '../syntax';
import { PERSON_REFERENTS, type Referent } from '../tables/pronouns';
import { COPULAS, HUMAN_VERBS, PERSONAL_ADJECTIVES } from '../tables/verbs';
import { isImpersonal } from './impersonals';

const COMMAND_SUBJECTS: Partial<Record<Person, Referent>> = { '1p': 'we', '3s': 'formal' };

const createMention = (referent: Referent): Mention => ({ referent, gender: null });

function refersToSpeaker(phrase: Phrase): boolean {
  return isVerb(phrase) ? phrase.person === '1s' : isNoun(phrase) && hasDeterminer(phrase, 'mi');
}

/** "tenía", "tendría" and "tenga" are first or third person. */
function isFirstPerson(list: PhraseList, verb: VerbGroup): boolean {
  const { tense, clitics, clause } = verb;
  if (!sharesFirstAndThird(tense)) return verb.person === '1s';
  if (clitics[0] === 'se' || isImpersonal(list, verb)) return false;
  if (clitics[0] === 'me') return verb.isPronominal;
  if (tense.startsWith('subj') && hasLemma(clause.subordinator, 'que', 'para que')) {
    // The clause has another subject than its main clause: "me pidió que fuera".
    const main = findPreviousVerb(list, verb);
    const isListenerMain = main?.referent === 'you' || main?.referent === 'formal';
    return (
      isListenerMain ||
      (main?.clitics[0] === 'me' && main.referent !== 'I' && main.referent !== 'it')
    );
  }
  const nearest = getSubjectMentions(getSpeakerHistory(list, verb)).find(
    (mention) => isPerson(mention) || mention.referent === 'I',
  );
  if (
    verb.lemma === 'ser' &&
    verb.auxiliaries.length === 0 &&
    !hasLemma(clause.subordinator, 'cuando', 'si')
  )
    return false;
  if (nearest) return nearest.referent === 'I';
  if (isInQuestion(list, verb)) return false;
  const isSpoken = isInSpeech(list, verb) || findAddress(list, verb) === 'tú' || tense !== 'impf';
  return (
    list.getAll().some(refersToSpeaker) ||
    (isSpoken && (!clause.subordinator || hasLemma(clause.subordinator, 'si')))
  );
}

/** Earlier subjects first, then other nouns. */
function findCandidates(phrases: Phrase[]): Mention[] {
  return [...getSubjectMentions(phrases), ...getNounMentions(phrases)].filter((mention) => {
    const isThing = mention.referent === 'it' && mention.noun && mention.noun.type !== 'pronoun';
    return isThing || isPerson(mention);
  });
}

/** The adjective or personal noun that shows the gender of the subject: "está cansada". */
function findAttribute(list: PhraseList, verb: VerbGroup): Phrase | undefined {
  const complement = findComplement(list, verb);
  const isPersonalNoun = isNoun(complement) && complement.isAnimate && COPULAS.has(verb.english);
  return isPersonalNoun || complement?.kind === 'adjective' ? complement : undefined;
}

function needsPerson(list: PhraseList, verb: VerbGroup): boolean {
  const attribute = findAttribute(list, verb);
  const verbs = [verb, ...verb.auxiliaries].map(getBaseVerb);
  const isNationality = /^\p{Lu}/u.test(attribute?.english ?? '');
  const describesPerson =
    isNoun(attribute) || isNationality || PERSONAL_ADJECTIVES.has(attribute?.lemma ?? '');
  return describesPerson || verb.isDialogueTag || verbs.some((english) => HUMAN_VERBS.has(english));
}

/** In speech that has named nobody else, the third person is "usted". */
function isListener(list: PhraseList, verb: VerbGroup): boolean {
  if (isPastTense(verb) || verb.isDialogueTag) return false;
  const isRequest =
    isInQuestion(list, verb) &&
    verb.clitics[0] === 'me' &&
    /^(?:can|want to)$/.test(verb.auxiliaries[0]?.english ?? '');
  if (isRequest) return true;
  if (findCandidates(getSpeakerHistory(list, verb)).some(isPerson)) return false;
  const address = findAddress(list, verb);
  const isAddressed = address === 'usted' || (!address && isInQuestion(list, verb));
  return (
    isAddressed && (needsPerson(list, verb) || verb.lemma === 'tener' || verb.clitics[0] === 'me')
  );
}

function resolveThirdPerson(list: PhraseList, verb: VerbGroup): Mention {
  if (isImpersonal(list, verb)) return createMention('it');
  if (isListener(list, verb)) return createMention('formal');
  const attribute = findAttribute(list, verb);
  const hasHusband = verb.clause.after.some(
    (phrase) => isNoun(phrase) && phrase.english === 'husband' && hasDeterminer(phrase, 'su'),
  );
  const gender = attribute?.gender ?? (hasHusband ? 'f' : null);
  const allowsThing = !needsPerson(list, verb);
  // A speaker is not the subject of a third-person verb in the speech.
  const others = isInSpeech(list, verb)
    ? list.getHistory(verb).filter((phrase) => !isVerb(phrase) || !phrase.isDialogueTag)
    : [];
  const candidates = [
    ...findCandidates(getSpeakerHistory(list, verb)),
    ...findCandidates(others).filter(({ referent }) => referent !== 'formal'),
  ];
  const match = candidates.find((mention) => {
    if (gender && mention.gender && mention.gender !== gender) return false;
    const isEarlierSubject = mention.noun !== undefined && findPredicate(list, mention.noun);
    return isPerson(mention) || (allowsThing && (isEarlierSubject || COPULAS.has(verb.english)));
  });
  const isPassive = attribute?.kind === 'adjective' && attribute.isParticiple;
  if (verb.lemma === 'ser' && attribute && allowsThing && !isPassive && gender !== 'f')
    return createMention('it');
  return match ?? createMention(gender === 'f' ? 'she' : 'he');
}

/** The verb before "y" or a comma, when `verb` may share its subject. */
export function findSharedSubjectVerb(verb: VerbGroup): VerbGroup | undefined {
  const { coordinate } = verb.clause;
  if (!coordinate || coordinate.lemma === 'haber' || coordinate.referent === 'one')
    return undefined;
  return coordinate.person === verb.person && coordinate.form === verb.form
    ? coordinate
    : undefined;
}

function findSharedSubject(list: PhraseList, verb: VerbGroup): Mention | undefined {
  const [shared] = getSubjectMentions([findSharedSubjectVerb(verb)].filter(isVerb));
  if (!shared?.noun) return undefined;
  const fits = shared.referent === 'it' ? !needsPerson(list, verb) : !isImpersonal(list, verb);
  return fits ? shared : undefined;
}

function resolveSubject(list: PhraseList, verb: VerbGroup): Mention {
  const person = verb.person ?? '3s';
  if (verb.form === 'imperative') return createMention(COMMAND_SUBJECTS[person] ?? 'you');
  const shared = findSharedSubject(list, verb);
  if (shared) return shared;
  if (person !== '1s' && person !== '3s') return createMention(PERSON_REFERENTS[person]);
  return isFirstPerson(list, verb) ? createMention('I') : resolveThirdPerson(list, verb);
}

/** Sets `referent` on each conjugated verb whose subject Spanish leaves out. */
export function resolveNullSubjects(list: PhraseList): void {
  for (const verb of getConjugatedVerbs(list)) {
    if (verb.referent) continue;
    const { referent, noun } = resolveSubject(list, verb);
    verb.referent = referent;
    verb.antecedent = noun;
  }
}
