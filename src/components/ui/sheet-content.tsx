import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Radius, Space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useStoreSelector } from '@/hooks/use-store';
import { moveAccessibilityFocus } from '@/utils/accessibility-focus';

import { FocusLayer } from './focus-layer';
import { useSheetHost } from './sheet-host';

type SheetContentProps = {
  sheetId: string;
  label: string;
  /** True once the opening animation has ended. A view off the screen cannot take the focus. */
  presented: boolean;
  holdsList?: boolean;
  onDismiss(): void;
  children: ReactNode;
};

/** The dialog inside a Sheet. It stays mounted during the closing animation, after its Sheet. */
export function SheetContent({
  sheetId,
  label,
  presented,
  holdsList,
  onDismiss,
  children,
}: SheetContentProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const isTopSheet = useStoreSelector(useSheetHost().openSheetIds, (ids) => ids.at(-1) === sheetId);
  const closeButton = useRef<View>(null);
  const hasHadFocus = useRef(false);

  // A field with `autoFocus` keeps the focus that it has taken.
  useEffect(() => {
    if (presented && !hasHadFocus.current) moveAccessibilityFocus(closeButton.current);
  }, [presented]);

  return (
    <FocusLayer
      covered={!isTopSheet}
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      onFocus={() => {
        hasHadFocus.current = true;
      }}
      style={[
        styles.content,
        holdsList ? [styles.tall, { paddingBottom: bottom }] : { paddingBottom: bottom + Space.lg },
      ]}>
      <Pressable
        ref={closeButton}
        role="button"
        aria-label={t('close')}
        accessibilityHint={t('closeHint', { label })}
        onPress={onDismiss}
        hitSlop={Space.md}
        style={styles.closeButton}>
        <View style={[styles.handle, { backgroundColor: palette.handle }]} />
      </Pressable>
      {children}
    </FocusLayer>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 20, gap: Space.md },
  tall: { flex: 1 },
  closeButton: {
    alignSelf: 'center',
    paddingHorizontal: Space.xl,
    paddingVertical: 10,
    marginBottom: -Space.md,
    borderRadius: Radius.sheet,
    outlineOffset: -Space.xs,
  },
  handle: { width: 36, height: 4, borderRadius: 2 },
});
