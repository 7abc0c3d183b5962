import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppearanceSheet } from '@/components/reader/appearance-sheet';
import { ListRow } from '@/components/ui/list-row';
import { useAppearance } from '@/hooks/reader/use-appearance';

export function AppearanceRow() {
  const { t } = useTranslation(['settings', 'reader']);
  const { settings, theme } = useAppearance();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="format-size"
        label={t('reading.appearance')}
        detail={t('reading.appearanceDetail', {
          font: t(`reader:appearance.${settings.fontFamily}`),
          size: settings.fontSize,
          theme: t(`reader:appearance.${theme}`),
        })}
        onPress={() => setOpen(true)}
      />
      {open && <AppearanceSheet onClose={() => setOpen(false)} />}
    </>
  );
}
