import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { Space } from '@/constants/theme';

type LinkRowProps = Omit<TouchableProps, 'children'> & {
  label: string;
  spanish?: string;
  english?: string;
  icon?: IconName;
};

/** A quiet line that leads on: "Can also be el vino, wine". */
export function LinkRow({
  label,
  spanish,
  english,
  icon = 'chevron-right',
  ...rest
}: LinkRowProps) {
  return (
    <Touchable style={styles.row} {...rest}>
      <AppText variant="small" color="textSecondary" style={styles.text}>
        {label}
        {spanish !== undefined && <AppText variant="smallStrong"> {spanish}</AppText>}
        {english !== undefined && `, ${english}`}
      </AppText>
      <Icon name={icon} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Its touch target is already roomy, so it takes back the sheet's gap.
  row: { flexDirection: 'row', alignItems: 'center', gap: Space.sm, marginVertical: -Space.md / 2 },
  text: { flex: 1 },
});
