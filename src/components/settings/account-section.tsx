import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { SignInButton } from '@/components/welcome/sign-in-button';
import { Space } from '@/constants/theme';
import { useAccount } from '@/hooks/use-services';
import { useStore } from '@/hooks/use-store';

import { SettingsSection } from './settings-section';
import { SyncRow } from './sync-row';

export function AccountSection() {
  const { t } = useTranslation('settings', { keyPrefix: 'account' });
  const user = useStore(useAccount().user);
  return (
    <SettingsSection title={t('title')}>
      {user ? (
        <>
          <ListRow icon="account-circle-outline" label={user.authSubject} />
          <SyncRow />
        </>
      ) : (
        <View style={styles.guest}>
          <ListRow icon="account-circle-outline" label={t('guest')} detail={t('guestDetail')} />
          <SignInButton label={t('signIn')} />
        </View>
      )}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({ guest: { gap: Space.sm, paddingBottom: Space.sm } });
