import { isContentWord } from '../dictionary/entry';
import { wordSet } from '../text/word-set';
import { REFLEXIVE_PRONOUNS, sharesFirstAndThird, type Person } from '../verbs/tenses';
import { agree } from './affinities';
import { cueStrength } from './cues';
import type { Role } from './roles';
import { wordAfter, wordBefore, type Candidate, type Word } from './word';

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
const BEFORE_THE_VERB = wordSet('no me te se nos os le les lo la los las ya nunca también');
const SUBJUNCTIVE_TRIGGERS = wordSet(
  'que cuando aunque ojalá quizá quizás acaso mientras donde quien como cuanto apenas',
);
const TRIGGER_REACH = 8;
const CLAUSE_REACH = 12;
const CLAUSE_OPENERS = new Set<Role>(['and', 'conjunction', 'relative']);
const SUBJECT_ENDS = new Set<Role>(['noun', 'name', 'adjective', 'subject']);
const MAX_CUE_SCORE = 3.5;

function subjectScore(subject: Word | undefined, verb: Candidate): number {
  const persons = subject && SUBJECT_PERSONS.get(subject.chosen.standard);
  if (!persons || !verb.person) return 0;
  const isShared = persons[0] === '1s' && verb.person === '3s' && sharesFirstAndThird(verb.tense);
  return isShared || persons.includes(verb.person) ? 2 : -2;
}

/** A subjunctive needs something to call for it, unless it is a command. */
function moodScore(words: Word[], start: number, index: number): number {
  const earlier = words.slice(Math.max(0, start - TRIGGER_REACH), index);
  if (earlier.some(({ chosen }) => SUBJUNCTIVE_TRIGGERS.has(chosen.standard))) return 0.5;
  if (start === index) return wordBefore(words, index) ? -1.5 : 0;
  return words.slice(start, index).some(({ chosen }) => chosen.standard === 'no') ? 0.5 : -3;
}

/** Looks one way from a word: does its clause have a verb there, and does the sentence end first? */
function scanClause(words: Word[], index: number, direction: 1 | -1): 'verb' | 'edge' | 'clause' {
  for (let at = index; Math.abs(at - index) < CLAUSE_REACH; at += direction) {
    const word = direction === 1 ? wordAfter(words, at) : wordBefore(words, at);
    if (!word) return at === 0 || at === words.length - 1 ? 'edge' : 'clause';
    if (word.chosen.person) return 'verb';
    if (CLAUSE_OPENERS.has(word.chosen.role)) break;
  }
  return 'clause';
}

/** A clause has one finite verb. In el pez nada contra la corriente, only nada can be it. */
function clauseScore(words: Word[], index: number, verb: Candidate): number {
  const [behind, ahead] = [scanClause(words, index, -1), scanClause(words, index, 1)];
  if (behind === 'verb') return -2;
  if (ahead === 'verb') return -1.5;
  const subject = wordBefore(words, index)?.chosen;
  const isSubject =
    subject && SUBJECT_ENDS.has(subject.role) && verb.person === (subject.plural ? '3p' : '3s');
  if (!isSubject || behind !== 'edge') return 0.5;
  const others = words.slice(index + 1, index + CLAUSE_REACH);
  return others.some(({ chosen }) => chosen.person) ? 3 : 7;
}

function finiteVerbScore(words: Word[], index: number, verb: Candidate, person: Person): number {
  let start = index;
  while (start > index - 4 && BEFORE_THE_VERB.has(wordBefore(words, start)?.chosen.standard ?? ''))
    start -= 1;
  const isGoverned = wordBefore(words, start - 1)?.chosen.entry.pos === 'preposition';
  const pronoun = wordBefore(words, index)?.chosen.standard;
  const isOwnPronoun = pronoun === REFLEXIVE_PRONOUNS[person];
  return (
    (isGoverned ? 0 : subjectScore(wordBefore(words, start), verb)) +
    Math.max(0, subjectScore(wordAfter(words, index), verb)) +
    (verb.tense === 'subj' ? moodScore(words, start, index) : 0) +
    clauseScore(words, index, verb) +
    (pronoun === 'se' && !isOwnPronoun ? -4 : 0)
  );
}

/** Like joins like: alto y seco, come y calla. */
function parallelScore(words: Word[], index: number, candidate: Candidate): number {
  const isListed = words[index]?.gap === 'comma';
  const isJoined = wordBefore(words, index)?.chosen.role === 'and';
  const partner = isJoined || isListed ? words[index - (isJoined ? 2 : 1)]?.chosen : undefined;
  if (partner?.role !== candidate.role || !isContentWord(candidate.entry)) return 0;
  const isAlike =
    partner.role === 'noun' || (partner.person === candidate.person && agree(partner, candidate));
  return isAlike ? (isJoined ? 1.2 : 0.5) : 0;
}

/** An adjective with no noun to lean on is likelier a noun itself: la política, a mi amigo. */
function strandedScore(words: Word[], index: number, adjective: Candidate): number {
  const before = wordBefore(words, index)?.chosen.entry.pos;
  const next = wordAfter(words, index)?.candidates ?? [];
  if (next.some((noun) => (noun.role === 'noun' || noun.role === 'name') && agree(adjective, noun)))
    return 0;
  if (!before) return -0.5;
  return before === 'determiner' || before === 'preposition' || before === 'numeral' ? -2.5 : 0;
}

/** A reading gains when its cues hold (fue a is ir), and loses when it has no sense without them. */
function cueScore(words: Word[], index: number, reading: Candidate): number {
  const site = { words, first: index, last: index, reading };
  let best = 0;
  for (const sense of reading.entry.senses) best = Math.max(best, cueStrength(sense, site));
  if (best === 0 && reading.needsCue) return -6;
  return best < 1 ? 0 : Math.min(MAX_CUE_SCORE, best * (reading.tense ? 1.2 : 0.5));
}

/** What the sentence says for a reading, beyond the classes of its two neighbours. */
export function sentenceFit(words: Word[], index: number, candidate: Candidate): number {
  if (!isContentWord(candidate.entry) && !candidate.needsCue) return 0;
  const { person, role } = candidate;
  return (
    (person ? finiteVerbScore(words, index, candidate, person) : 0) +
    (role === 'adjective' || role === 'participle' ? strandedScore(words, index, candidate) : 0) +
    parallelScore(words, index, candidate) +
    cueScore(words, index, candidate)
  );
}
