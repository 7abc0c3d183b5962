import { HOUR_MS, MINUTE_MS } from '@glosa/core/time';
import pluralize from 'pluralize';

export type Problem = { status: number; message: string };

function describeWait(ms: number): string {
  return ms > HOUR_MS
    ? pluralize('hour', Math.ceil(ms / HOUR_MS), true)
    : pluralize('minute', Math.ceil(ms / MINUTE_MS), true);
}

export const PROBLEMS = {
  badAddress: { status: 400, message: 'Enter a whole address, such as ana@example.com.' },
  mailDown: {
    status: 503,
    message: 'We couldn’t send the e-mail. Check the address, and try again in a moment.',
  },
  lostAttempt: { status: 400, message: 'That sign-in has expired. Ask for a new code.' },
  incompleteCode: (codeLength: number) => ({
    status: 400,
    message: `Enter all ${codeLength} digits of the code.`,
  }),
  deadCode: { status: 400, message: 'This code no longer works. Send yourself a new one.' },
  wrongCode: (triesLeft: number) => ({
    status: 400,
    message: `That isn’t the code in our newest e-mail. You have ${pluralize('try', triesLeft, true)} left.`,
  }),
  tooMany: (waitMs: number) => ({
    status: 429,
    message: `There have been too many attempts. Try again in ${describeWait(waitMs)}.`,
  }),
};
