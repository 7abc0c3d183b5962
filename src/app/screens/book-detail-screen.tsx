import { useTranslation } from 'react-i18next';

import { OfflineBadge } from '@/components/books/offline-badge';
import { BookOverview } from '@/components/catalog/book-overview';
import { CatalogPending } from '@/components/catalog/catalog-states';
import { StartReading } from '@/components/catalog/start-reading';
import { BackHeader } from '@/components/ui/headers';
import { Fill } from '@/components/ui/row';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useListing } from '@/hooks/use-catalog';
import type { ScreenProps } from '@/types/navigation';

export function BookDetailScreen({ route }: ScreenProps<'BookDetail'>) {
  const { t } = useTranslation('catalog');
  const listing = useListing();
  const book = listing?.books.find(({ id }) => id === route.params.bookId);
  return (
    <Screen>
      <BackHeader>
        <Fill />
        <OfflineBadge />
      </BackHeader>
      {book ? (
        <>
          <ScreenBody>
            <BookOverview book={book} />
          </ScreenBody>
          <StartReading book={book} />
        </>
      ) : listing ? (
        <EmptyState
          icon="earth-off"
          title={t('notOffered.title')}
          message={t('notOffered.message')}
        />
      ) : (
        <CatalogPending />
      )}
    </Screen>
  );
}
