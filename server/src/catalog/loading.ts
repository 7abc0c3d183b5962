import { isDeepStrictEqual } from 'node:util';

import { Op } from 'sequelize';

import { prepareBook } from '../books/prepare';
import { lockBook, saveBook } from '../books/store';
import type { WorkerContext } from '../context';
import type { Database } from '../db/database';
import type { Work } from './work';

/** Unlists the books that have left the manifest. Libraries that hold them can still read them. */
export async function withdrawOtherWorks(db: Database, works: Work[]): Promise<void> {
  const ids = works.map((work) => work.entry.id);
  await db.CatalogEntry.destroy({
    where: { id: { [Op.notIn]: ids }, fingerprint: { [Op.not]: null } },
  });
}

/** Brings one book up to date. Its file is read only when its text would change. */
export async function loadWork(
  context: WorkerContext,
  work: Work,
  position: number,
): Promise<'current' | 'loaded' | 'missing' | 'unreadable'> {
  const { db } = context;
  const entry = { ...work.entry, position };
  const { id, fingerprint } = entry;

  const listed = await db.CatalogEntry.findByPk(id, { raw: true });
  if (listed) {
    const relisted = { ...entry, fingerprint: listed.fingerprint };
    const where = { id, fingerprint: listed.fingerprint };
    if (!isDeepStrictEqual(listed, relisted)) await db.CatalogEntry.update(relisted, { where });
    if (listed.fingerprint === fingerprint) return 'current';
  }

  const spanish = await context.spanish;
  const wouldDowngrade =
    !spanish.hasReference && (await db.Book.count({ where: { id, hasReference: true } })) > 0;
  if (listed && wouldDowngrade) return 'current';

  // One wrong entry in the manifest must not hold up the books after it.
  const source = await work.readSource(context).catch((error: unknown) => {
    context.logger.error({ err: error }, `Could not read ${entry.title}`);
    return 'unreadable' as const;
  });
  if (source === null || source === 'unreadable') return source ?? 'missing';
  const prepared = await prepareBook(source, spanish);

  return db.sequelize.transaction(async (transaction) => {
    // Of two workers with the same book, the second waits here and then finds it done.
    await lockBook(db, id, transaction);
    if (await db.CatalogEntry.count({ where: { id, fingerprint }, transaction })) return 'current';
    await saveBook(db, { id }, prepared, transaction);
    await db.CatalogEntry.upsert(entry, { transaction });
    return 'loaded';
  });
}
