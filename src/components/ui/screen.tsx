import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, Space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

type ScreenProps = {
  children: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  inTabs?: boolean;
};

export function Screen({ children, inTabs }: ScreenProps) {
  const palette = usePalette();
  return (
    <SafeAreaView
      edges={inTabs ? ['top', 'left', 'right'] : undefined}
      style={[styles.screen, { backgroundColor: palette.background }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {children}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

/** A screen's padded, scrolling content. */
export function ScreenBody({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      contentContainerStyle={styles.body}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  body: { flexGrow: 1, padding: Space.lg, paddingTop: Space.xs, gap: Space.lg },
});
