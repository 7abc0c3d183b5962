import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { SwitchRow } from '@/components/ui/list-row';
import { Fill, Row } from '@/components/ui/row';
import { Stepper } from '@/components/ui/stepper';
import { useReminder } from '@/hooks/use-reminder';
import { formatHour, formatTimeOfDay, shiftTimeOfDay } from '@/utils/time-of-day';

const FIRST_TIME = '19:00';

const HANDS = [
  { name: 'hour', stepMinutes: 60, format: formatHour },
  { name: 'minute', stepMinutes: 5, format: (time: string) => time.slice(3) },
] as const;

export function ReminderRows() {
  const { t } = useTranslation('settings', { keyPrefix: 'reminder' });
  const { time, blocked, change, openSettings } = useReminder();
  return (
    <>
      <SwitchRow
        icon="bell-outline"
        label={t('label')}
        detail={time ? t('on', { time: formatTimeOfDay(time) }) : t('off')}
        value={time !== null}
        onChange={(on) => change((current) => (on ? (current ?? FIRST_TIME) : null))}
      />
      {blocked && (
        <Banner
          tone="error"
          message={t('blocked')}
          action={{ label: t('openSettings'), onPress: openSettings }}
        />
      )}
      {time !== null &&
        HANDS.map(({ name, stepMinutes, format }) => (
          <Row key={name} style={styles.underLabel}>
            <Fill>
              <AppText color="textSecondary">{t(name)}</AppText>
            </Fill>
            <Stepper
              label={t(name)}
              value={format(time)}
              onStep={(direction) => change(() => shiftTimeOfDay(time, direction * stepMinutes))}
            />
          </Row>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  underLabel: { paddingLeft: 36 },
});
