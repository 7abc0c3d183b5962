import { readWorks } from '@glosa/server/catalog/works';

import { seededRandom } from '../support/simulated-readers';

const EXCLUDED_FORM_COUNT = 300;
/** Independent of the analyser's tokens, so that a sample outlives changes to them. */
const WORD = /[A-Za-zÀ-ÖØ-öø-ÿ]+(?:['’][A-Za-zÀ-ÖØ-öø-ÿ]+)*/g;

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

/** Finds the `occurrence`th use of `surface`, counted from 1. */
export function findOccurrence(paragraphs, surface, occurrence) {
  let count = 0;
  for (const paragraph of paragraphs.filter((text) => text.includes(surface))) {
    for (const { 0: word, index: start } of paragraph.matchAll(WORD)) {
      if (word === surface) count += 1;
      if (count === occurrence) return { paragraph, start };
    }
  }
  throw new Error(`The text has no occurrence ${occurrence} of "${surface}"`);
}

export function countForms(paragraphs) {
  const counts = new Map();
  for (const paragraph of paragraphs) {
    for (const form of paragraph.match(WORD) ?? []) counts.set(form, (counts.get(form) ?? 0) + 1);
  }
  return counts;
}

function findCommonestForms(rows) {
  const totals = new Map();
  for (const { surface, count } of rows) {
    const form = surface.toLowerCase();
    totals.set(form, (totals.get(form) ?? 0) + count);
  }
  const ranked = [...totals].sort(([, a], [, b]) => b - a);
  return new Set(ranked.slice(0, EXCLUDED_FORM_COUNT).map(([form]) => form));
}

/** Draws lower-case running words outside the commonest forms, uniformly. */
export function drawSample(catalog, seed, size) {
  const rows = [...catalog.keys()].sort().flatMap((bookId) => {
    const counts = countForms(catalog.get(bookId));
    return [...counts].map(([surface, count]) => ({ bookId, surface, count }));
  });
  const excluded = findCommonestForms(rows);
  const population = rows
    .filter(({ surface }) => isLowerCaseWord(surface) && !excluded.has(surface))
    .flatMap((row) => Array(row.count).fill(row));
  const random = seededRandom(seed);
  return Array.from({ length: size }, () => {
    const { bookId, surface, count } = population[Math.floor(random() * population.length)];
    return { bookId, surface, occurrence: 1 + Math.floor(random() * count) };
  });
}
