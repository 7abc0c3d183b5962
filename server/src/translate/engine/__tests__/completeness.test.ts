import { readdir, readFile } from 'node:fs/promises';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createSentenceEngine } from '../create-engine';
import { spanish, translate } from './translate';

const STORY_DIRECTORY = new URL('../../../../data/stories/', import.meta.url);
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const CONTENT_WORDS = [
  ['compró', /bought|buy/i],
  ['bailar', /danc/i],
  ['cantaran', /s[aiu]ng/i],
  ['escrito', /writ/i],
  ['caballo', /horse/i],
  ['reina', /queen|reign/i],
  ['verdes', /green/i],
  ['Ana', /Ana/],
  ['42', /42/],
];
const FUNCTION_WORDS = `
  el la los un su lo le se me que quien qué dónde de a al en por para sin y ni pero si como no nada más
  tan muy todo yo él usted es ha hay hace va gusta dijo , ; ¿ ? ¡ ! — « » ( )`
  .trim()
  .split(/\s+/);

test('keeps every content word of any word sequence', async () => {
  const word = fc.oneof(
    fc.constantFrom(...CONTENT_WORDS),
    fc.constantFrom(...FUNCTION_WORDS).map((text) => [text]),
  );
  const property = fc.asyncProperty(
    fc.array(word, { maxLength: 14, size: 'max' }),
    async (words) => {
      const english = await translate(words.map(([text]) => text).join(' '));
      expect(words.filter(([, expected]) => expected && !expected.test(english))).toEqual([]);
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('returns a string for any Unicode text and context', async () => {
  const text = fc.string({ unit: 'grapheme' });
  const property = fc.asyncProperty(text, text, async (sentence, before) => {
    expect(await translate(sentence, before)).toBeTypeOf('string');
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

async function readStorySentences() {
  const fileNames = await readdir(STORY_DIRECTORY);
  const stories = await Promise.all(
    fileNames.map((name) => readFile(new URL(name, STORY_DIRECTORY), 'utf8')),
  );
  const paragraphs = stories.flatMap((story) => story.replace(/^---[^]*?\n---/, '').split('\n'));
  return paragraphs.flatMap((paragraph) => spanish.analyze(paragraph));
}

test('keeps every name in the starter stories', async () => {
  expect.hasAssertions();
  for (const { text, tokens } of await readStorySentences()) {
    for (const name of tokens.filter(({ pos, sense }) => pos === 'name' && sense === null)) {
      expect(await translate(text)).toContain(name.surface);
    }
  }
});

test('keeps every negation in the starter stories', async () => {
  expect.hasAssertions();
  for (const { text, tokens, expressions } of await readStorySentences()) {
    const isIdiom = expressions.some(({ lemma }) => /\bno\b/.test(lemma));
    if (isIdiom || !tokens.some(({ lemma }) => lemma === 'no')) continue;
    expect(await translate(text)).toMatch(
      /\b(no|not|cannot|nothing|none|never|only|hardly|neither|since)\b|n't/i,
    );
  }
});

test.each(['', '* * *', '$5 [1/2] <3> @4 {8} %'])('returns %j unchanged', async (text) => {
  expect(await translate(text)).toBe(text);
});

test('leaves an unknown word as written', async () => {
  expect(await translate('Compré un zxqwerty.')).toBe('I bought a zxqwerty.');
});

test('is not ready until the dictionaries have loaded', async () => {
  let finishLoading;
  const engine = createSentenceEngine({
    spanish: new Promise((resolve) => (finishLoading = resolve)),
  });
  expect(engine.ready()).toBeNull();
  finishLoading(spanish);
  await expect.poll(engine.ready).toBeTypeOf('string');
});
