import { MINUTE_MS } from '@glosa/core/time';

/** Every zone's offset is a multiple of this. */
const STEP_MS = 15 * MINUTE_MS;

function calendarOf(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    // A phone may know a zone that this server does not.
    return calendarOf('UTC');
  }
}

/** The first midnight after `time` in a zone, whatever its clocks do that day. */
export function nextMidnight(time: number, timeZone: string): Date {
  const calendar = calendarOf(timeZone);
  const today = calendar.format(time);
  let moment = time - (time % STEP_MS);
  while (calendar.format(moment) === today) moment += STEP_MS;
  return new Date(moment);
}
