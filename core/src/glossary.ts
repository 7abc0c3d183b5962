import { z } from 'zod';

import { MAX_WORD_CHARS } from './translate-api';
import { partOfSpeechSchema, readingSchema, type Reading } from './translation';

export const WORDS_PER_SHARD = 500;

const GLOSSARY_FORMAT = 1;

const entrySchema = z.tuple([
  z.string().describe('lemma'),
  partOfSpeechSchema,
  readingSchema.shape.gender,
  z.int().describe('band'),
  z.array(z.string()).describe('sense ids'),
  z.int().describe('meanings'),
]);

/** The readings of many words, with all that they share stored once and cited by its index. */
export const glossarySchema = z.object({
  format: z.literal(GLOSSARY_FORMAT),
  words: z.array(z.string()),
  /** For each word, its readings as an entry, a form and a list of glosses. */
  readings: z.array(z.array(z.tuple([z.int(), z.int(), z.int()]))),
  entries: z.array(entrySchema),
  /** A form's code and its explanation. */
  forms: z.array(z.tuple([z.string(), z.string()])),
  /** Lists of meanings and of glosses, with an item for each sense. */
  english: z.array(z.array(z.string())),
});
export type Glossary = z.infer<typeof glossarySchema>;

export const glossaryRequestSchema = z.object({
  words: z.array(z.string().max(MAX_WORD_CHARS)).max(WORDS_PER_SHARD),
});

/** A book's glossary comes in alphabetical shards, which keeps a lemma's forms together. */
export const glossaryOutlineSchema = z.object({
  contentVersion: z.int(),
  /** An estimate of the room that it takes on a phone. */
  bytes: z.int(),
  firstWords: z.array(z.string()),
});
export type GlossaryOutline = z.infer<typeof glossaryOutlineSchema>;

function createTable<Row>() {
  const rows: Row[] = [];
  const indexes = new Map<string, number>();
  function cite(row: Row): number {
    const key = JSON.stringify(row);
    const index = indexes.get(key) ?? rows.push(row) - 1;
    indexes.set(key, index);
    return index;
  }
  return { rows, cite };
}

export function packGlossary(words: ReadonlyMap<string, Reading[]>): Glossary {
  const entries = createTable<Glossary['entries'][number]>();
  const forms = createTable<Glossary['forms'][number]>();
  const english = createTable<string[]>();

  function packReading(reading: Reading): [number, number, number] {
    const { lemma, pos, gender, band, form, explanation, senses } = reading;
    const meanings = english.cite(senses.map((sense) => sense.meaning));
    return [
      entries.cite([lemma, pos, gender, band, senses.map((sense) => sense.id), meanings]),
      forms.cite([form, explanation]),
      english.cite(senses.map((sense) => sense.gloss)),
    ];
  }

  return {
    format: GLOSSARY_FORMAT,
    words: [...words.keys()],
    readings: [...words.values()].map((readings) => readings.map(packReading)),
    entries: entries.rows,
    forms: forms.rows,
    english: english.rows,
  };
}

/** Undefined when the glossary lacks the word. */
export function readingsIn(glossary: Glossary, word: string): Reading[] | undefined {
  const { words, readings, entries, forms, english } = glossary;
  return readings[words.indexOf(word)]?.flatMap(([entryIndex, formIndex, glosses]) => {
    const entry = entries[entryIndex];
    if (!entry) return [];
    const [lemma, pos, gender, band, ids, meanings] = entry;
    const [form = '', explanation = ''] = forms[formIndex] ?? [];
    const senses = ids.map((id, index) => ({
      id,
      meaning: english[meanings]?.[index] ?? '',
      gloss: english[glosses]?.[index] ?? '',
    }));
    return { lemma, pos, form, explanation, gender, band, senses };
  });
}
