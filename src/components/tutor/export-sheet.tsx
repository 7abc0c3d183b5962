import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useBookTitles } from '@/hooks/use-book-titles';
import { useAccount, useServices } from '@/hooks/use-services';
import { useStore } from '@/hooks/use-store';
import { WORD_FILES, type ExportFormat } from '@/services/tutor/export';
import { showToast } from '@/stores/toast-store';
import { sortWords } from '@/utils/word-lists';

const FORMATS: { format: ExportFormat; icon: IconName }[] = [
  { format: 'anki', icon: 'cards-outline' },
  { format: 'csv', icon: 'table' },
];

export function ExportSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('tutor', { keyPrefix: 'export' });
  const { sharing } = useServices().device;
  const all = useStore(useAccount().words.all);
  const titles = useBookTitles();

  function share(format: ExportFormat) {
    const words = sortWords(all.values(), 'added')
      .reverse()
      .map((word) => ({ ...word, book: titles.get(word.libraryItemId) ?? '' }));
    onClose();
    sharing.shareFile(WORD_FILES[format](words)).catch(() => showToast(t('failed')));
  }

  return (
    <Sheet label={t('title')} onClose={onClose}>
      <View>
        <AppText role="heading" variant="heading">
          {t('title')}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {t('message', { count: all.size })}
        </AppText>
      </View>
      {FORMATS.map(({ format, icon }) => (
        <ListRow
          key={format}
          icon={icon}
          label={t(`${format}.label`)}
          detail={t(`${format}.detail`)}
          onPress={() => share(format)}
        />
      ))}
    </Sheet>
  );
}
