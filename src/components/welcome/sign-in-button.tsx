import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useSignIn } from '@/hooks/use-sign-in';

type SignInButtonProps = { label?: string };

/** The button, under a banner when the last sign-in failed or ran out. */
export function SignInButton({ label }: SignInButtonProps) {
  const { t } = useTranslation(['welcome', 'common']);
  const { status, start } = useSignIn();
  return (
    <>
      {status !== 'idle' && status !== 'busy' && (
        <Banner
          tone="error"
          message={t(`problem.${status}`)}
          action={{ label: t('common:retry'), onPress: start }}
        />
      )}
      <Button label={label ?? t('signIn')} busy={status === 'busy'} onPress={start} />
    </>
  );
}
