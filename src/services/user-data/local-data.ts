import { changeSchema, type Change } from '@glosa/core/sync/changes';
import { factRules } from '@glosa/core/sync/fact-rules';
import { libraryRules, positionRules } from '@glosa/core/sync/library-rules';
import type { SyncPage } from '@glosa/core/sync/requests';
import { wordRules } from '@glosa/core/sync/word-rules';

import { openOutbox, type Unsent } from '@/db/outbox';
import { storedRecord } from '@/db/record';
import { createStore } from '@/stores/store';
import { createTurns } from '@/utils/turns';

import type { AccountContext } from '../context';
import { createReplica } from './replica';
import {
  checkpointSchema,
  latestKnownTime,
  NEVER_SYNCED,
  nextCheckpoint,
  redateFutureChanges,
  type RoundTrip,
} from './sync-clock';

type Undated<Each> = Each extends Change ? Omit<Each, 'updatedAt'> : never;

/** An account's data on this phone. Each write is stored before memory shows it. */
export async function openLocalData({ device, storage, user }: AccountContext) {
  const isGuest = user.get() === null;
  const storedCheckpoint = storedRecord(storage, 'synced/checkpoint', checkpointSchema);
  const [storedKeys, saved] = await Promise.all([storage.getAllKeys(), storedCheckpoint.read()]);
  const outbox = await openOutbox(storage, storedKeys);
  const checkpoint = createStore(saved ?? NEVER_SYNCED);
  /** Reports every change to the outbox, even one that leaves its size the same. */
  const unsent = createStore({ count: outbox.size() });
  const damaged = createStore(false);
  const clock = { now: () => device.clock.now() + checkpoint.get().clockOffset };
  const inTurn = createTurns();
  let latestTime = latestKnownTime(checkpoint.get(), outbox.all());

  const place = { storage, storedKeys, outbox, onDamage: () => damaged.set(true) };
  // The numbers are entries to a stored row.
  const library = createReplica(place, libraryRules, 50);
  const positions = createReplica(place, positionRules, 50);
  const words = createReplica(place, wordRules, 25);
  const facts = createReplica(place, factRules, 100);
  const replicas = [library, positions, words, facts];
  await Promise.all([library.load(), positions.load()]);

  function show(changed: Unsent[]): void {
    if (changed.length === 0) return;
    for (const replica of replicas) replica.refresh(changed.map(({ change }) => change));
    unsent.set({ count: outbox.size() });
  }

  async function record(undated: Undated<Change>): Promise<void> {
    const time = Math.max(clock.now(), latestTime + 1);
    const change = changeSchema.parse({ ...undated, updatedAt: new Date(time).toISOString() });
    latestTime = time;
    if (isGuest) return void (await Promise.all(replicas.map((replica) => replica.keep(change))));

    // A word's changes add up. Of anything else, only the last counts.
    const owner = replicas.find((replica) => replica.owns(change));
    const slot = owner === words ? device.randomUuid() : `${owner?.name}/${change.key}`;
    await outbox.put([{ slot, change }]);
    show([{ slot, change }]);
  }

  async function receive(page: SyncPage, trip: RoundTrip): Promise<void> {
    const next = nextCheckpoint(checkpoint.get(), page, trip);
    await Promise.all([
      page.words.length > 0 && words.load(),
      page.facts.length > 0 && facts.load(),
    ]);
    await inTurn(async () => {
      if (damaged.get()) return;
      const redated = redateFutureChanges(outbox.all(), checkpoint.get(), next, device.clock.now());
      await outbox.put(redated);
      latestTime = latestKnownTime(next, outbox.all());
      show(redated);
      await library.receive(page.library);
      await positions.receive(page.positions);
      await words.receive(page.words);
      await facts.receive(page.facts);
      await storedCheckpoint.write(next);
      checkpoint.set(next);
    });
  }

  /** After damage it is the start, which is stored before any pull can cover the damage up. */
  async function revisionToPullFrom(): Promise<number> {
    if (damaged.get()) {
      const start = { ...checkpoint.get(), revision: 0 };
      await storedCheckpoint.write(start);
      checkpoint.set(start);
      damaged.set(false);
    }
    return checkpoint.get().revision;
  }

  return {
    ...{ library, positions, words, facts, clock, checkpoint, unsent, damaged },
    receive,
    revisionToPullFrom,
    queue: outbox.all,

    record: (change: Undated<Change>) => inTurn(() => record(change)),

    /** For a change that depends on the data: nothing else is written while `decide` runs. */
    decide: <T>(decide: (write: typeof record) => Promise<T>) => inTurn(() => decide(record)),

    /** Queues changes that were made before, with their own dates. */
    requeue: (changes: Change[]) =>
      inTurn(async () => {
        const again = changes.map((change) => ({ slot: device.randomUuid(), change }));
        await outbox.put(again);
        show(again);
      }),

    dequeue: (changes: Unsent[]) =>
      inTurn(async () => {
        await outbox.remove(changes);
        show(changes);
      }),
  };
}

export type LocalData = Awaited<ReturnType<typeof openLocalData>>;
