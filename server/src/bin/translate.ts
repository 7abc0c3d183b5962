import { createInterface } from 'node:readline';

import { runMain } from '../lifecycle';
import { translatePassage } from '../translate/passage';
import { openStandaloneTranslator } from '../translate/standalone';

runMain(async () => {
  const { engine, spanish } = await openStandaloneTranslator();
  for await (const text of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    console.log(await translatePassage(engine, spanish, { text }));
  }
});
