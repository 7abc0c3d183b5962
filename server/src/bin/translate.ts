import { createInterface } from 'node:readline';

import { runMain } from '../lifecycle';
import { StartupError } from '../startup-error';
import { translatePassage } from '../translate/passage';
import { openStandaloneTranslator } from '../translate/standalone';

runMain(async () => {
  const { engine, spanish } = await openStandaloneTranslator();
  if (engine.ready() === null) {
    throw new StartupError(
      'No sentence engine is ready. docs/translation.md shows how to add one.',
    );
  }
  for await (const text of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    console.log(await translatePassage(engine, spanish, { text }));
  }
  await engine.stop();
});
