import { readWorks } from '@glosa/server/catalog/works';
import { splitWords } from '@glosa/server/spanish/text/tokens';

import { seededRandom } from '../support/simulated-readers';

const EXCLUDED_FORM_COUNT = 300;

export const isLowerCaseWord = (surface) => /^\p{Ll}/u.test(surface);

/** Maps each catalog book's id to its paragraphs. */
export async function readCatalogText(context) {
  const catalog = new Map();
  for (const work of await readWorks()) {
    const { chapters } = await work.readSource(context);
    const paragraphs = chapters.flatMap(({ blocks }) => blocks.map(({ text }) => text));
    catalog.set(work.entry.id, paragraphs);
  }
  return catalog;
}

/** Yields a book's words. `occurrence` counts the word's exact form from 1, and identifies it. */
export function* iterateWords(catalog, bookId) {
  const counts = new Map();
  for (const paragraph of catalog.get(bookId)) {
    for (const { surface, start } of splitWords(paragraph)) {
      const occurrence = (counts.get(surface) ?? 0) + 1;
      counts.set(surface, occurrence);
      yield { bookId, surface, occurrence, paragraph, start };
    }
  }
}

function findCommonestForms(words) {
  const counts = new Map();
  for (const { surface } of words) {
    const form = surface.toLowerCase();
    counts.set(form, (counts.get(form) ?? 0) + 1);
  }
  const ranked = [...counts].sort(([, a], [, b]) => b - a);
  return new Set(ranked.slice(0, EXCLUDED_FORM_COUNT).map(([form]) => form));
}

/** Draws lower-case running words outside the commonest forms, uniformly and without replacement. */
export function drawSample(catalog, seed, size) {
  const words = [...catalog.keys()].sort().flatMap((bookId) => [...iterateWords(catalog, bookId)]);
  const excluded = findCommonestForms(words);
  const population = words.filter(
    ({ surface }) => isLowerCaseWord(surface) && !excluded.has(surface),
  );
  const random = seededRandom(seed);
  const sample = new Set();
  while (sample.size < size) sample.add(population[Math.floor(random() * population.length)]);
  return [...sample];
}
