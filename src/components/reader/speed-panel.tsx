import { SPEECH_RATES } from '@glosa/core/reader-settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Choice } from '@/components/ui/choice';
import { Space } from '@/constants/theme';
import { useAppearance } from '@/hooks/reader/use-appearance';

import { FooterPopover } from './footer-popover';

export function SpeedPanel({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('reader', { keyPrefix: 'listen' });
  const { settings, change } = useAppearance();
  return (
    <FooterPopover onClose={onClose}>
      <View style={styles.content}>
        <AppText variant="smallStrong">{t('speed')}</AppText>
        <Choice
          label={t('speed')}
          options={SPEECH_RATES.map((rate) => ({ value: rate, label: t('rate', { rate }) }))}
          value={settings.speechRate}
          onChange={(speechRate) => {
            change({ speechRate });
            onClose();
          }}
        />
      </View>
    </FooterPopover>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: Space.sm, paddingVertical: Space.sm },
});
