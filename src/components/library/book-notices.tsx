import type { LibraryItem } from '@glosa/core/library';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { useListing } from '@/hooks/use-catalog';

export function BookNotices({ item }: { item: LibraryItem }) {
  const { t } = useTranslation('library');
  const listing = useListing();
  if (item.notice) return <Badge tone="notice" label={t(`notices.${item.notice}`)} />;

  const withdrawn =
    item.source === 'catalog' &&
    listing?.filling === false &&
    !listing.books.some((book) => book.id === item.catalogBookId);
  return withdrawn && <Badge tone="notice" label={t('withdrawn')} />;
}
