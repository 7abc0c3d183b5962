import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ScreenBody } from '@/components/ui/screen';
import { EmptyState, LoadingState } from '@/components/ui/states';
import { useFirstSync } from '@/hooks/use-first-sync';
import { useGate } from '@/hooks/use-gate';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useAccount } from '@/hooks/use-services';
import { useStore } from '@/hooks/use-store';

export function NoWords() {
  const { t } = useTranslation('words');
  const navigation = useRootNavigation();
  const gate = useGate();
  const { mode, words, library } = useAccount();
  const loaded = useStore(words.loaded);
  const arriving = useFirstSync();
  const findBook = () =>
    navigation.navigate('Tabs', { screen: library.items.get().length > 0 ? 'Library' : 'Catalog' });

  if (!loaded || arriving) return <LoadingState />;
  const isGuest = mode === 'guest';
  return (
    <ScreenBody>
      <EmptyState
        icon="bookmark-plus-outline"
        title={t('empty.title')}
        message={t(isGuest ? 'empty.guest' : 'empty.message')}>
        {isGuest ? (
          <Button label={t('empty.signIn')} onPress={() => gate.requireAccount('save-word')} />
        ) : (
          <Button label={t('empty.read')} onPress={findBook} />
        )}
      </EmptyState>
    </ScreenBody>
  );
}
