import type { BookOutline } from '@glosa/core/book';
import { chooseNextBook } from '@glosa/core/vocabulary/fit';

import type { ListedBook } from '@/types/catalog';

import { useListing } from '../use-catalog';
import { useAccount } from '../use-services';
import { useStore } from '../use-store';
import { useVocabulary } from './use-vocabulary';

export function useNextBook(finished: BookOutline): ListedBook | undefined {
  const positions = useStore(useAccount().positions.all);
  const vocabulary = useVocabulary();
  const books = useListing()?.books ?? [];
  const catalogEntry = books.find(({ id }) => id === finished.id);
  const unread = books.filter(({ id }) => id !== finished.id && positions.get(id)?.percent !== 100);
  return vocabulary ? chooseNextBook(unread, catalogEntry ?? finished, vocabulary) : undefined;
}
