import { z } from 'zod';

import { findOutdatedBooks, reanalyzeBook } from '../books/reanalysis';
import { reportMissingContent } from '../content/missing';
import type { WorkerContext } from '../context';
import { enqueue, type Jobs } from '../jobs/queue';
import { loadWork } from './loading';
import type { Work } from './work';
import { readWorks } from './works';

// Both wait behind readers' imports, which have priority 0.
const LOAD = { task: 'load-catalog', key: 'load-catalog', priority: 10 };
const REANALYZE = { task: 'reanalyze-book', priority: 20 };

const progressSchema = z.object({ next: z.int(), missing: z.int() });
type Progress = z.infer<typeof progressSchema>;

/** Loads one book and queues the rest, so that an import never waits for more than one. */
async function loadNext(context: WorkerContext, works: Work[], progress: Progress): Promise<void> {
  let { missing } = progress;
  for (const [position, work] of [...works.entries()].slice(progress.next)) {
    const outcome = await loadWork(context, work, position);
    if (outcome === 'missing') missing += 1;
    if (outcome === 'loaded') {
      const next = position + 1;
      context.logger.info(`Loaded ${work.entry.title} (${next} of ${works.length})`);
      return enqueue(context.db, { ...LOAD, payload: { next, missing } });
    }
  }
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

export function catalogJobs(context: WorkerContext): Jobs {
  const { db, settings } = context;
  let works: Promise<Work[]> | undefined;
  return {
    tasks: {
      async [LOAD.task](payload) {
        works ??= readWorks(settings.CATALOG_BOOKS);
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
