import { existsSync } from 'node:fs';
import path from 'node:path';

import { Piscina } from 'piscina';

import { WITH_TYPESCRIPT } from '../../threads/typescript';
import type { Engine, EngineContext } from './engine';
import type { ModelSource, TranslationTask } from './opus-mt-worker';

function startThread() {
  // The library sets this too, but only in the thread's copy, which ONNX Runtime does not read.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  return new Piscina<TranslationTask, string>({
    filename: new URL('opus-mt-worker.ts', import.meta.url).href,
    execArgv: WITH_TYPESCRIPT,
    minThreads: 1,
    maxThreads: 1,
  });
}

/** Helsinki-NLP's neural model, in a thread of its own. */
export function createOpusMt({ settings, logger }: EngineContext): Engine {
  const { SENTENCE_MODEL: model } = settings;
  const source: ModelSource = {
    // The library would take a relative folder for a name on the hub.
    model: existsSync(model) ? path.resolve(model) : model,
    cacheDir: path.resolve(settings.CONTENT_CACHE, 'models'),
    allowDownloads: settings.CONTENT_DOWNLOADS,
  };
  let thread: ReturnType<typeof startThread> | undefined;

  return {
    remedy:
      'Let the server download SENTENCE_MODEL from huggingface.co, or set that to a folder that holds it.',

    translate(text) {
      thread ??= startThread().on('error', (error) =>
        logger.warn({ err: error }, "The sentence model's thread failed"),
      );
      return thread.run({ source, text });
    },

    async stop() {
      const stopping = thread;
      thread = undefined;
      // A download can be cut short, but ending the thread in mid-sentence can abort the process.
      await (stopping?.completed ? stopping.close() : stopping?.destroy());
    },
  };
}
