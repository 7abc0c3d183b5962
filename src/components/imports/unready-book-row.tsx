import type { LibraryItem } from '@glosa/core/library';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { BookRow } from '@/components/books/book-row';
import { AppText } from '@/components/ui/app-text';
import { Fill, Row } from '@/components/ui/row';
import { usePalette } from '@/hooks/use-palette';
import { useAccount } from '@/hooks/use-services';
import { showFailure } from '@/services/failure';
import { describeImportFailure } from '@/services/imports/messages';
import { showToast } from '@/stores/toast-store';

import { FailureDetails } from './failure-details';

type UnreadyBookRowProps = { item: LibraryItem };

export function UnreadyBookRow({ item }: UnreadyBookRowProps) {
  const { t } = useTranslation('imports');
  const { library } = useAccount();
  const palette = usePalette();

  if (item.status === 'failed') {
    return (
      <BookRow book={item}>
        <FailureDetails
          title={item.title}
          message={describeImportFailure(item.failureReason)}
          onDelete={() => void library.remove(item.id).catch(showFailure)}
        />
      </BookRow>
    );
  }
  return (
    <BookRow
      book={item}
      subtitle={item.author ?? t('imported')}
      onPress={() => showToast(t('preparingNotice'))}>
      <Row>
        <ActivityIndicator aria-hidden color={palette.accent} />
        <Fill>
          <AppText variant="small" color="accent">
            {t('preparing')}
          </AppText>
        </Fill>
      </Row>
    </BookRow>
  );
}
