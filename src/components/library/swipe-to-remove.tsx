import type { LibraryItem } from '@glosa/core/library';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { Radius, Space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useRemoveBook } from '@/hooks/use-remove-book';

type SwipeToRemoveProps = {
  item: LibraryItem;
  children: ReactNode | ((swiped: boolean) => ReactNode);
};

export function SwipeToRemove({ item, children }: SwipeToRemoveProps) {
  const { t } = useTranslation('library');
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
      {typeof children === 'function' ? children(swiped) : children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  behind: { width: 100, paddingLeft: Space.sm },
  remove: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: Radius.card },
});
