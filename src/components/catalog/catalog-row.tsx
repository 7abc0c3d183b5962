import { useTranslation } from 'react-i18next';

import { BookRow } from '@/components/books/book-row';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/row';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { formatReadingTime } from '@/i18n/reading-time';
import type { ListedBook } from '@/types/catalog';

export function CatalogRow({ book }: { book: ListedBook }) {
  const { t } = useTranslation('catalog');
  const navigation = useRootNavigation();
  const facts = [t(`kinds.${book.kind}`), formatReadingTime(book.wordCount)];
  if (book.edition !== 'original') facts.push(t(`editions.${book.edition}.short`));
  return (
    <BookRow book={book} onPress={() => navigation.navigate('BookDetail', { bookId: book.id })}>
      <Row wrap>
        <Badge label={book.level} />
        <AppText variant="small" color="textSecondary">
          {facts.join(' · ')}
        </AppText>
      </Row>
    </BookRow>
  );
}
