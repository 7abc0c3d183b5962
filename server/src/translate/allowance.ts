import { FREE_SENTENCES_PER_DAY } from '@glosa/core/limits';
import { DAY_MS } from '@glosa/core/time';
import type { Allowance } from '@glosa/core/translate-api';

import type { WorkerContext } from '../context';
import type { UsageCounterColumns } from '../db/models/translations';
import { HttpError, notFound } from '../http/errors';
import { nextMidnight } from './midnight';

type Context = Pick<WorkerContext, 'db' | 'clock'>;
type Day = Omit<UsageCounterColumns, 'userId'>;

function refuseIfSpent(day: Day | null, now: number): void {
  if (day && now < day.resetsAt.getTime() && day.sentenceTranslations >= FREE_SENTENCES_PER_DAY) {
    const message = `You have used today's ${FREE_SENTENCES_PER_DAY} free sentence translations.`;
    throw new HttpError(402, 'sentence-limit', message);
  }
}

/** A day keeps the end that it began with, and the first one in a new zone is never a short one. */
function currentDay(last: Day | null, now: number, timeZone = last?.timeZone ?? 'UTC'): Day {
  if (last && now < last.resetsAt.getTime()) return last;
  const hasMoved = last && last.timeZone !== timeZone;
  const lastsPast = hasMoved ? Math.max(now, last.resetsAt.getTime() + DAY_MS - 1) : now;
  return { timeZone, resetsAt: nextMidnight(lastsPast, timeZone), sentenceTranslations: 0 };
}

/** Refuses early, to spare the engine. Only `spendSentence` decides. */
export async function requireSentenceLeft({ db, clock }: Context, userId: string): Promise<void> {
  refuseIfSpent(await db.UsageCounter.findByPk(userId, { raw: true }), clock.now());
}

/** Counts one translation. The lock on the user makes requests in every process take turns. */
export function spendSentence(
  { db, clock }: Context,
  userId: string,
  timeZone?: string,
): Promise<Allowance> {
  return db.sequelize.transaction(async (transaction) => {
    await db.User.findByPk(userId, {
      transaction,
      lock: transaction.LOCK.NO_KEY_UPDATE,
      rejectOnEmpty: notFound('account'),
    });
    const now = clock.now();
    const last = await db.UsageCounter.findByPk(userId, { transaction, raw: true });
    refuseIfSpent(last, now);
    const day = currentDay(last, now, timeZone);
    const sentenceTranslations = day.sentenceTranslations + 1;
    await db.UsageCounter.upsert({ ...day, userId, sentenceTranslations }, { transaction });
    return {
      left: FREE_SENTENCES_PER_DAY - sentenceTranslations,
      resetsAt: day.resetsAt.toISOString(),
    };
  });
}
