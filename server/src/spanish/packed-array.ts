/**
 * `items.map(transform)`, for arrays that the tagger reads. `map` starts to return holey arrays
 * once V8 optimizes its caller, and every function that reads them is then compiled again.
 */
export function mapPacked<Item, Result>(
  items: readonly Item[],
  transform: (item: Item, index: number) => Result,
): Result[] {
  const results: Result[] = [];
  for (const item of items) results.push(transform(item, results.length));
  // Drops the spare capacity, since many of these arrays are cached.
  return results.slice();
}
