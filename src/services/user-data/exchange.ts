import type { Change } from '@glosa/core/sync/changes';
import type { Clock } from '@glosa/core/time';

import { ApiError } from '@/api/client';
import type { UserDataApi } from '@/api/user-data';
import type { Unsent } from '@/db/outbox';

import type { LocalData } from './local-data';
import type { Words } from './words';

type Parts = {
  api: UserDataApi;
  data: LocalData;
  words: Words;
  phoneClock: Clock;
  onRefused(change: Change, reason: string): void;
};

/** These changes, and later ones to the same thing, wait for the next exchange. */
type Setbacks = Map<Unsent, ApiError>;

/** Sending the change again would get the same answer. */
const FINAL_STATUSES = new Set<number | null>([400, 403, 404, 413, 422, 451]);

/** The word limit, a date in the future, or a fault that this change alone may have caused. */
const SETBACK_STATUSES = new Set<number | null>([402, 409, 500]);

/** After this many, it is the server that fails and not one change. */
const MAX_FAULTS = 3;

const isFault = (error: ApiError | undefined) => error !== undefined && error.status !== 402;
const isDeletion = ({ change }: Unsent) => Number(change.kind === 'remove-word');

/** Returns the function that sends the queue and pulls the news. It rejects if work is left. */
export function createExchange({ api, data, words, phoneClock, onRefused }: Parts) {
  /** These stay in the queue, and so on the screen, until a pull has brought their effect. */
  const accepted = new Set<Unsent>();

  async function sendable(setbacks: Setbacks): Promise<Unsent[]> {
    if (data.queue().some(({ change }) => data.words.owns(change))) await words.load();
    const queue = data.queue();
    const held = new Set(
      queue.filter((each) => setbacks.has(each)).map(({ change }) => change.key),
    );
    const waits = ({ change }: Unsent) =>
      held.has(change.key) || (data.words.owns(change) && words.waiting.get().has(change.key));
    // A deletion goes first, since it may make room for a word saved before it.
    return queue
      .filter((unsent) => !accepted.has(unsent) && !waits(unsent))
      .sort((a, b) => isDeletion(b) - isDeletion(a));
  }

  async function send(unsent: Unsent, setbacks: Setbacks): Promise<void> {
    try {
      await api.send(unsent.change);
      accepted.add(unsent);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (FINAL_STATUSES.has(error.status)) {
        await data.dequeue([unsent]);
        return onRefused(unsent.change, error.message);
      }
      const faults = [...setbacks.values()].filter(isFault).length;
      if (!SETBACK_STATUSES.has(error.status) || faults >= MAX_FAULTS) throw error;
      setbacks.set(unsent, error);
    }
  }

  async function push(changes: Unsent[], setbacks: Setbacks): Promise<void> {
    const held = new Set<string>();
    for (const unsent of changes) {
      if (held.has(unsent.change.key)) continue;
      await send(unsent, setbacks);
      if (setbacks.has(unsent)) held.add(unsent.change.key);
      // The pull that follows dates all such changes afresh.
      if (setbacks.get(unsent)?.code === 'clock-ahead') return;
    }
  }

  async function pull(): Promise<void> {
    let more = true;
    while (more) {
      const since = await data.revisionToPullFrom();
      const askedAt = phoneClock.now();
      const page = await api.pull(since);
      await data.receive(page, { askedAt, answeredAt: phoneClock.now() });
      more = page.more || data.damaged.get();
    }
    await data.dequeue([...accepted]);
    accepted.clear();
  }

  return async function exchange(): Promise<void> {
    const setbacks: Setbacks = new Map();
    let changes = await sendable(setbacks);
    do {
      await push(changes, setbacks);
      await pull();
      changes = await sendable(setbacks);
    } while (changes.length > 0);

    const unresolved = data.queue().map((unsent) => setbacks.get(unsent));
    const fault = unresolved.find(isFault);
    if (fault) throw fault;
  };
}
