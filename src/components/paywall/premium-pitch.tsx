import { FREE_SAVED_WORDS, FREE_SENTENCES_PER_DAY } from '@glosa/core/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Space } from '@/constants/theme';
import type { PaywallReason } from '@/types/navigation';

import { CoverFan } from './cover-fan';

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
      <CoverFan />
      <AppText role="heading" variant="display" centered>
        {t(`reason.${reason}.title`)}
      </AppText>
      <AppText color="textSecondary" centered>
        {t(`reason.${reason}.message`, LIMITS)}
      </AppText>
      <View style={styles.benefits}>
        {BENEFITS.map(({ name, icon }) => (
          <Row key={name} gap="md">
            <Icon name={icon} color="accent" />
            <AppText variant={name === reason ? 'strong' : 'body'} style={styles.benefit}>
              {t(`benefits.${name}`)}
            </AppText>
          </Row>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: Space.xs },
  benefits: { alignSelf: 'center', maxWidth: '100%', gap: Space.sm, marginTop: Space.md },
  benefit: { flexShrink: 1 },
});
