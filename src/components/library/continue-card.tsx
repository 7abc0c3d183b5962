import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { BookCover } from '@/components/books/book-cover';
import { DownloadButton } from '@/components/downloads/download-button';
import { ImportFit } from '@/components/tutor/book-fit';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Fill, Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { Space } from '@/constants/theme';
import { formatReadingTime } from '@/i18n/reading-time';
import type { ShelvedBook } from '@/utils/shelf';

import { BookGestures } from './book-gestures';
import { BookNotices } from './book-notices';

type ContinueCardProps = ShelvedBook & { onMenu(): void };

export function ContinueCard({ item, percent, onMenu }: ContinueCardProps) {
  const { t } = useTranslation('library');
  const read = percent ?? 0;
  const time = formatReadingTime(item.wordCount * (1 - read / 100));
  return (
    <BookGestures key={item.id} item={item} onMenu={onMenu}>
      {(press) => (
        <Card style={styles.card}>
          <Pressable accessible={false} tabIndex={-1} onPress={press.onPress}>
            <BookCover book={item} size="medium" />
          </Pressable>
          <Fill style={styles.details}>
            <Touchable style={styles.summary} {...press}>
              <AppText variant="small" color="textSecondary">
                {t('continueReading')}
              </AppText>
              <AppText variant="heading" numberOfLines={2}>
                {item.title}
              </AppText>
              <ProgressBar percent={read} label={t('progress')} />
              <AppText variant="small" color="textSecondary">
                {t('timeLeft', { percent: Math.floor(read), time })}
              </AppText>
              <BookNotices item={item} />
              <ImportFit item={item} />
            </Touchable>
            <Row>
              <Button label={t('read')} onPress={press.onPress} style={styles.read} />
              <DownloadButton item={item} onPress={onMenu} />
            </Row>
          </Fill>
        </Card>
      )}
    </BookGestures>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: Space.lg, padding: Space.md },
  details: { justifyContent: 'space-between', gap: Space.sm },
  summary: { gap: Space.xs },
  read: { flex: 1 },
});
