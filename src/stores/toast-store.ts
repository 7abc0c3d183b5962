import { createStore } from './store';

export type Toast = { message: string; action?: { label: string; onPress(): void } };

export const toastStore = createStore<Toast | null>(null);

export function showToast(message: string, action?: Toast['action']): void {
  toastStore.set({ message, action });
}
