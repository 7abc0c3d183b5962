import { z } from 'zod';

import { bookIdSchema } from '../book';
import { libraryItemSchema, readingPositionSchema } from '../library';
import { GRADES } from '../scheduling';
import { MINUTE_MS, timestampSchema } from '../time';
import { encounterSchema, wordEditSchema } from '../words';

/** The server refuses a change dated further ahead of its own clock than this. */
export const CLOCK_TOLERANCE_MS = MINUTE_MS;

export const MAX_FACTS = 30_000;
export const MAX_FACT_CHARS = 2000;

/** Always written with milliseconds, so that stamps compare as text. */
export const stampSchema = timestampSchema
  .refine((time) => Date.parse(time) > 0, 'Too early')
  .transform((time) => new Date(time).toISOString());

/** A lemma or a fact's name: text that a URL's path and a database key can both hold. */
export const keySchema = z.string().regex(/^(?!\.+$)[^\p{Cc}\p{Cs}]{1,250}$/u);

function isSmall(value: unknown): boolean {
  try {
    return JSON.stringify(value ?? null).length <= MAX_FACT_CHARS;
  } catch {
    // It is nested too deeply even to measure.
    return false;
  }
}

export const factValueSchema = z.unknown().refine(isSmall, 'Too big').pipe(z.json());
export type FactValue = z.infer<typeof factValueSchema>;

const change = <Kind extends string, Shape extends z.ZodRawShape>(
  kind: Kind,
  key: z.ZodString,
  shape: Shape,
) => z.object({ kind: z.literal(kind), key, updatedAt: stampSchema, ...shape });

/** One thing that a reader did. `key` names the book, lemma or fact that it was done to. */
export const changeSchema = z.discriminatedUnion('kind', [
  change('add-book', bookIdSchema, { item: libraryItemSchema }),
  change('remove-book', bookIdSchema, {}),
  change('set-position', bookIdSchema, {
    position: readingPositionSchema.omit({ libraryItemId: true, updatedAt: true }),
  }),
  change('set-fact', keySchema, { value: factValueSchema }),
  change('save-word', keySchema, { encounter: encounterSchema }),
  change('edit-word', keySchema, { edit: wordEditSchema }),
  change('remove-word', keySchema, {}),
  change('grade-word', keySchema, { reviewId: z.uuid(), grade: z.enum(GRADES) }),
  change('undo-grade', keySchema, { reviewId: z.uuid() }),
]);

export type ChangeKind = z.infer<typeof changeSchema>['kind'];
export type Change<Kind extends ChangeKind = ChangeKind> = z.infer<typeof changeSchema> & {
  kind: Kind;
};
