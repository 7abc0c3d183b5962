import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { BackHeader } from '@/components/ui/headers';
import type { IconName } from '@/components/ui/icon';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { SignInButton } from '@/components/welcome/sign-in-button';
import { useCloseWhen } from '@/hooks/use-close-when';
import { useAccount } from '@/hooks/use-services';
import type { ScreenProps, SignInReason } from '@/types/navigation';

const ICONS: Record<SignInReason, IconName> = {
  'read-on': 'book-open-page-variant-outline',
  'add-book': 'bookshelf',
  'save-word': 'bookmark-plus-outline',
  sentence: 'translate',
  import: 'file-upload-outline',
  premium: 'star-outline',
};

export function SignInPromptScreen({ route, navigation }: ScreenProps<'SignInPrompt'>) {
  const { t } = useTranslation('welcome');
  const { reason } = route.params;
  useCloseWhen(useAccount().mode === 'signed-in');
  return (
    <Screen>
      <BackHeader closes />
      <ScreenBody>
        <EmptyState
          icon={ICONS[reason]}
          title={t(`prompt.${reason}.title`)}
          message={t(`prompt.${reason}.message`)}
        />
        <AppText variant="small" color="textSecondary" centered>
          {t('prompt.how')}
        </AppText>
        <SignInButton />
        <Button
          variant="secondary"
          label={t('prompt.decline')}
          onPress={() => navigation.goBack()}
        />
      </ScreenBody>
    </Screen>
  );
}
