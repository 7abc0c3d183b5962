import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { use, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, Palettes, Radius, Space } from '@/constants/theme';
import { useBackButton } from '@/hooks/use-back-button';
import { ThemeContext } from '@/hooks/use-palette';

const MAX_HEIGHT_SHARE = 0.86;
const SLIDE = { duration: 200 };

function Backdrop(props: BottomSheetBackdropProps & { opacity?: number }) {
  return (
    <BottomSheetBackdrop appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.18} {...props} />
  );
}

function ClearBackdrop(props: BottomSheetBackdropProps) {
  return <Backdrop {...props} opacity={0} />;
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
  children: ReactNode;
};

/** A bottom sheet as tall as its content. It is open for as long as it is mounted. */
export function Sheet({ label, onClose, holdsList, undimmed, children }: SheetProps) {
  const { t } = useTranslation();
  const theme = use(ThemeContext);
  const frame = useSafeAreaFrame();
  const { bottom } = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const mounted = useRef(false);
  const dismiss = () => modal.current?.dismiss();

  useBackButton(dismiss);
  useEffect(() => {
    mounted.current = true;
    modal.current?.present();
    return () => {
      mounted.current = false;
    };
  }, []);

  const maxHeight = frame.height * MAX_HEIGHT_SHARE;
  const content = (
    <ThemeContext value={theme}>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={dismiss}
        style={[
          styles.content,
          holdsList
            ? [styles.tall, { paddingBottom: bottom }]
            : { paddingBottom: bottom + Space.lg },
        ]}>
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={dismiss}
          hitSlop={Space.md}
          style={styles.grip}>
          <View style={[styles.handle, { backgroundColor: Palettes[theme].handle }]} />
        </Pressable>
        {children}
      </View>
    </ThemeContext>
  );

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      // A sheet that its owner took away must not close the one that replaced it.
      onDismiss={() => mounted.current && onClose()}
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
  background: {
    borderTopLeftRadius: Radius.sheet,
    borderTopRightRadius: Radius.sheet,
    boxShadow: '0 -4px 20px rgba(0, 0, 0, 0.16)',
    pointerEvents: 'none',
  },
  content: { paddingHorizontal: 20, gap: Space.md },
  tall: { flex: 1 },
  grip: {
    alignSelf: 'center',
    paddingHorizontal: Space.xl,
    paddingVertical: 10,
    marginBottom: -Space.md,
  },
  handle: { width: 36, height: 4, borderRadius: 2 },
});
