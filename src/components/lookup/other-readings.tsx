import type { Reading, Sense } from '@glosa/core/translation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { headword } from '@/utils/headword';

import { LinkRow } from './link-row';

const MAX_ROWS_AT_FIRST = 2;

const idOf = ({ lemma, pos, form }: Reading) => [lemma, pos, form].join('|');

type OtherReadingsProps = {
  readings: Reading[];
  shown: Reading;
  onChoose(choice: { reading: Reading; sense: Sense }): void;
};

export function OtherReadings({ readings, shown, onChoose }: OtherReadingsProps) {
  const { t } = useTranslation('lookup');
  const [expanded, setExpanded] = useState(false);
  const others = readings.flatMap((reading) => {
    const [sense] = reading.senses;
    return sense && idOf(reading) !== idOf(shown) ? { reading, sense } : [];
  });
  const isFolded = !expanded && others.length > MAX_ROWS_AT_FIRST;
  const listed = isFolded ? others.slice(0, MAX_ROWS_AT_FIRST - 1) : others;

  return (
    <>
      {listed.map((other) => (
        <LinkRow
          key={idOf(other.reading)}
          label={t('card.otherReading')}
          spanish={headword(other.reading)}
          english={
            other.reading.lemma === shown.lemma && other.reading.pos === shown.pos
              ? other.reading.explanation || other.sense.gloss
              : other.sense.meaning
          }
          onPress={() => onChoose(other)}
        />
      ))}
      {isFolded && (
        <LinkRow
          label={t('card.moreReadings', { count: others.length - listed.length })}
          icon="chevron-down"
          onPress={() => setExpanded(true)}
        />
      )}
    </>
  );
}
