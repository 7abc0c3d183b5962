import type { CueStep } from '../dictionary/cue-step';
import { CONTRACTIONS } from '../text/contractions';
import { agree } from './agreement';
import {
  isAside,
  wordAfter,
  wordBefore,
  wordBeside,
  type Candidate,
  type Direction,
  type Word,
} from './word';

const MAX_ASIDES = 2;
const CLOSE_REACH = 3;
const CLAUSE_REACH = 6;

function isNamed({ chosen }: Word, step: CueStep): boolean {
  return (
    step.hasWord(chosen.lemma, chosen.lemmaHash) ||
    (step.hasWord(chosen.standard, chosen.standardHash) && chosen.form !== '')
  );
}

/** Al is a to the word before it and el to the word after. */
function matches({ chosen }: Word, step: CueStep, direction: Direction): boolean {
  if (step.hasWord(chosen.lemma, chosen.lemmaHash)) return true;
  if (step.hasWord(chosen.standard, chosen.standardHash)) return true;
  const contracted = chosen.contractionParts?.[direction === 1 ? 0 : 1];
  return contracted ? step.hasWord(contracted) : step.hasAnyClass(chosen.classMask);
}

function mayBeVerb(word: Word | undefined): boolean {
  return word?.candidates.some(({ tense }) => tense) ?? false;
}

export function isDeterminer(word: Word | undefined): boolean {
  const pos = word?.chosen.pos;
  return pos === 'determiner' || pos === 'numeral';
}

export function precedesNoun(words: Word[], index: number, adjective: Candidate): boolean {
  const next = wordAfter(words, index)?.chosen;
  return (next?.role === 'noun' || next?.role === 'name') && agree(adjective, next);
}

/** Finds a word next to `from`, passing over asides, and over determiners on the way to a noun. */
function findAdjoining(words: Word[], from: number, step: CueStep, direction: Direction): number {
  let wantsNoun = false;
  for (let at = from; Math.abs(at - from) <= MAX_ASIDES; at += direction) {
    const word = wordBeside(words, at, direction);
    if (!word) break;
    const { role } = word.chosen;
    // In andar largo trecho, the adjective belongs to the noun and says nothing of the verb.
    const isAdjectiveAfterVerb = role === 'adjective' && direction === 1 && mayBeVerb(words[from]);
    if (isAdjectiveAfterVerb && precedesNoun(words, at + 1, word.chosen)) {
      if (!wantsNoun && isNamed(word, step)) return at + 1;
      wantsNoun = true;
      continue;
    }
    const isFound = wantsNoun
      ? role === 'noun' && isNamed(word, step)
      : matches(word, step, direction);
    if (isFound) return at + direction;
    // The que of más que opens no clause.
    if (direction === 1 && role === 'degree' && words[at + 2]?.key === 'que') break;
    if (direction === 1 && isDeterminer(word)) wantsNoun = true;
    else if (!isAside(word) && role !== 'clitic') break;
  }
  return -1;
}

export function adjoins(
  words: Word[],
  from: number,
  steps: CueStep[],
  direction: Direction,
): boolean {
  let at = from;
  for (const step of steps) {
    at = findAdjoining(words, at, step, direction);
    if (at === -1) return false;
  }
  return true;
}

export function isInClause(
  words: Word[],
  from: number,
  step: CueStep,
  direction: Direction,
): boolean {
  for (let at = from; Math.abs(at - from) < CLAUSE_REACH; at += direction) {
    const word = wordBeside(words, at, direction);
    if (!word || word.key === 'que') break;
    if (matches(word, step, direction)) return true;
  }
  return false;
}

/** About 1 for a telling word close by, half that for one further off, and 0 for none. */
export function nearness(
  words: Word[],
  first: number,
  last: number,
  step: CueStep,
  reach: number,
): number {
  for (let distance = 1; distance <= reach; distance += 1) {
    const before = distance <= first ? words[first - distance] : undefined;
    const after = words[last + distance];
    if ((before && isNamed(before, step)) || (after && isNamed(after, step))) {
      return (distance <= CLOSE_REACH ? 1 : 0.5) - distance / 100;
    }
  }
  return 0;
}

/** The gender that a noun's article or adjective shows. */
export function shownGender(words: Word[], index: number): string | null {
  for (let at = index; at > index - CLOSE_REACH; at -= 1) {
    const before = wordBefore(words, at);
    if (!before) break;
    if (CONTRACTIONS.has(before.key)) return 'm';
    if (!isDeterminer(before) && before.chosen.role !== 'adjective') break;
    if (before.chosen.gender) return before.chosen.gender;
  }
  const after = wordAfter(words, index)?.chosen;
  return after?.role === 'adjective' ? after.gender : null;
}
