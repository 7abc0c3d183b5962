import { expect, test } from 'vitest';

import { sampleFormat } from '../../layout/__tests__/sample-book';
import { edgeAt, swipeDirection } from '../touch';

test('a long drag or a flick turns the page, and a slip of the thumb does not', () => {
  expect([swipeDirection(-90, 0), swipeDirection(15, 600)]).toEqual([1, -1]);
  expect([swipeDirection(-15, -50), swipeDirection(-15, 600)]).toEqual([null, null]);
});

test('while a bubble is open, only a tap in the margin turns the page', () => {
  const turns = (marginOnly) =>
    [10, 60, 195, 330, 380].map((x) => edgeAt(sampleFormat(), x, { marginOnly }));
  expect(turns(false)).toEqual([-1, -1, null, 1, 1]);
  expect(turns(true)).toEqual([-1, null, null, null, 1]);
});
