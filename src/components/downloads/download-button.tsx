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

/** Opens the downloads menu. Shows a check mark only when word taps also work offline. */
export function DownloadButton({ item, onPress }: DownloadButtonProps) {
  const { t } = useTranslation('downloads');
  const { downloads } = useAccount();
  const text = useFocusedStore(downloads.state(item.id, 'text'));
  const translations = useFocusedStore(downloads.state(item.id, 'translations'));
  const state = text.status === 'stored' ? translations : text;
  const label = t('button', {
    title: item.title,
    text: t(`status.${text.status}`),
    translations: t(`status.${translations.status}`),
  });
  return (
    <Touchable aria-label={label} onPress={onPress} style={[useCardStyle(), styles.button]}>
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
