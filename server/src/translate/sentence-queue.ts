import PQueue from 'p-queue';

/** With one translation at a time per process, a word request waits for at most one engine pass. */
const queue = new PQueue({ concurrency: 1 });

/** Excludes the translation that is running. */
export const countQueuedSentences = () => queue.size;

/** Aborting `signal` removes `translate` from the queue, and has no effect once it has started. */
export async function enqueueSentence(
  translate: () => Promise<string>,
  signal: AbortSignal,
): Promise<string> {
  signal.throwIfAborted();
  // Given `signal` itself, p-queue would start the next task while an aborted one is still running.
  const removal = new AbortController();
  const removeFromQueue = () => removal.abort(signal.reason);
  signal.addEventListener('abort', removeFromQueue);

  function startTranslation() {
    signal.removeEventListener('abort', removeFromQueue);
    return translate();
  }
  return queue.add(startTranslation, { signal: removal.signal });
}
