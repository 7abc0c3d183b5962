import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { usePalette } from '@/hooks/use-palette';
import type { CatalogFilter } from '@/utils/catalog-filter';

type Kind = CatalogFilter['kind'];
const KINDS: Kind[] = [null, 'story', 'novel'];
/** iOS has no accessibility trait for the "tab" role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

type LengthTabsProps = { value: Kind; onChange(kind: Kind): void };

export function LengthTabs({ value, onChange }: LengthTabsProps) {
  const { t } = useTranslation('catalog');
  const palette = usePalette();
  return (
    <View role="tablist" aria-label={t('length')} style={styles.tabs}>
      {KINDS.map((kind) => {
        const chosen = kind === value;
        return (
          <Touchable
            key={kind}
            role={TAB_ROLE}
            aria-selected={chosen}
            onPress={() => onChange(kind)}
            style={[styles.tab, { borderColor: chosen ? palette.accent : palette.border }]}>
            <AppText
              variant="heading"
              color={chosen ? 'accent' : 'textSecondary'}
              maxFontSizeMultiplier={1.5}
              style={!chosen && styles.resting}>
              {t(`lengths.${kind ?? 'all'}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderBottomWidth: 2 },
  resting: { fontWeight: '400' },
});
