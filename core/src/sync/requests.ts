import { z } from 'zod';

import { accountStateSchema } from '../account';
import { bookIdSchema } from '../book';
import { readingPositionSchema } from '../library';
import { GRADES } from '../scheduling';
import { timestampSchema } from '../time';
import { encounterSchema, wordEditSchema } from '../words';
import { factValueSchema, keySchema, stampSchema } from './changes';
import { factRules } from './fact-rules';
import { libraryRules, positionRules } from './library-rules';
import { wordRules } from './word-rules';

/* A request's schema covers its path, query and body together. A change is answered with 204. */

const updatedAt = stampSchema;

/** POST /library, and DELETE /library/{id}. */
export const libraryRequestSchema = z.object({ id: bookIdSchema, updatedAt });

/** PUT /position */
export const positionRequestSchema = readingPositionSchema.extend({ updatedAt });

/** DELETE /words/{id} */
export const wordRequestSchema = z.object({ id: keySchema, updatedAt });

/** PUT /words/{id} saves a word or edits it. */
export const putWordRequestSchema = z.xor([
  wordRequestSchema.extend({ encounter: encounterSchema }),
  wordRequestSchema.extend({ edit: wordEditSchema }),
]);

/** POST /reviews */
export const reviewRequestSchema = z.object({
  id: z.uuid(),
  savedWordId: keySchema,
  grade: z.enum(GRADES),
  reviewedAt: stampSchema,
});

/** DELETE /reviews/{id} */
export const undoReviewRequestSchema = z.object({
  id: z.uuid(),
  savedWordId: keySchema,
  updatedAt,
});

/** PUT /facts/{key} */
export const factRequestSchema = z.object({ key: keySchema, value: factValueSchema, updatedAt });

/** GET /sync */
export const syncRequestSchema = z.object({
  since: z.coerce.number().pipe(z.int32().nonnegative()).default(0),
});

export const syncPageSchema = z.object({
  /** Changes when the server has lost data: after a restore from a backup, or a corrupt row. */
  epoch: z.string(),
  /** The `since` of the next request. */
  revision: z.int(),
  more: z.boolean(),
  serverTime: timestampSchema,
  /** No change that the server has taken from this account is dated later. */
  lastChangeAt: timestampSchema,
  account: accountStateSchema,
  library: z.array(libraryRules.schema),
  positions: z.array(positionRules.schema),
  words: z.array(wordRules.schema),
  facts: z.array(factRules.schema),
});
export type SyncPage = z.infer<typeof syncPageSchema>;
