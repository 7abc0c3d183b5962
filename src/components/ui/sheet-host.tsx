import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame, type Rect } from 'react-native-safe-area-context';

import { useStoreSelector } from '@/hooks/use-store';
import { createStore, type WritableStore } from '@/stores/store';

import { FocusLayer } from './focus-layer';

type SheetHostState = {
  frame: Rect;
  /** In stacking order, with the top sheet last. */
  openSheetIds: WritableStore<string[]>;
};

const SheetHostContext = createContext<SheetHostState | null>(null);

export function useSheetHost(): SheetHostState {
  const host = use(SheetHostContext);
  if (!host) throw new Error('useSheetHost was called outside a SheetHost.');
  return host;
}

/** Renders a screen, and the sheets that its components open above it. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [frame, setFrame] = useState(useSafeAreaFrame());
  const [openSheetIds] = useState(() => createStore<string[]>([]));
  const covered = useStoreSelector(openSheetIds, (ids) => ids.length > 0);

  // A screen under another one can report a zero size, which would collapse its open sheet.
  function updateFrame({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height > 0) setFrame(layout);
  }

  return (
    <SheetHostContext value={{ frame, openSheetIds }}>
      <BottomSheetModalProvider>
        <FocusLayer covered={covered} onLayout={updateFrame} style={styles.screen}>
          {children}
        </FocusLayer>
      </BottomSheetModalProvider>
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
