import type { WordInSentence } from '@glosa/core/book';
import { useState } from 'react';

import { termOf } from '@/services/translations/term';

import { useLoaded } from './use-loaded';
import { useAccount } from './use-services';

/** `gloss` is undefined while it is being looked up. */
export function useGloss(bookId: string, word: WordInSentence) {
  const { translations } = useAccount();
  const key = [bookId, word.sentence.id, word.token, termOf(word).key].join('/');
  // The bubble has usually just shown it, so the card opens at its full height.
  const [first] = useState(() => ({ key, gloss: translations.peek(word) }));
  const { value, reload } = useLoaded(key, () => translations.gloss(bookId, word));
  return { gloss: value ?? (key === first.key ? first.gloss : undefined), retry: reload };
}
