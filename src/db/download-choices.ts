import { z } from 'zod';

import type { KeyValueStorage } from '@/types/device';

import { storedRecord } from './record';

const choiceSchema = z.object({ text: z.boolean(), translations: z.boolean() });

/** Which parts of a book the reader wants on this phone. */
export type DownloadChoice = z.infer<typeof choiceSchema>;

export function storedDownloadChoices(storage: KeyValueStorage) {
  return storedRecord(storage, 'download-choices', z.array(z.tuple([z.string(), choiceSchema])));
}
