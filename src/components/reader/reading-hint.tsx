import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Fill, Row } from '@/components/ui/row';
import { Space } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { useStore } from '@/hooks/use-store';
import { showFailure } from '@/services/failure';

import { FloatingCard } from './floating-card';

/** With larger text the hint would cover the words that it asks the user to tap. */
const MAX_FONT_SCALE = 1.4;

/** Shown until the reader first touches a page. */
export function ReadingHint() {
  const { t } = useTranslation('reader', { keyPrefix: 'hint' });
  const { appearance } = useServices();
  if (useStore(appearance.hintSeen)) return null;
  return (
    <FloatingCard style={styles.card}>
      <Row style={styles.lesson}>
        <Icon name="gesture-tap" color="accent" size={28} />
        <Fill>
          <AppText variant="smallStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('tap')}
          </AppText>
          <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('hold')}
          </AppText>
        </Fill>
      </Row>
      <Button
        compact
        variant="plain"
        label={t('dismiss')}
        onPress={() => appearance.dismissHint().catch(showFailure)}
      />
    </FloatingCard>
  );
}

// A swipe that starts on the hint still turns the page.
const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  lesson: { flex: 1, paddingLeft: Space.sm, paddingVertical: Space.xs, pointerEvents: 'none' },
});
