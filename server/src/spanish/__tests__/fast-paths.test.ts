import { normalizeWord } from '@glosa/core/text';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { offlineContent } from '../../../../test/support/spanish';
import { readStories } from '../../catalog/stories';
import { cueStrength, findCuedSense } from '../context/cues';
import { loadSpanish } from '../load';
import { equalsWithoutAccents, stripAccents } from '../text/accents';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };

const spanish = await loadSpanish(offlineContent());
const stories = await Promise.all((await readStories()).map((story) => story.readSource()));
const paragraphs = stories
  .flatMap(({ chapters }) => chapters)
  .flatMap(({ blocks }) => blocks.map(({ text }) => text));

const arbitraryText = (characters, maxLength) =>
  fc.string({ unit: fc.constantFrom(...characters), maxLength });

it('normalizes a word alike on the fast path and the general path', () => {
  fc.assert(
    fc.property(arbitraryText("aZñÑÉüçİ '\u00ad\u0301", 4), (surface) => {
      // The added punctuation forces the general path, which removes it.
      expect(normalizeWord(surface)).toBe(normalizeWord(`${surface}.`));
    }),
    PROPERTY_OPTIONS,
  );
});

it('compares words as stripAccents would', () => {
  fc.assert(
    fc.property(arbitraryText('aáuünñ', 2), arbitraryText('aunñ', 2), (word, plain) => {
      expect(equalsWithoutAccents(word, plain)).toBe(stripAccents(word) === plain);
    }),
    PROPERTY_OPTIONS,
  );
});

it('analyses paragraphs that were parsed together as it does each alone', () => {
  const parsed = spanish.parseParagraphs(paragraphs);

  const analyses = paragraphs.map((text, index) => spanish.analyze(text, undefined, parsed[index]));

  expect(analyses).toEqual(paragraphs.map((text) => spanish.analyze(text)));
});

it('finds the same sense by groups as by testing every sense', () => {
  const sites = paragraphs.flatMap((text) => {
    const { words } = spanish.tag(text);
    return words.map(({ chosen }, index) => ({
      words,
      first: index,
      last: index,
      reading: chosen,
    }));
  });
  const expectedSenses = sites.map((site) => {
    const { senses } = site.reading.entry;
    const strengths = senses.map((sense) => cueStrength(sense, site));
    const maxStrength = Math.max(...strengths);
    return maxStrength > 0 ? senses[strengths.indexOf(maxStrength)] : undefined;
  });

  expect(sites.map((site) => findCuedSense(site)?.sense)).toEqual(expectedSenses);
});
