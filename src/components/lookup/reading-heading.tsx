import { bandOfRank } from '@glosa/core/frequency';
import type { Reading } from '@glosa/core/translation';
import { useTranslation } from 'react-i18next';

import { formatWordClass } from '@/i18n/word-class';
import { headword } from '@/utils/headword';

import { WordHeading } from './word-heading';

const FREQUENCIES = [
  { name: 'veryCommon', lastRank: 1000 },
  { name: 'common', lastRank: 3200 },
  { name: 'lessCommon', lastRank: 10_000 },
] as const;

export function ReadingHeading({ reading }: { reading: Reading }) {
  const { t } = useTranslation('lookup');
  const frequency = FREQUENCIES.find(({ lastRank }) => reading.band <= bandOfRank(lastRank));
  // Expressions are not ranked.
  const howCommon = reading.lemma.includes(' ')
    ? []
    : [t(`frequency.${frequency?.name ?? 'rare'}`)];
  return (
    <WordHeading
      spanish={headword(reading)}
      detail={[formatWordClass(reading), ...howCommon].join(' · ')}
    />
  );
}
