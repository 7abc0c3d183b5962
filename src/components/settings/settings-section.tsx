import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Space } from '@/constants/theme';

type SettingsSectionProps = { title?: string; children: ReactNode };

export function SettingsSection({ title, children }: SettingsSectionProps) {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="smallStrong" color="textSecondary">
          {title}
        </AppText>
      )}
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: Space.sm },
  card: { paddingVertical: Space.sm },
});
