import { indexAtPlace, type BookOutline } from '@glosa/core/book';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Fill, Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { ContextSentence } from '@/components/words/context-sentence';
import { COLUMN_WIDTH, Space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { percentAt } from '@/services/reading/view';
import type { SearchMatch } from '@/services/search/word-index';

import { BAR_TEXT_PROPS, MAX_ROW_FONT_SCALE } from './dimensions';

const ROW_HEIGHT = 92;
/** In points. It is above the average, so that a match always starts within the row's two lines. */
const CHARACTER_WIDTH = 12;

type MatchRowProps = {
  outline: BookOutline;
  match: SearchMatch;
  height: number;
  contextLength: number;
  onPress(): void;
};

function MatchRow({ outline, match, height, contextLength, onPress }: MatchRowProps) {
  const { t } = useTranslation('reader');
  const palette = usePalette();
  const { position, text } = match.sentence;
  const span = { start: match.start - position, end: match.end - position };
  return (
    <Touchable onPress={onPress} style={[styles.row, { height, borderColor: palette.handle }]}>
      <Row>
        <Fill>
          <AppText variant="caption" color="textSecondary" {...BAR_TEXT_PROPS}>
            {outline.chapters[indexAtPlace(outline.chapters, match.start)]?.title}
          </AppText>
        </Fill>
        <AppText variant="caption" color="textSecondary" {...BAR_TEXT_PROPS}>
          {t('percent', { percent: Math.floor(percentAt(outline, match.start)) })}
        </AppText>
      </Row>
      <ContextSentence
        word={{ contextSentence: text.replaceAll('\n', ' '), contextSpans: [span] }}
        reach={contextLength}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
      />
    </Touchable>
  );
}

type MatchListProps = {
  outline: BookOutline;
  matches: SearchMatch[];
  initialIndex: number;
  footer: ReactElement | null;
  onChoose(match: SearchMatch): void;
};

/** Rows have a fixed height, so the list opens at `initialIndex` without measuring earlier rows. */
export function MatchList({ outline, matches, initialIndex, footer, onChoose }: MatchListProps) {
  const { width, fontScale } = useWindowDimensions();
  const textScale = Math.min(Math.max(1, fontScale), MAX_ROW_FONT_SCALE);
  const rowHeight = ROW_HEIGHT * textScale;
  const contextLength = Math.floor(Math.min(width, COLUMN_WIDTH) / (CHARACTER_WIDTH * textScale));
  return (
    <FlatList
      testID="search-matches"
      data={matches}
      keyExtractor={(match) => String(match.start)}
      renderItem={({ item }) => (
        <MatchRow
          outline={outline}
          match={item}
          height={rowHeight}
          contextLength={contextLength}
          onPress={() => onChoose(item)}
        />
      )}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
      initialScrollIndex={initialIndex}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: Space.lg, paddingTop: Space.md, gap: Space.xs, borderTopWidth: 1 },
  footer: { padding: Space.lg },
});
