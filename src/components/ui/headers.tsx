import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Space } from '@/constants/theme';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import type { TabParams } from '@/types/navigation';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Fill, Row } from './row';

export const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Library: 'book-open-page-variant-outline',
  Catalog: 'compass-outline',
  Words: 'cards-outline',
  Settings: 'cog-outline',
};

type TabHeaderProps = { tab: keyof TabParams; children?: ReactNode };

/** A tab's large title, with any actions at its end. */
export function TabHeader({ tab, children }: TabHeaderProps) {
  const { t } = useTranslation();
  return (
    <Row wrap style={styles.tabHeader}>
      <Icon name={TAB_ICONS[tab]} color="accent" size={34} />
      <AppText role="heading" variant="display" maxFontSizeMultiplier={1.2}>
        {t(`tabs.${tab}`)}
      </AppText>
      <Row style={styles.actions}>{children}</Row>
    </Row>
  );
}

type BackHeaderProps = { title?: string; closes?: boolean; children?: ReactNode };

/** The top of a screen that opens over another. `closes` shows a cross in place of the arrow. */
export function BackHeader({ title, closes, children }: BackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Row gap="xs" style={styles.backHeader}>
      <IconButton
        icon={closes ? 'close' : 'arrow-left'}
        label={t(closes ? 'close' : 'back')}
        onPress={() => navigation.goBack()}
      />
      {title !== undefined && (
        <Fill>
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {title}
          </AppText>
        </Fill>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    minHeight: 76,
    paddingHorizontal: Space.lg,
    paddingTop: Space.lg,
    paddingBottom: Space.md,
  },
  actions: { marginLeft: 'auto' },
  backHeader: { minHeight: 56, paddingLeft: Space.xs, paddingRight: Space.lg },
});
