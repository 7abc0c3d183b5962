import { sharesFirstAndThird, type Person } from '../../../spanish/verbs/tenses';
import {
  getBaseVerb,
  hasDeterminer,
  hasLemma,
  isInfinitive,
  isNoun,
  isVerb,
  type Phrase,
  type VerbGroup,
} from '../phrase';
import type { PhraseList } from '../phrase-list';
import {
  addressesListener,
  getCurrentSpeech,
  getNounMentions,
  getSubjectMentions,
  isPerson,
  type Mention,
} from '../referents';
import {
  findComplement,
  findPreviousVerb,
  getConjugatedVerbs,
  getOpeningMark,
  isPastTense,
} from '../syntax';
import { PERSON_REFERENTS, type Referent } from '../tables/pronouns';
import { COPULAS, HUMAN_VERBS, IMPERSONAL_VERBS, PERSONAL_ADJECTIVES } from '../tables/verbs';

const COMMAND_SUBJECTS: Partial<Record<Person, Referent>> = { '1p': 'we', '3s': 'formal' };

const createMention = (referent: Referent): Mention => ({ referent, gender: null });

/** A subjunctive complement has another subject than its main clause: "me pidió que fuera". */
function isFirstPersonComplement(list: PhraseList, verb: VerbGroup): boolean {
  const main = findPreviousVerb(list, verb);
  return (
    main?.referent === 'you' || (main?.referent !== 'I' && main?.clitics.includes('me') === true)
  );
}

/** "tenía", "tendría" and "tenga" are first or third person. */
function isFirstPerson(list: PhraseList, verb: VerbGroup): boolean {
  if (!sharesFirstAndThird(verb.tense)) return verb.person === '1s';
  if (verb.clitics[0] === 'se' || isImpersonal(list, verb)) return false;
  if (verb.clitics[0] === 'me') return verb.isPronominal;
  if (verb.tense.startsWith('subj') && hasLemma(verb.clause.subordinator, 'que', 'para que')) {
    return isFirstPersonComplement(list, verb);
  }
  const speech = getCurrentSpeech(list, verb);
  const narration = list
    .getHistory(verb)
    .filter((phrase) => isVerb(phrase) && (isPastTense(phrase) || list.includes(phrase)));
  const nearest = getSubjectMentions(speech ?? narration).find(
    (mention) => isPerson(mention) || mention.referent === 'I',
  );
  if (verb.lemma === 'ser')
    return nearest?.referent === 'I' && hasLemma(verb.clause.subordinator, 'cuando', 'si');
  if (nearest) return nearest.referent === 'I';
  const isSpoken = speech !== undefined || addressesListener(list, verb) || verb.tense !== 'impf';
  const mentionsSpeaker = list
    .getAll()
    .some((phrase) =>
      isVerb(phrase) ? phrase.person === '1s' : isNoun(phrase) && hasDeterminer(phrase, 'mi'),
    );
  return mentionsSpeaker || (isSpoken && !verb.clause.subordinator);
}

function isImpersonal(list: PhraseList, verb: VerbGroup): boolean {
  if (IMPERSONAL_VERBS.has(verb.lemma) || verb.english === 'happen') return true;
  if (/^(?:hacer|tratar|valer|ser .*)\b/.test(verb.lemma) && getBaseVerb(verb) === 'be')
    return true;
  if (verb.lemma === 'estar')
    return hasLemma(list.getNext(verb), 'bien', 'mal', 'claro', 'prohibir', 'prohibido');
  if (!hasLemma(verb, 'ser', 'resultar') && verb.english !== 'seem') return false;
  const predicate = findComplement(list, verb);
  const next = list.getNext(predicate);
  if (isNoun(predicate)) return !predicate.isAnimate || predicate.type === 'name';
  if (predicate?.kind !== 'adjective') return !hasLemma(predicate, 'de');
  return isInfinitive(next) || (hasLemma(next, 'que') && !predicate.superlative);
}

/** Earlier subjects first, then other nouns. */
function findCandidates(phrases: Phrase[]): Mention[] {
  return [...getSubjectMentions(phrases), ...getNounMentions(phrases)].filter(
    (mention) =>
      isPerson(mention) ||
      (mention.referent === 'it' && mention.noun?.type !== 'pronoun' && mention.noun),
  );
}

/** A question in the third person, with nobody else in view, is put to "usted". */
function isFormalQuestion(list: PhraseList, verb: VerbGroup): boolean {
  if (isPastTense(verb) || !getOpeningMark(list, verb).includes('¿')) return false;
  const hasAntecedent = findCandidates(getCurrentSpeech(list, verb) ?? list.getHistory(verb)).some(
    isPerson,
  );
  const isPersonal =
    HUMAN_VERBS.has(getBaseVerb(verb)) ||
    verb.lemma === 'tener' ||
    verb.auxiliaries[0]?.english === 'want to';
  return isPersonal && !hasAntecedent && !addressesListener(list, verb);
}

function resolveThirdPerson(list: PhraseList, verb: VerbGroup): Mention {
  if (isImpersonal(list, verb)) return createMention('it');
  if (isFormalQuestion(list, verb)) return createMention('formal');
  const complement = findComplement(list, verb);
  const isCopular = COPULAS.has(getBaseVerb(verb));
  const predicate =
    complement?.kind === 'adjective' || (isCopular && isNoun(complement)) ? complement : undefined;
  const needsPerson =
    HUMAN_VERBS.has(getBaseVerb(verb)) ||
    verb.isDialogueTag ||
    isNoun(predicate) ||
    PERSONAL_ADJECTIVES.has(predicate?.lemma ?? '');
  const gender = predicate?.gender;
  const speech = getCurrentSpeech(list, verb);
  // A speaker is not the subject of a third-person verb in the speech.
  const history = list
    .getHistory(verb)
    .filter((phrase) => !(speech && isVerb(phrase) && phrase.isDialogueTag));
  const match = findCandidates(history).find((mention) => {
    if (gender && mention.gender && mention.gender !== gender) return false;
    const isInSentence = mention.noun !== undefined && list.includes(mention.noun);
    if (mention.referent === 'formal') return !verb.isDialogueTag && (isInSentence || speech);
    return isPerson(mention) || (!needsPerson && (isInSentence || isCopular));
  });
  const isPassive = predicate?.kind === 'adjective' && predicate.isParticiple;
  if (verb.lemma === 'ser' && !needsPerson && !isPassive && gender !== 'f')
    return createMention('it');
  return match ?? createMention(gender === 'f' ? 'she' : 'he');
}

/** The verb before "y" or a comma, when `verb` shares its subject. */
export function findSharedSubjectVerb(verb: VerbGroup): VerbGroup | undefined {
  const { coordinate } = verb.clause;
  if (!coordinate || coordinate.lemma === 'haber' || coordinate.referent === 'one')
    return undefined;
  return coordinate.person === verb.person && coordinate.form === verb.form
    ? coordinate
    : undefined;
}

function resolveSubject(list: PhraseList, verb: VerbGroup): Mention {
  const person = verb.person ?? '3s';
  if (verb.form === 'imperative') return createMention(COMMAND_SUBJECTS[person] ?? 'you');
  const [shared] = getSubjectMentions([findSharedSubjectVerb(verb)].filter(isVerb));
  const isMismatch = shared?.referent === 'it' && HUMAN_VERBS.has(getBaseVerb(verb));
  if (
    shared?.noun &&
    shared.referent !== 'everyone' &&
    !isMismatch &&
    !IMPERSONAL_VERBS.has(verb.lemma)
  ) {
    if (shared.referent === 'it' || !isImpersonal(list, verb)) return shared;
  }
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
