import {
  getBaseVerb,
  hasKind,
  hasLemma,
  isNoun,
  isVerb,
  type NounPhrase,
  type Phrase,
  type VerbGroup,
} from '../phrase';
import type { PhraseList } from '../phrase-list';
import { findComplement, findDirectObject, findGovernor, findNounPhraseEnd } from '../syntax';
import {
  findGovernedPreposition,
  OBJECT_PREPOSITIONS,
  TRAILING_PREPOSITION,
} from '../tables/prepositions';
import {
  DATIVE_VERBS,
  DOUBLE_OBJECT_VERBS,
  INTRANSITIVE_VERBS,
  MOTION_VERBS,
  OFTEN_PERSONAL_OBJECT_VERBS,
  PERSONAL_OBJECT_VERBS,
  REMOVAL_VERBS,
} from '../tables/verbs';
import { translateByObject } from './preposition-objects';

/** Whether "a" only marks a person as the object: "vio a su madre", "dio a Ana un libro". */
function isPersonalA(list: PhraseList, verb: VerbGroup, object: NounPhrase): boolean {
  const baseVerb = getBaseVerb(verb);
  if (verb.isPronominal || verb.objects.length > 0 || isPassive(verb)) return false;
  if (
    DOUBLE_OBJECT_VERBS.has(verb.english) &&
    isNoun(list.getNext(findNounPhraseEnd(list, object)))
  )
    return true;
  if ([DATIVE_VERBS, MOTION_VERBS, INTRANSITIVE_VERBS].some((verbs) => verbs.has(baseVerb)))
    return false;
  const includesObject = verb.english.includes(' ') && verb.lemma.includes(' ');
  return object.isAnimate && !includesObject;
}

/** "el niño a quien quería" is "the child whom she loved". */
function isDirectObjectGap(list: PhraseList, relative: Phrase): boolean {
  const verb = list.getFollowing(relative).find(isVerb);
  if (!verb || relative.english !== 'whom' || findDirectObject(list, verb)) return false;
  return (
    PERSONAL_OBJECT_VERBS.has(getBaseVerb(verb)) || OFTEN_PERSONAL_OBJECT_VERBS.has(verb.lemma)
  );
}

function isPassive({ auxiliaries }: VerbGroup): boolean {
  return auxiliaries.some(({ english, governs }) => english === 'be' && governs === 'participle');
}

function translateByGovernor(preposition: Phrase, governor: Phrase): string | undefined {
  const { lemma, english } = preposition;
  if (TRAILING_PREPOSITION.test(governor.english) && hasLemma(preposition, 'a', 'de')) return '';
  if (
    governor.english.endsWith(` ${english}`) ||
    / (?:on a|off de)$/.test(`${governor.english} ${lemma}`)
  )
    return '';
  if (
    lemma === 'a' &&
    isVerb(governor) &&
    REMOVAL_VERBS.has(governor.lemma) &&
    governor.clitics.length > 0
  )
    return 'from';
  const governed = findGovernedPreposition(governor, lemma);
  if (governed !== undefined && (isVerb(governor) || governed !== '')) return governed;
  if (lemma === 'de' && governor.english.endsWith(' out')) return 'of';
  const takesAgent = isVerb(governor)
    ? isPassive(governor)
    : governor.kind === 'adjective' && governor.isParticiple;
  return lemma === 'por' && takesAgent ? 'by' : undefined;
}

/** In "vio a Ana y a Luis", the second preposition repeats the first. */
function findRepeated(list: PhraseList, preposition: Phrase): Phrase | undefined {
  const [previous, ...earlier] = list.getPreceding(preposition);
  if (!hasLemma(previous, 'y', 'o', 'ni', ',')) return undefined;
  const reach = previous?.lemma === ',' ? earlier.slice(0, 2) : earlier;
  const match = reach.find((phrase) => isVerb(phrase) || phrase.lemma === preposition.lemma);
  return isVerb(match) ? undefined : match;
}

function translatePreposition(list: PhraseList, preposition: Phrase): string | undefined {
  const governor = findGovernor(list, preposition);
  const object = list.getNext(preposition);
  if (object?.kind === 'conjunction' && object.lemma === 'que') return '';
  if (preposition.lemma === 'a' && object?.kind === 'relative' && isDirectObjectGap(list, object))
    return '';
  const selected =
    findRepeated(list, preposition)?.english ??
    (governor && translateByGovernor(preposition, governor));
  if (selected !== undefined && !hasLemma(object, 'hora')) return selected;
  const marksObject =
    preposition.lemma === 'a' &&
    isVerb(governor) &&
    isNoun(object) &&
    isPersonalA(list, governor, object);
  return marksObject ? '' : translateByObject(list, preposition);
}

function adjustObjectPreposition(list: PhraseList, verb: VerbGroup): void {
  const { subordinator } = verb.clause;
  const complement = findComplement(list, verb);
  const isExtracted =
    hasKind(subordinator, 'relative', 'noun') &&
    list.getNext(subordinator) !== verb &&
    !hasKind(complement, 'preposition', 'verb');
  const hasPronoun = verb.objects.some((object) => !object.startsWith('to '));
  const preposition = OBJECT_PREPOSITIONS.get(verb.english);
  if (verb.form === 'participle') return;
  if (!hasPronoun && !isExtracted && !findDirectObject(list, verb)) {
    if (verb.lemma === 'parecer' && verb.english === 'look like') verb.english = 'look alike';
    if (verb.lemma === 'llegar' && verb.english === 'reach') verb.english = 'arrive';
    if (!isVerb(complement) || complement.form === 'infinitive')
      verb.english = verb.english.replace(TRAILING_PREPOSITION, '');
  } else if (
    preposition &&
    complement !== verb.subject &&
    !hasLemma(list.getNext(complement), 'ojo', 'cara')
  ) {
    verb.english += ` ${preposition}`;
  }
}

/** Translates each preposition by the word that governs it, or else by its object. */
export function translatePrepositions(list: PhraseList): void {
  const prepositions = list.getAll().filter(({ kind }) => kind === 'preposition');
  for (const preposition of prepositions) {
    preposition.english = translatePreposition(list, preposition) ?? preposition.english;
  }
  list.remove(...prepositions.filter(({ english }) => english === ''));
}

/** "look" takes "at", and "wait" takes "for", only before an object. */
export function adjustObjectPrepositions(list: PhraseList): void {
  for (const verb of list.getVerbs()) adjustObjectPreposition(list, verb);
}
