import { syncPageSchema, type SyncPage } from '@glosa/core/sync/requests';
import { Op } from 'sequelize';

import type { SyncContext } from './entries';

export const ENTRIES_PER_PAGE = 500;

/** The entries that changed after a revision, in the order in which they did. */
export async function readPage(
  { db, clock }: SyncContext,
  userId: string,
  since: number,
): Promise<SyncPage> {
  const head = await db.ReaderRevision.findByPk(userId, { raw: true });
  const latest = head?.revision ?? 0;
  // A phone is ahead of a database that was restored from a backup, and then starts again.
  const after = since > latest ? 0 : since;
  const rows =
    after === latest
      ? []
      : await db.ReaderEntry.findAll({
          where: { userId, revision: { [Op.gt]: after, [Op.lte]: latest } },
          order: ['revision'],
          limit: ENTRIES_PER_PAGE,
          raw: true,
        });
  const revision = rows[ENTRIES_PER_PAGE - 1]?.revision ?? latest;
  const entriesOf = (name: string) =>
    rows.filter(({ collection }) => collection === name).map(({ entry }) => entry);

  return syncPageSchema.parse({
    revision,
    more: revision < latest,
    serverTime: new Date(clock.now()).toISOString(),
    lastChangeAt: new Date(head?.lastChangeAt ?? 0).toISOString(),
    library: entriesOf('library'),
    positions: entriesOf('positions'),
    words: entriesOf('words'),
    facts: entriesOf('facts'),
  });
}
