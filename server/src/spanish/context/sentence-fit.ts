import { isContentWord } from '../dictionary/entry';
import { wordSet } from '../text/word-set';
import { REFLEXIVE_PRONOUNS, sharesFirstAndThird, type Person } from '../verbs/tenses';
import { agree } from './affinities';
import { cueStrength } from './cues';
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

/** A reading is likelier when the cues of one of its senses hold: fue a is ir, not ser. */
function cueScore(words: Word[], index: number, reading: Candidate): number {
  let best = 0;
  for (const sense of reading.entry.senses) {
    if (sense.cues.length === 0) continue;
    best = Math.max(best, cueStrength(sense, { words, first: index, last: index, reading }));
  }
  return best < 1 ? 0 : Math.min(MAX_CUE_SCORE, best * (reading.tense ? 1.2 : 0.5));
}

/** What the sentence says for a reading, beyond the classes of its two neighbours. */
export function sentenceFit(words: Word[], index: number, candidate: Candidate): number {
  if (!isContentWord(candidate.entry)) return 0;
  return (
    (candidate.person ? finiteVerbScore(words, index, candidate, candidate.person) : 0) +
    parallelScore(words, index, candidate) +
    (candidate.entry.isOwn ? cueScore(words, index, candidate) : 0)
  );
}
