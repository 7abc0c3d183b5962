import { createLogger } from '../logger';
import { contentSettingsSchema, parseSettings } from '../settings';
import { loadSpanish } from '../spanish/load';
import { createSentenceEngine } from './engine/create-engine';

/** The server's own engine and language rules, for commands that have no database. */
export async function openStandaloneTranslator() {
  const settings = parseSettings(contentSettingsSchema);
  const spanish = loadSpanish({ settings, logger: createLogger(settings) });
  return { engine: createSentenceEngine({ spanish }), spanish: await spanish };
}
