import type { LibraryItem } from '@glosa/core/library';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { Radius, Space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useRemoveBook } from '@/hooks/use-remove-book';
import { useRootNavigation } from '@/hooks/use-root-navigation';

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
  const palette = usePalette();
  const remove = useRemoveBook(item);
  const [swiped, setSwiped] = useState(false);
  return (
    <Swipeable
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: palette.background }}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
      renderRightActions={() => (
        <View style={styles.behind}>
          {swiped && (
            <Touchable
              onPress={remove}
              style={[styles.remove, { backgroundColor: palette.danger }]}>
              <Icon name="delete-outline" color="onAccent" />
              <AppText variant="smallStrong" color="onAccent" maxFontSizeMultiplier={1.3}>
                {t('remove')}
              </AppText>
            </Touchable>
          )}
        </View>
      )}>
      {children({
        // The end of a swipe must not count as a press.
        onPress: () => swiped || navigation.navigate('Reader', { bookId: item.id }),
        onLongPress: () => swiped || onMenu(),
        accessibilityActions: [{ name: 'remove', label: t('removeFromLibrary') }],
        onAccessibilityAction: ({ nativeEvent }) => nativeEvent.actionName === 'remove' && remove(),
      })}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  behind: { width: 100, paddingLeft: Space.sm },
  remove: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: Radius.card },
});
