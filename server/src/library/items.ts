import type { LibraryItem } from '@glosa/core/library';
import { importEntry, libraryRules } from '@glosa/core/sync/library-rules';
import { Op, type Transaction } from 'sequelize';

import type { Database } from '../db/database';
import { parseEntries, readEntry, takeTurn, writeEntry, type SyncContext } from '../sync/entries';

export const libraryOf = (userId: string) => ({ userId, rules: libraryRules });

export async function listLibrary({ db }: SyncContext, userId: string): Promise<LibraryItem[]> {
  const rows = await db.ReaderEntry.findAll({
    where: { userId, collection: libraryRules.name },
    order: ['key'],
    raw: true,
  });
  const entries = await parseEntries(db, libraryRules, rows);
  return entries.flatMap((entry) => libraryRules.show(entry) ?? []);
}

/** Finds a removed item too, for as long as its removal can be undone. */
export async function readLibraryItem(
  db: Database,
  userId: string,
  id: string,
  transaction?: Transaction,
): Promise<LibraryItem | null> {
  return (await readEntry(db, libraryOf(userId), id, transaction))?.item ?? null;
}

/** Creates or replaces an import's item, for phones to pull. It never undoes a removal. */
export async function putImport(
  context: SyncContext,
  userId: string,
  item: LibraryItem,
  transaction: Transaction,
): Promise<void> {
  const turn = await takeTurn(context.db, userId, transaction);
  const library = libraryOf(userId);
  const entry = (await readEntry(context.db, library, item.id, transaction)) ?? importEntry(item);
  if (entry.item) await writeEntry(context, library, { ...entry, item }, turn);
}

/** Leaves a bare tombstone of each book whose removal can no longer be undone. */
export async function finishRemovals(
  context: SyncContext,
  eraseImport: (id: string, transaction: Transaction) => Promise<unknown>,
): Promise<void> {
  const { db, clock } = context;
  const overdue = { undoUntil: { [Op.lte]: new Date(clock.now()) } };
  const removals = await db.ReaderEntry.findAll({ where: overdue, raw: true });
  for (const row of removals) {
    const { userId, revision } = row;
    const [removed] = await parseEntries(db, libraryRules, [row]);
    if (!removed) continue;
    await db.sequelize.transaction(async (transaction) => {
      const turn = await takeTurn(db, userId, transaction);
      const isUnchanged = await db.ReaderEntry.count({ where: { userId, revision }, transaction });
      if (!isUnchanged) return;
      if (removed.item?.source === 'import') await eraseImport(removed.id, transaction);
      await writeEntry(context, libraryOf(userId), { ...removed, item: null }, turn);
    });
  }
}
