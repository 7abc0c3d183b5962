import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BookRow } from '@/components/books/book-row';
import { DownloadButton } from '@/components/downloads/download-button';
import { ImportFit } from '@/components/tutor/book-fit';
import { AppText } from '@/components/ui/app-text';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/row';
import type { ShelvedBook } from '@/utils/shelf';

import { BookGestures } from './book-gestures';
import { BookNotices } from './book-notices';

type LibraryRowProps = ShelvedBook & { onMenu(): void };

export function LibraryRow({ item, percent, onMenu }: LibraryRowProps) {
  const { t } = useTranslation('library');
  const stage = percent === null ? 'unread' : percent === 100 ? 'finished' : 'reading';
  return (
    // The list reuses rows, and one book's swipe must not pass to the next.
    <BookGestures key={item.id} item={item} onMenu={onMenu}>
      {(press) => (
        <Row>
          <BookRow
            book={item}
            subtitle={item.author ?? t('imported')}
            style={styles.book}
            {...press}>
            <ProgressBar percent={percent ?? 0} label={t('progress')} />
            <Row wrap>
              <AppText variant="small" color="textSecondary">
                {t(`stages.${stage}`, { percent: Math.floor(percent ?? 0) })}
              </AppText>
              <BookNotices item={item} />
            </Row>
            <ImportFit item={item} />
          </BookRow>
          <DownloadButton item={item} onPress={onMenu} />
        </Row>
      )}
    </BookGestures>
  );
}

const styles = StyleSheet.create({ book: { flex: 1 } });
