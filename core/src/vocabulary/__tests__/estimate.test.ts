import { describe, expect, test } from 'vitest';

import { DAY_MS } from '../../time';
import { byBand } from '../bands';
import { estimateVocabulary } from '../estimate';
import { tallyPage } from '../evidence';
import { getCoverage, getFit, chooseNextBook, sortByFit } from '../fit';

const NOVEL = { bandCounts: [620, 100, 60, 40, 30, 30, 25, 20, 20, 20, 20, 15] };

/** Knows every word up to a band, and none after it. */
const checkUpTo = (last, at = 0) => ({
  asked: byBand(() => 8),
  claimed: byBand((band) => (band <= last ? 8 : 0)),
  ...{ inventedAsked: 16, inventedClaimed: 0, at },
});

/** 1,000 words, with a tap on half of those from a band on. */
function readingTappedFrom(first, at = 1) {
  const lookedUp = NOVEL.bandCounts.map((count, band) => (band >= first ? count / 2 : 0));
  return {
    words: 1000,
    taps: lookedUp.reduce((a, b) => a + b),
    met: NOVEL.bandCounts,
    lookedUp,
    at,
  };
}

const estimate = (history) =>
  estimateVocabulary({ checks: [], readings: [], knownWords: [], ...history });
const estimateCoverage = (history) => getCoverage(estimate(history).known, NOVEL);
const times = (count, make) => Array.from({ length: count }, make);

describe('the estimate', () => {
  const checks = [checkUpTo(4)];

  test('says nothing until there is a check, or enough reading with taps', () => {
    expect(getFit(estimate({}), NOVEL)).toBeNull();
    expect(getFit(estimate({ readings: times(2, () => readingTappedFrom(5)) }), NOVEL)).toBeNull();
    expect(getFit(estimate({ readings: times(9, () => readingTappedFrom(99)) }), NOVEL)).toBeNull();
    expect(
      getFit(estimate({ readings: times(3, () => readingTappedFrom(5)) }), NOVEL),
    ).not.toBeNull();
    expect(getFit(estimate({ checks }), NOVEL)).not.toBeNull();
  });

  test('gives no figure for a book without words, and never says 100%', () => {
    expect(getFit(estimate({ checks }), { bandCounts: [] })).toBeNull();
    expect(getFit(estimate({ checks }), { bandCounts: [50] })).toEqual({
      percent: 99,
      verdict: 'easy',
    });
  });

  test('falls with taps, and rises with pages read without one', () => {
    expect(estimateCoverage({ checks, readings: [readingTappedFrom(2)] })).toBeLessThan(
      estimateCoverage({ checks }) - 3,
    );
    expect(estimateCoverage({ checks, readings: [readingTappedFrom(99)] })).toBeGreaterThan(
      estimateCoverage({ checks }),
    );
  });

  test('rises with words learned after the check, and not with those that it covered', () => {
    const learnedAt = (at) => times(300, () => ({ band: 6, at }));
    expect(estimateCoverage({ checks, knownWords: learnedAt(5) })).toBeCloseTo(
      estimateCoverage({ checks }) + 0.75,
    );
    expect(estimateCoverage({ checks, knownWords: learnedAt(-5) })).toBe(
      estimateCoverage({ checks }),
    );
  });

  test('discounts the claims of someone who also claims invented words', () => {
    const honest = { ...checkUpTo(3), claimed: byBand((band) => (band <= 3 ? 8 : 3)) };
    const boastful = { ...honest, inventedClaimed: 6 };
    expect(estimateCoverage({ checks: [boastful] })).toBeLessThan(
      estimateCoverage({ checks: [honest] }) - 2,
    );
  });

  test('follows a new check rather than the last one or last year’s reading', () => {
    const fresh = checkUpTo(8, 365 * DAY_MS);
    const history = {
      checks: [fresh, checkUpTo(2)],
      readings: times(10, () => readingTappedFrom(3)),
    };
    expect(
      Math.abs(estimateCoverage(history) - estimateCoverage({ checks: [fresh] })),
    ).toBeLessThan(2);
  });
});

test('a page counts each lemma once, and passes over names and words just looked up', () => {
  const word = (lemma, band, tapped = false) => ({ lemma, band, tapped });
  const page = [
    word('el', 0),
    word('el', 0),
    word('Ana', null),
    word('olla', 2, true),
    word('olla', 2),
    word('jarra', 1),
  ];
  const { words, taps, met, lookedUp } = tallyPage(page, new Set(['olla', 'jarra']));
  expect([words, taps, met.slice(0, 3), lookedUp.slice(0, 3)]).toEqual([
    6,
    1,
    [1, 0, 1],
    [0, 0, 1],
  ]);
});

describe('choosing books', () => {
  const reader = { known: [1, 0], grounded: true };
  const book = (known, words = 100) => ({ bandCounts: [known * words, (100 - known) * words] });

  test('the best fit has a few new words, and too easy comes before too hard', () => {
    const order = sortByFit([book(80), book(100), book(93), book(96)], reader);
    expect(order).toEqual([book(96), book(100), book(93), book(80)]);
  });

  test('a C1 book keeps its coverage but gets a harder verdict', () => {
    expect(getFit(reader, { ...book(94), level: 'B2' })).toEqual({ percent: 94, verdict: 'good' });
    expect(getFit(reader, { ...book(94), level: 'C1' })).toEqual({
      percent: 94,
      verdict: 'stretch',
    });
  });

  test('a C1 book is sorted after a B1 book of slightly lower coverage', () => {
    const books = [
      { ...book(95), level: 'C1' },
      { ...book(94), level: 'B1' },
    ];
    expect(sortByFit(books, reader).map(({ level }) => level)).toEqual(['B1', 'C1']);
  });

  test('a first story is not followed by a long novel', () => {
    expect(chooseNextBook([book(96, 20_000), book(95, 300)], book(96), reader)).toEqual(
      book(95, 300),
    );
  });

  test('the next book keeps the level when an easier one fits only slightly better', () => {
    const unread = [
      { ...book(96), level: 'A2' },
      { ...book(94), level: 'B1' },
    ];
    expect(chooseNextBook(unread, { ...book(93), level: 'B1' }, reader).level).toBe('B1');
  });

  test('without an estimate, the next book is about as hard as the last', () => {
    expect(chooseNextBook([book(96), book(86)], book(85), { ...reader, grounded: false })).toEqual(
      book(86),
    );
  });
});
