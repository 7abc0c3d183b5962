import { DAY_MS } from './time';

export const GRADES = ['again', 'hard', 'good', 'easy'] as const;
export type Grade = (typeof GRADES)[number];

export type Schedule = { ease: number; intervalDays: number; repetitions: number };

const NEW_CARD: Schedule = { ease: 2.5, intervalDays: 0, repetitions: 0 };
const MIN_EASE = 1.3;
const MAX_EASE = 2.8;
const EASE_STEP: Record<Grade, number> = { again: -0.2, hard: -0.15, good: 0, easy: 0.15 };
const FIRST_GOOD_INTERVALS = [1, 3];

/** A century, so that no run of good grades overflows a date. */
const MAX_INTERVAL_DAYS = 36_500;

function intervalAfter({ ease, intervalDays, repetitions }: Schedule, grade: Grade): number {
  const interval = Math.max(1, intervalDays);
  switch (grade) {
    case 'again':
      return 1;
    case 'hard':
      return interval * 1.2;
    case 'good':
      return FIRST_GOOD_INTERVALS[repetitions] ?? interval * ease;
    case 'easy':
      return interval * ease * 1.3;
  }
}

export function nextSchedule(schedule: Schedule, grade: Grade): Schedule {
  const ease = Math.round((schedule.ease + EASE_STEP[grade]) * 100) / 100;
  return {
    ease: Math.min(MAX_EASE, Math.max(MIN_EASE, ease)),
    intervalDays: Math.min(MAX_INTERVAL_DAYS, Math.round(intervalAfter(schedule, grade))),
    repetitions: grade === 'again' ? 0 : schedule.repetitions + 1,
  };
}

/** The schedule that follows from a word's reviews, oldest first. A new word is due at once. */
export function replayReviews(
  createdAt: string,
  reviews: readonly { grade: Grade; reviewedAt: string }[],
): Schedule & { dueAt: string } {
  const schedule = reviews.reduce((before, { grade }) => nextSchedule(before, grade), NEW_CARD);
  const lastSeen = Date.parse(reviews.at(-1)?.reviewedAt ?? createdAt);
  return { ...schedule, dueAt: new Date(lastSeen + schedule.intervalDays * DAY_MS).toISOString() };
}

/** Calendar days where the code runs: 0 is today, 1 is tomorrow, and an overdue word is below 0. */
export function daysUntilDue({ dueAt }: { dueAt: string }, now: number): number {
  const startOfDay = (time: string | number) => new Date(time).setHours(0, 0, 0, 0);
  return Math.round((startOfDay(dueAt) - startOfDay(now)) / DAY_MS);
}

/** Tests whether a word is due by the end of the day, so one graded last night is due this morning. */
export function dueBy(now: number): (word: { dueAt: string }) => boolean {
  const midnight = new Date(new Date(now).setHours(24, 0, 0, 0)).toISOString();
  return ({ dueAt }) => dueAt < midnight;
}
