import { availableParallelism } from 'node:os';

import { env, LogLevel, pipeline, type TranslationPipeline } from '@huggingface/transformers';

export type ModelSource = { model: string; cacheDir: string; allowDownloads: boolean };
export type TranslationTask = { source: ModelSource; text: string };

/** More threads gain little on one sentence, and would take the core that answers taps. */
const MAX_THREADS = 2;
const SPARE_TOKENS = 16;

// The library would log a failed run's input, which is a reader's text.
env.logLevel = LogLevel.NONE;

let translator: Promise<TranslationPipeline> | undefined;

function loadModel({ model, cacheDir, allowDownloads }: ModelSource) {
  return pipeline('translation', model, {
    dtype: 'q8',
    device: 'cpu',
    env: { cacheDir, allowRemoteModels: allowDownloads },
    session_options: {
      intraOpNumThreads: Math.min(MAX_THREADS, availableParallelism()),
      // Higher levels have failed on this model's quantised weights.
      graphOptimizationLevel: 'basic',
    },
  });
}

export default async function translate({ source, text }: TranslationTask): Promise<string> {
  translator ??= loadModel(source);
  const [output] = await (
    await translator
  )(text, {
    // The model asks for beam search, but the library follows only the best beam.
    num_beams: 1,
    // Twice what a faithful translation needs, so that a loop ends soon.
    max_new_tokens: Math.ceil(text.length / 2) + SPARE_TOKENS,
  });
  return output?.translation_text ?? '';
}
