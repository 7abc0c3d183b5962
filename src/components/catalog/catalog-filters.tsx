import { LEVELS } from '@glosa/core/catalog';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Choice } from '@/components/ui/choice';
import { Space } from '@/constants/theme';
import type { CatalogFilter } from '@/utils/catalog-filter';

import { LengthTabs } from './length-tabs';

type CatalogFiltersProps = { filter: CatalogFilter; onChange(filter: CatalogFilter): void };

export function CatalogFilters({ filter, onChange }: CatalogFiltersProps) {
  const { t } = useTranslation('catalog');
  return (
    <View style={styles.filters}>
      <LengthTabs value={filter.kind} onChange={(kind) => onChange({ ...filter, kind })} />
      <Choice
        label={t('level')}
        options={[null, ...LEVELS].map((value) => ({ value, label: value ?? t('anyLevel') }))}
        value={filter.level}
        onChange={(level) => onChange({ ...filter, level })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ filters: { gap: Space.md, paddingBottom: Space.md } });
