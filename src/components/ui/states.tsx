import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const palette = usePalette();
  return (
    <View style={styles.state}>
      <View style={[styles.disc, { backgroundColor: palette.tint }]}>
        <Icon name={icon} size={36} color="accent" />
      </View>
      <AppText role="heading" variant="title" centered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" centered style={styles.narrow}>
          {message}
        </AppText>
      )}
      <View style={[styles.narrow, styles.actions]}>{children}</View>
    </View>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={usePalette().accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Space.sm,
    padding: Space.lg,
  },
  disc: {
    width: 72,
    height: 72,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: Space.sm,
  },
  narrow: { width: '100%', maxWidth: 320 },
  actions: { gap: Space.md, marginTop: Space.md },
});
