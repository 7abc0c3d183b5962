import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/tutor/chart-card';
import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/choice';
import { BackHeader } from '@/components/ui/headers';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { LoadingState } from '@/components/ui/states';
import { useReadingProgress, useReviewsComingUp } from '@/hooks/tutor/use-progress';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useToday } from '@/hooks/use-today';
import { WEEK_DAYS } from '@/services/tutor/progress';

const PERIODS = [WEEK_DAYS, 30];

export function ProgressScreen() {
  const { t } = useTranslation('tutor', { keyPrefix: 'progress' });
  const navigation = useRootNavigation();
  const today = useToday();
  const [period, setPeriod] = useState(WEEK_DAYS);
  const reading = useReadingProgress(today, period);
  const reviews = useReviewsComingUp(today);
  const periods = PERIODS.map((days) => ({ value: days, label: t('days', { days }) }));
  return (
    <Screen>
      <BackHeader title={t('title')} />
      {reading && reviews ? (
        <ScreenBody>
          <Choice
            stretch
            label={t('period')}
            options={periods}
            value={period}
            onChange={setPeriod}
          />
          <ChartCard subject="read" shape="bars" series={reading.words} today={today} />
          <ChartCard subject="taps" shape="line" series={reading.taps} today={today} />
          <ChartCard subject="reviews" shape="bars" series={reviews} today={today} />
          <Button
            variant="secondary"
            icon="target"
            label={t('check')}
            onPress={() => navigation.navigate('VocabularyCheck')}
          />
        </ScreenBody>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
