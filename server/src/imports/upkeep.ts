import { Op } from 'sequelize';

import type { WorkerContext } from '../context';
import { repeat } from '../jobs/repeat';
import { finishRemovals } from '../library/items';
import type { Running } from '../lifecycle';
import type { SyncContext } from '../sync/entries';
import { failImport } from './settle';

const SWEEP_MS = 5000;

/** Fails the imports that are past their deadline, and erases those whose removal is final. */
export async function sweepImports(context: SyncContext): Promise<void> {
  const { db, clock } = context;
  const overdue = { deadline: { [Op.lte]: new Date(clock.now()) } };
  for (const pending of await db.Import.findAll({ where: overdue, raw: true })) {
    await failImport(context, pending, 'timeout');
  }
  await finishRemovals(context, async (id, transaction) => {
    await db.Import.destroy({ where: { id }, transaction });
    await db.Book.destroy({ where: { id }, transaction });
  });
}

/** The API runs this, so that an import times out even when no worker is running. */
export function startImportUpkeep(context: WorkerContext): Running {
  const run = () => sweepImports(context);
  return repeat(context.logger, { name: 'Sweeping imports', everyMs: SWEEP_MS, run });
}
