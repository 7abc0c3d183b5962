import { FREE_SAVED_WORDS, hasPremium } from '@glosa/core/limits';
import { wordRules, type WordChange, type WordEntry } from '@glosa/core/sync/word-rules';
import type { Transaction } from 'sequelize';

import type { UserColumns } from '../db/models/accounts';
import { HttpError, notFound } from '../http/errors';
import { applyChange, counted, type SyncContext } from '../sync/entries';

/** Saves, grades and undone grades of one word: over ten years of daily reviews. */
const MAX_WORD_HISTORY = 4000;

const historyOf = (entry: WordEntry) =>
  entry.savedAt.length + entry.reviews.length + entry.undoneReviews.length;

/** Without premium, a word must be among the oldest, or there must be room for it. */
async function requireFreePlace(
  { db }: SyncContext,
  userId: string,
  lemma: string,
  transaction: Transaction,
): Promise<void> {
  const oldest = await db.ReaderEntry.findAll({
    attributes: ['key'],
    where: counted(userId, wordRules),
    order: ['countedSince', 'key'],
    limit: FREE_SAVED_WORDS,
    transaction,
    raw: true,
  });
  if (oldest.length < FREE_SAVED_WORDS || oldest.some(({ key }) => key === lemma)) return;
  throw new HttpError(402, 'word-limit', `A free account keeps ${FREE_SAVED_WORDS} words.`);
}

export function changeWord(
  context: SyncContext,
  user: UserColumns,
  change: WordChange,
): Promise<void> {
  const words = { userId: user.id, rules: wordRules };
  return applyChange(context, words, change, async ({ before, after }, transaction) => {
    if (change.kind === 'remove-word') return;
    if (!before && change.kind !== 'save-word') throw notFound('word');
    if (historyOf(after) > MAX_WORD_HISTORY) {
      throw new HttpError(422, 'history-full', 'Delete this word and save it again to go on.');
    }
    if (after.savedAt.length === 0) return;

    // What was done to a held word before premium ended counts, however late it arrives.
    const judgedAt = before?.savedAt.length ? Date.parse(change.updatedAt) : context.clock.now();
    if (hasPremium(user, judgedAt)) return;
    await requireFreePlace(context, user.id, change.key, transaction);
  });
}
