import { ApiError, isOffline } from '@/api/client';
import { i18n } from '@/i18n';
import { createStore, type Store, type WritableStore } from '@/stores/store';
import { showToast } from '@/stores/toast-store';
import type { Downloadable, DownloadState, Transfer } from '@/types/downloads';
import { createTurns } from '@/utils/turns';

const RETRY_MS = 15_000;

type Job = {
  state: WritableStore<DownloadState>;
  controller: AbortController;
  inOrder: ReturnType<typeof createTurns>;
  retry?: ReturnType<typeof setTimeout>;
};

function stateAfter(error: unknown): DownloadState {
  if (isOffline(error)) return { status: 'waiting' };
  const message = error instanceof ApiError ? error.message : i18n.t('downloads:phoneFull');
  return { status: 'failed', message };
}

/** Downloads one part of many books, one book at a time. */
export function createDownloadQueue(part: Downloadable) {
  const jobs = new Map<string, Job>();
  const inTurn = createTurns();
  let closed = false;

  function jobOf(id: string): Job {
    const job = jobs.get(id) ?? {
      state: createStore<DownloadState>({ status: 'absent' }),
      controller: new AbortController(),
      inOrder: createTurns(),
    };
    jobs.set(id, job);
    return job;
  }

  async function bringUpToDate(id: string, wanted: boolean, signal: AbortSignal): Promise<void> {
    const show = (state: DownloadState) => signal.aborted || jobOf(id).state.set(state);
    const download = (onProgress: Transfer['onProgress']) =>
      inTurn(() => part.download(id, { signal, onProgress }));
    async function showStored() {
      const stored = await part.stored(id);
      show(
        stored
          ? { status: 'stored', bytes: stored.bytes }
          : { status: wanted ? 'waiting' : 'absent' },
      );
      return stored;
    }

    const stored = await showStored();
    if (stored ? stored.current : !wanted) return;
    // The older version serves meanwhile, so an update shows neither progress nor failure.
    if (stored) await download(() => {}).catch(() => {});
    else await download((done) => show({ status: 'downloading', percent: Math.floor(done * 100) }));
    await showStored();
  }

  /** Downloads the part if it is wanted, and updates it if it is stored. Never rejects. */
  async function ensure(id: string, wanted: boolean): Promise<void> {
    if (closed) return;
    const job = jobOf(id);
    const { signal } = job.controller;
    await job.inOrder(async () => {
      clearTimeout(job.retry);
      const alreadyTold = job.state.get().status === 'failed';
      await bringUpToDate(id, wanted, signal).catch((error: unknown) => {
        if (signal.aborted) return;
        job.state.set(stateAfter(error));
        if (isOffline(error)) job.retry = setTimeout(() => ensure(id, wanted), RETRY_MS);
        else if (!(error instanceof ApiError || alreadyTold))
          showToast(i18n.t('downloads:phoneFull'));
      });
    });
  }

  function stop(job: Job): void {
    job.controller.abort();
    job.controller = new AbortController();
    clearTimeout(job.retry);
  }

  return {
    ensure,
    state: (id: string): Store<DownloadState> => jobOf(id).state,

    /** Cancels any download, and deletes what the phone holds. */
    discard(id: string): Promise<void> {
      const job = jobOf(id);
      stop(job);
      job.state.set({ status: 'absent' });
      return job.inOrder(() => part.remove(id));
    },

    close(): void {
      closed = true;
      jobs.forEach(stop);
    },
  };
}
