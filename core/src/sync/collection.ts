import type { z } from 'zod';

import type { Change, ChangeKind } from './changes';

/** The rules for one kind of record, which phone and server both follow. */
export type Collection<Entry, Kind extends ChangeKind, Value> = {
  name: string;
  schema: z.ZodType<Entry>;
  kinds: readonly Kind[];
  keyOf(entry: Entry): string;
  /** Applying a change a second time does nothing. */
  apply(entry: Entry | undefined, change: Change<Kind>): Entry;
  /** Changes from which `apply` makes this entry again. */
  changesOf(entry: Entry): Change<Kind>[];
  /** What the reader sees of an entry. Undefined once it is removed. */
  show(entry: Entry): Value | undefined;
  /** Since when an entry has counted against its collection's limit, if it does. */
  countedSince?(entry: Entry): string | undefined;
  /** For how long a removed entry keeps what undoing the removal needs, if it does. */
  undoMs?(entry: Entry): number | undefined;
};

/** Last write wins. On a tie, what is held stays. */
export function newer<T extends { updatedAt: string }>(held: T | null | undefined, offered: T): T {
  return held && held.updatedAt >= offered.updatedAt ? held : offered;
}

/** By code unit, which is the same everywhere, and for stamps is the order of time. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}
