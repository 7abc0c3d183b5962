import { glossaryOutlineSchema, glossarySchema, type Glossary } from '@glosa/core/glossary';
import { z } from 'zod';

import type { FileStorage } from '@/types/device';

import { decodeRecord, encodeRecord } from './record';

const INDEX_FILE = 'index.json';

/** Each download fills a folder of its own, and the index names the `copy` that is whole. */
const indexSchema = glossaryOutlineSchema.extend({ copy: z.string() });
export type GlossaryIndex = z.infer<typeof indexSchema>;

export function glossaryFiles(files: FileStorage, bookId: string) {
  const folder = `glossaries/${bookId}`;
  const indexPath = `${folder}/${INDEX_FILE}`;
  const shardPath = (copy: string, shard: number) => `${folder}/${copy}/${shard}.json`;

  const readIndex = async () => decodeRecord(indexSchema, await files.read(indexPath));

  return {
    readIndex,
    writeIndex: (index: GlossaryIndex) => files.write(indexPath, encodeRecord(index)),

    readShard: async (copy: string, shard: number) =>
      decodeRecord(glossarySchema, await files.read(shardPath(copy, shard))),

    /** Resolves to the shard's size. */
    async writeShard(copy: string, shard: number, glossary: Glossary): Promise<number> {
      const text = encodeRecord(glossary);
      await files.write(shardPath(copy, shard), text);
      return text.length;
    },

    /** Removes replaced copies, and those that were never finished. */
    async sweep(): Promise<void> {
      const kept = [INDEX_FILE, (await readIndex())?.copy];
      for (const name of await files.list(folder)) {
        if (!kept.includes(name)) await files.removeFolder(`${folder}/${name}`);
      }
    },

    remove: () => files.removeFolder(folder),
  };
}
