import type { AccountState } from '@glosa/core/account';
import type { Change } from '@glosa/core/sync/changes';
import { MINUTE_MS, type Clock } from '@glosa/core/time';

import { ApiError } from '@/api/client';
import { createUserDataApi } from '@/api/user-data';
import { i18n } from '@/i18n';
import { createStore, type Store } from '@/stores/store';
import { showToast } from '@/stores/toast-store';

import type { AccountContext } from '../context';
import { createExchange } from './exchange';
import type { LocalData } from './local-data';
import type { Words } from './words';

type SyncStatus = {
  /** Changes that only this phone is known to have. */
  unsent: number;
  syncing: boolean;
  /** The last try did not finish, and another will follow. */
  failed: boolean;
  lastSyncedAt: number | null;
};

type Sync = {
  status: Store<SyncStatus>;
  /** Says whether it finished. Never rejects. */
  now(): Promise<boolean>;
  /** The phone's clock, corrected by the server's. */
  clock: Clock;
  /** The account as the last pull had it, which may be older than what this phone knows. */
  pulledAccount: Store<AccountState | null>;
};

const AFTER_CHANGE_MS = 1000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 2 * MINUTE_MS;

/** Doubles, with some chance in it so that phones do not all return from an outage together. */
function retryDelay(failures: number): number {
  return Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (1 - Math.random() / 4);
}

function tellOfRefusal(change: Change, reason: string): void {
  if (change.kind === 'set-position' || change.kind === 'set-fact') {
    return showToast(i18n.t('sync.progressRefused', { reason }));
  }
  const name = change.kind === 'add-book' ? change.item.title : change.key;
  showToast(i18n.t('sync.refused', { name, reason }));
}

/** Decides when to sync: at launch, resume and reconnection, soon after a change, and to retry. */
export function startSync(context: AccountContext, data: LocalData, words: Words): Sync {
  const { device, online, onClose } = context;
  const closing = new AbortController();
  const api = createUserDataApi(context.api, device.region, closing.signal);
  const pulledAccount = createStore<AccountState | null>(null);
  const exchange = createExchange({
    api,
    data,
    words,
    phoneClock: device.clock,
    onRefused: tellOfRefusal,
    onAccount: pulledAccount.set,
  });
  const isActive = () => context.user.get() !== null && !closing.signal.aborted;

  let syncing = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve(true);
  let nextRun: Promise<boolean> | undefined;

  const currentStatus = (): SyncStatus => ({
    unsent: data.unsent.get().count,
    syncing,
    failed: failures > 0,
    lastSyncedAt: data.checkpoint.get().syncedAt,
  });
  const status = createStore(currentStatus());

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function syncIfNeeded(): void {
    timer = undefined;
    if (failures > 0 || status.get().unsent > 0 || data.damaged.get()) void now();
  }

  function syncIn(delay: number): void {
    if (isActive()) timer ??= setTimeout(syncIfNeeded, delay);
  }

  async function run(): Promise<boolean> {
    nextRun = undefined;
    if (!isActive()) return false;
    cancelTimer();
    syncing = true;
    status.set(currentStatus());
    try {
      await exchange();
      failures = 0;
    } catch (error) {
      failures += 1;
      cancelTimer();
      syncIn(retryDelay(failures));
      if (!(error instanceof ApiError) && failures === 1) device.reportError(error);
    }
    syncing = false;
    status.set(currentStatus());
    return failures === 0;
  }

  /** A run under way may have missed what the caller waits for, so callers share the next one. */
  function now(): Promise<boolean> {
    return (nextRun ??= lastRun = lastRun.then(run));
  }

  const syncSoon = () => syncIn(AFTER_CHANGE_MS);
  data.unsent.subscribe(() => {
    if (data.unsent.get().count !== status.get().unsent) status.set(currentStatus());
    syncSoon();
  });
  data.damaged.subscribe(syncSoon);
  onClose(context.user.subscribe(syncSoon));
  onClose(online.subscribe(() => online.get() && !syncing && void now()));
  onClose(device.onResume(now));
  onClose(() => {
    closing.abort();
    cancelTimer();
  });
  void now();

  return { status, now, clock: data.clock, pulledAccount };
}
