import type { PartOfSpeech } from '@glosa/core/translation';

import { CueStep } from './cue-step';
import {
  createEntry,
  FLAG_CUES,
  hasCue,
  WORD_CUES,
  type Cue,
  type Entry,
  type EntrySense,
} from './entry';

const WORD_CLASSES = new Map<string, Partial<Entry> & { pos: PartOfSpeech }>([
  ['m', { pos: 'noun', gender: 'm' }],
  ['f', { pos: 'noun', gender: 'f' }],
  ['mf', { pos: 'noun', gender: 'mf' }],
  ['m+f', { pos: 'noun', gender: 'm', hasFeminine: true }],
  ['v', { pos: 'verb' }],
  ['vr', { pos: 'verb', isPronominal: true }],
  ['adj', { pos: 'adjective' }],
  ['adv', { pos: 'adverb' }],
  ['pron', { pos: 'pronoun' }],
  ['det', { pos: 'determiner' }],
  ['prep', { pos: 'preposition' }],
  ['conj', { pos: 'conjunction' }],
  ['interj', { pos: 'interjection' }],
  ['num', { pos: 'numeral' }],
  ['name', { pos: 'name' }],
]);
const CUES_BY_COST = [...FLAG_CUES, ...WORD_CUES];
const SENSE = /^(\d+) (?:\[(.+?)\] )?(=)?([^[\]()]+?)(?: \((.+)\))?$/;

/** Words that a cue names together, such as @clothes. */
type Groups = Map<string, string[]>;

function expand(name: string, groups: Groups): string[] {
  const members = name.startsWith('@') ? groups.get(name) : [name];
  if (!members) throw new Error(`The dictionary has no group ${name}`);
  return members;
}

function parseCue(written: string, groups: Groups): Cue {
  const negated = written.startsWith('!');
  const text = negated ? written.slice(1) : written;
  const flag = FLAG_CUES.find((name) => name === text);
  if (flag) return { kind: flag, steps: [], negated };
  const kind = WORD_CUES.find((sign) => text.startsWith(sign));
  if (!kind) throw new Error(`The dictionary has an unknown cue: ${written}`);
  const steps = text.slice(1).split(kind);
  return {
    kind,
    steps: steps.map(
      (step) => new CueStep(step.split('/').flatMap((name) => expand(name, groups))),
    ),
    negated,
  };
}

function compareCueCost(a: Cue, b: Cue): number {
  return CUES_BY_COST.indexOf(a.kind) - CUES_BY_COST.indexOf(b.kind);
}

function parseSense(text: string, groups: Groups): EntrySense {
  const [, id, cues, fixedSign, english, note = ''] = SENSE.exec(text) ?? [];
  if (!id || !english) throw new Error(`The dictionary has a malformed sense: ${text}`);
  return {
    id,
    english,
    isFixed: !!fixedSign,
    note,
    cues: (cues?.split(' ') ?? []).map((cue) => parseCue(cue, groups)).sort(compareCueCost),
  };
}

/** Senses that differ only in cues other than `se` are one sense to the reader, and share an id. */
function shareIds(senses: EntrySense[]): EntrySense[] {
  for (const sense of senses) {
    const first = senses.find(
      (other) =>
        other.english === sense.english &&
        other.note === sense.note &&
        hasCue(other, 'se') === hasCue(sense, 'se'),
    );
    sense.id = first?.id ?? sense.id;
  }
  return senses;
}

export function parseEntry(
  [lemma = '', wordClass = '', senses = '']: string[],
  groups: Groups,
): Entry {
  const traits = WORD_CLASSES.get(wordClass);
  if (!traits) throw new Error(`The dictionary gives ${lemma} an unknown class: ${wordClass}`);
  return createEntry(lemma, traits.pos, {
    ...traits,
    senses: shareIds(senses.split(' | ').map((sense) => parseSense(sense, groups))),
    isOwn: true,
  });
}
