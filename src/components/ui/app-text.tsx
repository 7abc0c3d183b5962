import type { Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, TextStyles, type ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { Announcement } from './announcement';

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
  const isAlert = rest.role === 'alert';
  const isLive = isAlert || rest['aria-live'] !== undefined;
  return (
    <>
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[TextStyles[variant], { color: palette[color] }, centered && styles.centered, style]}
        {...rest}
      />
      {isLive && typeof rest.children === 'string' && (
        <Announcement message={rest.children} skipInitial={!isAlert} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
