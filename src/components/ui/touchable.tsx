import { useRef } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY, TOUCH_TARGET } from '@/constants/theme';
import { recordActivatedControl } from '@/utils/accessibility-focus';

export type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: large enough for a thumb, and it shows the press. */
export function Touchable({ style, role = 'button', disabled, onPress, ...rest }: TouchableProps) {
  const control = useRef<View>(null);

  function handlePress(event: GestureResponderEvent) {
    recordActivatedControl(control.current);
    onPress?.(event);
  }

  return (
    <Pressable
      ref={control}
      role={role}
      onPress={handlePress}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
