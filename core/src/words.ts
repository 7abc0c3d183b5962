import { z } from 'zod';

import { bookIdSchema } from './book';
import { GRADES, type Schedule } from './scheduling';
import { readingSchema } from './translation';

const MAX_TRANSLATION_CHARS = 300;
const MAX_NOTE_CHARS = 2000;
const MAX_CONTEXT_CHARS = 1000;

const offsetSchema = z.int32().nonnegative();

/** Where a word was met and what it meant there. Saving it again replaces all of this together. */
export const encounterSchema = z.object({
  pos: readingSchema.shape.pos,
  gender: readingSchema.shape.gender,
  /** The lemma's frequency band. */
  band: readingSchema.shape.band.optional(),
  surface: z.string().min(1).max(MAX_CONTEXT_CHARS),
  /** In its base form: "to come". */
  translation: z.string().max(MAX_TRANSLATION_CHARS),
  contextSentence: z.string().max(MAX_CONTEXT_CHARS),
  /** Where the word stands in the sentence. An expression has a span for each of its words. */
  contextSpans: z.array(z.object({ start: offsetSchema, end: offsetSchema })).max(50),
  libraryItemId: bookIdSchema.nullable(),
  place: offsetSchema.nullable(),
});
export type Encounter = z.infer<typeof encounterSchema>;

export type WordToSave = Encounter & { lemma: string };

export const wordEditSchema = z.object({
  translation: z.string().min(1).max(MAX_TRANSLATION_CHARS).optional(),
  note: z.string().max(MAX_NOTE_CHARS).nullable().optional(),
});
export type WordEdit = z.infer<typeof wordEditSchema>;

export const reviewSchema = z.object({
  id: z.string(),
  grade: z.enum(GRADES),
  reviewedAt: z.string(),
});
export type Review = z.infer<typeof reviewSchema>;

/** Its lemma is its id, so that two phones that save one lemma make one word. */
export type SavedWord = WordToSave &
  Schedule & {
    /** Whether `translation` is the reader's own. */
    translationEdited: boolean;
    note: string | null;
    /** Oldest first. */
    reviews: Review[];
    dueAt: string;
    createdAt: string;
  };

const PARTIAL_FIRST_WORD = /^\S{0,30}\s+|^\p{Cs}/u;
const PARTIAL_LAST_WORD = /\s+\S{0,30}$|\p{Cs}$/u;

function cutEnd(text: string, limit: number): string {
  if (text.length <= limit) return text;
  return `${text.slice(0, limit - 1).replace(PARTIAL_LAST_WORD, '')}…`;
}

/** Shortens what is too long to store. Of a long sentence, it keeps the part around the word. */
export function fitEncounter(encounter: Encounter): Encounter {
  const { contextSentence: whole, contextSpans } = encounter;
  const lead = (contextSpans[0]?.start ?? 0) - MAX_CONTEXT_CHARS / 2;
  const cutsStart = whole.length > MAX_CONTEXT_CHARS && lead > 0;
  const rest = cutsStart ? `…${whole.slice(lead).replace(PARTIAL_FIRST_WORD, '')}` : whole;
  const shift = whole.length - rest.length;
  const contextSentence = cutEnd(rest, MAX_CONTEXT_CHARS);
  return {
    ...encounter,
    translation: cutEnd(encounter.translation, MAX_TRANSLATION_CHARS),
    contextSentence,
    contextSpans: contextSpans
      .map(({ start, end }) => ({ start: start - shift, end: end - shift }))
      .filter(({ start, end }) => start >= 0 && end <= contextSentence.length),
  };
}
