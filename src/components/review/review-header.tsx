import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Fill, Row } from '@/components/ui/row';
import { Space } from '@/constants/theme';

type ReviewHeaderProps = { answered: number; total: number; onClose(): void; onUndo(): void };

export function ReviewHeader({ answered, total, onClose, onUndo }: ReviewHeaderProps) {
  const { t } = useTranslation(['review', 'common']);
  return (
    <Row style={styles.header}>
      <IconButton icon="close" label={t('common:close')} onPress={onClose} />
      <Fill>
        <ProgressBar percent={(100 * answered) / total} label={t('progress')} />
      </Fill>
      <AppText variant="small" color="textSecondary" style={styles.count}>
        {t('position', { card: Math.min(answered + 1, total), total })}
      </AppText>
      <IconButton icon="undo" label={t('undo')} disabled={answered === 0} onPress={onUndo} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: Space.xs },
  count: { marginLeft: Space.xs, fontVariant: ['tabular-nums'] },
});
