import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { usePremium } from '@/hooks/use-premium';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useAccount } from '@/hooks/use-services';
import { useStore } from '@/hooks/use-store';

const LONG_DATE = { day: 'numeric', month: 'long', year: 'numeric' } as const;

export function SubscriptionRow() {
  const { t, i18n } = useTranslation('settings', { keyPrefix: 'subscription' });
  const navigation = useRootNavigation();
  const end = useStore(useAccount().user)?.premiumExpiresAt;
  const date = end ? new Date(end).toLocaleDateString(i18n.language, LONG_DATE) : '';

  return usePremium() ? (
    <ListRow icon="star" label={t('premium')} detail={t('until', { date })} />
  ) : (
    <ListRow
      icon="star-outline"
      label={t('free')}
      detail={end ? t('ended', { date }) : t('offer')}
      onPress={() => navigation.navigate('Paywall', { reason: 'settings' })}
    />
  );
}
