import { IMPORT_FILE_FIELD, type ImportQuery } from '@glosa/core/imports';
import { libraryItemSchema, librarySchema, type LibraryItem } from '@glosa/core/library';

import type { PickedDocument, UploadOptions } from '@/types/documents';

import { ApiError, type ApiClient } from './client';

type Transfer = Pick<UploadOptions, 'signal' | 'onProgress'> & { id: string };

/** Rejects with an ApiError, like any other call. */
export async function uploadBook(
  api: ApiClient,
  document: PickedDocument,
  { id, ...transfer }: Transfer,
): Promise<LibraryItem> {
  const query = new URLSearchParams({ id, name: document.name } satisfies ImportQuery);
  const url = `${api.baseUrl}/imports?${query}`;
  const { status, body } = await document
    .upload({ ...transfer, url, headers: api.headers, field: IMPORT_FILE_FIELD })
    .then((answer) => ({ status: answer.status, body: JSON.parse(answer.body) as unknown }))
    .catch(() => {
      const code = transfer.signal.aborted ? 'cancelled' : 'offline';
      throw new ApiError(null, code, 'The upload did not finish.');
    });
  return api.readAnswer(libraryItemSchema, status, body);
}

export async function fetchLibrary(api: ApiClient): Promise<LibraryItem[]> {
  return (await api.request(librarySchema, { url: '/library' })).items;
}
