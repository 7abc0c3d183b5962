import { expect, test } from 'vitest';

import { shiftTimeOfDay } from '../time-of-day';

test.each([
  ['19:00', -5, '18:55'],
  ['23:30', 60, '00:30'],
  ['00:00', -60, '23:00'],
])('%s moved by %i minutes is %s', (time, minutes, expected) => {
  expect(shiftTimeOfDay(time, minutes)).toBe(expected);
});
