import { bookOutlineSchema, type BookOutline } from '@glosa/core/book';
import { unpackChunk, type PackedChunk } from '@glosa/core/chunk-codec';
import { z } from 'zod';

import type { FileStorage } from '@/types/device';

import { decodeRecord, encodeRecord } from './record';

const copySchema = z.object({
  outline: bookOutlineSchema,
  /** Null until every chunk is on the phone. */
  bytes: z.int().nullable(),
  savedAt: z.number(),
});

/** Says which version of a book the phone reads. */
export type BookCopy = z.infer<typeof copySchema>;

const textFolder = (id: string) => `books/${id}`;
const copyPath = (id: string) => `${textFolder(id)}/copy.json`;
const versionsFolder = (id: string) => `${textFolder(id)}/versions`;
const chunkPath = ({ id, contentVersion }: BookOutline, index: number) =>
  `${versionsFolder(id)}/${contentVersion}/${index}.json`;
const coverFolder = (id: string) => `covers/${id}`;
const coverPath = (id: string) => `${coverFolder(id)}/cover.json`;

/** Every read gives null for a file that is missing, unreadable or damaged. */
export function openBookFiles(files: FileStorage) {
  const readRecord = async <T>(schema: z.ZodType<T>, path: string) =>
    decodeRecord(schema, await files.read(path).catch(() => null));

  return {
    bookIds: () => files.list('books'),
    readCopy: (id: string) => readRecord(copySchema, copyPath(id)),
    writeCopy: (copy: BookCopy) => files.write(copyPath(copy.outline.id), encodeRecord(copy)),
    removeText: (id: string) => files.removeFolder(textFolder(id)),

    async readChunk(outline: BookOutline, index: number) {
      try {
        const text = await files.read(chunkPath(outline, index));
        return text ? { blocks: unpackChunk(JSON.parse(text)), bytes: text.length } : null;
      } catch {
        return null;
      }
    },

    /** Resolves to the chunk's size. */
    async writeChunk(outline: BookOutline, index: number, chunk: PackedChunk): Promise<number> {
      const text = JSON.stringify(chunk);
      await files.write(chunkPath(outline, index), text);
      return text.length;
    },

    async removeOtherVersions({ id, contentVersion }: BookOutline): Promise<void> {
      for (const version of await files.list(versionsFolder(id))) {
        if (version === String(contentVersion)) continue;
        await files.removeFolder(`${versionsFolder(id)}/${version}`);
      }
    },

    readCover: (id: string) => readRecord(z.string(), coverPath(id)),
    writeCover: (id: string, dataUri: string) => files.write(coverPath(id), encodeRecord(dataUri)),
    removeCover: (id: string) => files.removeFolder(coverFolder(id)),
  };
}

export type BookFiles = ReturnType<typeof openBookFiles>;
