import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { Space } from '@/constants/theme';

import { BAR_TEXT_PROPS } from './dimensions';

type TextLinkProps = { icon: IconName; label: string; onPress(): void };

export function TextLink({ icon, label, onPress }: TextLinkProps) {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Icon name={icon} size={18} color="accent" />
      <AppText variant="smallStrong" color="accent" style={styles.label} {...BAR_TEXT_PROPS}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    paddingRight: Space.xs,
  },
  label: { flexShrink: 1 },
});
