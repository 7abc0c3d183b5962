import { useTranslation } from 'react-i18next';

import { AboutSection } from '@/components/settings/about-section';
import { BackHeader } from '@/components/ui/headers';
import { Screen, ScreenBody } from '@/components/ui/screen';
import type { ScreenProps } from '@/types/navigation';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { t } = useTranslation('about');
  const { topic } = route.params;
  return (
    <Screen>
      <BackHeader title={t(`legal.${topic}`)} />
      <ScreenBody>
        <AboutSection topic={topic} />
      </ScreenBody>
    </Screen>
  );
}
