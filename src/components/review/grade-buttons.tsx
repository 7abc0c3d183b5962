import { GRADES, nextSchedule, type Grade, type Schedule } from '@glosa/core/scheduling';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useCardStyle } from '@/components/ui/card';
import { Touchable } from '@/components/ui/touchable';
import { Space, type ColorName } from '@/constants/theme';
import { formatInterval } from '@/i18n/intervals';

const COLORS: Record<Grade, ColorName> = {
  again: 'danger',
  hard: 'warning',
  good: 'success',
  easy: 'accent',
};
const PRACTICE_GRADES = ['again', 'good'] as const;
/** With system text larger than this, the grades take two rows. */
const LARGE_TEXT = 1.25;

type GradeButtonsProps = { schedule: Schedule; practice: boolean; onGrade(grade: Grade): void };

export function GradeButtons({ schedule, practice, onGrade }: GradeButtonsProps) {
  const { t } = useTranslation('review');
  const card = useCardStyle();
  const twoRows = useWindowDimensions().fontScale > LARGE_TEXT;
  const options = practice
    ? PRACTICE_GRADES.map((grade) => ({
        grade,
        label: t(`practiceGrades.${grade}`),
        interval: null,
      }))
    : GRADES.map((grade) => ({
        grade,
        label: t(`grades.${grade}`),
        interval: formatInterval(nextSchedule(schedule, grade).intervalDays),
      }));
  return options.map(({ grade, label, interval }) => (
    <Touchable
      key={grade}
      onPress={() => onGrade(grade)}
      style={[card, styles.grade, twoRows && styles.half]}>
      <AppText variant="heading" color={COLORS[grade]}>
        {label}
      </AppText>
      {interval !== null && (
        <AppText variant="small" color="textSecondary" centered>
          {interval}
        </AppText>
      )}
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  grade: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: Space.sm,
  },
  half: { flexBasis: '40%' },
});
