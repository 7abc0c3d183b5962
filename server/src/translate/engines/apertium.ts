import { markUp } from './apertium-markup';
import { createApertiumProcess } from './apertium-process';
import type { Engine, EngineContext } from './engine';

/** The rule-based translator that Debian packages as apertium-eng-spa. */
export function createApertium(context: EngineContext): Engine {
  const apertium = createApertiumProcess();
  return {
    remedy: 'Install apertium-eng-spa to use it.',

    async translate(text) {
      const { marked, toEnglish } = markUp(await context.spanish, text);
      return toEnglish(await apertium.exchange(marked));
    },

    stop: async () => apertium.stop(),
  };
}
