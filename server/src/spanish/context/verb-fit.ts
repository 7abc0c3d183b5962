import { wordSet } from '../text/word-set';
import {
  isSubjunctive,
  REFLEXIVE_PRONOUNS,
  sharesFirstAndThird,
  type Person,
} from '../verbs/tenses';
import type { Role } from './roles';
import {
  findOtherVerb,
  wordAfter,
  wordBefore,
  wordBeside,
  type Candidate,
  type Direction,
  type Word,
} from './word';

const SUBJECT_PERSONS = new Map<string, Person[]>([
  ['yo', ['1s']],
  ['tú', ['2s']],
  ['vos', ['vos', '2p', '2s']],
  ['él', ['3s']],
  ['ella', ['3s']],
  ['usted', ['3s']],
  ['nosotros', ['1p']],
  ['ellos', ['3p']],
  ['ellas', ['3p']],
  ['ustedes', ['3p']],
]);
const BEFORE_THE_VERB = wordSet('no me te se nos os le les lo la los las ya nunca también siempre');
const LONGEST_LEAD_IN = 4;
const SUBJUNCTIVE_TRIGGERS = wordSet(
  'que cuando aunque ojalá quizá quizás acaso mientras donde quien como cuanto apenas dios',
);
const SUBJUNCTIVE_GOVERNORS = wordSet(`
  para sin antes querer desear esperar temer pedir rogar suplicar mandar ordenar dejar permitir
  impedir evitar aconsejar preferir necesitar procurar preciso necesario posible poder`);
const TEMPORAL_OPENERS = wordSet('cuando aunque mientras');
const STATIVE_VERBS = wordSet('necesitar esperar vivir pensar desear amar sentir llevar');
const SHORT_SENTENCE_WORDS = 12;
const CLAUSE_REACH = 12;
const CLAUSE_OPENERS = new Set<Role>(['and', 'conjunction', 'relative']);
const SUBJECT_STARTS = new Set<Role>(['article', 'determiner', 'name', 'title', 'subject']);
const INDEFINITE_SUBJECTS = wordSet('nadie alguien esto eso');
const AFTER_A_NOUN = new Set<Role>(['of', 'adjective', 'relative']);
const SUBJECT_ENDS = new Set<Role>(['noun', 'name', 'adjective', 'subject']);

function scoreSubject(subject: Word | undefined, verb: Candidate): number {
  const persons = subject && SUBJECT_PERSONS.get(subject.chosen.standard);
  if (!persons || !verb.person) return 0;
  const isShared = persons[0] === '1s' && verb.person === '3s' && sharesFirstAndThird(verb.tense);
  return isShared || persons.includes(verb.person) ? 2 : -2;
}

/** Whether the clause at `start` follows ojalá, para que, quiero que or the like. */
function requiresSubjunctive(words: Word[], start: number): boolean {
  const opener = wordBefore(words, start);
  if (opener?.key !== 'que') return opener?.key === 'ojalá';
  const governor = wordBefore(words, start - 1);
  return !!governor?.candidates.some(({ lemma }) => SUBJUNCTIVE_GOVERNORS.has(lemma));
}

/** Pero venga conmigo. */
function isPoliteCommand(words: Word[], index: number): boolean {
  const role = wordBefore(words, index)?.chosen.role;
  return (
    (index === 1 || words[index]?.tone === 'speech') && (role === 'and' || role === 'conjunction')
  );
}

/** A subjunctive needs something to call for it, unless it is a command. */
function scoreMood(words: Word[], start: number, index: number): number {
  const earlier = words.slice(Math.max(0, index - CLAUSE_REACH), index);
  if (requiresSubjunctive(words, start)) return 4;
  if (TEMPORAL_OPENERS.has(wordBefore(words, start)?.key ?? '')) return 2;
  if (start === index && isPoliteCommand(words, index)) return 1;
  if (earlier.some(({ key }) => SUBJUNCTIVE_TRIGGERS.has(key))) return 0.5;
  if (start === index) return wordBefore(words, index) ? -3 : 0;
  return words.slice(start, index).some(({ key }) => key === 'no') ? 0.5 : -3;
}

/** The index of the clause's outermost word on one side, or null if a finite verb comes first. */
function clauseEdge(words: Word[], index: number, direction: Direction): number | null {
  let at = index;
  for (; Math.abs(at - index) < CLAUSE_REACH; at += direction) {
    const beside = wordBeside(words, at, direction)?.chosen;
    // Hace dos años is no clause of its own.
    if (beside?.person && (direction === -1 || beside.standard !== 'hace')) return null;
    if (!beside || CLAUSE_OPENERS.has(beside.role)) break;
  }
  return at;
}

