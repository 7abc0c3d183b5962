import { z } from 'zod';

import { replayReviews } from '../scheduling';
import {
  encounterSchema,
  reviewSchema,
  type Review,
  type SavedWord,
  type WordEdit,
} from '../words';
import type { Change } from './changes';
import { compareText, newer, type Collection } from './collection';

const KINDS = ['save-word', 'edit-word', 'remove-word', 'grade-word', 'undo-grade'] as const;
export type WordChange = Change<(typeof KINDS)[number]>;

const stamped = <T>(value: z.ZodType<T>) => z.object({ value, updatedAt: z.string() }).nullable();

/** All that was done to a lemma since it was last deleted. The order of arrival plays no part. */
const wordEntrySchema = z.object({
  lemma: z.string(),
  deletedAt: z.string().nullable(),
  /** Oldest first, as reviews are. With no save, the entry is a tombstone. */
  savedAt: z.array(z.string()),
  encounter: stamped(encounterSchema),
  translation: stamped(z.string()),
  note: stamped(z.string().nullable()),
  reviews: z.array(reviewSchema),
  undoneReviews: z.array(z.string()),
});
export type WordEntry = z.infer<typeof wordEntrySchema>;

type Stamped<T> = { value: T; updatedAt: string } | null;

const NOTHING_YET: Omit<WordEntry, 'lemma'> = {
  deletedAt: null,
  savedAt: [],
  encounter: null,
  translation: null,
  note: null,
  reviews: [],
  undoneReviews: [],
};

const including = (texts: string[], text: string) => [...new Set(texts).add(text)].sort();

function written<T>(held: Stamped<T>, value: T | undefined, updatedAt: string): Stamped<T> {
  return value === undefined ? held : newer(held, { value, updatedAt });
}

function withReview(entry: WordEntry, review: Review): WordEntry {
  if (entry.reviews.some(({ id }) => id === review.id)) return entry;
  const reviews = [...entry.reviews, review].sort(
    (a, b) => compareText(a.reviewedAt, b.reviewedAt) || compareText(a.id, b.id),
  );
  return { ...entry, reviews };
}

function deleted(entry: WordEntry, deletedAt: string): WordEntry {
  const ifLater = <T>(field: Stamped<T>) => (field && field.updatedAt > deletedAt ? field : null);
  return {
    ...entry,
    deletedAt,
    savedAt: entry.savedAt.filter((time) => time > deletedAt),
    encounter: ifLater(entry.encounter),
    translation: ifLater(entry.translation),
    note: ifLater(entry.note),
    reviews: entry.reviews.filter(({ reviewedAt }) => reviewedAt > deletedAt),
  };
}

function apply(held: WordEntry | undefined, change: WordChange): WordEntry {
  const entry = held ?? { lemma: change.key, ...NOTHING_YET };
  const { updatedAt } = change;
  if (change.kind === 'undo-grade') {
    return { ...entry, undoneReviews: including(entry.undoneReviews, change.reviewId) };
  }
  if (entry.deletedAt !== null && updatedAt <= entry.deletedAt) return entry;
  switch (change.kind) {
    case 'save-word':
      return {
        ...entry,
        savedAt: including(entry.savedAt, updatedAt),
        encounter: written(entry.encounter, change.encounter, updatedAt),
      };
    case 'edit-word':
      return {
        ...entry,
        translation: written(entry.translation, change.edit.translation, updatedAt),
        note: written(entry.note, change.edit.note, updatedAt),
      };
    case 'grade-word':
      return withReview(entry, { id: change.reviewId, grade: change.grade, reviewedAt: updatedAt });
    case 'remove-word':
      return deleted(entry, updatedAt);
  }
}

function changesOf(entry: WordEntry): WordChange[] {
  const { lemma: key, deletedAt, encounter, translation, note } = entry;
  const changes: WordChange[] = [];
  const edit = (edit: WordEdit, updatedAt: string) =>
    changes.push({ kind: 'edit-word', key, edit, updatedAt });

  if (deletedAt) changes.push({ kind: 'remove-word', key, updatedAt: deletedAt });
  for (const updatedAt of entry.savedAt) {
    if (encounter) changes.push({ kind: 'save-word', key, encounter: encounter.value, updatedAt });
  }
  if (translation) edit({ translation: translation.value }, translation.updatedAt);
  if (note) edit({ note: note.value }, note.updatedAt);
  for (const { id: reviewId, grade, reviewedAt: updatedAt } of entry.reviews) {
    changes.push({ kind: 'grade-word', key, reviewId, grade, updatedAt });
    if (!entry.undoneReviews.includes(reviewId)) continue;
    changes.push({ kind: 'undo-grade', key, reviewId, updatedAt });
  }
  return changes;
}

function show(entry: WordEntry): SavedWord | undefined {
  const [createdAt] = entry.savedAt;
  if (createdAt === undefined || !entry.encounter) return undefined;
  // Anything from before the first save was done to a word that had been deleted elsewhere.
  const current = <T>(field: Stamped<T>) =>
    field && field.updatedAt >= createdAt ? field.value : null;
  const reviews = entry.reviews.filter(
    ({ id, reviewedAt }) => reviewedAt >= createdAt && !entry.undoneReviews.includes(id),
  );
  const ownTranslation = current(entry.translation);
  return {
    lemma: entry.lemma,
    ...entry.encounter.value,
    ...replayReviews(createdAt, reviews),
    translation: ownTranslation ?? entry.encounter.value.translation,
    translationEdited: ownTranslation !== null,
    note: current(entry.note),
    reviews,
    createdAt,
  };
}

export const wordRules: Collection<WordEntry, WordChange['kind'], SavedWord> = {
  name: 'words',
  schema: wordEntrySchema,
  kinds: KINDS,
  keyOf: (entry) => entry.lemma,
  apply,
  changesOf,
  show,
  countedSince: (entry) => entry.savedAt[0],
};
