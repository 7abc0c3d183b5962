import type { FactValue } from '@glosa/core/sync/changes';
import { checkTallySchema, readingTallySchema } from '@glosa/core/vocabulary/evidence';
import { z } from 'zod';

import type { UserData } from '../user-data/user-data';

export type AllFacts = ReadonlyMap<string, FactValue>;

/** A prefix ends in its format's number, so a release passes over the facts of a later one. */
function recordKind<Value extends FactValue>(prefix: string, schema: z.ZodType<Value>) {
  return {
    write: (facts: UserData['facts'], name: string, value: Value | null) =>
      facts.set(prefix + name, value),

    has: (all: AllFacts, name: string) => all.has(prefix + name),

    /** Those whose name starts with `group`. */
    list(all: AllFacts, group = ''): Value[] {
      const start = prefix + group;
      const values: Value[] = [];
      all.forEach((value, key) => {
        const parsed = key.startsWith(start) ? schema.safeParse(value) : undefined;
        if (parsed?.success) values.push(parsed.data);
      });
      return values;
    },
  };
}

const dated = { at: z.number() };

export const checkRecords = recordKind('check.1/', checkTallySchema.extend(dated));
export const readingRecords = recordKind('reading.1/', readingTallySchema.extend(dated));
export const knownRecords = recordKind('known.1/', z.object({ band: z.int(), ...dated }));
/** The places of the words that were looked up in a book. */
export const lookUpRecords = recordKind('look-ups.1/', z.array(z.int()));
