import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { LoadingState } from '@/components/ui/states';
import { useLoaded } from '@/hooks/use-loaded';
import { useAccount } from '@/hooks/use-services';
import { useStore } from '@/hooks/use-store';
import type { Billing } from '@/types/billing';

import { PlanPicker } from './plan-picker';

type StorePlansProps = { billing: Billing };

export function StorePlans({ billing }: StorePlansProps) {
  const { t } = useTranslation(['paywall', 'common']);
  const country = useStore(useAccount().profile.country);
  const { value: plans, reload } = useLoaded(country ?? '', () =>
    billing.getPlans().catch(() => []),
  );
  if (!plans) return <LoadingState />;

  const suggested = plans.find(({ period }) => period === 'year') ?? plans[0];
  return suggested ? (
    <PlanPicker plans={plans} suggested={suggested} />
  ) : (
    <Banner
      tone="error"
      message={t('noPlans')}
      action={{ label: t('common:retry'), onPress: reload }}
    />
  );
}
