import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BookCover } from '@/components/books/book-cover';
import { Figures } from '@/components/books/figures';
import { FitCard } from '@/components/tutor/book-fit';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Space, Typefaces } from '@/constants/theme';
import { formatReadingTime } from '@/i18n/reading-time';
import type { ListedBook } from '@/types/catalog';

export function BookOverview({ book }: { book: ListedBook }) {
  const { t } = useTranslation('catalog');
  const facts = [
    t(`kinds.${book.kind}`),
    book.firstPublished,
    book.chapterCount > 1 && t('chapters', { count: book.chapterCount }),
  ];
  return (
    <>
      <View style={styles.heading}>
        <BookCover book={book} size="large" />
        <AppText role="heading" centered style={styles.title}>
          {book.title}
        </AppText>
        <AppText centered>{book.author}</AppText>
        <AppText variant="small" color="textSecondary" centered>
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <Figures
        figures={[
          { label: t('level'), value: book.level },
          { label: t('words'), value: t('wordCount', { words: book.wordCount }) },
          { label: t('readingTime'), value: formatReadingTime(book.wordCount) },
        ]}
      />
      <FitCard book={book} />
      <AppText>{book.description}</AppText>
      {book.edition !== 'original' && <Banner message={t(`editions.${book.edition}.notice`)} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 2 },
  title: { fontFamily: Typefaces.serifBold, fontSize: 25, lineHeight: 33, marginTop: Space.md },
});
