import { createStore } from './store';

type Question = { title: string; message: string; confirmLabel: string; cancelLabel?: string };

export const confirmStore = createStore<(Question & { answer(yes: boolean): void }) | null>(null);

/** Asks before something that cannot be undone. */
export function askToConfirm(question: Question): Promise<boolean> {
  confirmStore.get()?.answer(false);
  return new Promise((resolve) => {
    confirmStore.set({
      ...question,
      answer(yes) {
        confirmStore.set(null);
        resolve(yes);
      },
    });
  });
}
