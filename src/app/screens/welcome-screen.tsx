import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { SampleLine } from '@/components/welcome/sample-line';
import { SignInButton } from '@/components/welcome/sign-in-button';
import { Space } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { showFailure } from '@/services/failure';

export function WelcomeScreen() {
  const { t } = useTranslation('welcome');
  const { session } = useServices();
  return (
    <Screen>
      <ScreenBody>
        <View style={styles.column}>
          <View style={styles.pitch}>
            <AppText
              role="heading"
              variant="spanishWord"
              color="accent"
              allowFontScaling={false}
              style={styles.name}>
              {t('name')}
            </AppText>
            <AppText variant="display" style={styles.promise}>
              {t('promise')}
            </AppText>
            <SampleLine />
          </View>
          <SignInButton />
          <Button
            variant="secondary"
            label={t('browse')}
            onPress={() => session.browseAsGuest().catch(showFailure)}
          />
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: Space.lg,
    padding: Space.sm,
  },
  pitch: { flexGrow: 1, justifyContent: 'center' },
  name: { fontSize: 56, lineHeight: 76 },
  promise: { marginBottom: Space.xxl },
});
