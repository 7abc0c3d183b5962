import { loadSpanish } from '@glosa/server/spanish/load';
import { expect, test } from 'vitest';

import { sharedPath } from '../../../../dev/server/local-defaults';
import { contentContext } from '../../../../test/support/books';
import { seededRandom } from '../../../../test/support/simulated-readers';
import { simulateEstimates, takeCheck } from '../../../../test/support/vocabulary-simulation';
import { isTrustworthy, tallyCheck } from '../check';
import { CHECK_WORDS } from '../check-words';

test.for([
  ['our own dictionary', ''],
  ['Wiktionary too', sharedPath('content')],
])(
  'with %s, the server gives each word its band and knows no invented one',
  async ([, mirror], { skip }) => {
    skip(mirror === undefined, 'The reference dictionary is not in ../shared.');
    const spanish = await loadSpanish(contentContext({ CONTENT_MIRROR: mirror }));
    const onServer = CHECK_WORDS.map(({ text }) => {
      const readings = spanish.readings(text);
      return {
        text,
        band: (readings.find(({ lemma }) => lemma === text) ?? readings[0])?.band ?? null,
      };
    });
    expect(CHECK_WORDS).toEqual(onServer);
  },
);

test('the check asks no word twice, and moves to where the reader’s words run out', () => {
  const bandOf = new Map(CHECK_WORDS.map(({ text, band }) => [text, band ?? Infinity]));
  for (const last of [0, 2, 8, 11]) {
    const answers = takeCheck((text) => bandOf.get(text) <= last, seededRandom(7));
    const nearEdge = answers.filter(({ band }) => band !== null && Math.abs(band - last) <= 3);
    expect(new Set(answers.map(({ text }) => text)).size).toBe(96);
    expect(nearEdge.length).toBeGreaterThan(50);
    expect(isTrustworthy(tallyCheck(answers))).toBe(true);
  }
});

test('claiming every word is not believed', () => {
  expect(isTrustworthy(tallyCheck(takeCheck(() => true, seededRandom(7))))).toBe(false);
});

test('for simulated readers, the estimate is mostly within 3 points of true coverage', async () => {
  const books = ['el-gato-con-botas', 'el-dean-y-el-mago', 'lazaro', 'el-clavo', 'a-la-deriva'];
  // One reader's errors are correlated across books, so a smaller sample is too noisy.
  const errorsWith = await simulateEstimates({ readers: 200, books, seed: 31_415 });
  for (const evidence of ['check', 'reading', 'both']) {
    expect(errorsWith(evidence).meanError, evidence).toBeLessThan(1.75);
    expect(errorsWith(evidence).within3, evidence).toBeGreaterThan(85);
  }
}, 180_000);
