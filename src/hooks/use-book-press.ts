import type { LibraryItem } from '@glosa/core/library';
import { useTranslation } from 'react-i18next';

import { useRemoveBook } from './use-remove-book';
import { useRootNavigation } from './use-root-navigation';

/** What a library book answers to: a tap, a hold, and a screen reader's action in place of the swipe. */
export function useBookPress(item: LibraryItem, onMenu: () => void) {
  const { t } = useTranslation('library');
  const navigation = useRootNavigation();
  return {
    onPress: () => navigation.navigate('Reader', { bookId: item.id }),
    onLongPress: onMenu,
    accessibilityActions: [{ name: 'remove', label: t('removeFromLibrary') }],
    onAccessibilityAction: useRemoveBook(item),
  };
}
