import { TAKES_TO } from '../../../spanish/english/gloss';
import { resolveClitic } from '../clitics';
import {
  createTerm,
  getBaseVerb,
  hasKind,
  hasLemma,
  isNoun,
  type NounPhrase,
  type VerbGroup,
} from '../phrase';
import type { PhraseList } from '../phrase-list';
import {
  findComplement,
  findDirectObject,
  findNounPhraseEnd,
  findPredicate,
  isPrepositional,
  isTimeNoun,
  takeUntil,
} from '../syntax';
import { TRAILING_PREPOSITION } from '../tables/prepositions';
import {
  CLITIC_REFERENTS,
  isAccusative,
  PERSONAL_PRONOUNS,
  PRONOUNS,
  type Referent,
} from '../tables/pronouns';
import { DATIVE_VERBS, INTRANSITIVE_VERBS, REMOVAL_VERBS } from '../tables/verbs';

function canDouble(verb: VerbGroup, clitic: string, noun: NounPhrase): boolean {
  const personal = PERSONAL_PRONOUNS.get(noun.lemma);
  const isThirdPerson = clitic === 'se' || clitic.startsWith('l');
  if (!isThirdPerson) return personal === CLITIC_REFERENTS.get(clitic);
  const hasRecipient = verb.clitics.length > 1 || DATIVE_VERBS.has(verb.english);
  if (isAccusative(clitic) && hasRecipient) return false;
  if (personal) return !['I', 'you', 'we'].includes(personal);
  const isRecipient = noun.isAnimate || (DATIVE_VERBS.has(verb.english) && !isTimeNoun(noun));
  return isRecipient && (clitic === 'se' || clitic === (noun.isPlural ? 'les' : 'le'));
}

/** The "a Ana" or "a mí" that repeats a clitic. */
function findDoubledNoun(list: PhraseList, verb: VerbGroup, clitic: string) {
  const complements = takeUntil(list.getFollowing(verb), (phrase) =>
    hasKind(phrase, 'verb', 'conjunction', 'relative', 'punctuation'),
  );
  return [...complements, ...verb.clause.before]
    .filter(isNoun)
    .find((noun) => hasLemma(list.getPrevious(noun), 'a') && canDouble(verb, clitic, noun));
}

/** Undefined when a noun after the verb already names the object. */
function takeReferent(list: PhraseList, verb: VerbGroup, clitic: string): Referent | undefined {
  const doubled = findDoubledNoun(list, verb, clitic);
  if (!doubled) return resolveClitic(list, verb, clitic);
  const personal = PERSONAL_PRONOUNS.get(doubled.lemma);
  if (personal) list.remove(list.getPrevious(doubled), doubled);
  return personal;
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
  if (hasLemma(verb, 'abrir', 'arreglar', 'preparar', 'guardar', 'hacerse tarde')) return 'for';
  if (verb.lemma === 'jurar') return 'to';
  const includesObject =
    verb.lemma.includes(' ') &&
    /^(?:pay|give|do|cause|take|lend|make(?= no )) \w+/.test(verb.english) &&
    !TRAILING_PREPOSITION.test(verb.english);
  return verb.objects.length > 0 || includesObject || TAKES_TO.has(verb.english) ? 'to' : '';
}

function insertIndirectObject(list: PhraseList, verb: VerbGroup, pronoun: string): void {
  const baseVerb = getBaseVerb(verb);
  if (verb.english === 'ask for')
    verb.english = findDirectObject(list, verb) ? 'ask someone for' : 'ask';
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
    const hasSlot = TRAILING_PREPOSITION.test(verb.english) || /one\b| over$/.test(verb.english);
    const isObjectless =
      (INTRANSITIVE_VERBS.has(baseVerb) || baseVerb === 'be') &&
      !hasLemma(verb, 'doler', 'sonreír', 'devolver');
    verb.objects.push(isObjectless && !hasSlot ? `for ${pronoun}` : pronoun);
  }
}

/** English leaves out the pronoun of "lo es", "no lo sé", "te lo dije", "lo sabe todo" and "los hay". */
function isUntranslated(list: PhraseList, verb: VerbGroup, clitic: string): boolean {
  if (clitic !== 'lo') return verb.lemma === 'haber';
  const isCopular = getBaseVerb(verb) === 'be' && !TRAILING_PREPOSITION.test(verb.english);
  const isReported =
    verb.clitics.length > 1 &&
    hasLemma(verb, 'decir', 'contar', 'pedir', 'prometer', 'asegurar', 'jurar', 'advertir');
  return (
    isCopular ||
    isReported ||
    hasLemma(verb, 'saber', 'preguntar') ||
    hasLemma(list.getNext(verb), 'todo')
  );
}

function convertClitics(list: PhraseList, verb: VerbGroup): void {
  // English puts the direct object first: "se lo dio" is "gave it to him".
  for (const clitic of verb.clitics.toReversed()) {
    if (isUntranslated(list, verb, clitic)) continue;
    const referent = takeReferent(list, verb, clitic);
    if (!referent) continue;
    if (verb.english.includes("someone's"))
      verb.english = verb.english.replace("someone's", PRONOUNS[referent].possessive);
    else if (isAccusative(clitic)) verb.objects.push(PRONOUNS[referent].object);
    else insertIndirectObject(list, verb, PRONOUNS[referent].object);
  }
}

/** Turns clitics into pronouns after the verb, and gives the other pronouns their case. */
export function insertObjects(list: PhraseList): void {
  for (const verb of list.getVerbs()) {
    chooseSayOrTell(list, verb);
    convertClitics(list, verb);
  }
  for (const noun of list.getNouns()) {
    const referent = PERSONAL_PRONOUNS.get(noun.lemma);
    if (!referent || noun.lemma.includes(' ')) continue;
    const predicate = findPredicate(list, noun);
    const isCompared = /\b(?:like|than|as|except)$/.test(list.getPrevious(noun)?.english ?? '');
    const isObject = predicate
      ? predicate.form !== 'finite'
      : isCompared || isPrepositional(list, noun);
    noun.english = PRONOUNS[referent][isObject ? 'object' : 'subject'];
  }
}
