import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportSheet } from '@/components/tutor/export-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useRootNavigation } from '@/hooks/use-root-navigation';

export function WordsHeaderActions({ hasWords }: { hasWords: boolean }) {
  const { t } = useTranslation('tutor');
  const navigation = useRootNavigation();
  const [isExportOpen, setIsExportOpen] = useState(false);
  return (
    <>
      <IconButton
        outlined
        icon="chart-bar"
        color="accent"
        label={t('progress.title')}
        onPress={() => navigation.navigate('Progress')}
      />
      {hasWords && (
        <IconButton
          outlined
          icon="share-variant-outline"
          color="accent"
          label={t('export.button')}
          onPress={() => setIsExportOpen(true)}
        />
      )}
      {isExportOpen && <ExportSheet onClose={() => setIsExportOpen(false)} />}
    </>
  );
}
