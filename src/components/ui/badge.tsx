import { StyleSheet } from 'react-native';

import { Radius } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './row';

type BadgeProps = { label: string; icon?: IconName; tone?: 'accent' | 'notice' };

export function Badge({ label, icon, tone = 'accent' }: BadgeProps) {
  const palette = usePalette();
  const color = tone === 'accent' ? 'accent' : 'text';
  return (
    <Row
      gap="xs"
      style={[
        styles.badge,
        { backgroundColor: tone === 'accent' ? palette.tint : palette.highlight },
      ]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: Radius.small,
  },
  label: { flexShrink: 1, fontWeight: '600' },
});
