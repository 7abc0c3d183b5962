import type { LibraryItem } from '@glosa/core/library';
import { useTranslation } from 'react-i18next';

import { DownloadOption } from '@/components/downloads/download-option';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useRemoveBook } from '@/hooks/use-remove-book';
import { DOWNLOAD_PARTS } from '@/types/downloads';

type BookMenuProps = { item: LibraryItem; onClose(): void };

export function BookMenu({ item, onClose }: BookMenuProps) {
  const { t } = useTranslation(['library', 'downloads']);
  const remove = useRemoveBook(item);
  return (
    <Sheet label={t('downloads:menu')} onClose={onClose}>
      <AppText role="heading" variant="heading" numberOfLines={2}>
        {item.title}
      </AppText>
      {DOWNLOAD_PARTS.map((part) => (
        <DownloadOption key={part} item={item} part={part} />
      ))}
      <Button
        variant="danger"
        label={t('removeFromLibrary')}
        onPress={() => {
          onClose();
          remove();
        }}
      />
    </Sheet>
  );
}
