import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AboutSection } from '@/components/settings/about-section';
import { AppText } from '@/components/ui/app-text';
import { BackHeader } from '@/components/ui/headers';
import { Screen, ScreenBody } from '@/components/ui/screen';

export function AboutScreen() {
  const { t } = useTranslation('about');
  return (
    <Screen>
      <BackHeader title={t('title')} />
      <ScreenBody>
        <View>
          <AppText variant="spanishWord" color="accent">
            {t('name')}
          </AppText>
          <AppText>{t('tagline')}</AppText>
          <AppText variant="small" color="textSecondary">
            {t('version', { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
        <AboutSection topic="privacy" />
        <AboutSection topic="content" />
        <AboutSection topic="software" />
        <AboutSection topic="terms" />
      </ScreenBody>
    </Screen>
  );
}
