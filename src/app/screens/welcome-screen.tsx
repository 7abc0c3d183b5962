import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { SampleLine } from '@/components/welcome/sample-line';
import { SignInActions } from '@/components/welcome/sign-in-actions';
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
            <AppText variant="display" maxFontSizeMultiplier={1.3} style={styles.promise}>
              {t('promise')}
            </AppText>
            <SampleLine />
          </View>
          <SignInActions
            declineLabel={t('browse')}
            onDecline={() => session.browseAsGuest().catch(showFailure)}
          />
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, width: '100%', maxWidth: 440, alignSelf: 'center', padding: Space.sm },
  pitch: { flexGrow: 1, justifyContent: 'center', paddingBottom: Space.xl },
  name: { fontSize: 56, lineHeight: 76 },
  promise: { marginBottom: Space.xxl },
});
