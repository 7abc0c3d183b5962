import { Pressable, StyleSheet, Switch } from 'react-native';

import { Palettes, Space, TOUCH_TARGET, type ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Fill, Row } from './row';
import { Touchable } from './touchable';

type LabelProps = { icon?: IconName; label: string; detail?: string; color?: ColorName };

function RowLabel({ icon, label, detail, color }: LabelProps) {
  return (
    <>
      {icon && <Icon name={icon} color={color} />}
      <Fill>
        <AppText color={color}>{label}</AppText>
        {detail !== undefined && (
          <AppText variant="small" color="textSecondary">
            {detail}
          </AppText>
        )}
      </Fill>
    </>
  );
}

/** A line of a list. With `onPress` it is a button that leads somewhere. */
export function ListRow({ onPress, ...label }: LabelProps & { onPress?(): void }) {
  const content = (
    <Row gap="md" style={styles.row}>
      <RowLabel {...label} />
      {onPress && <Icon name="chevron-right" color="textSecondary" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

type SwitchRowProps = LabelProps & { value: boolean; onChange(value: boolean): void };

export function SwitchRow({ value, onChange, ...label }: SwitchRowProps) {
  const palette = usePalette();
  // A browser takes the thumb's "on" colour from a prop that phones lack.
  const thumb = { thumbColor: Palettes.light.card, activeThumbColor: Palettes.light.card };
  return (
    <Row gap="md" style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.switchLabel}>
        <RowLabel {...label} />
      </Pressable>
      <Switch
        accessibilityLabel={label.label}
        value={value}
        onValueChange={onChange}
        hitSlop={Space.md}
        trackColor={{ false: palette.outline, true: palette.accent }}
        {...thumb}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, paddingVertical: Space.xs },
  switchLabel: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: Space.md,
  },
});
