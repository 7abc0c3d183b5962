import path from 'node:path';

import { loadSpanish } from '@glosa/server/spanish/load';

import { offlineContent } from '../support/spanish';
import { countForms, isLowerCaseWord, readCatalogText } from './words-catalog';
import { scoreLemmas } from './words-lemmas';
import { scoreCatalogTaps, scoreHardTaps } from './words-taps';

const HELD_OUT_SAMPLE = new URL('words-held-out.tsv', import.meta.url);
const HELD_OUT_HARD_CASES = new URL('words-held-out-hard.tsv', import.meta.url);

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
  const sample = await scoreCatalogTaps(spanish, catalog, HELD_OUT_SAMPLE);
  const scoreHardFile = async (file) => summarizeResults(await scoreHardTaps(spanish, file));
  const lemmas = await scoreLemmas(spanish, path.join(evalDir, 'es_ancora-ud-dev.conllu'));

  console.log('Words');
  console.table({
    'Held-out catalog words': summarizeResults(sample.map(({ isRight }) => isRight)),
    'The same, first meaning only': summarizeResults(
      sample.map((each) => each.isFirstMeaningRight),
    ),
    'Held-out hard cases': await scoreHardFile(HELD_OUT_HARD_CASES),
    'taps-hard-dev.tsv': await scoreHardFile(path.join(evalDir, 'taps-hard-dev.tsv')),
    'AnCora dev lemmas': summarizeResults(lemmas),
    Coverage: scoreCoverage(spanish, formCounts),
    'Coverage without Wiktionary': scoreCoverage(await loadSpanish(offlineContent()), formCounts),
  });
  for (const { isRight, description } of sample) if (!isRight) console.log(`Miss: ${description}`);
}
