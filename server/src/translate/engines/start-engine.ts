import { MINUTE_MS } from '@glosa/core/time';

import type { SentenceEngine } from '../../services';
import { createApertium } from './apertium';
import type { Engine, EngineContext } from './engine';

export const RETRY_MS = 10 * MINUTE_MS;

const ENGINES = { apertium: createApertium };
const TRIAL_SENTENCE = 'La casa es grande.';

type Candidate = { name: string; engine: Engine; isReady: boolean; retry?: NodeJS.Timeout };

/**
 * Loads the configured engines in the background. The first in order that is ready answers, and
 * `tried` resolves once each has loaded or failed.
 */
export function startSentenceEngine(
  context: EngineContext,
): SentenceEngine & { tried: Promise<unknown> } {
  const { settings, logger } = context;
  const candidates = settings.SENTENCE_ENGINES.filter((name) => name !== 'none').map(
    (name): Candidate => ({ name, engine: ENGINES[name](context), isReady: false }),
  );
  const best = () => candidates.find(({ isReady }) => isReady);
  let stopped = false;

  async function load(candidate: Candidate): Promise<void> {
    const { name, engine } = candidate;
    try {
      await engine.translate(TRIAL_SENTENCE);
      candidate.isReady = true;
      logger.info(`The ${name} sentence engine is ready`);
    } catch (error) {
      await engine.stop();
      if (stopped) return;
      const cause = error instanceof Error ? error.message : String(error);
      logger[candidate.retry ? 'debug' : 'warn'](
        `The ${name} sentence engine did not load (${cause}). ${engine.remedy} It is tried again every ${RETRY_MS / MINUTE_MS} minutes.`,
      );
      candidate.retry = setTimeout(() => void load(candidate), RETRY_MS).unref();
    }
  }

  return {
    tried: Promise.all(candidates.map(load)),
    ready: () => best()?.name ?? null,
    translate: (spanish) =>
      best()?.engine.translate(spanish) ??
      Promise.reject(new Error('No sentence engine is ready.')),

    async stop() {
      stopped = true;
      for (const candidate of candidates.splice(0)) {
        clearTimeout(candidate.retry);
        await candidate.engine.stop();
      }
    },
  };
}
