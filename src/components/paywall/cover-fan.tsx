import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BookCover } from '@/components/books/book-cover';
import { Row } from '@/components/ui/row';
import { Space } from '@/constants/theme';

/** In a shorter window, the illustration would push the Purchase button off the screen. */
const MIN_WINDOW_HEIGHT = 780;

const POSITIONS = ['left', 'center', 'right'] as const;

/** The Paywall's illustration: one cover for each benefit. */
export function CoverFan() {
  const { t } = useTranslation('paywall', { keyPrefix: 'covers' });
  const { height, fontScale } = useWindowDimensions();
  if (height / fontScale < MIN_WINDOW_HEIGHT) return null;
  return (
    <Row style={styles.fan}>
      {POSITIONS.map((position) => (
        <View key={position} style={styles[position]}>
          <BookCover size="medium" book={{ id: t(position), title: t(position), author: null }} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  fan: { justifyContent: 'center', gap: 0, marginBottom: Space.md },
  left: { transform: [{ translateY: 8 }, { rotate: '-9deg' }, { scale: 0.9 }] },
  center: { zIndex: 1, marginHorizontal: -Space.xs },
  right: { transform: [{ translateY: 8 }, { rotate: '9deg' }, { scale: 0.9 }] },
});
