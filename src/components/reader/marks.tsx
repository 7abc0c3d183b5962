import { StyleSheet, View } from 'react-native';

import { Radius } from '@/constants/theme';
import type { Panel } from '@/hooks/reader/use-reader-actions';
import { usePalette } from '@/hooks/use-palette';
import { useStore } from '@/hooks/use-store';
import { sentenceBoxes, wordBoxes } from '@/services/layout/geometry';
import type { Page } from '@/services/layout/page';
import type { Box } from '@/services/layout/page-format';
import type { WordTaps } from '@/services/reading/word-taps';

const BLEED = 2;

function Highlight({ boxes, testID }: { boxes: Box[]; testID: string }) {
  const backgroundColor = usePalette().highlight;
  return boxes.map(({ x, y, width, height }, index) => (
    <View
      key={index}
      testID={testID}
      style={[
        styles.mark,
        { left: x - BLEED, top: y, width: width + 2 * BLEED, height, backgroundColor },
      ]}
    />
  ));
}

type MarksProps = { page: Page; taps: WordTaps; panel: Panel | null };

/** Highlights, under the text, whatever the bubble or the open sheet is about. */
export function Marks({ page, taps, panel }: MarksProps) {
  const tapped = useStore(taps.tapped);
  if (panel && 'word' in panel && panel.name !== 'word-card') {
    return <Highlight testID="sentence-mark" boxes={sentenceBoxes(page, panel.word.sentence)} />;
  }
  const word = panel?.name === 'word-card' ? panel.word : tapped?.word;
  return word && <Highlight testID="word-mark" boxes={wordBoxes(page, word)} />;
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', borderRadius: Radius.small, pointerEvents: 'none' },
});
