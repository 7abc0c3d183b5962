import type { Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { TextStyles, type ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

const MAX_FONT_SCALE = 2;

type AppTextProps = TextProps & {
  variant?: keyof typeof TextStyles;
  color?: ColorName;
  centered?: boolean;
  ref?: Ref<Text>;
};

export function AppText({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...rest
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TextStyles[variant], { color: palette[color] }, centered && styles.centered, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
