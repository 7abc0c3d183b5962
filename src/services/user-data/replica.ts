import type { Change, ChangeKind } from '@glosa/core/sync/changes';
import type { Collection } from '@glosa/core/sync/collection';

import type { Outbox } from '@/db/outbox';
import { openShards } from '@/db/shards';
import { createStore, type Store } from '@/stores/store';
import type { KeyValueStorage } from '@/types/device';

type Place = {
  storage: KeyValueStorage;
  storedKeys: readonly string[];
  outbox: Outbox;
  onDamage(): void;
};

/** A new identity for the same map, so that a store reports a change without copying it. */
function viewOf<Key, Value>(map: ReadonlyMap<Key, Value>): ReadonlyMap<Key, Value> {
  return {
    size: map.size,
    get: (key) => map.get(key),
    has: (key) => map.has(key),
    keys: () => map.keys(),
    values: () => map.values(),
    entries: () => map.entries(),
    forEach: (visit) => map.forEach(visit),
    [Symbol.iterator]: () => map.entries(),
  };
}

/** One collection as the reader sees it: the server's last copy, with unsent changes on top. */
export function createReplica<Entry, Kind extends ChangeKind, Value>(
  { storage, storedKeys, outbox, onDamage }: Place,
  rules: Collection<Entry, Kind, Value>,
  entriesPerRow: number,
) {
  const copy = openShards(storage, rules, entriesPerRow);
  const values = new Map<string, Value>();
  const all = createStore<ReadonlyMap<string, Value>>(new Map());
  const loaded = createStore(false);
  /** Rises when the server changes which entries count against the limit, or since when. */
  const recounted = createStore(0);
  let loading: Promise<void> | undefined;

  const owns = (change: Change): change is Change<Kind> =>
    rules.kinds.some((kind) => kind === change.kind);

  function update(keys: Iterable<string>): void {
    for (const key of keys) {
      const entry = outbox.changesTo(key).filter(owns).reduce(rules.apply, copy.get(key));
      const value = entry === undefined ? undefined : rules.show(entry);
      if (value === undefined) values.delete(key);
      else values.set(key, value);
    }
  }

  function publish(keys: string[]): void {
    if (keys.length === 0 || !loaded.get()) return;
    update(new Set(keys));
    all.set(viewOf(values));
  }

  async function read(): Promise<void> {
    if (!(await copy.read(storedKeys, update))) onDamage();
    update(new Set(outbox.all().map(({ change }) => change.key)));
    all.set(viewOf(values));
    loaded.set(true);
  }

  const load = () => (loading ??= read());

  /** Looking at this store starts the load. */
  function onDemand<T>({ get, subscribe }: Store<T>): Store<T> {
    return {
      subscribe,
      get() {
        void load();
        return get();
      },
    };
  }

  async function receive(entries: Entry[]): Promise<void> {
    if (entries.length === 0) return;
    await load();
    const countsDifferently = entries.some((entry) => {
      const held = copy.get(rules.keyOf(entry));
      return rules.countedSince?.(entry) !== (held && rules.countedSince?.(held));
    });
    await copy.write(entries);
    publish(entries.map(rules.keyOf));
    if (countsDifferently) recounted.set(recounted.get() + 1);
  }

  /** The changes that the phone's copy holds and these entries do not. */
  async function missingFrom(entries: Entry[]): Promise<Change<Kind>[]> {
    await load();
    const theirs = new Map(entries.map((entry) => [rules.keyOf(entry), entry]));
    return copy
      .all()
      .flatMap(rules.changesOf)
      .filter((change) => {
        const held = theirs.get(change.key);
        return JSON.stringify(rules.apply(held, change)) !== JSON.stringify(held);
      });
  }

  return {
    name: rules.name,
    all: onDemand(all),
    loaded: onDemand(loaded),
    recounted,
    load,
    owns,
    receive,
    missingFrom,
    serverEntry: copy.get,

    /** Shows that these changes have joined or left the outbox. */
    refresh: (changes: Change[]) => publish(changes.filter(owns).map(({ key }) => key)),

    /** For a guest, who has no other phone to agree with: the change simply replaces the entry. */
    keep: (change: Change) => receive(owns(change) ? [rules.apply(undefined, change)] : []),
  };
}
