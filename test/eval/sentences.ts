import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { translatePassage } from '@glosa/server/translate/passage';
import { openStandaloneTranslator } from '@glosa/server/translate/standalone';

import { chrF } from './sentences-chrf';

const SETS = {
  FLORES: 'flores-dev.tsv',
  NTREX: 'ntrex-dev.tsv',
  Tatoeba: 'tatoeba-dev.tsv',
  'Pepita Jiménez': 'pepita-jimenez-dev.tsv',
  'Don Quijote': 'quijote-dev.tsv',
};
const AS_WRITTEN = { modernize: (sentence) => sentence };

async function score(engine, spanish, lines) {
  const pairs = [];
  for (const line of lines) {
    const [text, reference] = line.split('\t');
    pairs.push({ output: await translatePassage(engine, spanish, { text }), reference });
  }
  return Number(chrF(pairs).toFixed(1));
}

/** Prints the chrF of the engine that the server would use, with and without modernising. */
export async function evaluateSentences(evalDir) {
  const { engine, spanish } = await openStandaloneTranslator();
  if (engine.ready() === null) return console.log('Sentences: skipped, as no engine is ready.');

  const table = {};
  for (const [name, file] of Object.entries(SETS)) {
    const lines = (await readFile(path.join(evalDir, file), 'utf8')).trim().split('\n');
    table[name] = {
      sentences: lines.length,
      chrF: await score(engine, spanish, lines),
      'without modernising': await score(engine, AS_WRITTEN, lines),
    };
  }
  console.log(`Sentences, translated by ${engine.ready()}`);
  console.table(table);
  await engine.stop();
}
