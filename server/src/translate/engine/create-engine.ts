import type { SentenceEngine } from '../../services';
import type { Spanish } from '../../spanish/types';
import { loadTransferLexicon } from './lexicon';
import { translateSentence, type EngineResources } from './translate-sentence';

/** Raise this with any change to the code that alters a translation. It is part of the cache key. */
const RULES_VERSION = 1;

/** The engine is ready once the dictionaries have loaded. */
export function createSentenceEngine(context: { spanish: Promise<Spanish> }): SentenceEngine {
  let version: string | null = null;

  async function loadResources(): Promise<EngineResources> {
    const spanish = await context.spanish;
    const lexicon = await loadTransferLexicon(spanish);
    version = `${RULES_VERSION}-${lexicon.hash}`;
    return { spanish, lexicon };
  }

  const resources = loadResources();
  return {
    ready: () => version,
    translate: async (text, before) => translateSentence(await resources, text, before),
  };
}
