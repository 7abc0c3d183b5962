import { expect, test } from 'vitest';

import { formatDue, formatInterval } from '../intervals';
import { formatReadingTime } from '../reading-time';

test.for([
  [10, '1 min'],
  [1440, '12 min'],
  [8400, '1 h 10 min'],
  [14_300, '2 h'],
  [376_000, '52 h'],
])('%i words take %s', ([words, text]) => expect(formatReadingTime(words)).toBe(text));

test.for([
  [1, '1 day'],
  [50, '50 days'],
  [125, '4 months'],
  [365, '1 year'],
  [783, '2.1 years'],
])('%i days read as %s', ([days, text]) => expect(formatInterval(days)).toBe(text));

test.for([
  [3, 'Due today'],
  [7, 'Due today'],
  [8, 'Due tomorrow'],
  [10, 'Due in 3 days'],
])('late on the 7th, a word due on day %i is "%s"', ([day, text]) => {
  const word = { dueAt: new Date(2027, 0, day, 1).toISOString() };
  expect(formatDue(word, new Date(2027, 0, 7, 23).getTime())).toBe(text);
});
