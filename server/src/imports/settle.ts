import type { ImportFailure } from '@glosa/core/imports';
import type { LibraryItem } from '@glosa/core/library';
import { Op, type Transaction } from 'sequelize';

import type { ImportColumns } from '../db/models/imports';
import { putImport, readLibraryItem } from '../library/items';
import { takeTurn, type SyncContext } from '../sync/entries';

/**
 * Ends an import with the changes that `conclude` gives its item, and drops the upload. Does
 * nothing when the import has ended already, or went with its book or account.
 */
export async function settleImport(
  context: SyncContext,
  { id, userId }: ImportColumns,
  conclude: (transaction: Transaction) => Promise<Partial<LibraryItem>>,
): Promise<void> {
  const { db } = context;
  await db.sequelize.transaction(async (transaction) => {
    const lock = transaction.LOCK.KEY_SHARE;
    if (!(await db.User.findByPk(userId, { transaction, lock }))) return;
    await takeTurn(db, userId, transaction);

    const where = { id, deadline: { [Op.not]: null } };
    const [wasPending] = await db.Import.update({ deadline: null }, { where, transaction });
    const item = await readLibraryItem(db, userId, id, transaction);
    if (!wasPending || !item) return;

    await db.ImportPart.destroy({ where: { importId: id }, transaction });
    await putImport(context, userId, { ...item, ...(await conclude(transaction)) }, transaction);
  });
}

export function failImport(
  context: SyncContext,
  pending: ImportColumns,
  failureReason: ImportFailure,
): Promise<void> {
  return settleImport(context, pending, async () => ({ status: 'failed', failureReason }));
}
