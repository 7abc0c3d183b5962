import { isDeepStrictEqual } from 'node:util';

import { CLOCK_TOLERANCE_MS, type Change, type ChangeKind } from '@glosa/core/sync/changes';
import type { Collection } from '@glosa/core/sync/collection';
import { Op, QueryTypes, type Transaction } from 'sequelize';

import type { WorkerContext } from '../context';
import type { Database } from '../db/database';
import { HttpError } from '../http/errors';

export type SyncContext = Pick<WorkerContext, 'db' | 'clock'>;

/** One collection of one user. */
type UserCollection<Entry, Kind extends ChangeKind> = {
  userId: string;
  rules: Collection<Entry, Kind, unknown>;
};

/** The right to write one entry. Other writers of the user's data wait until it is committed. */
type Turn = { revision: number; transaction: Transaction };

export async function takeTurn(
  db: Database,
  userId: string,
  transaction: Transaction,
  changeAt = new Date(0),
): Promise<Turn> {
  // Locking the user first makes an account's deletion wait, where it would otherwise deadlock.
  const [row] = await db.sequelize.query<{ revision: number }>(
    `INSERT INTO reader_revisions AS held (user_id, revision, last_change_at)
     SELECT id, 1, $2 FROM users WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (user_id) DO UPDATE
     SET revision = held.revision + 1, last_change_at = greatest(held.last_change_at, $2)
     RETURNING revision`,
    { bind: [userId, changeAt], type: QueryTypes.SELECT, transaction },
  );
  if (!row) throw new HttpError(401, 'sign-in-required', 'This account has been deleted.');
  return { revision: row.revision, transaction };
}

type EntryRow = { userId: string; collection: string; revision: number; entry: unknown };

const INSERT_CORRUPT_ENTRY =
  'INSERT INTO corrupt_entries VALUES ($1, $2, $3) ON CONFLICT DO NOTHING';

/**
 * Returns the valid entries of one collection in `rows`. A corrupt row is treated as absent, and
 * recording it changes the user's sync epoch, so that their phones upload the entry again.
 */
export async function parseEntries<Entry, Kind extends ChangeKind>(
  db: Database,
  rules: Collection<Entry, Kind, unknown>,
  rows: EntryRow[],
): Promise<Entry[]> {
  const entries: Entry[] = [];
  for (const { userId, collection, revision, entry } of rows) {
    if (collection !== rules.name) continue;
    const parsed = rules.schema.safeParse(entry);
    if (parsed.success) {
      entries.push(parsed.data);
    } else {
      // Outside the caller's transaction, which rolls back when its change is refused.
      await db.sequelize.query(INSERT_CORRUPT_ENTRY, {
        bind: [userId, revision, JSON.stringify(entry)],
      });
    }
  }
  return entries;
}

export async function readEntry<Entry, Kind extends ChangeKind>(
  db: Database,
  { userId, rules }: UserCollection<Entry, Kind>,
  key: string,
  transaction?: Transaction,
): Promise<Entry | undefined> {
  const where = { userId, collection: rules.name, key };
  const rows = await db.ReaderEntry.findAll({ where, transaction, raw: true });
  const [entry] = await parseEntries(db, rules, rows);
  return entry;
}

export async function writeEntry<Entry, Kind extends ChangeKind>(
  { db, clock }: SyncContext,
  { userId, rules }: UserCollection<Entry, Kind>,
  entry: Entry,
  { revision, transaction }: Turn,
): Promise<void> {
  const countedSince = rules.countedSince?.(entry);
  const undoMs = rules.undoMs?.(entry);
  await db.ReaderEntry.upsert(
    {
      userId,
      collection: rules.name,
      key: rules.keyOf(entry),
      revision,
      entry,
      countedSince: countedSince ? new Date(countedSince) : null,
      undoUntil: undoMs ? new Date(clock.now() + undoMs) : null,
    },
    { transaction, returning: false },
  );
}

/** Selects the entries that count against a collection's limit. */
export function counted(userId: string, rules: { name: string }) {
  return { userId, collection: rules.name, countedSince: { [Op.ne]: null } };
}

/** Throws to refuse a change. It sees the user's data as no other request can alter it. */
type Guard<Entry> = (
  entries: { before: Entry | undefined; after: Entry },
  transaction: Transaction,
) => Promise<void> | void;

/** A change that alters nothing, as a repeated one does, succeeds without meeting the guard. */
export async function applyChange<Entry, Kind extends ChangeKind>(
  context: SyncContext,
  collection: UserCollection<Entry, Kind>,
  change: Change<NoInfer<Kind>>,
  guard?: Guard<Entry>,
): Promise<void> {
  const { db, clock } = context;
  const changeAt = new Date(change.updatedAt);
  // Dating it afresh here would give each repeat a later time, so the phone does that, once.
  if (changeAt.getTime() > clock.now() + CLOCK_TOLERANCE_MS) {
    throw new HttpError(409, 'clock-ahead', 'This change is dated in the future.');
  }
  await db.sequelize.transaction(async (transaction) => {
    const turn = await takeTurn(db, collection.userId, transaction, changeAt);
    const before = await readEntry(db, collection, change.key, transaction);
    const after = collection.rules.apply(before, change);
    if (isDeepStrictEqual(before, after)) return;
    await guard?.({ before, after }, transaction);
    await writeEntry(context, collection, after, turn);
  });
}
