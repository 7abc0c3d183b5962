import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '@/hooks/use-palette';

const SIZE = 24;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 10, strokeWidth: 3, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function ProgressRing({ percent }: { percent: number }) {
  const palette = usePalette();
  return (
    <Svg width={SIZE} height={SIZE}>
      <Circle {...RING} stroke={palette.tint} />
      <Circle
        {...RING}
        stroke={palette.accent}
        strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
        transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
      />
    </Svg>
  );
}
