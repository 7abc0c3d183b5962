import { createLogger } from '../logger';
import { contentSettingsSchema, parseSettings } from '../settings';
import { loadSpanish } from '../spanish/load';
import { startSentenceEngine } from './engines/start-engine';

/** The server's own engine and language rules, for commands that have no database. */
export async function openStandaloneTranslator() {
  const settings = parseSettings(contentSettingsSchema);
  const context = { settings, logger: createLogger(settings) };
  const spanish = loadSpanish(context);
  const engine = startSentenceEngine({ ...context, spanish });
  await engine.tried;
  return { engine, spanish: await spanish };
}
