import { resolveClitic } from '../clitics';
import { findAddress, getSpeakerHistory } from '../discourse';
import {
  createTerm,
  getBaseVerb,
  hasLemma,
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

/** "su" usually refers to the subject of its clause, and otherwise to the last person named. */
function findOwner(list: PhraseList, noun: NounPhrase): Referent {
  const isOtherNoun = (mention: Mention) => mention.noun !== noun;
  const preceding = list.getPreceding(noun);
  const [subject] = getSubjectMentions(preceding).filter(isOtherNoun);
  if (subject && isAnimateOwner(subject)) return subject.referent;
  const findAnimate = (phrases: Phrase[]) =>
    [...getSubjectMentions(phrases), ...getNounMentions(phrases)]
      .filter(isOtherNoun)
      .find(isAnimateOwner);
  const inanimate =
    subject?.noun?.type === 'common' || subject?.noun?.type === 'name' ? subject : undefined;
  const owner =
    findAnimate(preceding) ??
    (noun.isAnimate ? undefined : inanimate) ??
    findAnimate(getSpeakerHistory(list, noun));
  if (owner) return owner.referent;
  return findAddress(list, noun) === 'usted'
    ? 'formal'
    : (findAnimate(list.getHistory(noun))?.referent ?? 'he');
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
  const hasOtherObject =
    isNoun(list.getNext(verb)) ||
    INTRANSITIVE_VERBS.has(getBaseVerb(verb)) ||
    verb.subject === noun;
  if (hasOtherObject) verb.clitics = verb.clitics.filter((clitic) => clitic !== dative);
  return resolveClitic(list, verb, dative);
}

function resolveInalienable(list: PhraseList, noun: NounPhrase): void {
  if (!isInalienable(noun) || hasLemma(list.getNext(noun), 'de', 'que')) return;
  if (hasLemma(list.getPrevious(noun), ',') && !findPredicate(list, noun)) return;
  // "tiene los ojos azules" is "has blue eyes".
  if (hasLemma(list.getPrevious(noun), 'tener', 'con') && noun.modifiers.length > 0) {
    noun.determiners = [];
    return;
  }
  const [conjunction, conjunct] = list.getPreceding(noun);
  if (hasLemma(conjunction, 'y') && isNoun(conjunct) && conjunct.determiners[0]?.lemma === '') {
    noun.determiners[0] = conjunct.determiners[0];
    return;
  }
  const verb = findPredicate(list, noun) ?? findPreviousVerb(list, noun);
  const owner = verb && takeInalienableOwner(list, verb, noun);
  if (owner) noun.determiners[0] = createTerm('determiner', PRONOUNS[owner].possessive);
}

/** Chooses his, her, its, their or your for "su", and for the article of "cerró los ojos". */
export function resolvePossessives(list: PhraseList): void {
  for (const noun of list.getNouns()) {
    resolveSu(list, noun);
    resolveInalienable(list, noun);
  }
}
