import { StyleSheet, View, type ViewProps } from 'react-native';

import { Space } from '@/constants/theme';

type RowProps = ViewProps & { gap?: keyof typeof Space; wrap?: boolean };

export function Row({ gap = 'sm', wrap, style, ...rest }: RowProps) {
  return <View style={[styles.row, { gap: Space[gap] }, wrap && styles.wrap, style]} {...rest} />;
}

/** Takes the room that its siblings leave. */
export function Fill({ style, ...rest }: ViewProps) {
  return <View style={[styles.fill, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
