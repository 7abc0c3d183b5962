import type { LibraryItem } from '@glosa/core/library';
import prettyBytes from 'pretty-bytes';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Fill, Row } from '@/components/ui/row';
import { Space } from '@/constants/theme';
import { useLoaded } from '@/hooks/use-loaded';
import { useAccount, useServices } from '@/hooks/use-services';
import { useStore } from '@/hooks/use-store';
import { showFailure } from '@/services/failure';
import type { DownloadPart } from '@/types/downloads';

import { STATUS_COLORS } from './status-colors';

const CANCEL = { name: 'cancel', does: 'discard', icon: 'close', color: 'text' } as const;
const ACTIONS = {
  absent: { name: 'download', does: 'start', icon: 'download-outline', color: 'accent' },
  failed: { name: 'retry', does: 'start', icon: 'refresh', color: 'accent' },
  waiting: CANCEL,
  downloading: CANCEL,
  stored: { name: 'delete', does: 'discard', icon: 'delete-outline', color: 'danger' },
} as const;

type DownloadOptionProps = { item: LibraryItem; part: DownloadPart };

export function DownloadOption({ item, part }: DownloadOptionProps) {
  const { t } = useTranslation('downloads');
  const { downloads } = useAccount();
  const online = useStore(useServices().online);
  const state = useStore(downloads.state(item.id, part));
  const { value: estimate } = useLoaded(String(online), () => downloads.estimate(item, part));
  const title = t(`parts.${part}.title`);
  const action = ACTIONS[state.status];
  return (
    <Card role="group" aria-label={title} style={styles.option}>
      <Row gap="md">
        <Fill>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="small" color="textSecondary">
            {t(`parts.${part}.purpose`)}
          </AppText>
        </Fill>
        <IconButton
          outlined
          icon={action.icon}
          color={action.color}
          label={t(`actions.${action.name}`, { part: title })}
          onPress={() => downloads[action.does](item.id, part).catch(showFailure)}
        />
      </Row>
      <Row wrap style={styles.facts}>
        <AppText aria-live="polite" variant="smallStrong" color={STATUS_COLORS[state.status]}>
          {t(`status.${state.status === 'waiting' && !online ? 'offline' : state.status}`)}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {state.status === 'stored'
            ? prettyBytes(state.bytes)
            : estimate !== undefined && t('estimate', { size: prettyBytes(estimate) })}
        </AppText>
      </Row>
      {state.status === 'failed' ? (
        <AppText role="alert" variant="small" color="danger">
          {state.message}
        </AppText>
      ) : (
        <ProgressBar
          label={title}
          percent={
            state.status === 'downloading' ? state.percent : state.status === 'stored' ? 100 : 0
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  option: { padding: Space.md },
  facts: { justifyContent: 'space-between' },
});
