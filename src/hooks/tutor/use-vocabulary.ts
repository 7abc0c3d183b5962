import type { Vocabulary } from '@glosa/core/vocabulary/estimate';
import { getFit, type Fit, type TextProfile } from '@glosa/core/vocabulary/fit';

import { useFocusedStore } from '../use-focused-store';
import { useAccount } from '../use-services';

/** Null for the moment that it takes to load. */
export function useVocabulary(): Vocabulary | null {
  return useFocusedStore(useAccount().tutor.vocabulary);
}

export function useFit(book: TextProfile): Fit | null {
  const vocabulary = useVocabulary();
  return vocabulary && getFit(vocabulary, book);
}
