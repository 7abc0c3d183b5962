import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { use, useEffect, useId, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { COLUMN_WIDTH, Palettes, Radius } from '@/constants/theme';
import { useBackButton } from '@/hooks/use-back-button';
import { ThemeContext } from '@/hooks/use-palette';

import { SheetContent } from './sheet-content';
import { useSheetHost } from './sheet-host';

const MAX_HEIGHT_SHARE = 0.86;
const SLIDE = { duration: 200 };

// Hidden from screen readers, which have the handle and the escape gesture.
function Backdrop(props: BottomSheetBackdropProps & { opacity?: number }) {
  return (
    <View aria-hidden style={styles.backdrop}>
      <BottomSheetBackdrop appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.32} {...props} />
    </View>
  );
}

// iOS and Android deliver no touches to a view whose opacity is near 0.
function ClearBackdrop(props: BottomSheetBackdropProps) {
  return <Backdrop {...props} opacity={1} style={[props.style, styles.transparent]} />;
}

// The library's own background announces itself as a slider.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

type SheetProps = {
  /** Names the sheet for screen readers. */
  label: string;
  onClose(): void;
  /** A tall sheet whose content scrolls itself, with a BottomSheetFlatList. */
  holdsList?: boolean;
  /** For a sheet that is about the page behind it. */
  undimmed?: boolean;
  /** The largest fraction of the screen's height that the sheet may cover. */
  maxHeightShare?: number;
  children: ReactNode;
};

/** A bottom sheet as tall as its content. It is open for as long as it is mounted. */
export function Sheet({
  label,
  onClose,
  holdsList,
  undimmed,
  maxHeightShare = MAX_HEIGHT_SHARE,
  children,
}: SheetProps) {
  const theme = use(ThemeContext);
  const id = useId();
  const { frame, openSheetIds } = useSheetHost();
  const [presented, setPresented] = useState(false);
  const [dismissRequested, setDismissRequested] = useState(false);
  const modal = useRef<BottomSheetModal>(null);
  const dismiss = () => setDismissRequested(true);

  useBackButton(dismiss);
  useEffect(() => {
    Keyboard.dismiss();
    openSheetIds.set([...openSheetIds.get(), id]);
    modal.current?.present();
    return () => openSheetIds.set(openSheetIds.get().filter((openId) => openId !== id));
  }, [id, openSheetIds]);

  // The library drops a dismiss() that precedes its first layout, so an early one is deferred.
  useEffect(() => {
    if (presented && dismissRequested) modal.current?.dismiss();
  }, [presented, dismissRequested]);

  const maxHeight = frame.height * maxHeightShare;
  const content = (
    <ThemeContext value={theme}>
      <SheetContent
        sheetId={id}
        label={label}
        presented={presented}
        holdsList={holdsList}
        onDismiss={dismiss}>
        {children}
      </SheetContent>
    </ThemeContext>
  );

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      onChange={() => setPresented(true)}
      // An unmounted sheet must not close the one that replaced it.
      onDismiss={() => openSheetIds.get().includes(id) && onClose()}
      animationConfigs={SLIDE}
      enableDynamicSizing={!holdsList}
      snapPoints={holdsList ? [maxHeight] : undefined}
      maxDynamicContentSize={maxHeight}
      handleComponent={null}
      backdropComponent={undimmed ? ClearBackdrop : Backdrop}
      backgroundComponent={Background}
      backgroundStyle={{ backgroundColor: Palettes[theme].card }}
      style={{ marginHorizontal: Math.max(0, (frame.width - COLUMN_WIDTH) / 2) }}>
      {holdsList ? content : <BottomSheetScrollView>{content}</BottomSheetScrollView>}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  transparent: { backgroundColor: 'transparent' },
  background: {
    borderTopLeftRadius: Radius.sheet,
    borderTopRightRadius: Radius.sheet,
    boxShadow: '0 -4px 20px rgba(0, 0, 0, 0.16)',
    pointerEvents: 'none',
  },
});
