import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useCardStyle } from '@/components/ui/card';
import { Fill } from '@/components/ui/row';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { Space } from '@/constants/theme';

import { BookCover, type CoveredBook } from './book-cover';

type BookRowProps = Omit<TouchableProps, 'children'> & {
  book: CoveredBook;
  /** Shown in place of the author. */
  subtitle?: string;
  /** Goes under the title and author. */
  children?: ReactNode;
};

/** A book's card in a list. With `onPress` it is a button. */
export function BookRow({ book, subtitle, children, style, ...touch }: BookRowProps) {
  const look = [useCardStyle(), styles.row, style];
  const byline = subtitle ?? book.author;
  const content = (
    <>
      <BookCover book={book} />
      <Fill style={styles.details}>
        <View>
          <AppText variant="heading" numberOfLines={2}>
            {book.title}
          </AppText>
          {byline !== null && (
            <AppText variant="small" color="textSecondary" numberOfLines={1}>
              {byline}
            </AppText>
          )}
        </View>
        {children}
      </Fill>
    </>
  );
  return touch.onPress ? (
    <Touchable style={look} {...touch}>
      {content}
    </Touchable>
  ) : (
    <View style={look}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Space.md, padding: Space.md },
  details: { gap: 6 },
});
