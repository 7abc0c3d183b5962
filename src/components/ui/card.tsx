import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { Radius, Space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

/** The card's surface, for controls that look like one. */
export function useCardStyle(): ViewStyle {
  const palette = usePalette();
  return {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: Radius.card,
  };
}

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[useCardStyle(), styles.card, style]} {...rest} />;
}

const styles = StyleSheet.create({ card: { padding: Space.lg, gap: Space.sm } });
