import { factRules } from '@glosa/core/sync/fact-rules';
import { libraryRules, positionRules } from '@glosa/core/sync/library-rules';
import type { SyncPage } from '@glosa/core/sync/requests';
import { wordRules } from '@glosa/core/sync/word-rules';
import { Op } from 'sequelize';
import { z } from 'zod';

import { parseEntries, type SyncContext } from './entries';

export const ENTRIES_PER_PAGE = 500;

const READ_HEAD = `
  SELECT epoch || '.' || (SELECT count(*) FROM corrupt_entries WHERE user_id = $1) AS epoch,
    coalesce(revision, 0) AS latest,
    coalesce(last_change_at, to_timestamp(0)) AS "lastChangeAt"
  FROM sync_epoch LEFT JOIN reader_revisions ON user_id = $1`;
const headSchema = z.object({ epoch: z.string(), latest: z.int(), lastChangeAt: z.date() });

/** The entries that changed after a revision, in the order in which they did. */
export async function readPage(
  { db, clock }: SyncContext,
  userId: string,
  since: number,
): Promise<Omit<SyncPage, 'account'>> {
  const { epoch, latest, lastChangeAt } = headSchema.parse(
    await db.sequelize.query(READ_HEAD, { bind: [userId], plain: true }),
  );
  const rows =
    since >= latest
      ? []
      : await db.ReaderEntry.findAll({
          where: { userId, revision: { [Op.gt]: since, [Op.lte]: latest } },
          order: ['revision'],
          limit: ENTRIES_PER_PAGE,
          raw: true,
        });
  const revision = rows[ENTRIES_PER_PAGE - 1]?.revision ?? latest;

  return {
    epoch,
    revision,
    more: revision < latest,
    serverTime: new Date(clock.now()).toISOString(),
    lastChangeAt: lastChangeAt.toISOString(),
    library: await parseEntries(db, libraryRules, rows),
    positions: await parseEntries(db, positionRules, rows),
    words: await parseEntries(db, wordRules, rows),
    facts: await parseEntries(db, factRules, rows),
  };
}
