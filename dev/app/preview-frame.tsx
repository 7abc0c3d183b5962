import type { ReactNode } from 'react';
import { Platform, StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native';

const PHONE = { width: 390, height: 844 };

const hasMouse = Platform.OS === 'web' && matchMedia('(pointer: fine)').matches;

/** In a desktop browser, shows the app as a phone in the middle of the window. */
export function PreviewFrame({ children }: { children: ReactNode }) {
  const framed = useWindowDimensions().width > PHONE.width * 1.4 && hasMouse;
  const backgroundColor = useColorScheme() === 'dark' ? '#0b0d11' : '#cfd6e0';
  return (
    <View style={[styles.fill, framed && [styles.desk, { backgroundColor }]]}>
      <View style={[styles.fill, framed && styles.phone]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  desk: { alignItems: 'center', justifyContent: 'center', padding: 16 },
  phone: {
    width: PHONE.width,
    maxHeight: PHONE.height,
    borderRadius: 28,
    boxShadow: '0 12px 40px rgba(0, 0, 0, 0.2)',
  },
});
