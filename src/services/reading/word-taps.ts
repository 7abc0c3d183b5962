import { createStore, type Store } from '@/stores/store';
import type { Gloss } from '@/types/gloss';

import type { Account } from '../compose';
import type { PlacedWord } from '../layout/geometry';

/** The word that has the bubble, and what the bubble says. */
export function createWordTaps(bookId: string, account: Store<Pick<Account, 'translations'>>) {
  const tapped = createStore<PlacedWord | null>(null);
  const gloss = createStore<Gloss | null>(null);

  async function tap(placed: PlacedWord): Promise<void> {
    const { translations } = account.get();
    const cached = translations.peek(placed.word);
    gloss.set(cached ?? null);
    tapped.set(placed);
    if (cached) return;
    const answer = await translations.gloss(bookId, placed.word);
    if (tapped.get() === placed) gloss.set(answer);
  }

  return {
    /** Changes once for each tap, and to null when the bubble closes. */
    tapped: tapped as Store<PlacedWord | null>,
    /** Null while the answer is on its way. */
    gloss: gloss as Store<Gloss | null>,
    tap,
    clear: () => tapped.set(null),
  };
}

export type WordTaps = ReturnType<typeof createWordTaps>;
