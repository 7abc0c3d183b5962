import { FREE_SAVED_WORDS, hasPremium } from '@glosa/core/limits';
import { compareText } from '@glosa/core/sync/collection';

import { createStore, type WritableStore } from '@/stores/store';

import type { AccountContext } from '../context';
import type { LocalData } from './local-data';

type Lemmas = ReadonlySet<string>;

function replaceIfDifferent(store: WritableStore<Lemmas>, lemmas: string[]): void {
  const held = store.get();
  const isSame = held.size === lemmas.length && lemmas.every((lemma) => held.has(lemma));
  if (!isSame) store.set(new Set(lemmas));
}

/** Which words are past the free limit. The server's words come first, and then the oldest. */
export function createWordLimit({ user, device, onClose }: AccountContext, data: LocalData) {
  const { all, serverEntry } = data.words;
  const readOnly = createStore<Lemmas>(new Set());
  const waiting = createStore<Lemmas>(new Set());
  let count = 0;

  const isUnlimited = () => hasPremium(user.get(), data.clock.now());
  const getRemainingCapacity = () => (isUnlimited() ? Infinity : FREE_SAVED_WORDS - count);
  const isOnPhoneOnly = (lemma: string) => !serverEntry(lemma)?.savedAt.length;

  function excess(): string[] {
    if (getRemainingCapacity() >= 0) return [];
    return [...all.get().values()]
      .map(({ lemma, createdAt }) => ({
        lemma,
        rank: `${Number(isOnPhoneOnly(lemma))}${createdAt}${lemma}`,
      }))
      .sort((a, b) => compareText(a.rank, b.rank))
      .slice(FREE_SAVED_WORDS)
      .map(({ lemma }) => lemma);
  }

  function rank(): void {
    const lemmas = excess();
    replaceIfDifferent(readOnly, lemmas);
    replaceIfDifferent(waiting, lemmas.filter(isOnPhoneOnly));
  }

  /** Editing and grading move no word across the limit, and so cost no ranking. */
  function check(): void {
    if (Math.max(0, -getRemainingCapacity()) !== readOnly.get().size) rank();
  }

  all.subscribe(() => {
    count = all.get().size;
    check();
  });
  data.words.recounted.subscribe(rank);
  onClose(user.subscribe(check));
  onClose(device.onResume(check));
  data.checkpoint.subscribe(check);

  return {
    readOnly,
    waiting,
    isUnlimited,
    allows(lemma: string): boolean {
      check();
      return all.get().has(lemma) ? !readOnly.get().has(lemma) : getRemainingCapacity() > 0;
    },
  };
}
