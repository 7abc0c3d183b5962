import type { Cue, EntrySense } from '../dictionary/entry';
import { CONTRACTIONS } from '../text/contractions';
import { wordSet } from '../text/word-set';
import { agree } from './affinities';
import type { Role } from './roles';
import { hasIndirectObject, hasObjectPronoun, isReflexive } from './verb-pronouns';
import { isAside, wordAfter, wordBefore, type Candidate, type Word } from './word';

/** A reading of the words from `first` to `last`, which are one word outside an expression. */
export type Site = { words: Word[]; first: number; last: number; reading: Candidate };

/** The forms, lemmas or classes that one step of a cue accepts. */
type Names = ReadonlySet<string>;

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
  first: 1,
  last: 1,
  obj: 0.9,
  pl: 0.8,
};
const NEGATED_STRENGTH = 0.1;
const MAX_ASIDES = 2;
const CLOSE_REACH = 3;
/** A verb's subject and objects are near it, while a noun's topic may be anywhere around. */
const VERB_REACH = 5;
const ADJECTIVE_REACH = 4;
const NOUN_REACH = 12;
const CLAUSE_REACH = 6;

const CLASS_NAMES: Partial<Record<Role, string[]>> = {
  infinitive: ['inf'],
  gerund: ['ger'],
  participle: ['part', 'adj'],
  adjective: ['adj'],
  noun: ['noun'],
  name: ['name'],
  title: ['name'],
  numeral: ['num'],
  finite: ['verb'],
  clitic: ['verb'],
  adverb: ['adv'],
  article: ['det'],
  determiner: ['det'],
  quantifier: ['det'],
  all: ['det'],
};

const DETERMINERS = wordSet('det num');
const MODIFIERS = wordSet('det num adj');

function isNamed({ chosen }: Word, names: Names): boolean {
  return names.has(chosen.standard) || names.has(chosen.entry.lemma);
}

/** `side` is 0 for the word's first part and 1 for its last, which differ in al and del. */
function matches(word: Word, names: Names, side: 0 | 1): boolean {
  const { role, standard, person } = word.chosen;
  if (person && names.has(person)) return true;
  if (isNamed(word, names) || names.has(CONTRACTIONS.get(standard)?.[side] ?? '')) return true;
  return CLASS_NAMES[role]?.some((name) => names.has(name)) ?? false;
}

function isDeterminer(word: Word | undefined): boolean {
  return word !== undefined && matches(word, DETERMINERS, 0);
}

/** Follows a cue's steps outwards from a word, passing over asides. */
function adjoins(words: Word[], from: number, steps: Names[], direction: 1 | -1): boolean {
  let at = from;
  let asides = 0;
  for (const names of steps) {
    let wantsNoun = false;
    for (;;) {
      const word = direction === 1 ? wordAfter(words, at) : wordBefore(words, at);
      if (!word) return false;
      at += direction;
      if (
        wantsNoun
          ? word.chosen.role === 'noun' && isNamed(word, names)
          : matches(word, names, direction === 1 ? 0 : 1)
      )
        break;
      if (direction === 1 && isDeterminer(word)) wantsNoun = true;
      else if (!isAside(word) && word.chosen.role !== 'clitic') return false;
      if (++asides > MAX_ASIDES) return false;
    }
  }
  return true;
}

/** 1 for a telling word close by, less for one further off, and 0 for none. */
function nearness({ words, first, last, reading }: Site, names: Names): number {
  const { pos } = reading.entry;
  const reach = pos === 'noun' ? NOUN_REACH : pos === 'verb' ? VERB_REACH : ADJECTIVE_REACH;
  for (let distance = 1; distance <= reach; distance += 1) {
    const before = distance <= first ? words[first - distance] : undefined;
    const after = words[last + distance];
    if ((before && isNamed(before, names)) || (after && isNamed(after, names))) {
      return (distance <= CLOSE_REACH ? 1 : 0.5) - distance / 100;
    }
  }
  return 0;
}

function comesEarlier({ words, first }: Site, names: Names): boolean {
  for (let at = first; at > first - CLAUSE_REACH; at -= 1) {
    const word = wordBefore(words, at);
    if (!word || word.chosen.standard === 'que') return false;
    if (isNamed(word, names)) return true;
  }
  return false;
}

/** The gender that a noun's article or adjective shows. */
function shownGender({ words, first, last }: Site): string | null {
  for (let at = first; at > first - CLOSE_REACH; at -= 1) {
    const before = wordBefore(words, at);
    if (!before) break;
    if (CONTRACTIONS.has(before.chosen.standard)) return 'm';
    if (!matches(before, MODIFIERS, 1)) break;
    if (before.chosen.gender) return before.chosen.gender;
  }
  const after = wordAfter(words, last)?.chosen;
  return after?.role === 'adjective' ? after.gender : null;
}

function holds({ kind, steps }: Cue, site: Site): boolean | number {
  const { words, first, last, reading } = site;
  const next = wordAfter(words, last);
  switch (kind) {
    case 'se':
      return isReflexive(words, first, reading);
    case 'le':
      return hasIndirectObject(words, first, reading);
    case 'obj':
      return (
        hasObjectPronoun(words, first, reading) ||
        isDeterminer(next) ||
        next?.chosen.role === 'noun'
      );
    case 'm':
    case 'f':
      return shownGender(site) === kind;
    case 'pl':
      return reading.plural === true;
    case 'pre':
      return next?.chosen.role === 'noun' && agree(reading, next.chosen);
    case 'tag':
      return (
        reading.person !== null &&
        words[
          reading.pronouns.length === 0 && wordBefore(words, first)?.chosen.role === 'clitic'
            ? first - 1
            : first
        ]?.followsSpeech === true
      );
    case 'first':
      return !wordBefore(words, first);
    case 'last':
      return !next;
    case '+':
      return adjoins(words, last, steps, 1);
    case '-':
      return adjoins(words, first, steps, -1);
    case '<':
      return steps.some((names) => comesEarlier(site, names));
    case '~':
      return steps[0] ? nearness(site, steps[0]) : 0;
  }
}

/** 0 unless the sense has cues and all of them hold. */
export function cueStrength({ cues }: EntrySense, site: Site): number {
  let total = 0;
  for (const cue of cues) {
    const degree = Number(holds(cue, site));
    if (cue.negated === degree > 0) return 0;
    total += cue.negated
      ? NEGATED_STRENGTH
      : degree * STRENGTHS[cue.kind] * (cue.steps.length || 1);
  }
  return total;
}

/** The sense whose cues fit best, or else the first that has none. */
export function fittingSense(site: Site): EntrySense | undefined {
  let best: EntrySense | undefined;
  let bestStrength = 0;
  for (const sense of site.reading.entry.senses) {
    const strength = cueStrength(sense, site);
    if (strength > bestStrength || (!best && sense.cues.length === 0)) {
      best = sense;
      bestStrength = strength;
    }
  }
  return best;
}
