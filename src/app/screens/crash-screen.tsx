import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  useEffect(() => hide(), []);
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          icon="alert-circle-outline"
          title={t('crash.title')}
          message={t('crash.message')}>
          <Button label={t('retry')} onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
