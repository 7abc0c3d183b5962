import type { Database } from '../db/database';

export const HEARTBEAT_MS = 5000;
const PRESUMED_DEAD = `now() - interval '30 seconds'`;

const BEAT = `
  INSERT INTO worker_heartbeats SELECT unnest($1::text[]), now()
  ON CONFLICT (id) DO UPDATE SET seen_at = now()`;

const FORGET_SILENT = `DELETE FROM worker_heartbeats WHERE seen_at < ${PRESUMED_DEAD}`;

const UNLOCK_ABANDONED = `
  SELECT graphile_worker.force_unlock_workers(array_agg(locked_by))
  FROM graphile_worker.jobs
  WHERE locked_at < ${PRESUMED_DEAD} AND locked_by NOT IN (SELECT id FROM worker_heartbeats)
  HAVING count(*) > 0`;

/**
 * Says that these worker pools are alive, and frees the jobs of any that has fallen silent.
 * Left to itself, graphile-worker keeps a dead worker's jobs locked for four hours.
 */
export async function beat({ sequelize }: Database, poolIds: string[]): Promise<void> {
  await sequelize.query(BEAT, { bind: [poolIds] });
  await sequelize.query(FORGET_SILENT);
  await sequelize.query(UNLOCK_ABANDONED);
}
