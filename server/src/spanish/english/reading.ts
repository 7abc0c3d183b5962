import type { Reading } from '@glosa/core/translation';

import { hasCue, type Entry, type EntrySense } from '../dictionary/entry';
import type { Lexicon } from '../dictionary/lexicon';
import type { Parse } from '../morphology/word-parser';
import { wordSet } from '../text/word-set';
import { synonymsOf } from './bubble';
import { explain } from './explanation';
import { glossOf } from './gloss';
import { inflectVerb } from './verbs';

const MAX_FURTHER_SENSES = 2;
const ENOUGH_SENSES = 5;
const GOVERNED_WORDS = wordSet('a de en con por para sin sobre contra que');

/** The Spanish that a verb's sense needs, where that is more than the verb: "acordarse de". */
function construction({ lemma, isPronominal }: Entry, sense: EntrySense): string {
  if (lemma.includes(' ')) return '';
  const [next = ''] =
    sense.cues.find(({ kind, negated }) => kind === '+' && !negated)?.steps[0]?.names ?? [];
  const verb = isPronominal || hasCue(sense, 'se') ? `${lemma}se` : lemma;
  const whole = GOVERNED_WORDS.has(next) ? `${verb} ${next}` : verb;
  return whole === lemma ? '' : whole;
}

function meaningOf(entry: Entry, sense: EntrySense): string {
  const isVerb = entry.pos === 'verb';
  const [first = '', ...others] = synonymsOf(sense.english);
  const base = isVerb && !sense.isFixed ? inflectVerb(first, 'inf', null) : first;
  const english = [base, ...others.filter((other) => `to ${other}` !== base)].join(', ');
  const notes = [isVerb && construction(entry, sense), sense.note].filter(Boolean);
  return notes.length > 0 ? `${english} (${notes.join('; ')})` : english;
}

/** Our own senses, then a few of Wiktionary's that say something new. */
function sensesToShow(entry: Entry, lexicon: Lexicon): EntrySense[] {
  const senses = entry.senses.filter(
    (sense, index) => entry.senses.findIndex(({ id }) => id === sense.id) === index,
  );
  if (!entry.isOwn) return senses;
  const limit = Math.min(ENOUGH_SENSES, senses.length + MAX_FURTHER_SENSES);
  for (const further of lexicon.furtherSenses(entry)) {
    if (senses.length >= limit) break;
    const known = senses.flatMap(({ english }) => synonymsOf(english));
    const isNew = !synonymsOf(further.english).some((synonym) => known.includes(synonym));
    if (isNew && !further.note) senses.push(further);
  }
  return senses;
}

export function toReading(parse: Parse, key: string, lexicon: Lexicon): Reading {
  const { entry, form, band } = parse;
  return {
    lemma: entry.lemma,
    pos: entry.pos,
    form,
    explanation: explain(parse, key),
    gender: entry.gender,
    band,
    senses: sensesToShow(entry, lexicon).map((sense) => ({
      id: sense.id,
      meaning: meaningOf(entry, sense),
      gloss: glossOf(parse, sense),
    })),
  };
}
