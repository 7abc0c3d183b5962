import { useTranslation } from 'react-i18next';

import { AccountSection } from '@/components/settings/account-section';
import { AppearanceRow } from '@/components/settings/appearance-row';
import { CountryRow } from '@/components/settings/country-row';
import { LeaveButtons } from '@/components/settings/leave-buttons';
import { ReminderRows } from '@/components/settings/reminder-rows';
import { SettingsSection } from '@/components/settings/settings-section';
import { SubscriptionRow } from '@/components/settings/subscription-row';
import { TabHeader } from '@/components/ui/headers';
import { ListRow } from '@/components/ui/list-row';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useAccount } from '@/hooks/use-services';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const navigation = useRootNavigation();
  const { mode } = useAccount();
  return (
    <Screen inTabs>
      <TabHeader tab="Settings" />
      <ScreenBody>
        <AccountSection />
        <SettingsSection title={t('subscription.title')}>
          <SubscriptionRow />
          <CountryRow />
        </SettingsSection>
        <SettingsSection title={t('reading.title')}>
          <AppearanceRow />
          <ReminderRows />
        </SettingsSection>
        <SettingsSection>
          <ListRow
            icon="information-outline"
            label={t('about')}
            detail={t('aboutDetail')}
            onPress={() => navigation.navigate('About')}
          />
        </SettingsSection>
        {mode === 'signed-in' && <LeaveButtons />}
      </ScreenBody>
    </Screen>
  );
}
