import { guestChapterCount, readingMinutes } from '@glosa/core/catalog';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Fill, Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Touchable } from '@/components/ui/touchable';
import { Radius, Space } from '@/constants/theme';
import type { ReaderActions } from '@/hooks/reader/use-reader-actions';
import { usePalette } from '@/hooks/use-palette';
import { useAccount } from '@/hooks/use-services';
import type { PageView } from '@/services/reading/view';

import { ChapterLink } from './chapter-link';
import { MAX_ROW_FONT_SCALE } from './dimensions';

const ROW_HEIGHT = 58;
/** Up to this many chapters, the sheet is only as tall as they are. */
const SHORT_LIST = 8;
const ROWS_ABOVE_CURRENT = 3;

type ChapterRowProps = {
  title: string;
  wordCount: number;
  height: number;
  current: boolean;
  locked: boolean;
  onPress(): void;
};

function ChapterRow({ title, wordCount, height, current, locked, onPress }: ChapterRowProps) {
  const { t } = useTranslation('reader', { keyPrefix: 'contents' });
  const palette = usePalette();
  const minutes = t('minutes', { minutes: readingMinutes(wordCount) });
  const label = [title, minutes, current && t('current'), locked && t('locked')];
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, { height }, current && { backgroundColor: palette.tint }]}>
      <Fill>
        <AppText
          variant="spanish"
          color={current ? 'accent' : 'text'}
          numberOfLines={2}
          style={styles.title}
          maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
          {title}
        </AppText>
      </Fill>
      {locked && <Icon name="lock-outline" size={18} color="textSecondary" />}
      <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
        {minutes}
      </AppText>
    </Touchable>
  );
}

type ContentsSheetProps = { view: PageView; actions: ReaderActions };

export function ContentsSheet({ view: { book, page }, actions }: ContentsSheetProps) {
  const { t } = useTranslation('reader', { keyPrefix: 'contents' });
  const { chapters } = book.outline;
  const open = useAccount().mode === 'guest' ? guestChapterCount(book.outline) : chapters.length;
  const { fontScale } = useWindowDimensions();
  const height = ROW_HEIGHT * Math.min(Math.max(1, fontScale), MAX_ROW_FONT_SCALE);
  const isLong = chapters.length > SHORT_LIST;

  function openChapter(position: number) {
    actions.close();
    actions.jumpTo(position);
  }

  const renderRow = ({ item, index }: { item: (typeof chapters)[number]; index: number }) => (
    <ChapterRow
      key={index}
      title={item.title}
      wordCount={item.wordCount}
      height={height}
      current={index === page.chapter}
      locked={index >= open}
      onPress={() => openChapter(item.place)}
    />
  );

  return (
    <Sheet label={t('title')} holdsList={isLong} onClose={actions.close}>
      <AppText role="heading" variant="heading">
        {t('title')}
      </AppText>
      <Row gap="xl" style={styles.links}>
        <ChapterLink list="key-words" actions={actions} />
        <ChapterLink list="look-ups" actions={actions} />
      </Row>
      {isLong ? (
        <BottomSheetFlatList
          data={chapters}
          renderItem={renderRow}
          getItemLayout={(_, index) => ({ index, length: height, offset: height * index })}
          initialScrollIndex={Math.max(0, page.chapter - ROWS_ABOVE_CURRENT)}
          style={styles.list}
        />
      ) : (
        <View style={styles.list}>{chapters.map((item, index) => renderRow({ item, index }))}</View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  links: { marginVertical: -Space.sm },
  title: { fontSize: 16, lineHeight: 21 },
  list: { marginHorizontal: -Space.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.sm,
    paddingHorizontal: Space.md,
    borderRadius: Radius.card,
  },
});
