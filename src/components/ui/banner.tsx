import { StyleSheet, View } from 'react-native';

import { Radius, Space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon } from './icon';
import { Fill, Row } from './row';

type BannerProps = {
  message: string;
  tone?: 'info' | 'error';
  action?: { label: string; onPress(): void };
};

export function Banner({ message, tone = 'info', action }: BannerProps) {
  const palette = usePalette();
  const isError = tone === 'error';
  return (
    <View
      role={isError ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: isError ? palette.dangerTint : palette.tint }]}>
      <Row gap="md">
        <Icon
          name={isError ? 'alert-circle-outline' : 'information-outline'}
          color={isError ? 'danger' : 'accent'}
        />
        <Fill>
          <AppText variant="small">{message}</AppText>
        </Fill>
      </Row>
      {action && <Button compact variant="plain" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: Space.md, borderRadius: Radius.card },
  action: { alignSelf: 'flex-end', marginBottom: -Space.sm },
});