/** Fragments such as Primera parte or Qué lugar para vivir have no subject and need no verb. */
function isSubject(phrase: Word[], verb: Candidate): boolean {
  const [first, last] = [phrase[0]?.chosen, phrase.at(-1)?.chosen];
  if (!first || !last || first.lemma === 'qué' || verb.tense === 'subj') return false;
  if (first === last && INDEFINITE_SUBJECTS.has(first.lemma)) return verb.person === '3s';
  return (
    SUBJECT_STARTS.has(first.role) &&
    SUBJECT_ENDS.has(last.role) &&
    verb.person === (first.plural ? '3p' : '3s')
  );
}

function isOnlyVerb(words: Word[], index: number): boolean {
  return (
    words.length <= SHORT_SENTENCE_WORDS &&
    words[index]?.tone === 'narration' &&
    words.every(({ chosen }, at) => at === index || !chosen.person)
  );
}

/** Salimos is present or preterite, as the verb nearest to it is present or past. */
function scoreTense(words: Word[], index: number, verb: Candidate): number {
  // Fuese el cura opens with a preterite and its pronoun.
  if (verb.tense === 'subjse' && index === 0) return -4;
  if (verb.person !== '1p' || verb.tense !== 'pret') return 0;
  const other = findOtherVerb(words, index);
  if (other?.tense === 'pret' || other?.tense === 'impf') return 1;
  if (STATIVE_VERBS.has(verb.lemma)) return 0;
  return words[index]?.tone === 'narration' && (!other || other.person === '1p') ? 0.6 : 0;
}

/** A clause has one finite verb. In el pato nada solo, only nada can be it. */
function scoreClause(words: Word[], leadIn: number, index: number, verb: Candidate): number {
  const start = clauseEdge(words, index, -1);
  const before = wordBefore(words, index)?.chosen;
  // Lo que quería era dormir.
  if (before?.person && verb.lemma === 'ser' && !isSubjunctive(verb.tense)) return 1.5;
  if (start === null) return -1.5;
  if (clauseEdge(words, index, 1) === null) {
    // El hombre que vino es mi padre: the main verb may follow a relative clause.
    const isRelative = wordBefore(words, leadIn)?.candidates.some(
      ({ role }) => role === 'relative',
    );
    if (!isRelative) return -1.5;
    return wordAfter(words, index)?.chosen.roleAhead === 'copula' ? 3 : 0;
  }
  const next = wordAfter(words, index)?.chosen.role;
  const isCompared = wordAfter(words, index)?.chosen.lemma.match(/^(?:más|menos)$/);
  if (isSubject(words.slice(start, leadIn), verb) && !isCompared) {
    if (start > 0) return 1;
    const hasLaterVerb = words
      .slice(index + 1, index + CLAUSE_REACH)
      .some(({ chosen }) => chosen.person);
    return hasLaterVerb ? 2.5 : 6;
  }
  const opensSentence = start === 0 && !(before && SUBJECT_ENDS.has(before.role));
  if (!opensSentence || !next || AFTER_A_NOUN.has(next)) return 0.5;
  const isRespelled = verb.standard !== words[index]?.key;
  return !isCompared && !isRespelled && isOnlyVerb(words, index) ? 4 : 2.5;
}

/** How well a finite verb suits its subject, its pronouns and its clause. */
export function scoreFiniteVerb(
  words: Word[],
  index: number,
  verb: Candidate,
  person: Person,
): number {
  let start = index;
  while (
    index - start < LONGEST_LEAD_IN &&
    BEFORE_THE_VERB.has(wordBefore(words, start)?.key ?? '')
  ) {
    start -= 1;
  }
  const isGoverned = start > 0 && wordBefore(words, start - 1)?.chosen.pos === 'preposition';
  const hasWrongPronoun =
    wordBefore(words, index)?.key === 'se' && REFLEXIVE_PRONOUNS[person] !== 'se';
  return (
    (isGoverned ? 0 : scoreSubject(wordBefore(words, start), verb)) +
    Math.max(0, scoreSubject(wordAfter(words, index), verb)) +
    (verb.tense === 'subj' ? scoreMood(words, start, index) : 0) +
    scoreClause(words, start, index, verb) +
    scoreTense(words, index, verb) +
    (hasWrongPronoun ? -4 : 0)
  );
}
