import { createInterface } from 'node:readline';

import { reportMissingContent } from '../content/missing';
import { runMain } from '../lifecycle';
import { createLogger } from '../logger';
import { contentSettingsSchema, parseSettings } from '../settings';
import { bubbleText } from '../spanish/bubble-text';
import { loadSpanish } from '../spanish/load';

runMain(async () => {
  const settings = parseSettings(contentSettingsSchema);
  const logger = createLogger(settings);
  const spanish = await loadSpanish({ settings, logger });
  reportMissingContent(logger, { reference: !spanish.hasReference });

  for await (const paragraph of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const sentences = spanish.analyze(paragraph).map((sentence) => ({
      text: sentence.text,
      tokens: sentence.tokens.map(({ surface, start, end, lemma, pos }, index) => ({
        surface,
        start,
        end,
        lemma,
        pos,
        gloss: bubbleText(spanish, sentence, index),
      })),
    }));
    console.log(JSON.stringify({ sentences }));
  }
});
