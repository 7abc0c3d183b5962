import { StyleSheet, View } from 'react-native';

import { Radius, type ColorName } from '@/constants/theme';
import type { Panel } from '@/hooks/reader/use-reader-actions';
import { usePalette } from '@/hooks/use-palette';
import { useStore, useStoreSelector } from '@/hooks/use-store';
import { getRangeBoxes, sentenceBoxes, wordBoxes } from '@/services/layout/geometry';
import { findWordAtPosition, type Page } from '@/services/layout/page';
import type { Box } from '@/services/layout/page-format';
import type { Reading } from '@/services/reading/reading';

const BLEED = 2;

type HighlightProps = { boxes: Box[]; testID: string; color?: ColorName };

function Highlight({ boxes, testID, color = 'highlight' }: HighlightProps) {
  const backgroundColor = usePalette()[color];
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

type MarkProps = { page: Page; reading: Reading };
type MarksProps = MarkProps & { panel: Panel | null };

function NarrationMark({ page, reading }: MarkProps) {
  const sentence = useStore(reading.narrator.sentence);
  if (!sentence) return null;
  return <Highlight testID="narration-mark" color="tint" boxes={sentenceBoxes(page, sentence)} />;
}

function SearchMark({ page, reading }: MarkProps) {
  const match = useStore(reading.search.selectedMatch);
  if (!match) return null;
  return (
    <Highlight testID="search-mark" boxes={getRangeBoxes(page.lines, match.start, match.end)} />
  );
}

/** Marks the word that a link opened the book at, until the first move. */
function LinkMark({ page, reading: { session, linkedPosition } }: MarkProps) {
  const hasMoved = useStoreSelector(session.lastMove, (move) => move !== null);
  // A link to position 0 restarts the book, and refers to no word.
  if (hasMoved || linkedPosition === undefined || linkedPosition === 0) return null;
  const word = findWordAtPosition(page, linkedPosition);
  return word && <Highlight testID="link-mark" boxes={wordBoxes(page, word)} />;
}

/** Marks the subject of the bubble or of the open sheet. */
function LookUpMark({ page, reading, panel }: MarksProps) {
  const tapped = useStore(reading.taps.tapped);
  if (panel && 'word' in panel && panel.name !== 'word-card') {
    return <Highlight testID="sentence-mark" boxes={sentenceBoxes(page, panel.word.sentence)} />;
  }
  const word = panel?.name === 'word-card' ? panel.word : tapped?.word;
  return word && <Highlight testID="word-mark" boxes={wordBoxes(page, word)} />;
}

/** The highlights under the text, from the bottom layer up. */
export function Marks({ page, reading, panel }: MarksProps) {
  return (
    <>
      <NarrationMark page={page} reading={reading} />
      <SearchMark page={page} reading={reading} />
      <LinkMark page={page} reading={reading} />
      <LookUpMark page={page} reading={reading} panel={panel} />
    </>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', borderRadius: Radius.small, pointerEvents: 'none' },
});
