import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { ExportSheet } from './export-sheet';

export function ProgressButton() {
  const { t } = useTranslation('tutor');
  const navigation = useRootNavigation();
  return (
    <Button
      compact
      variant="secondary"
      icon="chart-bar"
      label={t('progress.title')}
      onPress={() => navigation.navigate('Progress')}
      style={styles.button}
    />
  );
}

export function ProgressAndExport() {
  const { t } = useTranslation('tutor');
  const [exporting, setExporting] = useState(false);
  return (
    <Row wrap>
      <ProgressButton />
      <Button
        compact
        variant="secondary"
        icon="share-variant-outline"
        label={t('export.button')}
        onPress={() => setExporting(true)}
        style={styles.button}
      />
      {exporting && <ExportSheet onClose={() => setExporting(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
