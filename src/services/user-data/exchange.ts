import type { AccountState } from '@glosa/core/account';
import type { Change } from '@glosa/core/sync/changes';
import type { Clock } from '@glosa/core/time';

import { ApiError } from '@/api/client';
import type { UserDataApi } from '@/api/user-data';
import type { Unsent } from '@/db/outbox';

import type { LocalData } from './local-data';
import { queueLostChanges } from './lost-changes';
import { wasRestored } from './sync-clock';
import type { Words } from './words';

type Parts = {
  api: UserDataApi;
  data: LocalData;
  words: Words;
  phoneClock: Clock;
  onRefused(change: Change, reason: string): void;
  onAccount(state: AccountState): void;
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
export function createExchange({ api, data, words, phoneClock, onRefused, onAccount }: Parts) {
  /**
   * Changes that were taken, or refused with this reason. They stay in the queue, and so on the
   * screen, until a pull has brought their effect and shown that the server has lost nothing.
   */
  const answered = new Map<Unsent, string | null>();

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
      .filter((unsent) => !answered.has(unsent) && !waits(unsent))
      .sort((a, b) => isDeletion(b) - isDeletion(a));
  }

  async function send(unsent: Unsent, setbacks: Setbacks): Promise<void> {
    try {
      await api.send(unsent.change);
      answered.set(unsent, null);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (FINAL_STATUSES.has(error.status)) return void answered.set(unsent, error.message);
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

  async function fetchPage(since: number) {
    const askedAt = phoneClock.now();
    const page = await api.pull(since);
    onAccount(page.account);
    return { page, trip: { askedAt, answeredAt: phoneClock.now() } };
  }

  /** The phone's copy is replaced only once all that the server lost is safe in the queue. */
  async function recover(): Promise<void> {
    answered.clear();
    let last = await fetchPage(0);
    const pulls = [last];
    while (last.page.more) pulls.push((last = await fetchPage(last.page.revision)));
    const pages = pulls.map(({ page }) => page);
    await queueLostChanges(data, pages);
    for (const { page, trip } of pulls) await data.receive(page, trip);
  }

  async function pull(): Promise<void> {
    let more = true;
    while (more) {
      const { page, trip } = await fetchPage(await data.revisionToPullFrom());
      await (wasRestored(data.checkpoint.get(), page) ? recover() : data.receive(page, trip));
      more = page.more || data.damaged.get();
    }
    await data.dequeue([...answered.keys()]);
    for (const [{ change }, reason] of answered) if (reason !== null) onRefused(change, reason);
    answered.clear();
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
