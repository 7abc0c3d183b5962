import { bookIdSchema } from '@glosa/core/book';
import { parse } from 'yaml';
import { z } from 'zod';

import { pinnedFileSchema } from '../../content/pinned-files';
import { readDataFolder } from '../work';

// docs/catalog.md explains each field.

const markerSchema = z.union([
  z.string().transform((text) => ({ text, occurrence: 1 })),
  z.strictObject({ text: z.string(), occurrence: z.int().positive() }),
]);
export type Marker = z.infer<typeof markerSchema>;

export const markupSchema = z.strictObject({
  encoding: z.string().default('utf-8'),
  hardWrapped: z.boolean().optional(),
  strip: z.string().optional(),
  headings: z.string().optional(),
  verse: z.string().optional(),
  noteLinks: z.string().optional(),
  initials: z.string().optional(),
  unheadedChapters: z.string().optional(),
  corrections: z.record(z.string(), z.string()).default({}),
});
export type Markup = z.infer<typeof markupSchema>;

export const layoutSchema = z.strictObject({
  from: markerSchema,
  to: markerSchema,
  skip: z.array(z.strictObject({ from: markerSchema, to: markerSchema })).default([]),
  chapters: z.string().default('^[IVXL]+$'),
  parts: z.string().optional(),
  opening: z.string().optional(),
  prefaces: z.int().default(0),
});
export type Layout = z.infer<typeof layoutSchema>;

const volumeSchema = z.strictObject({
  ...pinnedFileSchema.shape,
  author: z.string(),
  /** Left out for an anonymous work. */
  died: z.int().optional(),
  markup: markupSchema.prefault({}),
  works: z.array(
    z.strictObject({
      id: bookIdSchema,
      title: z.string(),
      kind: z.enum(['story', 'novel']),
      published: z.int(),
      /** Set when `published` is only the latest possible year. */
      undated: z.boolean().optional(),
      abridged: z.boolean().optional(),
      description: z.string(),
      layout: layoutSchema,
    }),
  ),
});

/** One downloaded file, and the works that we take from it. */
export type Volume = z.infer<typeof volumeSchema>;

export async function readManifest(): Promise<Volume[]> {
  const files = await readDataFolder('catalog', '.yaml');
  return files.map(({ text }) => volumeSchema.parse(parse(text)));
}
