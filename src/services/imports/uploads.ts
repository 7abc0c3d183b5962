import { checkImportFile, importFailureSchema, titleFromFileName } from '@glosa/core/imports';
import type { LibraryItem } from '@glosa/core/library';

import { ApiError } from '@/api/client';
import { uploadBook } from '@/api/imports';
import { createStore, type Store } from '@/stores/store';
import type { PickedDocument } from '@/types/documents';

import type { AccountContext } from '../context';
import { describeFailure } from '../failure';
import { describeImportFailure } from './messages';

type Stop = { status: 'interrupted' | 'refused'; message: string };

/** A book on its way to the server. It is kept in memory only, so a restart leaves none stuck. */
export type Upload = { id: string; title: string } & (
  { status: 'uploading'; percent: number } | Stop
);

type UploadOutcome = 'settled' | 'needs-premium';

type Transfer = { document: PickedDocument; abort: AbortController };

/** Sending a refused file again would not help. */
function describeStop(error: unknown): Stop {
  const fault = importFailureSchema.safeParse(error instanceof ApiError && error.code).data;
  return fault
    ? { status: 'refused', message: describeImportFailure(fault) }
    : { status: 'interrupted', message: describeFailure(error) };
}

export function createUploads(
  { api, device, onClose }: AccountContext,
  onAccepted: (item: LibraryItem) => Promise<void>,
) {
  const uploads = createStore<Upload[]>([]);
  const transfers = new Map<string, Transfer>();

  function show(upload: Upload): void {
    uploads.set(uploads.get().map((other) => (other.id === upload.id ? upload : other)));
  }

  /** Cancels an upload, or clears one that has stopped. */
  function discard(id: string): void {
    const transfer = transfers.get(id);
    transfers.delete(id);
    uploads.set(uploads.get().filter((upload) => upload.id !== id));
    transfer?.abort.abort();
    transfer?.document.release();
  }

  async function send(id: string): Promise<UploadOutcome> {
    const transfer = transfers.get(id);
    if (!transfer) return 'settled';
    const { document, abort } = transfer;
    const book = { id, title: titleFromFileName(document.name) };
    const fault = checkImportFile(document);
    if (fault) {
      show({ ...book, status: 'refused', message: describeImportFailure(fault) });
      return 'settled';
    }

    const onProgress = (share: number) =>
      show({ ...book, status: 'uploading', percent: Math.floor(share * 100) });
    try {
      onProgress(0);
      await onAccepted(await uploadBook(api, document, { id, signal: abort.signal, onProgress }));
      discard(id);
      return 'settled';
    } catch (error) {
      show({ ...book, ...describeStop(error) });
      return error instanceof ApiError && error.status === 402 ? 'needs-premium' : 'settled';
    }
  }

  /** Lists a picked file, and returns the id to `send` it by. Earlier refusals make way. */
  function add(document: PickedDocument): string {
    for (const { id, status } of uploads.get()) if (status === 'refused') discard(id);
    const id = device.randomUuid();
    transfers.set(id, { document, abort: new AbortController() });
    const title = titleFromFileName(document.name);
    uploads.set([{ id, title, status: 'uploading', percent: 0 }, ...uploads.get()]);
    return id;
  }

  onClose(() => [...transfers.keys()].forEach(discard));
  return { uploads: uploads as Store<Upload[]>, add, send, discard };
}
