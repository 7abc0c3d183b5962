import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Space } from '@/constants/theme';
import { useFocusedStore } from '@/hooks/use-focused-store';
import { useGate } from '@/hooks/use-gate';
import { usePalette } from '@/hooks/use-palette';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useAccount } from '@/hooks/use-services';
import { showFailure } from '@/services/failure';
import type { ListedBook } from '@/types/catalog';

/** Book detail's actions. The Reader takes its place, so going back leads to the list. */
export function StartReading({ book }: { book: ListedBook }) {
  const { t } = useTranslation('catalog');
  const navigation = useRootNavigation();
  const gate = useGate();
  const { library, mode } = useAccount();
  const inLibrary = useFocusedStore(library.items).some((item) => item.id === book.id);
  const [adding, setAdding] = useState(false);
  const read = () => navigation.replace('Reader', { bookId: book.id });

  async function addAndRead() {
    const account = await gate.requireAccount('add-book');
    if (!account) return;
    await account.library.add(book);
    read();
  }

  async function add() {
    setAdding(true);
    await addAndRead().catch(showFailure);
    setAdding(false);
  }

  const isGuest = mode === 'guest';
  return (
    <View style={[styles.actions, { borderColor: usePalette().border }]}>
      {isGuest && <Button label={t('readFirstChapter')} onPress={read} />}
      {inLibrary && !adding ? (
        <Button label={t('continueReading')} onPress={read} />
      ) : (
        <Button
          variant={isGuest ? 'secondary' : 'primary'}
          label={t('add')}
          busy={adding}
          onPress={add}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    gap: Space.sm,
    paddingHorizontal: Space.lg,
    paddingVertical: Space.md,
    borderTopWidth: 1,
  },
});
