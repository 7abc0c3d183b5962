import { useTranslation } from 'react-i18next';

import { BookRow } from '@/components/books/book-row';
import { FitLine } from '@/components/tutor/book-fit';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/row';
import { useReadingStatus } from '@/hooks/use-reading-status';
import { formatReadingTime } from '@/i18n/reading-time';
import type { ListedBook } from '@/types/catalog';

export function CatalogRow({ book, onPress }: { book: ListedBook; onPress(): void }) {
  const { t } = useTranslation('catalog');
  const status = useReadingStatus(book.id);
  const facts = [t(`kinds.${book.kind}`), formatReadingTime(book.wordCount)];
  if (book.edition !== 'original') facts.push(t(`editions.${book.edition}.short`));
  return (
    <BookRow book={book} onPress={onPress}>
      <Row wrap>
        <Badge label={book.level} />
        <AppText variant="small" color="textSecondary">
          {facts.join(' · ')}
        </AppText>
        {status !== 'notAdded' && (
          <Badge
            icon={status === 'finished' ? 'check' : 'bookshelf'}
            label={t(`statuses.${status}`)}
          />
        )}
      </Row>
      <FitLine book={book} />
    </BookRow>
  );
}
