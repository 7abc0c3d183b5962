import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Announcement } from '@/components/ui/announcement';
import { Badge } from '@/components/ui/badge';
import { useServices } from '@/hooks/use-services';
import { useStore } from '@/hooks/use-store';

export function OfflineBadge() {
  const { t } = useTranslation();
  const online = useStore(useServices().online);
  if (online) return null;
  return (
    <View>
      <Badge tone="notice" icon="cloud-off-outline" label={t('offline')} />
      <Announcement message={t('offline')} />
    </View>
  );
}
