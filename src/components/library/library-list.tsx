import type { LibraryItem } from '@glosa/core/library';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/books/card-list';
import { PendingImports } from '@/components/imports/pending-imports';
import { Space } from '@/constants/theme';
import { useFocusedStore } from '@/hooks/use-focused-store';
import { useAccount } from '@/hooks/use-services';
import { arrangeShelf } from '@/utils/shelf';

import { BookMenu } from './book-menu';
import { ContinueCard } from './continue-card';
import { LibraryRow } from './library-row';

type LibraryListProps = { items: readonly LibraryItem[]; hasPendingImports: boolean };

export function LibraryList({ items, hasPendingImports }: LibraryListProps) {
  const { positions, sync, catalog } = useAccount();
  const { current, others } = arrangeShelf(items, useFocusedStore(positions.all));
  const [menuFor, setMenuFor] = useState<LibraryItem | null>(null);
  return (
    <>
      <CardList
        data={others}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: book }) => (
          <LibraryRow {...book} onMenu={() => setMenuFor(book.item)} />
        )}
        view={hasPendingImports || current?.item.id}
        onPull={() => Promise.all([sync.now(), catalog.refresh()])}
        ListHeaderComponent={
          <View style={(current || hasPendingImports) && styles.top}>
            {current && <ContinueCard {...current} onMenu={() => setMenuFor(current.item)} />}
            <PendingImports />
          </View>
        }
      />
      {menuFor && <BookMenu item={menuFor} onClose={() => setMenuFor(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ top: { gap: Space.md, paddingBottom: Space.md } });
