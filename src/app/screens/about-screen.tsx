import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { BackHeader } from '@/components/ui/headers';
import { ListRow } from '@/components/ui/list-row';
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
        {t('sections', { returnObjects: true }).map(({ title, entries }) => (
          <Card key={title}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {entries.map(({ name, text }) => (
              <ListRow key={name} label={name} detail={text} />
            ))}
          </Card>
        ))}
      </ScreenBody>
    </Screen>
  );
}
