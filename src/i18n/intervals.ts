import { daysUntilDue } from '@glosa/core/scheduling';

import { i18n } from '.';

const DAYS_PER_YEAR = 365;
const LONGEST_IN_DAYS = 99;

export function formatInterval(days: number): string {
  const years = days / DAYS_PER_YEAR;
  if (days <= LONGEST_IN_DAYS) return i18n.t('review:days', { count: days });
  if (years < 1) return i18n.t('review:months', { count: Math.round(years * 12) });
  return i18n.t('review:years', { count: Math.round(years * 10) / 10 });
}

export function formatDue(word: { dueAt: string }, now: number): string {
  const days = daysUntilDue(word, now);
  if (days <= 1) return i18n.t(days === 1 ? 'words:due.tomorrow' : 'words:due.today');
  return i18n.t('words:due.later', { interval: formatInterval(days) });
}
