import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { SwitchRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/row';
import { Stepper } from '@/components/ui/stepper';
import { Space } from '@/constants/theme';
import { useReminder } from '@/hooks/use-reminder';
import { formatTimeOfDay, shiftTimeOfDay } from '@/utils/time-of-day';

const FIRST_TIME = '19:00';
const MINUTE_STEP = 5;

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
      {time !== null && (
        <Row wrap style={styles.clock}>
          <Stepper
            label={t('hour')}
            value={time.slice(0, 2)}
            onStep={(direction) => change(() => shiftTimeOfDay(time, direction * 60))}
          />
          <AppText aria-hidden variant="strong">
            :
          </AppText>
          <Stepper
            label={t('minute')}
            value={time.slice(3)}
            onStep={(direction) => change(() => shiftTimeOfDay(time, direction * MINUTE_STEP))}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  clock: { justifyContent: 'center', marginHorizontal: -Space.md, paddingBottom: Space.sm },
});
