import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Fill, Row } from '@/components/ui/row';
import { useFocusedStore } from '@/hooks/use-focused-store';
import { useAccount } from '@/hooks/use-services';

const ICONS = {
  done: 'cloud-check-outline',
  syncing: 'cloud-sync-outline',
  unsent: 'cloud-upload-outline',
  failed: 'cloud-off-outline',
} as const;

function phaseOf(status: { syncing: boolean; unsent: number; failed: boolean }) {
  if (status.syncing) return 'syncing';
  if (status.unsent > 0) return 'unsent';
  return status.failed ? 'failed' : 'done';
}

export function SyncRow() {
  const { t } = useTranslation('settings', { keyPrefix: 'sync' });
  const { sync } = useAccount();
  const status = useFocusedStore(sync.status);
  const phase = phaseOf(status);
  return (
    <Row>
      <Fill>
        <ListRow
          icon={ICONS[phase]}
          label={t(phase, { count: status.unsent })}
          detail={status.failed ? t('safe') : undefined}
        />
      </Fill>
      <IconButton
        icon="refresh"
        color="accent"
        label={t('now')}
        onPress={() => sync.now()}
        style={styles.button}
      />
    </Row>
  );
}

// Lines the icon up with the chevrons of other rows.
const styles = StyleSheet.create({ button: { marginRight: -10 } });
