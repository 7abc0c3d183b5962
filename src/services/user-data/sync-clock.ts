import { CLOCK_TOLERANCE_MS } from '@glosa/core/sync/changes';
import type { SyncPage } from '@glosa/core/sync/requests';
import { z } from 'zod';

import type { Unsent } from '@/db/outbox';

/** What the phone learned at its last pull. Times are the server's, in milliseconds. */
export const checkpointSchema = z.object({
  epoch: z.string().nullable(),
  revision: z.int32().nonnegative(),
  syncedAt: z.number().nullable(),
  lastChangeAt: z.number(),
  /** Added to the phone's clock, it gives the server's. */
  clockOffset: z.number(),
});
type Checkpoint = z.infer<typeof checkpointSchema>;

export const NEVER_SYNCED: Checkpoint = {
  epoch: null,
  revision: 0,
  syncedAt: null,
  lastChangeAt: 0,
  clockOffset: 0,
};

/** By the phone's clock. The server read its own clock at some moment between the two. */
export type RoundTrip = { askedAt: number; answeredAt: number };

export function nextCheckpoint(before: Checkpoint, page: SyncPage, trip: RoundTrip): Checkpoint {
  const syncedAt = Date.parse(page.serverTime);
  // The offset moves no further than it must, so an answer that was long on its way does no harm.
  const atMost = Math.min(before.clockOffset, syncedAt - trip.askedAt);
  return {
    epoch: page.epoch,
    revision: page.revision,
    syncedAt,
    lastChangeAt: Math.min(Date.parse(page.lastChangeAt), syncedAt + CLOCK_TOLERANCE_MS),
    clockOffset: Math.max(atMost, syncedAt - trip.answeredAt),
  };
}

/** Whether the server has gone back to a backup since the last pull. */
export function wasRestored({ epoch, revision }: Checkpoint, page: SyncPage): boolean {
  return (epoch !== null && page.epoch !== epoch) || page.revision < revision;
}

const timeOf = ({ change }: Unsent) => Date.parse(change.updatedAt);

/** The next change is dated after this, so even a slow clock can alter what it has seen. */
export function latestKnownTime(checkpoint: Checkpoint, unsent: Unsent[]): number {
  const pulled = Math.max(checkpoint.syncedAt ?? 0, checkpoint.lastChangeAt);
  return unsent.reduce((latest, change) => Math.max(latest, timeOf(change)), pulled);
}

/**
 * Moves changes that a fast clock dated in the future back by that clock's error, in their order.
 * The server refuses such dates, so it has never taken one of these changes.
 */
export function redateFutureChanges(
  unsent: Unsent[],
  before: Checkpoint,
  { clockOffset }: Checkpoint,
  phoneTime: number,
): Unsent[] {
  const now = phoneTime + clockOffset;
  const isFuture = (change: Unsent) => timeOf(change) > now + CLOCK_TOLERANCE_MS;
  const sound = unsent.filter((change) => !isFuture(change));
  const error = before.clockOffset - clockOffset;
  let time = latestKnownTime(before, sound);
  return unsent.filter(isFuture).map((future) => {
    time = Math.max(time + 1, Math.min(timeOf(future) - error, now));
    return { ...future, change: { ...future.change, updatedAt: new Date(time).toISOString() } };
  });
}
