import { FREE_SAVED_WORDS, FREE_SENTENCES_PER_DAY } from '@glosa/core/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Fill, Row } from '@/components/ui/row';
import { Space } from '@/constants/theme';
import type { PaywallReason } from '@/types/navigation';

const LIMITS = { words: FREE_SAVED_WORDS, sentences: FREE_SENTENCES_PER_DAY };

const BENEFITS = [
  { name: 'sentences', icon: 'translate' },
  { name: 'words', icon: 'bookmark-multiple-outline' },
  { name: 'import', icon: 'book-plus-outline' },
] as const;

type PremiumPitchProps = { reason: PaywallReason };

export function PremiumPitch({ reason }: PremiumPitchProps) {
  const { t } = useTranslation('paywall');
  return (
    <View style={styles.pitch}>
      <AppText role="heading" variant="display" maxFontSizeMultiplier={1.3}>
        {t(`reason.${reason}.title`)}
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        {t(`reason.${reason}.message`, LIMITS)}
      </AppText>
      {BENEFITS.map(({ name, icon }) => (
        <Row key={name} gap="md">
          <Icon name={icon} color="accent" />
          <Fill>
            <AppText variant={name === reason ? 'strong' : 'body'}>{t(`benefits.${name}`)}</AppText>
          </Fill>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, justifyContent: 'center', gap: Space.md, paddingBottom: Space.sm },
  message: { marginBottom: Space.sm },
});
