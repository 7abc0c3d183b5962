import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { useCardStyle } from './card';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  label: string;
  color?: ColorName;
  outlined?: boolean;
};

export function IconButton({ icon, label, color, outlined, style, ...rest }: IconButtonProps) {
  const card = useCardStyle();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, outlined && [card, styles.outlined], style]}
      {...rest}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  outlined: { minWidth: 48, minHeight: 48 },
});
