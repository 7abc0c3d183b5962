import { wordSet } from '../text/word-set';
import {
  isSubjunctive,
  REFLEXIVE_PRONOUNS,
  sharesFirstAndThird,
  type Person,
} from '../verbs/tenses';
import type { Role } from './roles';
import {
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
const CLAUSE_REACH = 12;
const CLAUSE_OPENERS = new Set<Role>(['and', 'conjunction', 'relative']);
const SUBJECT_STARTS = new Set<Role>(['article', 'determiner', 'name', 'title', 'subject']);
const SUBJECT_ENDS = new Set<Role>(['noun', 'name', 'adjective', 'subject']);

function subjectScore(subject: Word | undefined, verb: Candidate): number {
  const persons = subject && SUBJECT_PERSONS.get(subject.chosen.standard);
  if (!persons || !verb.person) return 0;
  const isShared = persons[0] === '1s' && verb.person === '3s' && sharesFirstAndThird(verb.tense);
  return isShared || persons.includes(verb.person) ? 2 : -2;
}

/** A subjunctive needs something to call for it, unless it is a command. */
function moodScore(words: Word[], start: number, index: number): number {
  const earlier = words.slice(Math.max(0, index - CLAUSE_REACH), index);
  if (earlier.some(({ key }) => SUBJUNCTIVE_TRIGGERS.has(key))) return 0.5;
  if (start === index) return wordBefore(words, index) ? -3 : 0;
  return words.slice(start, index).some(({ key }) => key === 'no') ? 0.5 : -3;
}

/** What comes first on one side of a word: a finite verb, the sentence's edge or another clause. */
function scanClause(
  words: Word[],
  index: number,
  direction: Direction,
): 'verb' | 'edge' | 'clause' {
  for (let at = index; Math.abs(at - index) < CLAUSE_REACH; at += direction) {
    const word = wordBeside(words, at, direction);
    if (!word) return at === (direction === 1 ? words.length - 1 : 0) ? 'edge' : 'clause';
    if (word.chosen.person) return 'verb';
    if (CLAUSE_OPENERS.has(word.chosen.role)) break;
  }
  return 'clause';
}

/** A clause has one finite verb. In el pato nada solo, only nada can be it. */
function clauseScore(words: Word[], index: number, verb: Candidate): number {
  const behind = scanClause(words, index, -1);
  // Lo que quería era dormir.
  if (
    behind === 'verb' &&
    verb.lemma === 'ser' &&
    !isSubjunctive(verb.tense) &&
    wordBefore(words, index)?.chosen.person
  )
    return 1.5;
  if (behind === 'verb' || scanClause(words, index, 1) === 'verb') return -1.5;
  const before = wordBefore(words, index)?.chosen;
  const next = wordAfter(words, index)?.chosen.role;
  const isOnlyVerb =
    behind === 'edge' &&
    !words.slice(index + 1, index + CLAUSE_REACH).some(({ chosen }) => chosen.person);
  if (before && SUBJECT_ENDS.has(before.role)) {
    if (verb.person !== (before.plural ? '3p' : '3s') || verb.tense === 'subj') return 0.5;
    // Fragments such as Primera parte or Qué lugar para vivir have no subject and need no verb.
    if (
      behind !== 'edge' ||
      !SUBJECT_STARTS.has(words[0]?.chosen.role ?? 'noun') ||
      words[0]?.key === 'qué'
    )
      return 0.5;
    return isOnlyVerb && next !== 'degree' ? 6 : 2.5;
  }
  const opensSentence =
    behind === 'edge' && next && next !== 'of' && next !== 'adjective' && next !== 'relative';
  return opensSentence ? 2.5 : 0.5;
}

/** How well a finite verb suits its subject, its pronouns and its clause. */
export function verbFit(words: Word[], index: number, verb: Candidate, person: Person): number {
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
    (isGoverned ? 0 : subjectScore(wordBefore(words, start), verb)) +
    Math.max(0, subjectScore(wordAfter(words, index), verb)) +
    (verb.tense === 'subj' ? moodScore(words, start, index) : 0) +
    clauseScore(words, index, verb) +
    (hasWrongPronoun ? -4 : 0)
  );
}
