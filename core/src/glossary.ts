import { z } from 'zod';

import { MAX_WORD_CHARS } from './translate-api';
import { partOfSpeechSchema, readingSchema, type Reading } from './translation';

export const WORDS_PER_SHARD = 500;

const GLOSSARY_FORMAT = 1;

/** One reading of a written word. `rank` is its place among that word's readings. */
const inflectionSchema = z.tuple([
  z.string().describe('word'),
  z.int().describe('rank'),
  z.int().describe('index in forms'),
  z.array(z.string()).describe('a gloss for each sense'),
]);

const headSchema = z.tuple([
  z.string().describe('lemma'),
  partOfSpeechSchema,
  readingSchema.shape.gender,
  z.int().describe('band'),
  z.array(z.string()).describe('an id for each sense'),
  z.array(z.string()).describe('a meaning for each sense'),
]);

/** The readings of many words, grouped by lemma so that what they share is stored once. */
export const glossarySchema = z.object({
  format: z.literal(GLOSSARY_FORMAT),
  forms: z.array(z.tuple([z.string().describe('code'), z.string().describe('explanation')])),
  entries: z.array(z.tuple([headSchema, z.array(inflectionSchema)])),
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

function headOf({ lemma, pos, gender, band, senses }: Reading): z.infer<typeof headSchema> {
  return [
    lemma,
    pos,
    gender,
    band,
    senses.map(({ id }) => id),
    senses.map(({ meaning }) => meaning),
  ];
}

export function packGlossary(words: ReadonlyMap<string, Reading[]>): Glossary {
  const forms: Glossary['forms'] = [];
  const entries = new Map<string, Glossary['entries'][number]>();

  function indexOfForm({ form, explanation }: Reading): number {
    const index = forms.findIndex((known) => known[0] === form && known[1] === explanation);
    return index === -1 ? forms.push([form, explanation]) - 1 : index;
  }

  for (const [word, readings] of words) {
    for (const [rank, reading] of readings.entries()) {
      const head = headOf(reading);
      const key = JSON.stringify(head);
      const inflections = entries.get(key)?.[1] ?? [];
      inflections.push([
        word,
        rank,
        indexOfForm(reading),
        reading.senses.map(({ gloss }) => gloss),
      ]);
      entries.set(key, [head, inflections]);
    }
  }
  return { format: GLOSSARY_FORMAT, forms, entries: [...entries.values()] };
}

export function readingsIn({ forms, entries }: Glossary, word: string): Reading[] {
  const ranked = entries
    .filter((entry) => entry[1].some((inflection) => inflection[0] === word))
    .flatMap(([[lemma, pos, gender, band, ids, meanings], inflections]) =>
      inflections.flatMap(([written, rank, formIndex, glosses]) => {
        if (written !== word) return [];
        const [form = '', explanation = ''] = forms[formIndex] ?? [];
        const senses = ids.map((id, at) => ({
          id,
          meaning: meanings[at] ?? '',
          gloss: glosses[at] ?? '',
        }));
        return { rank, reading: { lemma, pos, form, explanation, gender, band, senses } };
      }),
    );
  return ranked.sort((a, b) => a.rank - b.rank).map(({ reading }) => reading);
}
