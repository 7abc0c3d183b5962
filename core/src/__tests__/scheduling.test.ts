import { expect, test } from 'vitest';

import { daysUntilDue, dueBy, replayReviews } from '../scheduling';

const NOON = '2027-03-01T12:00:00.000Z';

const after = (grades) =>
  replayReviews(
    NOON,
    grades.map((grade) => ({ grade, reviewedAt: NOON })),
  );
const intervals = (grades) =>
  grades.map((_, index) => after(grades.slice(0, index + 1)).intervalDays);

test('a new word is due at once', () => {
  expect(after([])).toEqual({ ease: 2.5, intervalDays: 0, repetitions: 0, dueAt: NOON });
});

test('Good five times gives 1, 3, 8, 20 and 50 days', () => {
  expect(intervals(Array(5).fill('good'))).toEqual([1, 3, 8, 20, 50]);
  expect(after(['good']).dueAt).toBe('2027-03-02T12:00:00.000Z');
});

test.each([
  ['again', { intervalDays: 1, ease: 2.3, repetitions: 0 }],
  ['hard', { intervalDays: 10, ease: 2.35, repetitions: 4 }],
  ['easy', { intervalDays: 26, ease: 2.65, repetitions: 4 }],
])('%s on an interval of 8 days', (grade, schedule) => {
  expect(after(['good', 'good', 'good', grade])).toMatchObject(schedule);
});

test('no grade leaves a new card at 0 days', () => {
  expect(['again', 'hard', 'easy'].flatMap((grade) => intervals([grade]))).toEqual([1, 1, 3]);
});

test('ease and interval stay within their bounds', () => {
  expect(after(Array(20).fill('again')).ease).toBe(1.3);
  expect(after(Array(100).fill('easy'))).toMatchObject({ ease: 2.8, intervalDays: 36_500 });
});

test('a word is due for the whole of its local day', () => {
  const at = (day, hour) => new Date(2027, 2, day, hour).getTime();
  const word = { dueAt: new Date(at(15, 22)).toISOString() };
  const times = [at(13, 1), at(14, 23), at(15, 0), at(17, 9)];
  expect(times.map((now) => daysUntilDue(word, now))).toEqual([2, 1, 0, -2]);
  expect(times.map((now) => dueBy(now)(word))).toEqual([false, false, true, true]);
});
