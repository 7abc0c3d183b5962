import { sortByFit } from '@glosa/core/vocabulary/fit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/books/card-list';
import { ListSearch } from '@/components/books/list-search';
import { useVocabulary } from '@/hooks/tutor/use-vocabulary';
import { useFreshListing } from '@/hooks/use-catalog';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useAccount } from '@/hooks/use-services';
import { filterBooks, NO_FILTER } from '@/utils/catalog-filter';

import { CatalogFilters } from './catalog-filters';
import { CatalogRow } from './catalog-row';
import { BooksArriving, CatalogPending, NoBooks } from './catalog-states';

/** The search field, filters and list of the Catalog tab. */
export function CatalogBrowser() {
  const { t } = useTranslation('catalog');
  const { catalog } = useAccount();
  const navigation = useRootNavigation();
  const vocabulary = useVocabulary();
  const listing = useFreshListing();
  const [filter, setFilter] = useState(NO_FILTER);
  const books = filterBooks(listing?.books ?? [], filter);
  return (
    <>
      <ListSearch
        label={t('search')}
        value={filter.query}
        onChangeText={(query) => setFilter({ ...filter, query })}
      />
      {listing ? (
        <CardList
          data={filter.byFit && vocabulary ? sortByFit(books, vocabulary) : books}
          keyExtractor={(book) => book.id}
          renderItem={({ item }) => (
            <CatalogRow
              book={item}
              onPress={() => navigation.navigate('BookDetail', { bookId: item.id })}
            />
          )}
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
    </>
  );
}
