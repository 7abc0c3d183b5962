import { LEVELS } from '@glosa/core/catalog';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FitOrder } from '@/components/tutor/fit-order';
import { Choice } from '@/components/ui/choice';
import { Space } from '@/constants/theme';
import type { CatalogFilter } from '@/utils/catalog-filter';

import { LengthTabs } from './length-tabs';

/** Below this width, the chips share one line only with a shorter label. */
const NARROW = 340;

type CatalogFiltersProps = { filter: CatalogFilter; onChange(filter: CatalogFilter): void };

export function CatalogFilters({ filter, onChange }: CatalogFiltersProps) {
  const { t } = useTranslation('catalog');
  const anyLevel = t(useWindowDimensions().width < NARROW ? 'any' : 'anyLevel');
  return (
    <View style={styles.filters}>
      <LengthTabs value={filter.kind} onChange={(kind) => onChange({ ...filter, kind })} />
      <Choice
        label={t('level')}
        options={[null, ...LEVELS].map((value) => ({ value, label: value ?? anyLevel }))}
        value={filter.level}
        onChange={(level) => onChange({ ...filter, level })}
      />
      {/* Hidden during a search, so that the first matches stay above the keyboard. */}
      {filter.query === '' && (
        <FitOrder value={filter.byFit} onChange={(byFit) => onChange({ ...filter, byFit })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ filters: { gap: Space.md, paddingBottom: Space.md } });
