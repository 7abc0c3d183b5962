import type { SavedWord } from '@glosa/core/words';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/books/card-list';
import { ListSearch } from '@/components/books/list-search';
import { EmptyState } from '@/components/ui/states';
import { Space } from '@/constants/theme';
import { useFocusedStore } from '@/hooks/use-focused-store';
import { useAccount } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import { createWordSearch, sortWords, type WordOrder } from '@/utils/word-lists';

import { WordOrderChoice } from './word-order-choice';
import { WordRow } from './word-row';
import { WordsOverview } from './words-overview';

/** A hook of its own, or the compiler would sort again for each letter of a search. */
function useWordSearch(all: ReadonlyMap<string, SavedWord>) {
  const [order, setOrder] = useState<WordOrder>('added');
  return { order, setOrder, searchWords: createWordSearch(sortWords(all.values(), order)) };
}

export function WordList({ all }: { all: ReadonlyMap<string, SavedWord> }) {
  const { t } = useTranslation('words');
  const { words, sync } = useAccount();
  const readOnly = useFocusedStore(words.readOnly);
  const today = useToday();
  const [query, setQuery] = useState('');
  // Rendering the matches must not delay the next keystroke.
  const deferredQuery = useDeferredValue(query);
  const { order, setOrder, searchWords } = useWordSearch(all);
  return (
    <>
      <ListSearch label={t('search')} value={query} onChangeText={setQuery} />
      <CardList
        data={searchWords(deferredQuery)}
        keyExtractor={(word) => word.lemma}
        renderItem={({ item }) => (
          <WordRow word={item} readOnly={readOnly.has(item.lemma)} today={today} />
        )}
        view={`${order} ${deferredQuery}`}
        onPull={sync.now}
        ListHeaderComponent={
          <View style={styles.header}>
            {deferredQuery === '' && <WordsOverview today={today} />}
            <WordOrderChoice value={order} onChange={setOrder} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('noMatches.title')}
            message={t('noMatches.message')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: Space.md, paddingBottom: Space.md } });
