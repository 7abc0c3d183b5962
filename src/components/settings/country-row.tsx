import countryNames from 'countries-list/minimal/countries.en.min.json';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { useAccount } from '@/hooks/use-services';
import { useStore } from '@/hooks/use-store';

const NAMES: Partial<Record<string, string>> = countryNames;

export function CountryRow() {
  const { t } = useTranslation('settings', { keyPrefix: 'country' });
  const code = useStore(useAccount().profile.country);
  return (
    <ListRow
      icon="earth"
      label={t('label', { name: code ? (NAMES[code] ?? code) : t('none') })}
      detail={t(code ? 'detail' : 'unknown')}
    />
  );
}
