import { collapseSpaces, normalizeWord } from '@glosa/core/text';

import type { Spanish } from '../../spanish/types';
import { createApertiumProcess } from './apertium-process';
import type { Engine, EngineContext } from './engine';

const RESERVED = /[\\[\]{}^$/@<>*#~]/g;
/** A character that we set aside, an unknown word, or one of Apertium's other marks. */
const MARKED = /\[\\(.)\]|[*@]([\p{L}\p{N}]+)|[*@#~]/gu;

/** Our own dictionary's English for a word of the sentence. A name stays as it is. */
function fillIn(spanish: Spanish, sentence: string, word: string): string {
  const tokens = spanish.analyze(sentence).flatMap((analyzed) => analyzed.tokens);
  const token = tokens.find(({ surface }) => surface === word);
  const english = spanish
    .readings(normalizeWord(word))
    .find(
      ({ lemma, pos, form }) => lemma === token?.lemma && pos === token.pos && form === token.form,
    )
    ?.senses.find(({ id }) => id === token?.sense)
    ?.gloss.replace(/, .*/, '');
  if (!english) return word;
  return /^\p{Lu}/u.test(word) ? english.replace(/^./, (first) => first.toUpperCase()) : english;
}

/** The rule-based translator that Debian packages as apertium-eng-spa. */
export function createApertium(context: EngineContext): Engine {
  const apertium = createApertiumProcess();
  return {
    remedy: 'Install apertium-eng-spa to use it.',

    async translate(text) {
      const marked = await apertium.exchange(text.replace(RESERVED, '[\\$&]'));
      const spanish = await context.spanish;
      const english = marked.replace(MARKED, (_match, literal?: string, unknown?: string) =>
        unknown ? fillIn(spanish, text, unknown) : (literal ?? ''),
      );
      return collapseSpaces(english).replace(/ ([,.;:!?…»)])/g, '$1');
    },

    stop: async () => apertium.stop(),
  };
}
