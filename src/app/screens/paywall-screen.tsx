import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { PremiumPitch } from '@/components/paywall/premium-pitch';
import { StorePlans } from '@/components/paywall/store-plans';
import { Banner } from '@/components/ui/banner';
import { BackHeader } from '@/components/ui/headers';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { useCloseWhen } from '@/hooks/use-close-when';
import { usePremium } from '@/hooks/use-premium';
import { useAccount, useServices } from '@/hooks/use-services';
import { showToast } from '@/stores/toast-store';
import type { ScreenProps } from '@/types/navigation';

export function PaywallScreen({ route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation('paywall');
  const { billing } = useServices().device;
  const { premium } = useAccount();
  const isPremium = usePremium();

  // The reader may have paid on another phone since the last check.
  useEffect(() => void premium.refresh(), [premium]);
  useEffect(() => {
    if (isPremium) showToast(t('outcome.active'));
  }, [isPremium, t]);
  useCloseWhen(isPremium);

  return (
    <Screen>
      <BackHeader closes title={t('name')} />
      <ScreenBody>
        <PremiumPitch reason={route.params.reason} />
        {billing ? <StorePlans billing={billing} /> : <Banner message={t('noStore')} />}
      </ScreenBody>
    </Screen>
  );
}
