import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { RefreshControl, StyleSheet, View, type ViewProps } from 'react-native';

import { Space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { showFailure } from '@/services/failure';

// By default the list holds on to the rows in view, which hides a new first row.
const FOLLOW_THE_TOP = { disabled: true };
/** The list works out a place for every item that it is given, so it gets more only when needed. */
const FIRST_ITEMS = 50;

type CardListProps<Item> = Pick<
  FlashListProps<Item>,
  | 'renderItem'
  | 'keyExtractor'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
> & {
  data: Item[];
  onPull(): Promise<unknown>;
  /** The list returns to its top whenever this changes. */
  view?: unknown;
};

/** Drops layout events that arrive after unmount: FlashList throws on their stale row index. */
function ListCell({ onLayout, ...viewProps }: ViewProps) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

function Gap() {
  return <View style={styles.gap} />;
}

/** A tab's list of cards, of any length, that is pulled down to refresh. */
export function CardList<Item>({ data, onPull, view, ...rows }: CardListProps<Item>) {
  const palette = usePalette();
  const list = useRef<FlashListRef<Item>>(null);
  const [refreshing, setRefreshing] = useState(false);
  const [reached, setReached] = useState({ view, count: FIRST_ITEMS });
  const count = reached.view === view ? reached.count : FIRST_ITEMS;

  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view]);

  async function refresh() {
    setRefreshing(true);
    await onPull().catch(showFailure);
    setRefreshing(false);
  }

  return (
    <FlashList
      ref={list}
      data={data.slice(0, count)}
      onEndReached={() => count < data.length && setReached({ view, count: count * 2 })}
      onEndReachedThreshold={3}
      contentContainerStyle={styles.content}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={Gap}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      refreshControl={
        <RefreshControl
          refreshing={refreshing}
          onRefresh={refresh}
          colors={[palette.accent]}
          tintColor={palette.accent}
          progressBackgroundColor={palette.card}
        />
      }
      {...rows}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: Space.lg, paddingBottom: Space.lg },
  gap: { height: Space.md },
});
