import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Space } from '@/constants/theme';
import { useSignIn } from '@/hooks/use-sign-in';

type SignInActionsProps = { declineLabel: string; onDecline(): void };

export function SignInActions({ declineLabel, onDecline }: SignInActionsProps) {
  const { t } = useTranslation(['welcome', 'common']);
  const { status, start } = useSignIn();
  return (
    <View style={styles.actions}>
      {status !== 'idle' && status !== 'busy' && (
        <Banner
          tone="error"
          message={t(`problem.${status}`)}
          action={{ label: t('common:retry'), onPress: start }}
        />
      )}
      <Button label={t('signIn')} busy={status === 'busy'} onPress={start} />
      <Button variant="secondary" label={declineLabel} onPress={onDecline} />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: Space.lg } });
