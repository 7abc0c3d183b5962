import { DAY_MS, HOUR_MS, MINUTE_MS } from '@glosa/core/time';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import type { Database } from '../db/database';
import { hashOf } from './secrets';

const LIMITS = {
  codesPerClient: { points: 60, windowMs: HOUR_MS },
  codesPerAddress: { points: 5, windowMs: 15 * MINUTE_MS },
  triesPerAddress: { points: 25, windowMs: DAY_MS },
};
type Limit = keyof typeof LIMITS;

/** The counts are in PostgreSQL, so that they hold across processes. */
function limiterOf(db: Database, limit: Limit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db.sequelize,
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit,
    points: LIMITS[limit].points,
    duration: LIMITS[limit].windowMs / 1000,
  });
}

/** Counts one use. Gives how many milliseconds to wait, which is 0 within the limit. */
export async function countUse(db: Database, limit: Limit, who: string): Promise<number> {
  const { consumedPoints, msBeforeNext } = await limiterOf(db, limit).penalty(hashOf(who));
  return consumedPoints > LIMITS[limit].points ? msBeforeNext : 0;
}

export async function uncountUse(db: Database, limit: Limit, who: string): Promise<void> {
  await limiterOf(db, limit).reward(hashOf(who));
}

export async function forgetAddress(db: Database, email: string): Promise<void> {
  await limiterOf(db, 'codesPerAddress').delete(hashOf(email));
  await limiterOf(db, 'triesPerAddress').delete(hashOf(email));
}

/** The limits share one table, and the library keeps time by the system's clock. */
export async function removeExpiredCounts(db: Database): Promise<void> {
  await db.sequelize.query('DELETE FROM rate_limits WHERE expire < $1', { bind: [Date.now()] });
}
