/* A time of day is stored as "HH:mm". */

export function parseTimeOfDay(time: string) {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** On a day in UTC, where no change of clocks can skip it. */
function asDate(time: string, minutesLater = 0): Date {
  const { hour, minute } = parseTimeOfDay(time);
  return new Date(Date.UTC(2001, 0, 2, hour, minute + minutesLater));
}

/** Wraps around midnight. */
export function shiftTimeOfDay(time: string, minutes: number): string {
  return asDate(time, minutes).toISOString().slice(11, 16);
}

const HOUR = { hour: 'numeric', timeZone: 'UTC' } as const;

export const formatHour = (time: string) => asDate(time).toLocaleTimeString(undefined, HOUR);

export const formatTimeOfDay = (time: string) =>
  asDate(time).toLocaleTimeString(undefined, { ...HOUR, minute: '2-digit' });
