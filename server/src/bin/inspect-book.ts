import { readFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';

import { inspectEpub } from '../books/epub/inspect';
import { runMain } from '../lifecycle';
import { createLogger } from '../logger';
import { contentSettingsSchema, parseSettings } from '../settings';
import { loadSpanish } from '../spanish/load';
import { StartupError } from '../startup-error';

runMain(async () => {
  const [file] = process.argv.slice(2);
  if (!file) throw new StartupError('Name a book: npm run -s inspect-book -- FILE.epub');
  // npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '', file)).catch((error: Error) => {
    throw new StartupError(`${file} cannot be read: ${error.message}`);
  });

  const settings = parseSettings(contentSettingsSchema);
  const logger = createLogger(settings);
  const spanish = await loadSpanish({ settings, logger });
  const { reason, ...inspection } = await inspectEpub(basename(file), bytes, spanish);
  if (reason) logger.info({ reason }, 'This file would not become a book');
  console.log(JSON.stringify(inspection));
});
