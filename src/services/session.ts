import type { User } from '@glosa/core/account';

import { createStore, type Store } from '@/stores/store';
import type { Device } from '@/types/device';

export type SessionState =
  | { mode: 'signed-out'; problem: 'failed' | 'expired' | null }
  | { mode: 'guest' }
  | { mode: 'signed-in'; token: string; user: User };

export type Session = {
  state: Store<SessionState>;
  browseAsGuest(): Promise<void>;
  /** The server refused this token. */
  expire(token: string): Promise<void>;
  /** Ignored unless it is the signed-in account. */
  receiveUser(user: User): Promise<void>;
};

export async function restoreSession(_device: Device): Promise<Session> {
  const state = createStore<SessionState>({ mode: 'signed-out', problem: null });
  return {
    state,
    browseAsGuest: async () => state.set({ mode: 'guest' }),
    expire: async () => {},
    receiveUser: async () => {},
  };
}
