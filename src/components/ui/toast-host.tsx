import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, Palettes, Radius, Space } from '@/constants/theme';
import { ThemeContext } from '@/hooks/use-palette';
import { useStore } from '@/hooks/use-store';
import { toastStore } from '@/stores/toast-store';

import { AppText } from './app-text';
import { Button } from './button';
import { Row } from './row';

const TOAST_MS = 6000;
const CLEAR_OF_TAB_BAR = 76;

export function ToastHost() {
  const toast = useStore(toastStore);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => toastStore.set(null), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <ThemeContext value="dark">
      <View style={[styles.area, { bottom: bottom + CLEAR_OF_TAB_BAR }]}>
        <Row role="status" style={styles.toast}>
          <AppText variant="small" style={styles.message}>
            {message}
          </AppText>
          {action && (
            <Button
              compact
              variant="plain"
              label={action.label}
              onPress={() => {
                toastStore.set(null);
                action.onPress();
              }}
            />
          )}
        </Row>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: Space.lg,
    right: Space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderRadius: Radius.card,
    borderWidth: 1,
    borderColor: Palettes.dark.outline,
    backgroundColor: Palettes.dark.tint,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingHorizontal: Space.lg, paddingVertical: 14, pointerEvents: 'none' },
});
