import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { readWorks } from '../catalog/works';
import { runMain } from '../lifecycle';
import { createLogger } from '../logger';
import { contentSettingsSchema, parseSettings } from '../settings';
import { DICTIONARY_FOLDER } from '../spanish/dictionary/learner-dictionary';
import { loadSpanish } from '../spanish/load';
import { detectVariety } from '../spanish/text/variety';
import { StartupError } from '../startup-error';

const HEADER = '# Counted in the catalog by `npm run count-lemmas`.';

runMain(async () => {
  const settings = parseSettings(contentSettingsSchema);
  const context = { settings, logger: createLogger(settings) };
  const spanish = await loadSpanish(context);
  const counts = new Map<string, number>();

  for (const work of await readWorks()) {
    const source = await work.readSource(context);
    if (!source || !spanish.hasReference) {
      throw new StartupError('Counting needs every book and the reference dictionary.');
    }
    const paragraphs = source.chapters.flatMap(({ blocks }) => blocks.map(({ text }) => text));
    const variety = detectVariety(paragraphs);
    for (const paragraph of paragraphs) {
      const analyses = spanish
        .analyze(paragraph, variety)
        .flatMap(({ tokens, expressions }) => [...tokens, ...expressions]);
      for (const { lemma, pos, sense, band } of analyses) {
        if (sense === null || band === null) continue;
        const key = `${lemma}\t${pos}`;
        counts.set(key, (counts.get(key) ?? 0) + 1);
      }
    }
  }

  const rows = [...counts]
    .filter(([, count]) => count > 1)
    .sort(([a, countA], [b, countB]) => countB - countA || a.localeCompare(b, 'es'))
    .map((row) => row.join('\t'));
  await writeFile(path.join(DICTIONARY_FOLDER, 'frequency.tsv'), [HEADER, ...rows, ''].join('\n'));
});
