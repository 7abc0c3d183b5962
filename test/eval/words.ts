import path from 'node:path';

import { loadSpanish } from '@glosa/server/spanish/load';

import { offlineContent } from '../support/spanish';
import { isLowerCaseWord, readCatalogText } from './words-catalog';
import { scoreLemmas } from './words-lemmas';
import { scoreHardTaps } from './words-taps';

/** Whether each lower-case running word of the catalog gets a sense. */
function scoreCoverage(spanish, catalog) {
  return [...catalog.values()].flat().flatMap((paragraph) =>
    spanish
      .analyze(paragraph)
      .flatMap(({ tokens }) => tokens)
      .filter(({ surface }) => isLowerCaseWord(surface))
      .map(({ sense }) => sense !== null),
  );
}

function summarizeResults(results) {
  const right = results.filter(Boolean).length;
  const total = results.length;
  return { right, total, percent: Number(((100 * right) / total).toFixed(2)) };
}

export async function evaluateWords(evalDir) {
  const context = offlineContent(process.env.CONTENT_MIRROR);
  const spanish = await loadSpanish(context);
  if (!spanish.hasReference) return console.log('Words: skipped, as CONTENT_MIRROR is incomplete.');
  const catalog = await readCatalogText(context);

  const results = {
    'taps-hard-dev.tsv': await scoreHardTaps(spanish, path.join(evalDir, 'taps-hard-dev.tsv')),
    'AnCora dev lemmas': await scoreLemmas(spanish, path.join(evalDir, 'es_ancora-ud-dev.conllu')),
    Coverage: scoreCoverage(spanish, catalog),
    'Coverage without Wiktionary': scoreCoverage(await loadSpanish(offlineContent()), catalog),
  };
  console.log('Words');
  console.table(
    Object.fromEntries(
      Object.entries(results).map(([name, each]) => [name, summarizeResults(each)]),
    ),
  );
}
