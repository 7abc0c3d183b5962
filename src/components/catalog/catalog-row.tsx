import { useTranslation } from 'react-i18next';

import { BookRow } from '@/components/books/book-row';
import { FitLine } from '@/components/tutor/book-fit';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/row';
import { formatReadingTime } from '@/i18n/reading-time';
import type { ListedBook } from '@/types/catalog';

export function CatalogRow({ book, onPress }: { book: ListedBook; onPress(): void }) {
  const { t } = useTranslation('catalog');
  const facts = [t(`kinds.${book.kind}`), formatReadingTime(book.wordCount)];
  if (book.edition !== 'original') facts.push(t(`editions.${book.edition}.short`));
  return (
    <BookRow book={book} onPress={onPress}>
      <Row wrap>
        <Badge label={book.level} />
        <AppText variant="small" color="textSecondary">
          {facts.join(' · ')}
        </AppText>
      </Row>
      <FitLine book={book} />
    </BookRow>
  );
}
