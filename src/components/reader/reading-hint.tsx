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
          <AppText variant="smallStrong">{t('tap')}</AppText>
          <AppText variant="small" color="textSecondary">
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
