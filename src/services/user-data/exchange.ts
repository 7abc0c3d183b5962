import type { Change } from '@glosa/core/sync/changes';

import { ApiError } from '@/api/client';
import type { UserDataApi } from '@/api/user-data';
import type { Unsent } from '@/db/outbox';

import type { LocalData } from './local-data';
import type { Words } from './words';

type Parts = {
  api: UserDataApi;
  data: LocalData;
  words: Words;
  onRefused(change: Change, reason: string): void;
};

/** Sending the change again would get the same answer. */
const FINAL_REFUSALS = new Set<number | null>([400, 403, 404, 413, 422, 451]);

/** After this many server faults, it is the server that fails and not one change. */
const MAX_FAULTS = 3;

const isRemoval = ({ change }: Unsent) => Number(change.kind === 'remove-word');

/** Returns the function that sends the queue and pulls the news. It rejects if it should be retried. */
export function createExchange({ api, data, words, onRefused }: Parts): () => Promise<void> {
  /** These stay in the queue, and so on the screen, until a pull has brought their effect. */
  const accepted = new Set<Unsent>();

  /** `stuck` changes, and later ones to the same thing, wait for the next exchange. */
  async function sendable(stuck: ReadonlyMap<Unsent, ApiError>): Promise<Unsent[]> {
    if (data.queue().some(({ change }) => data.words.owns(change))) await words.load();
    const queue = data.queue();
    const blocked = new Set(
      queue.filter((each) => stuck.has(each)).map(({ change }) => change.key),
    );
    const waits = ({ change }: Unsent) =>
      blocked.has(change.key) || (data.words.owns(change) && words.waiting.get().has(change.key));
    // A deletion goes first, since it may make room for a word saved before it.
    return queue
      .filter((unsent) => !accepted.has(unsent) && !waits(unsent))
      .sort((a, b) => isRemoval(b) - isRemoval(a));
  }

  async function push(changes: Unsent[], stuck: Map<Unsent, ApiError>): Promise<void> {
    const blocked = new Set<string>();
    let faults = 0;
    for (const unsent of changes) {
      const { change } = unsent;
      if (blocked.has(change.key)) continue;
      try {
        await api.send(change);
        accepted.add(unsent);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        if (FINAL_REFUSALS.has(error.status)) {
          await data.dequeue([unsent]);
          onRefused(change, error.message);
          continue;
        }
        const concernsOneChange =
          error.status === 500 ? ++faults <= MAX_FAULTS : [402, 409].includes(error.status ?? 0);
        if (!concernsOneChange) throw error;
        stuck.set(unsent, error);
        blocked.add(change.key);
        // The rest are dated later still. The pull corrects them all.
        if (error.code === 'clock-ahead') return;
      }
    }
  }

  async function pull(): Promise<void> {
    let more = true;
    while (more) {
      const page = await api.pull(await data.revisionToPullFrom());
      await data.receive(page);
      more = page.more || data.damaged.get();
    }
    await data.dequeue([...accepted]);
    accepted.clear();
  }

  return async () => {
    const stuck = new Map<Unsent, ApiError>();
    let changes = await sendable(stuck);
    do {
      await push(changes, stuck);
      await pull();
      changes = await sendable(stuck);
    } while (changes.length > 0);

    const failure = data
      .queue()
      .map((unsent) => stuck.get(unsent))
      .find((error) => error && error.status !== 402);
    if (failure) throw failure;
  };
}
