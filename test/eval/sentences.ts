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

/** Prints the chrF of each set. The rules were developed on its first half only. */
export async function evaluateSentences(evalDir) {
  const { engine, spanish } = await openStandaloneTranslator();
  const table = {};
  for (const [name, file] of Object.entries(SETS)) {
    const lines = (await readFile(path.join(evalDir, file), 'utf8')).trim().split('\n');
    const heldOutLines = lines.splice(lines.length / 2);
    table[name] = {
      'development half': await score(engine, spanish, lines),
      'held-out half': await score(engine, spanish, heldOutLines),
      'held-out, not modernised': await score(engine, AS_WRITTEN, heldOutLines),
    };
  }
  console.log("Sentences: chrF of Glosa's rule-based engine");
  console.table(table);
}
