import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Space } from '@/constants/theme';
import { useGate } from '@/hooks/use-gate';
import { usePalette } from '@/hooks/use-palette';
import { useReadingStatus } from '@/hooks/use-reading-status';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useAccount } from '@/hooks/use-services';
import { showFailure } from '@/services/failure';
import type { ListedBook } from '@/types/catalog';

/** Book detail's actions. The Reader takes its place, so going back leads to the list. */
export function StartReading({ book }: { book: ListedBook }) {
  const { t } = useTranslation('catalog');
  const navigation = useRootNavigation();
  const gate = useGate();
  const { mode } = useAccount();
  const status = useReadingStatus(book.id);
  const [adding, setAdding] = useState(false);
  const openReader = () => navigation.replace('Reader', { bookId: book.id });
  const openFirstPage = () => navigation.replace('Reader', { bookId: book.id, place: 0 });

  async function addAndRead() {
    const account = await gate.requireAccount('add-book');
    if (!account) return;
    await account.library.add(book);
    openReader();
  }

  async function add() {
    setAdding(true);
    await addAndRead().catch(showFailure);
    setAdding(false);
  }

  const isGuest = mode === 'guest';
  return (
    <View style={[styles.actions, { borderColor: usePalette().border }]}>
      {isGuest && <Button label={t('readFirstChapter')} onPress={openReader} />}
      {status === 'notAdded' || adding ? (
        <Button
          variant={isGuest ? 'secondary' : 'primary'}
          label={t('add')}
          busy={adding}
          onPress={add}
        />
      ) : status === 'finished' ? (
        <Button label={t('readAgain')} onPress={openFirstPage} />
      ) : (
        <Button label={t('continueReading')} onPress={openReader} />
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
