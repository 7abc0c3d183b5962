import { hasCue } from '../dictionary/entry';
import { wordSet } from '../text/word-set';
import { REFLEXIVE_PRONOUNS, sharesFirstAndThird } from '../verbs/tenses';
import {
  findEarlierVerb,
  findOtherVerb,
  getWord,
  isAside,
  wordBefore,
  type Candidate,
  type Word,
} from './word';

/** Verbs that may hold the pronoun of the verb after them: se va a dormir, se está riendo. */
const AUXILIARIES = wordSet(
  'haber poder querer deber soler ir estar seguir volver empezar comenzar acabar tener venir andar',
);
const LINKS = wordSet('a de que');
/** These lend no subject to an infinitive: es hora de irme. */
const IMPERSONAL_VERBS = wordSet('ser convenir valer');
/** Me sentaba is "I sat" far more often than "it suited me". */
const MOSTLY_REFLEXIVE = wordSet(`
  sentar sentir hallar encontrar acordar levantar acostar dormir marchar ir figurar proponer
  disponer dirigir acercar fijar enterar quejar reír morir poner`);
/** In se lo puso, se is reflexive. With other verbs it stands for le. */
const REFLEXIVE_WITH_OBJECT = wordSet(`
  poner quitar llevar comer beber tragar guardar imaginar creer pensar figurar merecer ganar gastar
  encontrar callar saber temer esperar arreglar jugar echar meter tomar fumar aprender perder quedar
  componer calzar encajar ceñir lavar limpiar frotar morder`);
const PRONOUN_REACH = 3;
const FIRST_PERSON_REACH = 12;

type PronounGroup = { pronouns: readonly string[]; host: Candidate };

function auxiliaryIndex(words: Word[], index: number): number {
  const before = wordBefore(words, index);
  const isLinked = before && (LINKS.has(before.chosen.standard) || isAside(before));
  const at = isLinked ? index - 1 : index;
  const entry = wordBefore(words, at)?.chosen.entry;
  return entry?.pos === 'verb' && AUXILIARIES.has(entry.lemma) ? at - 1 : -1;
}

function isClitic(word: Word | undefined): word is Word {
  return word?.candidates.some(({ role }) => role === 'clitic') ?? false;
}

/** A verb's pronouns wherever they stand, and the verb that shows who its subject is. */
function pronounGroup(words: Word[], index: number, verb: Candidate, depth = 0): PronounGroup {
  if (verb.person) {
    const last = wordBefore(words, index);
    if (verb.pronouns.length > 0 || !isClitic(last)) return { pronouns: verb.pronouns, host: verb };
    const clitics = [wordBefore(words, index - 1), last].filter(isClitic);
    return { pronouns: clitics.map(({ chosen }) => chosen.standard), host: verb };
  }
  const at = depth < 2 ? auxiliaryIndex(words, index) : -1;
  const auxiliary = getWord(words, at)?.chosen;
  if (!auxiliary) return { pronouns: verb.pronouns, host: verb };
  const group = pronounGroup(words, at, auxiliary, depth + 1);
  return verb.pronouns.length > 0 ? { ...group, pronouns: verb.pronouns } : group;
}

function speaksInFirstPerson(words: Word[], index: number): boolean {
  return words
    .slice(Math.max(0, index - FIRST_PERSON_REACH), index + FIRST_PERSON_REACH)
    .some(({ chosen }) => chosen.standard === 'yo' || chosen.person === '1s');
}

/** An infinitive acts for the verb before it, or for that verb's object: me hizo sentarme. */
function isOwnPronoun(words: Word[], index: number, pronoun: string): boolean {
  const verb = findOtherVerb(words, index);
  if (!verb?.person || REFLEXIVE_PRONOUNS[verb.person] === pronoun) return true;
  if (wordBefore(words, findEarlierVerb(words, index))?.key === pronoun) return true;
  if (IMPERSONAL_VERBS.has(verb.lemma)) return true;
  return pronoun === 'me' && verb.person === '3s' && sharesFirstAndThird(verb.tense);
}

function takesIndirectObject({ entry }: Candidate): boolean {
  return entry.senses.some((sense) => hasCue(sense, 'le'));
}

/** Juan me levantaba: a name, él or ella stands just before me. */
function hasThirdPersonSubject(words: Word[], index: number): boolean {
  const start = Math.max(0, index - PRONOUN_REACH);
  const offset = words.slice(start, index).findLastIndex(({ key }) => key === 'me');
  const subject = offset === -1 ? undefined : wordBefore(words, start + offset)?.chosen;
  return subject?.role === 'name' || subject?.lemma === 'él' || subject?.lemma === 'ella';
}

export function isReflexive(words: Word[], index: number, verb: Candidate): boolean {
  const { pronouns, host } = pronounGroup(words, index, verb);
  const first = pronouns[0];
  if (first === undefined || first.startsWith('l')) return false;
  if (first === 'se') {
    if (!/^l[oa]/.test(pronouns[1] ?? '')) return true;
    const keepsPronoun = verb.entry.isPronominal || REFLEXIVE_WITH_OBJECT.has(verb.lemma);
    return keepsPronoun && !/^[12]/.test(host.person ?? '');
  }
  if (!host.person) return isOwnPronoun(words, index, first);
  if (REFLEXIVE_PRONOUNS[host.person] === first) return true;
  const mayBeFirstPerson =
    first === 'me' && host.person === '3s' && sharesFirstAndThird(host.tense);
  if (!mayBeFirstPerson || hasThirdPersonSubject(words, index)) return false;
  if (verb.entry.isPronominal || words[index + 1]?.chosen.role === 'of') return true;
  if (MOSTLY_REFLEXIVE.has(verb.lemma)) return true;
  return !takesIndirectObject(verb) && speaksInFirstPerson(words, index);
}

export function hasIndirectObject(words: Word[], index: number, verb: Candidate): boolean {
  const { pronouns } = pronounGroup(words, index, verb);
  if (pronouns.length === 0) return false;
  const objects = isReflexive(words, index, verb) ? pronouns.slice(1) : pronouns;
  return objects.some((pronoun) => !/^l[oa]/.test(pronoun));
}

export function hasObjectPronoun(words: Word[], index: number, verb: Candidate): boolean {
  return pronounGroup(words, index, verb).pronouns.some((pronoun) => /^l[oa]/.test(pronoun));
}
