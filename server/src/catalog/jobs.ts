import { z } from 'zod';

import { findOutdatedBooks, reanalyzeBook } from '../books/reanalysis';
import { reportMissingContent } from '../content/missing';
import type { WorkerContext } from '../context';
import type { Database } from '../db/database';
import { enqueue, type Jobs } from '../jobs/queue';
import { loadWork, withdrawOtherWorks } from './loading';
import { readWorks, type ListedWork } from './works';

// Readers' imports have priority 0, and lower runs sooner.
const LOAD = { task: 'load-catalog', key: 'load-catalog', priority: 10 };
const REANALYZE = { task: 'reanalyze-book', priority: 20 };

const progressSchema = z.object({ next: z.int(), missing: z.int() });
type Progress = z.infer<typeof progressSchema>;

function isWanted({ settings }: WorkerContext, { entry }: ListedWork): boolean {
  return entry.edition === 'retelling' || (settings.CATALOG_BOOKS?.includes(entry.id) ?? true);
}

/** Loads one book and queues the rest, so that the worker can stop between any two. */
async function loadNext(
  context: WorkerContext,
  works: ListedWork[],
  progress: Progress,
): Promise<void> {
  let { missing } = progress;
  for (const [index, work] of [...works.entries()].slice(progress.next)) {
    if (!isWanted(context, work)) continue;
    const outcome = await loadWork(context, work, work.position);
    if (outcome === 'missing') missing += 1;
    if (outcome === 'loaded') {
      const next = index + 1;
      context.logger.info(`Loaded ${work.entry.title} (${next} of ${works.length})`);
      return enqueue(context.db, { ...LOAD, payload: { next, missing } });
    }
  }
  await withdrawOtherWorks(context.db, works);
  await finishLoading(context, missing);
}

async function finishLoading(context: WorkerContext, classics: number): Promise<void> {
  const { db, logger } = context;
  const spanish = await context.spanish;
  reportMissingContent(logger, { classics, reference: !spanish.hasReference });
  for (const id of await findOutdatedBooks(db, spanish)) {
    await enqueue(db, { ...REANALYZE, key: `${REANALYZE.task}:${id}`, payload: { id } });
  }
}

/** True until a worker has listed the first book, and for as long as one goes on loading. */
export async function isCatalogFilling(db: Database): Promise<boolean> {
  const [jobs] = await db.sequelize.query('SELECT 1 FROM graphile_worker.jobs WHERE key = $1', {
    bind: [LOAD.key],
  });
  return jobs.length > 0 || (await db.CatalogEntry.count()) === 0;
}

export function catalogJobs(context: WorkerContext): Jobs {
  const { db } = context;
  let works: Promise<ListedWork[]> | undefined;
  return {
    tasks: {
      async [LOAD.task](payload) {
        works ??= readWorks();
        await loadNext(context, await works, progressSchema.parse(payload));
      },
      async [REANALYZE.task](payload) {
        const { id } = z.object({ id: z.string() }).parse(payload);
        await reanalyzeBook(db, await context.spanish, id);
      },
    },
    onStart: () => enqueue(db, { ...LOAD, payload: { next: 0, missing: 0 } }),
  };
}
