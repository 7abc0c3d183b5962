import path from 'node:path';

import { loadSpanish } from '@glosa/server/spanish/load';

import { offlineContent } from '../support/spanish';
import { countForms, isLowerCaseWord, readCatalogText } from './words-catalog';
import { scoreLemmas } from './words-lemmas';
import { scoreHardTaps } from './words-taps';

function formatScore(right, total) {
  return { right, total, percent: Number(((100 * right) / total).toFixed(2)) };
}

const summarizeResults = (results) => formatScore(results.filter(Boolean).length, results.length);

/** A lower-case word has a gloss in every context or in none, so each form is analysed once. */
function scoreCoverage(spanish, formCounts) {
  let [covered, total] = [0, 0];
  for (const [form, count] of formCounts) {
    if (!isLowerCaseWord(form)) continue;
    total += count;
    if (spanish.analyze(form)[0].tokens[0].sense !== null) covered += count;
  }
  return formatScore(covered, total);
}

export async function evaluateWords(evalDir) {
  const context = offlineContent(process.env.CONTENT_MIRROR);
  const spanish = await loadSpanish(context);
  if (!spanish.hasReference) return console.log('Words: skipped, as CONTENT_MIRROR is incomplete.');
  const catalog = await readCatalogText(context);
  const formCounts = countForms([...catalog.values()].flat());

  console.log('Words');
  console.table({
    'taps-hard-dev.tsv': summarizeResults(
      await scoreHardTaps(spanish, path.join(evalDir, 'taps-hard-dev.tsv')),
    ),
    'AnCora dev lemmas': summarizeResults(
      await scoreLemmas(spanish, path.join(evalDir, 'es_ancora-ud-dev.conllu')),
    ),
    Coverage: scoreCoverage(spanish, formCounts),
    'Coverage without Wiktionary': scoreCoverage(await loadSpanish(offlineContent()), formCounts),
  });
}
