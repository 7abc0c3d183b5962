import { bookOutlineSchema, type Block, type BookOutline } from '@glosa/core/book';
import { unpackChunk, type PackedChunk } from '@glosa/core/chunk-codec';
import { z } from 'zod';

import type { AccountContext } from '../context';

/** A book's text, from memory, the phone or the server. Both reject with an ApiError. */
export type Books = {
  outline(bookId: string): Promise<BookOutline>;
  /** The code "stale-version" means that the outline must be asked for again. */
  chunk(outline: BookOutline, index: number): Promise<Block[]>;
};

export function createBooks({ api, device }: AccountContext): Books {
  return {
    outline: (id) =>
      api.request(bookOutlineSchema, { url: `/books/${id}`, params: { country: device.region() } }),
    chunk: async (outline, index) =>
      unpackChunk(
        await api.request(z.custom<PackedChunk>(), {
          url: `/books/${outline.id}/chunks/${index}`,
          params: { version: outline.contentVersion, country: device.region() },
        }),
      ),
  };
}
