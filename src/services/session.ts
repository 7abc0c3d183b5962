import type { User } from '@glosa/core/account';
import { SIGN_IN_PATH, type SignInGrant } from '@glosa/core/auth';

import { openSession, reachServer, revokeSession } from '@/api/account';
import { ApiError, createApiClient } from '@/api/client';
import { storedSession, type SessionState } from '@/db/session';
import { i18n } from '@/i18n';
import { createStore, type Store } from '@/stores/store';
import { showToast } from '@/stores/toast-store';
import type { Device } from '@/types/device';
import { createTurns } from '@/utils/turns';

import { createLeftAccounts } from './left-accounts';

export type { SessionState };

export type Session = {
  state: Store<SessionState>;
  browseAsGuest(): Promise<void>;
  /** Changes nothing when the reader closes the sign-in page. */
  signIn(): Promise<void>;
  /** The account's data stays on the phone for its next sign-in. */
  signOut(): Promise<void>;
  /** The server refused this token. */
  expire(token: string): Promise<void>;
  /** Ignored unless this token is still signed in. */
  updateUser(token: string, changes: Partial<User>): Promise<void>;
};

/** Whether the token is now worthless. */
function revoke(device: Device, token: string): Promise<boolean> {
  return revokeSession(createApiClient({ baseUrl: device.apiUrl, token })).then(
    () => true,
    (error: unknown) => error instanceof ApiError && error.status === 401,
  );
}

export async function restoreSession(device: Device): Promise<Session> {
  const stored = storedSession(device);
  const state = createStore(await stored.read());
  const leftAccounts = createLeftAccounts(device);
  const inTurn = createTurns();

  async function revokeRetiredTokens(): Promise<void> {
    for (const token of await stored.retiredTokens()) {
      if (await revoke(device, token)) await inTurn(() => stored.forgetRetiredToken(token));
    }
  }

  async function eraseDeletedAccounts(): Promise<void> {
    const before = state.get();
    if (!(await leftAccounts.sweep(signedIn()?.user.id))) return;
    // Welcome's banner would promise that the account's changes are safe.
    await inTurn(async () => {
      if (state.get() !== before || before.mode !== 'signed-out' || !before.expired) return;
      showToast(i18n.t('settings:delete.done'));
      await enter({ mode: 'signed-out', expired: false });
    });
  }

  function tidyUp(): void {
    revokeRetiredTokens().catch(device.reportError);
    eraseDeletedAccounts().catch(device.reportError);
  }
  tidyUp();
  device.onResume(tidyUp);
  device.onNetworkChange((connected) => connected && tidyUp());

  async function enter(next: SessionState): Promise<void> {
    // A full phone must not keep anyone in or out, so the change stands even when it isn't saved.
    await stored.write(next).finally(() => {
      state.set(next);
      tidyUp();
      if (next.mode === 'signed-out') device.sharing.removeSharedFiles();
    });
  }

  function signedIn() {
    const now = state.get();
    return now.mode === 'signed-in' ? now : null;
  }

  async function exchangeGrant(grant: SignInGrant): Promise<void> {
    const newSession = await openSession(createApiClient({ baseUrl: device.apiUrl }), grant);
    await leftAccounts.prepareFor(newSession.user);
    await inTurn(() => enter({ mode: 'signed-in', ...newSession }));
  }

  // `signIn` has already resolved, so no caller can display the failure.
  function exchangeLateGrant(grant: SignInGrant): void {
    exchangeGrant(grant).catch(() => showToast(i18n.t('welcome:problem.failed')));
  }

  return {
    state,
    browseAsGuest: () => inTurn(() => enter({ mode: 'guest' })),
    signOut: () => inTurn(() => enter({ mode: 'signed-out', expired: false })),

    async signIn() {
      const pageUrl = device.apiUrl + SIGN_IN_PATH;
      const grant = await device.signInBrowser.authorize(pageUrl, exchangeLateGrant);
      if (grant) return exchangeGrant(grant);
      // A page that failed to load is also reported as dismissed. This rejects in that case.
      await reachServer(createApiClient({ baseUrl: device.apiUrl }));
    },

    expire: (token) =>
      inTurn(async () => {
        if (signedIn()?.token === token) await enter({ mode: 'signed-out', expired: true });
      }),

    async updateUser(token, changes) {
      const current = signedIn();
      if (current?.token !== token) return;
      const user = { ...current.user, ...changes };
      if (JSON.stringify(user) === JSON.stringify(current.user)) return;
      state.set({ ...current, user });
      await inTurn(async () => signedIn()?.user === user && stored.writeUser(user));
    },
  };
}
