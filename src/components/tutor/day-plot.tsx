import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline, Rect } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { Radius, Space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { WEEK_DAYS, type DayValue } from '@/services/tutor/progress';

const HEIGHT = 92;
/** Room for the figure over the highest mark, and for a dot at zero. */
const TOP = 26;
const BASE = HEIGHT - 4;
const BAR = { share: 0.62, widest: 28, lowest: 2 };
const DOT_RADIUS = 3.5;
const FIGURE_WIDTH = 64;
/** Labels of five digits would overlap on a narrow screen. */
const MIN_ABBREVIATED_VALUE = 10_000;

export type DayPlotProps = { days: DayValue[]; shape: 'bars' | 'line' };

/** A week shows each day's figure, and a longer run only its highest. */
export function DayPlot({ days, shape }: DayPlotProps) {
  const { t } = useTranslation('tutor');
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const step = width / days.length;
  const barWidth = Math.min(BAR.widest, step * BAR.share);
  const peak = Math.max(...days.map(({ value }) => value ?? 0));
  const marks = days.flatMap(({ day, value }, index) => {
    if (value === null) return [];
    const height = Math.max(BAR.lowest, ((BASE - TOP) * value) / (peak || 1));
    return { day, value, height, x: step * (index + 0.5), y: BASE - height };
  });
  const labelled =
    days.length <= WEEK_DAYS ? marks : marks.filter(({ value }) => value === peak).slice(-1);
  const ink = palette.accent;
  return (
    <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width={width} height={HEIGHT}>
        <Line x1={0} x2={width} y1={BASE} y2={BASE} stroke={palette.border} />
        {shape === 'line' && marks.length > 1 && (
          <Polyline
            points={marks.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={ink}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        )}
        {marks.map(({ day, x, y, height }) =>
          shape === 'line' ? (
            <Circle key={day} cx={x} cy={y} r={DOT_RADIUS} fill={ink} />
          ) : (
            <Rect
              key={day}
              x={x - barWidth / 2}
              y={y}
              width={barWidth}
              height={height}
              rx={Math.min(Radius.small, barWidth / 3)}
              fill={ink}
            />
          ),
        )}
      </Svg>
      {width > 0 &&
        labelled.map(({ day, value, x, y }) => (
          <AppText
            key={day}
            variant="caption"
            centered
            maxFontSizeMultiplier={1.1}
            style={[styles.figure, { left: x - FIGURE_WIDTH / 2, bottom: HEIGHT - y + Space.xs }]}>
            {value < MIN_ABBREVIATED_VALUE
              ? t('number', { value })
              : t('thousands', { value: Math.round(value / 1000) })}
          </AppText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  figure: { position: 'absolute', width: FIGURE_WIDTH },
});
