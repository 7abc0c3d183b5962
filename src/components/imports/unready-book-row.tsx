import type { LibraryItem } from '@glosa/core/library';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { BookRow } from '@/components/books/book-row';
import { AppText } from '@/components/ui/app-text';
import { Fill, Row } from '@/components/ui/row';
import { usePalette } from '@/hooks/use-palette';
import { useRemoveBook } from '@/hooks/use-remove-book';
import { describeImportFailure } from '@/services/imports/messages';
import { showToast } from '@/stores/toast-store';

import { FailureDetails } from './failure-details';

type UnreadyBookRowProps = { item: LibraryItem };

export function UnreadyBookRow({ item }: UnreadyBookRowProps) {
  const { t } = useTranslation('imports');
  const remove = useRemoveBook(item);
  const palette = usePalette();

  if (item.status === 'failed') {
    return (
      <BookRow book={item}>
        <FailureDetails
          title={item.title}
          message={describeImportFailure(item.failureReason)}
          onDelete={remove}
        />
      </BookRow>
    );
  }
  return (
    <BookRow
      book={item}
      subtitle={item.author ?? t('imported')}
      accessibilityActions={[{ name: 'delete', label: t('deleteBook', { title: item.title }) }]}
      onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && remove()}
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
