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
    <FloatingCard>
      <Row style={styles.hint}>
        <Icon name="gesture-tap" color="accent" size={28} />
        <Fill>
          <AppText variant="smallStrong">{t('tap')}</AppText>
          <AppText variant="small" color="textSecondary">
            {t('hold')}
          </AppText>
        </Fill>
        <Button
          compact
          variant="plain"
          label={t('dismiss')}
          onPress={() => appearance.dismissHint().catch(showFailure)}
        />
      </Row>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({ hint: { paddingLeft: Space.sm, paddingVertical: Space.xs } });
