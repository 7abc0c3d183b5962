import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { usePremium } from '@/hooks/use-premium';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useAccount } from '@/hooks/use-services';
import { useStore } from '@/hooks/use-store';
import { showToast } from '@/stores/toast-store';

const LONG_DATE = { day: 'numeric', month: 'long', year: 'numeric' } as const;

const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export function SubscriptionRow() {
  const { t, i18n } = useTranslation('settings', { keyPrefix: 'subscription' });
  const navigation = useRootNavigation();
  const end = useStore(useAccount().user)?.premiumExpiresAt;
  const date = end ? new Date(end).toLocaleDateString(i18n.language, LONG_DATE) : '';

  return usePremium() ? (
    <ListRow
      icon="star"
      label={t('premium')}
      detail={t('until', { date })}
      onPress={() =>
        Linking.openURL(STORE_SUBSCRIPTIONS_URL).catch(() => showToast(t('storeUnavailable')))
      }
    />
  ) : (
    <ListRow
      icon="star-outline"
      label={t('free')}
      detail={end ? t('ended', { date }) : t('offer')}
      onPress={() => navigation.navigate('Paywall', { reason: 'settings' })}
    />
  );
}
