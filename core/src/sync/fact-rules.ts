import { z } from 'zod';

import type { FactValue } from './changes';
import { newer, type Collection } from './collection';

const factSchema = z.object({ key: z.string(), value: z.json(), updatedAt: z.string() });

/** Small values by name, such as which words the reader knows. Setting null removes one. */
export const factRules: Collection<z.infer<typeof factSchema>, 'set-fact', FactValue> = {
  name: 'facts',
  schema: factSchema,
  kinds: ['set-fact'],
  keyOf: (fact) => fact.key,
  apply: (held, { key, value, updatedAt }) => newer(held, { key, value, updatedAt }),
  changesOf: (fact) => [{ kind: 'set-fact', ...fact }],
  show: (fact) => fact.value ?? undefined,
  countedSince: (fact) => (fact.value === null ? undefined : fact.updatedAt),
};
