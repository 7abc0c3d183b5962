import { SETTING_RANGES, steppedValue, type RangedSetting } from '@glosa/core/reader-settings';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Fill, Row } from '@/components/ui/row';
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
    <Row>
      <Icon name={icon} />
      <Fill>
        <AppText>{t(setting)}</AppText>
      </Fill>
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
