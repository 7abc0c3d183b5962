import { changeSchema, type Change } from '@glosa/core/sync/changes';
import { compareText } from '@glosa/core/sync/collection';
import { z } from 'zod';

import type { KeyValueStorage } from '@/types/device';

import { decodeRecord, encodeRecord, readRows } from './record';

/** No one else has an unsent change, so it is written twice and survives one damaged row. */
const COPIES = ['unsent/a/', 'unsent/b/'];

const unsentSchema = z.object({ slot: z.string(), change: changeSchema });

/** A change replaces the one before it in its slot. */
export type Unsent = z.infer<typeof unsentSchema>;

const rowsOf = (slot: string) => COPIES.map((copy) => copy + slot);

const inOrder = (changes: Iterable<Unsent>) =>
  [...changes].sort((a, b) => compareText(a.change.updatedAt, b.change.updatedAt));

/** The changes that the phone's copy of the server's data does not hold yet. */
export async function openOutbox(storage: KeyValueStorage, storedKeys: readonly string[]) {
  const bySlot = new Map<string, Unsent>();
  const byKey = new Map<string, Map<string, Unsent>>();

  function hold(unsent: Unsent): void {
    const { slot, change } = unsent;
    bySlot.set(slot, unsent);
    byKey.set(change.key, (byKey.get(change.key) ?? new Map<string, Unsent>()).set(slot, unsent));
  }

  const rows = COPIES.flatMap((copy) => storedKeys.filter((key) => key.startsWith(copy)));
  for (const [, text] of rows.length > 0 ? await readRows(storage, rows) : []) {
    const unsent = decodeRecord(unsentSchema, text);
    if (unsent && !bySlot.has(unsent.slot)) hold(unsent);
  }

  return {
    size: () => bySlot.size,

    /** Oldest first. */
    all: () => inOrder(bySlot.values()),

    changesTo: (key: string): Change[] =>
      inOrder(byKey.get(key)?.values() ?? []).map(({ change }) => change),

    async put(changes: Unsent[]): Promise<void> {
      await storage.multiSet(
        changes.flatMap((unsent) =>
          rowsOf(unsent.slot).map((row): [string, string] => [row, encodeRecord(unsent)]),
        ),
      );
      changes.forEach(hold);
    },

    /** Leaves any slot that a newer change has taken. */
    async remove(changes: Unsent[]): Promise<void> {
      const held = changes.filter((unsent) => bySlot.get(unsent.slot) === unsent);
      await storage.multiRemove(held.flatMap(({ slot }) => rowsOf(slot)));
      for (const { slot, change } of held) {
        bySlot.delete(slot);
        byKey.get(change.key)?.delete(slot);
      }
    },
  };
}

export type Outbox = Awaited<ReturnType<typeof openOutbox>>;
