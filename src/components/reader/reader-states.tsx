import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { ScreenBody } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import type { Problem } from '@/services/reading/problem';

const PROBLEMS: Record<Problem, { icon: IconName; mayPass: boolean }> = {
  offline: { icon: 'cloud-off-outline', mayPass: true },
  failed: { icon: 'alert-circle-outline', mayPass: true },
  missing: { icon: 'book-off-outline', mayPass: false },
  'not-in-your-country': { icon: 'earth-off', mayPass: false },
};

function CatalogButton() {
  const { t } = useTranslation('reader');
  const navigation = useRootNavigation();
  return (
    <Button label={t('findBook')} onPress={() => navigation.popTo('Tabs', { screen: 'Catalog' })} />
  );
}

export function ProblemState({ problem, onRetry }: { problem: Problem; onRetry(): void }) {
  const { t } = useTranslation(['reader', 'common']);
  const { icon, mayPass } = PROBLEMS[problem];
  return (
    <ScreenBody>
      <EmptyState
        icon={icon}
        title={t(`problem.${problem}.title`)}
        message={t(`problem.${problem}.message`)}>
        {mayPass ? <Button label={t('common:retry')} onPress={onRetry} /> : <CatalogButton />}
      </EmptyState>
    </ScreenBody>
  );
}
