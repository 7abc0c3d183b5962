import { TAKES_TO } from '../../../spanish/english/gloss';
import { createTerm, getBaseVerb, hasLemma, isInfinitive, isNoun, type VerbGroup } from '../phrase';
import type { PhraseList } from '../phrase-list';
import { getNounMentions, resolveClitic } from '../referents';
import {
  findComplement,
  findDirectObject,
  findNounPhraseEnd,
  isPrepositional,
  isTimeNoun,
} from '../syntax';
import {
  CLITIC_REFERENTS,
  isAccusative,
  PERSONAL_PRONOUNS,
  PRONOUNS,
  type Referent,
} from '../tables/pronouns';
import {
  CLAUSE_VERBS,
  DATIVE_VERBS,
  INTRANSITIVE_VERBS,
  PERSONAL_OBJECT_VERBS,
  REMOVAL_VERBS,
} from '../tables/verbs';

/** The "a Ana" or "a mí" that repeats a clitic. */
function findDoubledNoun(list: PhraseList, verb: VerbGroup, clitic: string) {
  const following = list.getFollowing(verb);
  const endIndex = following.findIndex(
    ({ kind }) => !['noun', 'adverb', 'preposition', 'adjective'].includes(kind),
  );
  return [...following.slice(0, endIndex === -1 ? undefined : endIndex), ...verb.clause.before]
    .filter(isNoun)
    .filter((noun) => hasLemma(list.getPrevious(noun), 'a'))
    .find((noun) => {
      const personal = PERSONAL_PRONOUNS.get(noun.lemma);
      if (!/^(?:l|se)/.test(clitic)) return personal === CLITIC_REFERENTS.get(clitic);
      if (isAccusative(clitic) && (verb.clitics.length > 1 || DATIVE_VERBS.has(verb.english)))
        return false;
      if (personal) return !['I', 'you', 'we'].includes(personal);
      const isRecipient = noun.isAnimate || (DATIVE_VERBS.has(verb.english) && !isTimeNoun(noun));
      return isRecipient && (clitic === 'se' || clitic === (noun.isPlural ? 'les' : 'le'));
    });
}

/** Undefined when a noun after the verb already names the object. */
function takeReferent(list: PhraseList, verb: VerbGroup, clitic: string): Referent | undefined {
  const doubled = findDoubledNoun(list, verb, clitic);
  if (doubled) {
    const personal = PERSONAL_PRONOUNS.get(doubled.lemma);
    if (personal) list.remove(list.getPrevious(doubled), doubled);
    return personal;
  }
  const baseVerb = getBaseVerb(verb);
  const isAgent = isInfinitive(list.getNext(verb));
  const isPropositional = CLAUSE_VERBS.has(baseVerb) && !hasLemma(verb, 'ver', 'oír');
  if (
    clitic === 'lo' &&
    !isAgent &&
    (isPropositional || hasLemma(verb, 'hacer') || verb.clitics.length > 1)
  )
    return 'it';
  const namesThing = getNounMentions(list.getPreceding(verb)).some(
    ({ referent }) => referent === 'it',
  );
  const perceivesPerson = hasLemma(verb, 'mirar', 'ver', 'conocer', 'esperar') && !namesThing;
  return resolveClitic(
    list,
    verb,
    clitic,
    isAgent || perceivesPerson || PERSONAL_OBJECT_VERBS.has(baseVerb),
  );
}

/** "say" takes no personal object, and "tell" needs one. */
function chooseSayOrTell(list: PhraseList, verb: VerbGroup): void {
  if (verb.lemma !== 'decir') return;
  const complement = findComplement(list, verb);
  const hasListener =
    verb.clitics.some((clitic) => !isAccusative(clitic)) || hasLemma(complement, 'a');
  const introducesSpeech = list
    .getNext(list.getFollowing(verb).at(-1) ?? verb)
    ?.english.includes(':');
  const isTold =
    (hasListener && !introducesSpeech && !verb.isDialogueTag) ||
    hasLemma(complement, 'verdad', 'mentira');
  verb.english = isTold ? 'tell' : 'say';
}

/** The preposition before an indirect object, which is empty where English needs none. */
function chooseDativePreposition(verb: VerbGroup): string {
  if (REMOVAL_VERBS.has(verb.lemma)) return 'from';
  const includesObject =
    verb.lemma.includes(' ') &&
    /^(?:pay|give|do|cause|take|lend) \w+/.test(verb.english) &&
    !/ (?:of|to|for|with)$/.test(verb.english);
  return verb.objects.length > 0 || includesObject || TAKES_TO.has(verb.english) ? 'to' : '';
}

function placeIndirectObject(list: PhraseList, verb: VerbGroup, pronoun: string): void {
  const baseVerb = getBaseVerb(verb);
  const preposition = chooseDativePreposition(verb);
  const object = findDirectObject(list, verb);
  const complement = findComplement(list, verb);
  if (baseVerb === 'be' && complement?.kind === 'adjective') {
    list.insertAfter(complement, createTerm('literal', `to ${pronoun}`));
  } else if (preposition && object && baseVerb !== 'seem') {
    list.insertAfter(
      findNounPhraseEnd(list, object),
      createTerm('literal', `${preposition} ${pronoun}`),
    );
  } else if (preposition) {
    verb.objects.push(`${preposition} ${pronoun}`);
  } else {
    const isObjectless =
      (INTRANSITIVE_VERBS.has(baseVerb) || baseVerb === 'be') &&
      !hasLemma(verb, 'doler', 'sonreír', 'devolver');
    verb.objects.push(
      isObjectless && !/ (?:of|to|for|with|over|at)$|one/.test(verb.english)
        ? `for ${pronoun}`
        : pronoun,
    );
  }
}

function convertClitics(list: PhraseList, verb: VerbGroup): void {
  // English puts the direct object first: "se lo dio" is "gave it to him".
  for (const clitic of verb.clitics.toReversed()) {
    // English leaves out the "lo" of "lo es" and "no lo sé".
    if (clitic === 'lo' && hasLemma(verb, 'ser', 'estar', 'saber', 'preguntar')) continue;
    if (verb.lemma === 'haber' || (clitic === 'lo' && hasLemma(list.getNext(verb), 'todo')))
      continue;
    const referent = takeReferent(list, verb, clitic);
    if (!referent) continue;
    if (isAccusative(clitic)) verb.objects.push(PRONOUNS[referent].object);
    else placeIndirectObject(list, verb, PRONOUNS[referent].object);
  }
}

/** Turns clitics into pronouns after the verb, and gives the other pronouns their case. */
export function placeObjects(list: PhraseList): void {
  for (const verb of list.getVerbs()) {
    chooseSayOrTell(list, verb);
    convertClitics(list, verb);
  }
  for (const noun of list.getNouns()) {
    const referent = PERSONAL_PRONOUNS.get(noun.lemma);
    if (!referent || noun.lemma.includes(' ')) continue;
    const isObject =
      isPrepositional(list, noun) ||
      list.getVerbs().some((verb) => verb.subject === noun && verb.form !== 'finite');
    noun.english = PRONOUNS[referent][isObject ? 'object' : 'subject'];
  }
}
