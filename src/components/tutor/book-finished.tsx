import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BookCover } from '@/components/books/book-cover';
import { Figures } from '@/components/books/figures';
import { CatalogRow } from '@/components/catalog/catalog-row';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ScreenBody } from '@/components/ui/screen';
import { COLUMN_WIDTH, Space } from '@/constants/theme';
import { useLookUpCount } from '@/hooks/tutor/use-look-up-count';
import { useNextBook } from '@/hooks/tutor/use-next-book';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useAccount } from '@/hooks/use-services';
import { useStore } from '@/hooks/use-store';
import type { PageView } from '@/services/reading/view';
import { chapterSpan, WHOLE_BOOK } from '@/services/tutor/places';

type BookFinishedProps = { view: PageView; onShowLookUps(): void; onTurnBack(): void };

export function BookFinished({ view, onShowLookUps, onTurnBack }: BookFinishedProps) {
  const { t } = useTranslation('tutor');
  const navigation = useRootNavigation();
  const { words, library } = useAccount();
  const { outline } = view.book;
  const item = useStore(library.items).find(({ id }) => id === outline.id);
  const saved = [...useStore(words.all).values()].filter(
    (word) => word.libraryItemId === outline.id,
  );
  const lookUps = useLookUpCount(outline.id, WHOLE_BOOK);
  const lastLookUps = useLookUpCount(outline.id, chapterSpan(outline, view.page.chapter));
  const next = useNextBook(outline);
  const openCatalog = () =>
    navigation.popTo('Tabs', { screen: 'Catalog', params: { finishedBookId: outline.id } });
  return (
    <ScreenBody>
      <View style={styles.column}>
        <View style={styles.heading}>
          <BookCover book={item ?? outline} size="medium" />
          <AppText role="heading" variant="spanishWord" accessibilityLanguage="es">
            {t('finish.title')}
          </AppText>
          <AppText color="textSecondary" centered>
            {t('finish.message', { title: outline.title })}
          </AppText>
        </View>
        <Figures
          figures={[
            { label: t('finish.words'), value: t('number', { value: outline.wordCount }) },
            { label: t('finish.lookedUp'), value: t('number', { value: lookUps }) },
            { label: t('finish.saved'), value: t('number', { value: saved.length }) },
          ]}
        />
        {lastLookUps > 0 && (
          <Button
            variant="secondary"
            icon="gesture-tap"
            label={t('look-ups.title')}
            onPress={onShowLookUps}
          />
        )}
        {next && (
          <View style={styles.next}>
            <AppText role="heading" variant="heading">
              {t('finish.next')}
            </AppText>
            <CatalogRow
              book={next}
              onPress={() => navigation.replace('BookDetail', { bookId: next.id })}
            />
          </View>
        )}
        <View>
          <Button
            variant={next ? 'secondary' : 'primary'}
            label={t('finish.browse')}
            onPress={openCatalog}
          />
          <Button variant="plain" label={t('finish.turnBack')} onPress={onTurnBack} />
        </View>
      </View>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    marginVertical: 'auto',
    gap: Space.lg,
  },
  heading: { alignItems: 'center', gap: Space.xs },
  next: { gap: Space.sm },
});
