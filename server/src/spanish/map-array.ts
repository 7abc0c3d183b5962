/**
 * `items.map(transform)`, for arrays that the tagger reads. `map` returns another kind of array
 * once V8 optimizes its caller, and every function that reads the result is then compiled again.
 */
export function mapArray<Item, Result>(
  items: readonly Item[],
  transform: (item: Item, index: number) => Result,
): Result[] {
  const results = new Array<Result>(items.length);
  items.forEach((item, index) => {
    results[index] = transform(item, index);
  });
  return results;
}
