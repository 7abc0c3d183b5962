import { bandOfRank } from '@glosa/core/frequency';
import type { Reading } from '@glosa/core/translation';
import { useTranslation } from 'react-i18next';

import { headword } from '@/utils/headword';

import { WordHeading } from './word-heading';

const FREQUENCIES = [
  { name: 'veryCommon', lastRank: 1000 },
  { name: 'common', lastRank: 3200 },
  { name: 'lessCommon', lastRank: 10_000 },
] as const;

export function ReadingHeading({ reading }: { reading: Reading }) {
  const { t } = useTranslation('lookup');
  const { lemma, pos, gender, band } = reading;
  if (lemma.includes(' ')) return <WordHeading spanish={lemma} detail={t('expression')} />;

  const frequency =
    FREQUENCIES.find(({ lastRank }) => band <= bandOfRank(lastRank))?.name ?? 'rare';
  const kind = [t(`pos.${pos}`), pos === 'noun' && gender && t(`gender.${gender}`)].filter(Boolean);
  return (
    <WordHeading
      spanish={headword(reading)}
      detail={`${kind.join(', ')} · ${t(`frequency.${frequency}`)}`}
    />
  );
}
