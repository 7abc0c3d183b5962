const NOTHING: readonly never[] = [];

/** A map from a word to everything filed under it. */
export class Multimap<T> {
  private readonly lists = new Map<string, T[]>();

  add(key: string, value: T): void {
    const list = this.lists.get(key);
    if (list) list.push(value);
    else this.lists.set(key, [value]);
  }

  keys(): Iterable<string> {
    return this.lists.keys();
  }

  get(key: string): readonly T[] {
    return this.lists.get(key) ?? NOTHING;
  }
}
