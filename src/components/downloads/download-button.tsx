import type { LibraryItem } from '@glosa/core/library';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCardStyle } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { useFocusedStore } from '@/hooks/use-focused-store';
import { useAccount } from '@/hooks/use-services';

import { ProgressRing } from './progress-ring';
import { STATUS_COLORS } from './status-colors';

const ICONS = {
  absent: 'download-outline',
  waiting: 'progress-download',
  stored: 'check-underline',
  failed: 'alert-circle-outline',
} satisfies Record<string, IconName>;

type DownloadButtonProps = { item: LibraryItem; onPress(): void };

/** Shows how a book's downloads stand, and opens their menu. */
export function DownloadButton({ item, onPress }: DownloadButtonProps) {
  const { t } = useTranslation('downloads');
  const { downloads } = useAccount();
  const text = useFocusedStore(downloads.state(item.id, 'text'));
  const translations = useFocusedStore(downloads.state(item.id, 'translations'));
  const state = text.status === 'stored' && translations.status !== 'absent' ? translations : text;
  return (
    <Touchable
      aria-label={t('button', { title: item.title, status: t(`status.${state.status}`) })}
      onPress={onPress}
      style={[useCardStyle(), styles.button]}>
      {state.status === 'downloading' ? (
        <ProgressRing percent={state.percent} />
      ) : (
        <Icon name={ICONS[state.status]} color={STATUS_COLORS[state.status]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: 54, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
