import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from './app-text';
import { useCardStyle } from './card';
import { IconButton } from './icon-button';
import { Row } from './row';

type StepperProps = {
  /** What is being changed, for "Increase …" and "Decrease …". */
  label: string;
  value: string;
  onStep(direction: 1 | -1): void;
  atMinimum?: boolean;
  atMaximum?: boolean;
};

export function Stepper({ label, value, onStep, atMinimum, atMaximum }: StepperProps) {
  const { t } = useTranslation();
  const name = { label: label.toLowerCase() };
  return (
    <Row role="group" aria-label={label} style={useCardStyle()}>
      <IconButton
        icon="minus"
        label={t('decrease', name)}
        disabled={atMinimum}
        onPress={() => onStep(-1)}
      />
      <AppText aria-live="polite" centered style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon="plus"
        label={t('increase', name)}
        disabled={atMaximum}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 36, fontVariant: ['tabular-nums'] } });
