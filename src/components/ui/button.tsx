import { ActivityIndicator, StyleSheet } from 'react-native';

import { Radius, Space, type ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

type Look = { text: ColorName; fill?: ColorName; edge?: ColorName };

const LOOKS = {
  primary: { text: 'onAccent', fill: 'accent', edge: 'accent' },
  secondary: { text: 'accent', fill: 'card', edge: 'border' },
  danger: { text: 'danger', fill: 'card', edge: 'border' },
  plain: { text: 'accent' },
} satisfies Record<string, Look>;

type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  compact,
  busy,
  style,
  onPress,
  ...rest
}: ButtonProps) {
  const palette = usePalette();
  const { text, fill, edge }: Look = LOOKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        !compact && styles.roomy,
        fill && { backgroundColor: palette[fill] },
        edge && { borderColor: palette[edge] },
        style,
      ]}
      {...rest}>
      {busy && <ActivityIndicator aria-hidden color={palette[text]} />}
      {!busy && icon && <Icon name={icon} color={text} size={22} />}
      <AppText
        variant={compact ? 'smallStrong' : 'strong'}
        color={text}
        centered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Space.sm,
    paddingHorizontal: Space.md,
    paddingVertical: Space.sm,
    borderRadius: Radius.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  roomy: { minHeight: 48, paddingHorizontal: Space.lg },
  label: { flexShrink: 1 },
});
