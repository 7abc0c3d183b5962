import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from '@/components/ui/card';
import { COLUMN_WIDTH, Space } from '@/constants/theme';

import { FOOTER_HEIGHT } from './dimensions';

/** Lies over the foot of the page, just above the footer. */
export function FloatingCard({ style, ...rest }: ViewProps) {
  return <Card style={[styles.card, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    bottom: FOOTER_HEIGHT + Space.xs,
    alignSelf: 'center',
    width: '94%',
    maxWidth: COLUMN_WIDTH,
    padding: Space.xs,
    gap: 0,
    boxShadow: '0 2px 16px rgba(0, 0, 0, 0.18)',
  },
});
