import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Space } from '@/constants/theme';

type FiguresProps = { figures: { label: string; value: string }[] };

/** A few headline values side by side. */
export function Figures({ figures }: FiguresProps) {
  return (
    <Card style={styles.card}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant="heading">{value}</AppText>
          <AppText variant="small" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: Space.md },
  figure: { flexGrow: 1, minWidth: '26%', alignItems: 'center' },
});
