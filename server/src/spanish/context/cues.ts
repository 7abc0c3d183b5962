import { CueStep } from '../dictionary/cue-step';
import type { Cue, EntrySense } from '../dictionary/entry';
import { followsCommand } from './commands';
import {
  adjoins,
  isDeterminer,
  isInClause,
  nearness,
  precedesNoun,
  shownGender,
} from './neighbours';
import { hasIndirectObject, hasObjectPronoun, isReflexive } from './verb-pronouns';
import { wordAfter, wordBefore, type Candidate, type Word } from './word';

/** A reading of the words from `first` to `last`, which are one word outside an expression. */
type Site = { words: Word[]; first: number; last: number; reading: Candidate };

/** When several senses fit, the one whose cues add up to most is chosen. */
const STRENGTHS: Record<Cue['kind'], number> = {
  m: 4,
  f: 4,
  tag: 4,
  se: 2.5,
  '+': 2,
  '-': 2,
  '~': 2.2,
  le: 1.5,
  pre: 1.5,
  '<': 1.5,
  '>': 1.5,
  ':': 1.2,
  first: 1,
  last: 1,
  comma: 1,
  cmd: 1,
  ask: 1,
  obj: 0.9,
  pl: 0.8,
  american: 0.4,
  modern: 0.3,
};
const NEGATED_STRENGTH = 0.1;
const EMPTY_STEP = new CueStep([]);
/** A verb's subject and objects are near it, while a noun's topic may be anywhere around. */
const NOUN_REACH = 12;
const OTHER_REACH = 5;

function tagsDialogue({ words, first, reading }: Site): boolean {
  const start = wordBefore(words, first)?.chosen.role === 'clitic' ? first - 1 : first;
  return reading.person !== null && words[start]?.followsSpeech === true;
}

function hasObject({ words, first, last, reading }: Site): boolean {
  const next = wordAfter(words, last);
  return (
    isDeterminer(next) || next?.chosen.role === 'noun' || hasObjectPronoun(words, first, reading)
  );
}

function isInflectedAs(reading: Candidate, step: CueStep): boolean {
  return (
    step.hasAnyClass(reading.inflectionMask) || step.hasWord(reading.standard, reading.standardHash)
  );
}

function holds(kind: Exclude<Cue['kind'], '~'>, steps: CueStep[], site: Site): boolean {
  const { words, first, last, reading } = site;
  switch (kind) {
    case 'modern':
      return words[first]?.variety.isModern === true;
    case 'american':
      return words[first]?.variety.isAmerican === true;
    case 'se':
      return isReflexive(words, first, reading);
    case 'le':
      return hasIndirectObject(words, first, reading);
    case 'obj':
      return hasObject(site);
    case 'm':
    case 'f':
      return shownGender(words, first) === kind;
    case 'pl':
      return reading.plural === true;
    case 'pre':
      return precedesNoun(words, last, reading);
    case 'tag':
      return tagsDialogue(site);
    case 'first':
      return !wordBefore(words, first);
    case 'last':
      return !wordAfter(words, last);
    case 'comma':
      return words[first]?.gap === 'comma';
    case 'cmd':
      return followsCommand(words, first);
    case 'ask':
      return words[first]?.tone === 'question';
    case ':':
      return isInflectedAs(reading, steps[0] ?? EMPTY_STEP);
    case '+':
      return adjoins(words, last, steps, 1);
    case '-':
      return adjoins(words, first, steps, -1);
    case '>':
      return isInClause(words, last, steps[0] ?? EMPTY_STEP, 1);
    case '<':
      return isInClause(words, first, steps[0] ?? EMPTY_STEP, -1);
  }
}

/** 0 when the cue does not hold. Otherwise 1, or less for a distant word. */
function getDegree({ kind, steps }: Cue, site: Site): number {
  if (kind !== '~') return holds(kind, steps, site) ? 1 : 0;
  const reach = site.reading.role === 'noun' ? NOUN_REACH : OTHER_REACH;
  return nearness(site.words, site.first, site.last, steps[0] ?? EMPTY_STEP, reach);
}

/** 0 unless the sense has cues and all of them hold. */
export function cueStrength({ cues }: EntrySense, site: Site): number {
  let total = 0;
  for (const cue of cues) {
    const degree = getDegree(cue, site);
    if (cue.negated === degree > 0) return 0;
    total += cue.negated
      ? NEGATED_STRENGTH
      : degree * STRENGTHS[cue.kind] * (cue.steps.length || 1);
  }
  return total;
}

type CuedSense = { sense: EntrySense; strength: number };

/** The sense whose cues fit best, and the earlier of two that fit equally. Null when none fits. */
export function findCuedSense(site: Site): CuedSense | null {
  const { senses, senseGroups } = site.reading.entry;
  let best: EntrySense | undefined;
  let bestStrength = 0;
  for (const group of senseGroups) {
    if (group.precondition && getDegree(group.precondition, site) === 0) continue;
    for (const sense of group.senses) {
      const strength = cueStrength(sense, site);
      if (strength === 0 || strength < bestStrength) continue;
      if (best && strength === bestStrength && senses.indexOf(sense) > senses.indexOf(best))
        continue;
      best = sense;
      bestStrength = strength;
    }
  }
  return best ? { sense: best, strength: bestStrength } : null;
}

/** The sense whose cues fit best, or else the first that has none. */
export function fittingSense(site: Site): EntrySense | undefined {
  return (
    findCuedSense(site)?.sense ?? site.reading.entry.senses.find(({ cues }) => cues.length === 0)
  );
}
