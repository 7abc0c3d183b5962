import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/list-row';
import { useVocabulary } from '@/hooks/tutor/use-vocabulary';

import { CheckInvitation } from './check-invitation';

type FitOrderProps = { value: boolean; onChange(bestFitFirst: boolean): void };

export function FitOrder(order: FitOrderProps) {
  const { t } = useTranslation('tutor');
  if (!useVocabulary()?.grounded) return <CheckInvitation />;
  return <SwitchRow icon="target" label={t('fit.sort')} {...order} />;
}
