import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { WEEK_DAYS, type DayValue, type Series } from '@/services/tutor/progress';

import { DayPlot, type DayPlotProps } from './day-plot';

/** Names each day of a week, and the two ends of a longer run. */
function DayAxis({ days, today }: { days: DayValue[]; today: number }) {
  const { t } = useTranslation('tutor', { keyPrefix: 'progress' });
  const isWeek = days.length <= WEEK_DAYS;
  const named = days.filter((_, index) => isWeek || index === 0 || index === days.length - 1);
  return (
    <View style={styles.axis}>
      {named.map(({ day }) => (
        <AppText
          key={day}
          variant="caption"
          color={day === today ? 'text' : 'textSecondary'}
          centered
          maxFontSizeMultiplier={1.1}
          style={[isWeek && styles.weekday, day === today && styles.today]}>
          {t(isWeek ? 'weekday' : 'day', { date: day })}
        </AppText>
      ))}
    </View>
  );
}

type ChartCardProps = Omit<DayPlotProps, 'days'> & {
  subject: 'read' | 'taps' | 'reviews';
  series: Series;
  today: number;
};

export function ChartCard({ subject, series: { days, overall }, today, ...plot }: ChartCardProps) {
  const { t } = useTranslation('tutor');
  const title = t(`progress.${subject}.title`);
  const spoken = days.flatMap(({ day, value }) =>
    value === null
      ? []
      : `${day === today ? t('progress.today') : t('progress.day', { date: day })}: ${t('number', { value })}`,
  );
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {overall === null ? (
        <AppText variant="small" color="textSecondary">
          {t(`progress.${subject}.empty`)}
        </AppText>
      ) : (
        <>
          <Row accessible wrap style={styles.overall}>
            <AppText variant="title">{t('number', { value: overall })}</AppText>
            <AppText variant="small" color="textSecondary">
              {t(`progress.${subject}.caption`, { days: days.length })}
            </AppText>
          </Row>
          <View accessible role="img" aria-label={[title, ...spoken].join('. ')}>
            <DayPlot days={days} {...plot} />
            <DayAxis days={days} today={today} />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  overall: { alignItems: 'baseline' },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  weekday: { flex: 1 },
  today: { fontWeight: '600' },
});
