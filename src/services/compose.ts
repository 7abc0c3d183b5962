import { createApiClient } from '@/api/client';
import { openAccountSpace } from '@/db/account-space';
import { createStore, type Store, type WritableStore } from '@/stores/store';
import type { Device } from '@/types/device';

import { loadAppearance } from './appearance';
import { createBooks } from './books/books';
import { createDownloads } from './books/downloads';
import { createCatalog } from './catalog';
import type { AccountContext } from './context';
import { createImports } from './imports/imports';
import { createPremium } from './premium';
import { createProfile } from './profile';
import { restoreSession, type Session, type SessionState } from './session';
import { createTranslations } from './translations/translations';
import { adoptGuestProgress } from './tutor/guest-progress';
import { createTutor } from './tutor/tutor';
import { openUserData } from './user-data/user-data';

const identityOf = (state: SessionState) => (state.mode === 'signed-in' ? state.token : state.mode);

async function openAccount(device: Device, session: Session, online: WritableStore<boolean>) {
  const state = session.state.get();
  const signedIn = state.mode === 'signed-in' ? state : null;
  const { erase, ...space } = openAccountSpace(device, signedIn?.user.id ?? 'guest');
  const user = createStore(signedIn?.user ?? null);
  const cleanUps = [
    session.state.subscribe(() => {
      const now = session.state.get();
      if (now.mode === 'signed-in' && now.token === signedIn?.token) user.set(now.user);
    }),
  ];
  const context: AccountContext = {
    ...space,
    device,
    user,
    online,
    async updateUser(changes) {
      if (signedIn) await session.updateUser(signedIn.token, changes);
    },
    onClose: (cleanUp) => void cleanUps.push(cleanUp),
    api: createApiClient({
      baseUrl: device.apiUrl,
      token: signedIn?.token,
      onReachable: online.set,
      onUnauthorized: () => signedIn && session.expire(signedIn.token).catch(device.reportError),
    }),
  };

  const userData = await openUserData(context);
  const books = createBooks(context);
  const translations = createTranslations(context);
  return {
    ...userData,
    mode: state.mode,
    identity: identityOf(state),
    user: context.user,
    api: context.api,
    books,
    translations,
    catalog: createCatalog(context),
    downloads: createDownloads(context, { library: userData.library, books, translations }),
    imports: createImports(context, userData),
    premium: createPremium(context, userData),
    profile: createProfile(context, userData),
    tutor: createTutor(context, userData),
    eraseLocalData: erase,
    close: () => cleanUps.splice(0).forEach((cleanUp) => cleanUp()),
  };
}

export type Account = Awaited<ReturnType<typeof openAccount>>;

/** Builds the app's services. Those of an account are built anew whenever the session changes. */
export async function startServices(device: Device) {
  const online = createStore(true);
  const [session, appearance] = await Promise.all([
    restoreSession(device),
    loadAppearance(device.storage),
  ]);
  const account = createStore(await openAccount(device, session, online));
  device.onNetworkChange(online.set);

  async function followSession(): Promise<Account> {
    const left = account.get();
    if (left.identity === identityOf(session.state.get())) return left;
    left.close();
    const next = await openAccount(device, session, online);
    account.set(next);
    if (left.mode === 'guest' && next.mode === 'signed-in') {
      adoptGuestProgress(left, next).catch(device.reportError);
    }
    return next;
  }

  let switching = Promise.resolve(account.get());
  /** The account of the session as it is now, once its data is open. */
  const currentAccount = () => (switching = switching.then(followSession, followSession));
  session.state.subscribe(() => void currentAccount().catch(device.reportError));

  return {
    device,
    session,
    appearance,
    currentAccount,
    account: account as Store<Account>,
    online: online as Store<boolean>,
  };
}

export type Services = Awaited<ReturnType<typeof startServices>>;
