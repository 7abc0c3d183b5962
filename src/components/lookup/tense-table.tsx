import type { Conjugation } from '@glosa/core/translation';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

const SUBJECTS = ['yo', 'tú', 'él', 'nosotros', 'vosotros', 'ellos'];

type TenseTableProps = { tense: Conjugation['tenses'][number]; met: string };

export function TenseTable({ tense, met }: TenseTableProps) {
  const highlight = { backgroundColor: usePalette().highlight };
  const lines = tense.forms.map(
    (form, person) =>
      form !== null && (
        <AppText
          key={person}
          variant="caption"
          color="textSecondary"
          accessibilityLanguage="es"
          style={styles.line}>
          {SUBJECTS[person]}{' '}
          <AppText variant="spanish" style={form === met && highlight}>
            {form}
          </AppText>
        </AppText>
      ),
  );
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="smallStrong">
        {tense.name}
      </AppText>
      <Row wrap style={styles.columns}>
        <View style={styles.singular}>{lines.slice(0, 3)}</View>
        <View>{lines.slice(3)}</View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: Space.md, gap: Space.xs },
  columns: { alignItems: 'flex-end', rowGap: 0 },
  singular: { minWidth: '42%' },
  line: { lineHeight: 25 },
});
