import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/hooks/use-palette';
import { useAccount } from '@/hooks/use-services';
import { useStore } from '@/hooks/use-store';
import { getUnderlines } from '@/services/layout/geometry';
import { sentencesOn, type Page } from '@/services/layout/page';
import { findUnlearnedSpans } from '@/services/reading/saved-words';

/** With round caps, each very short dash is a dot. */
const DOT_PATTERN = [0.1, 4];

/** Draws all underlines as one path. iOS cannot draw a dotted border on one side of a View. */
export function Underlines({ page }: { page: Page }) {
  const palette = usePalette();
  const savedWords = useStore(useAccount().words.all);
  const underlines = getUnderlines(page, findUnlearnedSpans(sentencesOn(page), savedWords));
  if (underlines.length === 0) return null;
  return (
    <Svg aria-hidden width="100%" height="100%" style={styles.layer}>
      <Path
        testID="underlines"
        d={underlines.map(({ x, y, width }) => `M${x} ${y}h${width}`).join('')}
        stroke={palette.underline}
        strokeWidth={2}
        strokeLinecap="round"
        strokeDasharray={DOT_PATTERN}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', pointerEvents: 'none' } });
