import { resolveClitic } from '../clitics';
import { findAddress, getSpeakerHistory } from '../discourse';
import {
  createTerm,
  getBaseVerb,
  hasLemma,
  isBareNoun,
  isNoun,
  type NounPhrase,
  type Phrase,
  type VerbGroup,
} from '../phrase';
import type { PhraseList } from '../phrase-list';
import {
  findClauseSubject,
  getNounMentions,
  getSubjectMentions,
  isPerson,
  type Mention,
} from '../referents';
import { findPredicate, findPreviousVerb, isInalienable } from '../syntax';
import { isAccusative, PRONOUNS, type Referent } from '../tables/pronouns';
import { INTRANSITIVE_VERBS } from '../tables/verbs';

const isAnimateOwner = (mention: Mention) =>
  isPerson(mention) ||
  mention.referent === 'everyone' ||
  (mention.referent === 'they' && (mention.noun?.isAnimate ?? true));

function findAnimateOwner(phrases: Phrase[], owned: NounPhrase): Referent | undefined {
  const mentions = [...getSubjectMentions(phrases), ...getNounMentions(phrases)];
  return mentions.find((mention) => mention.noun !== owned && isAnimateOwner(mention))?.referent;
}

/** "su" usually refers to the subject of its clause, and otherwise to the last person named. */
function findOwner(list: PhraseList, noun: NounPhrase): Referent {
  const history = getSpeakerHistory(list, noun);
  const [subject] = getSubjectMentions(list.getPreceding(noun)).filter(
    (mention) => mention.noun !== noun,
  );
  if (subject && isAnimateOwner(subject)) return subject.referent;
  const mayOwnIt = !noun.isAnimate && subject?.noun && subject.noun.type !== 'pronoun';
  const owner =
    findAnimateOwner(
      history.filter((phrase) => list.includes(phrase)),
      noun,
    ) ?? (mayOwnIt ? subject.referent : findAnimateOwner(history, noun));
  if (owner) return owner;
  return findAddress(list, noun) === 'usted'
    ? 'formal'
    : (findAnimateOwner(list.getHistory(noun), noun) ?? 'he');
}

function resolveSu(list: PhraseList, noun: NounPhrase): void {
  const determiner = noun.determiners.find(({ lemma }) => lemma === 'su');
  if (!determiner) return;
  const [next, afterNext] = list.getFollowing(noun);
  const isFormal = hasLemma(next, 'de') && hasLemma(afterNext, 'usted');
  if (isFormal) list.remove(next, afterNext);
  determiner.english = PRONOUNS[isFormal ? 'formal' : findOwner(list, noun)].possessive;
}

/** An indirect object owns the body part ("le tomó la mano"), and otherwise the subject does. */
function takeInalienableOwner(list: PhraseList, verb: VerbGroup, noun: NounPhrase) {
  const dative = verb.clitics.find((clitic) => !isAccusative(clitic) && clitic !== 'se');
  const [next, afterNext] = list.getFollowing(noun);
  // In "le puso la mano en el hombro", only the shoulder is the other person's.
  const isInstrument =
    hasLemma(list.getPrevious(noun), 'con') ||
    (next?.kind === 'preposition' && isNoun(afterNext) && isInalienable(afterNext));
  if (!dative || isInstrument) {
    const subject = findClauseSubject(list, verb);
    if (!subject || subject.noun === noun) return undefined;
    const isAnimate = subject.referent !== 'it' && (subject.noun?.isAnimate ?? true);
    const movesIt = hasLemma(verb, 'bajar', 'levantar', 'alzar', 'mover', 'abrir', 'cerrar');
    return isAnimate || movesIt ? subject.referent : undefined;
  }
  const object = list.getNext(verb);
  const isRecipient = verb.lemma === 'dar' && object !== noun;
  const hasOtherObject =
    (isNoun(object) && !isRecipient) ||
    INTRANSITIVE_VERBS.has(getBaseVerb(verb)) ||
    verb.subject === noun;
  if (hasOtherObject) verb.clitics = verb.clitics.filter((clitic) => clitic !== dative);
  return resolveClitic(list, verb, dative);
}

/** "la tomó de la mano" is "took her by the hand", and "lo miró a los ojos" is "in the eyes". */
function convertContact(list: PhraseList, verb: VerbGroup, noun: NounPhrase): boolean {
  const [preposition, governor] = list.getPreceding(noun);
  if (!preposition || governor !== verb || !hasLemma(preposition, 'de', 'por', 'a')) return false;
  if (
    verb.clitics.length !== 1 ||
    !hasLemma(verb, 'tomar', 'coger', 'agarrar', 'asir', 'sujetar', 'llevar', 'mirar')
  )
    return false;
  if (verb.isPronominal) return false;
  Object.assign(preposition, { lemma: '', english: preposition.lemma === 'a' ? 'in' : 'by' });
  return true;
}

function resolveInalienable(list: PhraseList, noun: NounPhrase): void {
  if (!isInalienable(noun)) return;
  const [next, afterNext] = list.getFollowing(noun);
  if (hasLemma(next, 'que') || (hasLemma(next, 'de') && !isBareNoun(afterNext))) return;
  if (hasLemma(list.getPrevious(noun), ',') && !findPredicate(list, noun)) return;
  // "tiene los ojos azules" is "has blue eyes".
  const isListed =
    hasLemma(list.getPrevious(noun), 'y') && hasLemma(list.getPrevious(noun, 3), 'tener', 'con');
  if ((isListed || hasLemma(list.getPrevious(noun), 'tener', 'con')) && noun.modifiers.length > 0) {
    noun.determiners = [];
    return;
  }
  const [link, linkedNoun] = list.getPreceding(noun);
  // "el hombre de la barba" describes the man.
  if (hasLemma(link, 'de') && isNoun(linkedNoun) && linkedNoun.isAnimate) return;
  if (hasLemma(link, 'y') && isNoun(linkedNoun) && linkedNoun.determiners[0]?.lemma === '') {
    noun.determiners[0] = linkedNoun.determiners[0];
    return;
  }
  const verb = findPredicate(list, noun) ?? findPreviousVerb(list, noun);
  const subjectPossessive = verb?.subject?.determiners.find(({ lemma }) => lemma === '');
  if (subjectPossessive) {
    noun.determiners[0] = subjectPossessive;
    return;
  }
  if (verb && convertContact(list, verb, noun)) return;
  const hadClitic = verb?.clitics.includes('le');
  const owner = verb && takeInalienableOwner(list, verb, noun);
  if (!owner) return;
  // "le vio la cara a Luis" names the owner itself.
  const namesOwner = hadClitic && next?.lemma === 'a' && isNoun(afterNext) && afterNext.isAnimate;
  if (namesOwner) Object.assign(next, { lemma: 'de', english: 'of' });
  else noun.determiners[0] = createTerm('determiner', PRONOUNS[owner].possessive);
}

/** Chooses his, her, its, their or your for "su", and for the article of "cerró los ojos". */
export function resolvePossessives(list: PhraseList): void {
  for (const noun of list.getNouns()) {
    resolveSu(list, noun);
    resolveInalienable(list, noun);
  }
}
