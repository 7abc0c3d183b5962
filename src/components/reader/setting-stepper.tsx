import { SETTING_RANGES, steppedValue, type RangedSetting } from '@glosa/core/reader-settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Stepper } from '@/components/ui/stepper';

type SettingStepperProps = {
  setting: RangedSetting;
  icon: IconName;
  value: number;
  onChange(value: number): void;
};

export function SettingStepper({ setting, icon, value, onChange }: SettingStepperProps) {
  const { t } = useTranslation('reader', { keyPrefix: 'appearance' });
  const { min, max, decimals } = SETTING_RANGES[setting];
  return (
    <Row wrap>
      <Icon name={icon} />
      <AppText style={styles.label}>{t(setting)}</AppText>
      <Stepper
        label={t(setting)}
        value={value.toFixed(decimals)}
        atMinimum={value <= min}
        atMaximum={value >= max}
        onStep={(direction) => onChange(steppedValue(setting, value, direction))}
      />
    </Row>
  );
}

// The label never shrinks, so with large text the stepper wraps below it.
const styles = StyleSheet.create({ label: { flexGrow: 1 } });
