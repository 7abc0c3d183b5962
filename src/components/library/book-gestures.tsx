import type { LibraryItem } from '@glosa/core/library';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TouchableProps } from '@/components/ui/touchable';
import { useRemoveBook } from '@/hooks/use-remove-book';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { SwipeToRemove } from './swipe-to-remove';

type BookGesturesProps = {
  item: LibraryItem;
  onMenu(): void;
  /** `press` goes on the part of the book that is a button. */
  children(press: Omit<TouchableProps, 'children'>): ReactNode;
};

/** A tap opens a library book, a hold opens its menu, and a swipe offers to remove it. */
export function BookGestures({ item, onMenu, children }: BookGesturesProps) {
  const { t } = useTranslation('library');
  const navigation = useRootNavigation();
  const remove = useRemoveBook(item);
  return (
    <SwipeToRemove item={item}>
      {(swiped) =>
        children({
          // The end of a swipe must not count as a press.
          onPress: () => swiped || navigation.navigate('Reader', { bookId: item.id }),
          onLongPress: () => swiped || onMenu(),
          accessibilityActions: [{ name: 'remove', label: t('removeFromLibrary') }],
          onAccessibilityAction: ({ nativeEvent }) =>
            nativeEvent.actionName === 'remove' && remove(),
        })
      }
    </SwipeToRemove>
  );
}
