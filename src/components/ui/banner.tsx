import { StyleSheet } from 'react-native';

import { Radius, Space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { Announcement } from './announcement';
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
    <Row
      wrap
      role={isError ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: isError ? palette.dangerTint : palette.tint }]}>
      <Announcement message={message} />
      <Row gap="md" style={styles.message}>
        <Icon
          name={isError ? 'alert-circle-outline' : 'information-outline'}
          color={isError ? 'danger' : 'accent'}
        />
        <Fill>
          <AppText variant="small">{message}</AppText>
        </Fill>
      </Row>
      {action && <Button compact variant="plain" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 0, padding: Space.xs, borderRadius: Radius.card },
  // The action wraps onto its own line when it would leave the message narrower than `flexBasis`.
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 240, padding: Space.sm },
  action: { marginLeft: 'auto', flexShrink: 1 },
});
