import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/books/card-list';
import { ListSearch } from '@/components/books/list-search';
import { OfflineBadge } from '@/components/books/offline-badge';
import { CatalogFilters } from '@/components/catalog/catalog-filters';
import { CatalogRow } from '@/components/catalog/catalog-row';
import { BooksArriving, CatalogPending, NoBooks } from '@/components/catalog/catalog-states';
import { TabHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { useFreshListing } from '@/hooks/use-catalog';
import { useAccount } from '@/hooks/use-services';
import { filterBooks, NO_FILTER } from '@/utils/catalog-filter';

export function CatalogScreen() {
  const { t } = useTranslation('catalog');
  const { catalog } = useAccount();
  const listing = useFreshListing();
  const [filter, setFilter] = useState(NO_FILTER);
  return (
    <Screen inTabs>
      <TabHeader tab="Catalog">
        <OfflineBadge />
      </TabHeader>
      <ListSearch
        label={t('search')}
        value={filter.query}
        onChangeText={(query) => setFilter({ ...filter, query })}
      />
      {listing ? (
        <CardList
          data={filterBooks(listing.books, filter)}
          keyExtractor={(book) => book.id}
          renderItem={({ item }) => <CatalogRow book={item} />}
          view={filter}
          onPull={catalog.refresh}
          ListHeaderComponent={<CatalogFilters filter={filter} onChange={setFilter} />}
          ListFooterComponent={listing.filling ? <BooksArriving /> : null}
          ListEmptyComponent={
            listing.filling ? null : (
              <NoBooks filtered={listing.books.length > 0} onClear={() => setFilter(NO_FILTER)} />
            )
          }
        />
      ) : (
        <CatalogPending />
      )}
    </Screen>
  );
}
