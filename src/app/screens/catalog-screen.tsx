import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

import { OfflineBadge } from '@/components/books/offline-badge';
import { CatalogBrowser } from '@/components/catalog/catalog-browser';
import { TabHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import type { TabParams } from '@/types/navigation';

export function CatalogScreen({ route }: BottomTabScreenProps<TabParams, 'Catalog'>) {
  return (
    <Screen inTabs>
      <TabHeader tab="Catalog">
        <OfflineBadge />
      </TabHeader>
      {/* The key resets a search that would otherwise list only the finished book. */}
      <CatalogBrowser key={route.params?.finishedBookId} />
    </Screen>
  );
}
