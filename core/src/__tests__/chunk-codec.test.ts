import fc from 'fast-check';
import { expect, test } from 'vitest';

import { BLOCK_KINDS } from '../book';
import { packChunk, unpackChunk } from '../chunk-codec';

const text = fc.oneof(
  fc.constantFrom('vino', 'Vino', 'İ', 'constructor'),
  fc.string({ unit: 'grapheme', minLength: 1 }),
);
const analysis = fc.record({
  lemma: text,
  pos: fc.constantFrom('noun', 'verb'),
  form: fc.constantFrom('', 'pl'),
  sense: fc.constantFrom(null, '1', 'w2'),
  band: fc.constantFrom(null, 0, 7),
});
const words = fc.array(
  fc.record({ gap: fc.constantFrom('', ' ', ', ', ' —¿'), surface: text, analysis }),
);

function makeBlock(kind, place, sentenceWords) {
  const block = { kind, place, text: '', sentences: [] };
  for (const list of sentenceWords) {
    const sentence = {
      id: String(place + block.text.length),
      text: '',
      tokens: [],
      expressions: [],
    };
    for (const word of list) {
      const start = sentence.text.length + word.gap.length;
      sentence.text += word.gap + word.surface;
      sentence.tokens.push({
        ...word.analysis,
        surface: word.surface,
        start,
        end: sentence.text.length,
      });
    }
    if (list.length > 2) sentence.expressions.push({ ...list[0].analysis, tokens: [0, 2] });
    block.text += `${sentence.text} `;
    block.sentences.push(sentence);
  }
  return block;
}

const blocks = fc.array(
  fc
    .tuple(fc.constantFrom(...BLOCK_KINDS), fc.nat(1e6), fc.array(words, { maxLength: 3 }))
    .map((parts) => makeBlock(...parts)),
  { maxLength: 4 },
);

test('any chunk comes back whole through JSON', () => {
  fc.assert(
    fc.property(blocks, (chunk) => {
      expect(unpackChunk(JSON.parse(JSON.stringify(packChunk(chunk))))).toEqual(chunk);
    }),
    { seed: 1605 },
  );
});

test('a damaged chunk, or one of an unknown format, is refused', () => {
  const word = {
    gap: '',
    surface: 'vino',
    analysis: { lemma: 'venir', pos: 'verb', form: '', sense: '1', band: 0 },
  };
  const packed = packChunk([makeBlock('paragraph', 0, [[word]])]);
  expect(() => unpackChunk({ ...packed, patterns: [] })).toThrow('damaged');
  expect(() => unpackChunk({ ...packed, format: 2 })).toThrow('unknown format');
});
