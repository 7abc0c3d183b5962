import { bookOutlineSchema, type BookOutline } from '@glosa/core/book';
import { CHUNK_FORMAT, type PackedChunk } from '@glosa/core/chunk-codec';
import axios from 'axios';
import { fromByteArray } from 'base64-js';
import { z } from 'zod';

import type { ApiClient } from './client';

const formatSchema = z.object({ format: z.literal(CHUNK_FORMAT) });
// Unpacking checks the rest, in a fraction of the time that a schema would take.
const packedSchema = z.custom<PackedChunk>((body) => formatSchema.safeParse(body).success);

export function createBookApi(api: ApiClient, country: () => string | null) {
  return {
    outline: (id: string, signal?: AbortSignal) =>
      api.request(bookOutlineSchema, {
        url: `/books/${id}`,
        params: { country: country() },
        signal,
      }),

    chunk: ({ id, contentVersion }: BookOutline, index: number, signal?: AbortSignal) =>
      api.request(packedSchema, {
        url: `/books/${id}/chunks/${index}`,
        params: { version: contentVersion, country: country() },
        signal,
      }),
  };
}

export type BookApi = ReturnType<typeof createBookApi>;

/** An import's own cover, as a data URI. */
export async function fetchCover({ baseUrl, headers }: ApiClient, path: string): Promise<string> {
  const answer = await axios.get<ArrayBuffer>(baseUrl + path, {
    headers,
    responseType: 'arraybuffer',
  });
  const type = String(answer.headers['content-type']);
  if (!type.startsWith('image/')) throw new Error('The answer is not a picture.');
  return `data:${type};base64,${fromByteArray(new Uint8Array(answer.data))}`;
}
