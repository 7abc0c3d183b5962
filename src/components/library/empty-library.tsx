import { useTranslation } from 'react-i18next';

import { PendingImports } from '@/components/imports/pending-imports';
import { Button } from '@/components/ui/button';
import { ScreenBody } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useGate } from '@/hooks/use-gate';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useAccount } from '@/hooks/use-services';

export function EmptyLibrary({ onImport }: { onImport(): void }) {
  const { t } = useTranslation('library');
  const navigation = useRootNavigation();
  const gate = useGate();
  const isGuest = useAccount().mode === 'guest';
  return (
    <ScreenBody>
      <PendingImports />
      <EmptyState
        icon="bookshelf"
        title={t('empty.title')}
        message={t(isGuest ? 'empty.guest' : 'empty.message')}>
        <Button
          icon="compass-outline"
          label={t('empty.catalog')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Catalog' })}
        />
        <Button variant="secondary" icon="plus" label={t('import')} onPress={onImport} />
        {isGuest && (
          <Button
            variant="plain"
            label={t('empty.signIn')}
            onPress={() => gate.requireAccount('add-book')}
          />
        )}
      </EmptyState>
    </ScreenBody>
  );
}
