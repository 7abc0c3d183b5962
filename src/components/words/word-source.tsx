import type { SavedWord } from '@glosa/core/words';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useBookTitles } from '@/hooks/use-book-titles';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { ContextSentence } from './context-sentence';

/** A word's sentence, and the way back to its place while its book can be opened. */
export function WordSource({ word }: { word: SavedWord }) {
  const { t } = useTranslation('words');
  const navigation = useRootNavigation();
  const { libraryItemId: bookId, place } = word;
  const title = useBookTitles().get(bookId);
  return (
    <Card>
      <ContextSentence word={word} />
      {bookId !== null && place !== null && title !== undefined && (
        <ListRow
          icon="book-open-page-variant-outline"
          color="accent"
          label={t('edit.showInBook')}
          detail={title}
          onPress={() => navigation.navigate('Reader', { bookId, place })}
        />
      )}
    </Card>
  );
}
