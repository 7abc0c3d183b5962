import { readingMinutes } from '@glosa/core/catalog';

import { i18n } from '.';

/** An estimate, so it grows coarser as it grows longer: "12 min", "3 h 30 min", "52 h". */
export function formatReadingTime(wordCount: number): string {
  const exact = readingMinutes(wordCount);
  const step = exact < 60 ? 1 : exact < 600 ? 5 : 60;
  const total = Math.round(exact / step) * step;
  const time = { hours: Math.floor(total / 60), minutes: total % 60 };
  const unit = time.hours === 0 ? 'minutes' : time.minutes === 0 ? 'hours' : 'both';
  return i18n.t(`catalog:time.${unit}`, time);
}
