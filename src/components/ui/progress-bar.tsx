import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/use-palette';

type ProgressBarProps = { percent: number; label: string };

export function ProgressBar({ percent, label }: ProgressBarProps) {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: palette.tint }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: 2, overflow: 'hidden' } });
