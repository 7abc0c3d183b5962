import type { Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, TextStyles, type ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { Announcement } from './announcement';

/** Large styles grow less than body text, so that a long word still fits on a line. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof TextStyles, number>> = {
  display: 1.3,
  spanishWord: 1.3,
  title: 1.7,
  spanishHeading: 1.7,
};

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
        maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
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
