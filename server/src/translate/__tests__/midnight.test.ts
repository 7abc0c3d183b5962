import { expect, test } from 'vitest';

import { nextMidnight } from '../midnight';

test.each([
  ['Europe/Madrid', '2026-01-10T12:34:56Z', '2026-01-10T23:00:00Z'],
  ['Europe/Madrid', '2026-01-10T23:00:00Z', '2026-01-11T23:00:00Z'],
  ['Europe/Madrid', '2026-03-28T23:30:00Z', '2026-03-29T22:00:00Z'],
  ['Europe/Madrid', '2026-10-24T22:30:00Z', '2026-10-25T23:00:00Z'],
  ['America/Santiago', '2024-09-07T20:00:00Z', '2024-09-08T04:00:00Z'],
  ['Asia/Kathmandu', '2026-01-10T12:00:00Z', '2026-01-10T18:15:00Z'],
  ['Nowhere/Known', '2026-01-10T12:00:00Z', '2026-01-11T00:00:00Z'],
])('in %s, the midnight after %s is %s', (zone, time, midnight) => {
  expect(nextMidnight(Date.parse(time), zone)).toEqual(new Date(midnight));
});
