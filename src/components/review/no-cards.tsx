import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { BackHeader } from '@/components/ui/headers';
import { ScreenBody } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';

type NoCardsProps = { practice: boolean; onPractice(): void };

export function NoCards({ practice, onPractice }: NoCardsProps) {
  const { t } = useTranslation('review');
  const reason = practice ? 'noWords' : 'nothingDue';
  return (
    <>
      <BackHeader closes />
      <ScreenBody>
        <EmptyState
          icon="calendar-check-outline"
          title={t(`${reason}.title`)}
          message={t(`${reason}.message`)}>
          {!practice && <Button label={t('nothingDue.practice')} onPress={onPractice} />}
        </EmptyState>
      </ScreenBody>
    </>
  );
}
