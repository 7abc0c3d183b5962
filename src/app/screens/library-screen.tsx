import { useTranslation } from 'react-i18next';

import { OfflineBadge } from '@/components/books/offline-badge';
import { EmptyLibrary } from '@/components/library/empty-library';
import { LibraryList } from '@/components/library/library-list';
import { Button } from '@/components/ui/button';
import { TabHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { LoadingState } from '@/components/ui/states';
import { useFirstSync } from '@/hooks/use-first-sync';
import { useFocusedStore } from '@/hooks/use-focused-store';
import { useImportBook } from '@/hooks/use-import-book';
import { usePendingImportCount } from '@/hooks/use-pending-imports';
import { useAccount } from '@/hooks/use-services';

export function LibraryScreen() {
  const { t } = useTranslation('library');
  const items = useFocusedStore(useAccount().library.items);
  const hasPendingImports = usePendingImportCount() > 0;
  const arriving = useFirstSync();
  const importBook = useImportBook();
  const hasBooks = items.length > 0 || hasPendingImports;
  return (
    <Screen inTabs>
      <TabHeader tab="Library">
        {hasBooks ? (
          <Button
            compact
            variant="secondary"
            icon="plus"
            label={t('import')}
            onPress={importBook}
          />
        ) : (
          <OfflineBadge />
        )}
      </TabHeader>
      {hasBooks ? (
        <LibraryList items={items} hasPendingImports={hasPendingImports} />
      ) : arriving ? (
        <LoadingState />
      ) : (
        <EmptyLibrary onImport={importBook} />
      )}
    </Screen>
  );
}
