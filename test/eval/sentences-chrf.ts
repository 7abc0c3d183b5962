const CHAR_ORDER = 6;
const BETA = 2;

function countNgrams(text, order) {
  const chars = [...text.replace(/\s+/g, '')];
  const counts = new Map();
  for (let at = 0; at + order <= chars.length; at += 1) {
    const ngram = chars.slice(at, at + order).join('');
    counts.set(ngram, (counts.get(ngram) ?? 0) + 1);
  }
  return counts;
}

const sum = (numbers) => [...numbers].reduce((total, number) => total + number, 0);

function tally(pairs, order) {
  const totals = { output: 0, reference: 0, shared: 0 };
  for (const pair of pairs) {
    const output = countNgrams(pair.output, order);
    const reference = countNgrams(pair.reference, order);
    if (reference.size === 0) continue;
    totals.output += sum(output.values());
    totals.reference += sum(reference.values());
    totals.shared += sum(
      [...output].map(([ngram, count]) => Math.min(count, reference.get(ngram) ?? 0)),
    );
  }
  return totals;
}

/** Corpus chrF of `{ output, reference }` pairs, as sacreBLEU's defaults define it. */
export function chrF(pairs) {
  const orders = Array.from({ length: CHAR_ORDER }, (_, index) => tally(pairs, index + 1)).filter(
    ({ output }) => output > 0,
  );
  const precision = sum(orders.map(({ shared, output }) => shared / output)) / orders.length;
  const recall = sum(orders.map(({ shared, reference }) => shared / reference)) / orders.length;
  return (100 * (1 + BETA ** 2) * precision * recall) / (BETA ** 2 * precision + recall) || 0;
}
