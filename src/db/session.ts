import { userSchema, type User } from '@glosa/core/account';
import { z } from 'zod';

import type { Device, SecretStorage } from '@/types/device';

import { decodeRecord, encodeRecord, storedRecord } from './record';
import { storedAccounts } from './stored-accounts';

export type SessionState =
  | { mode: 'signed-out'; expired: boolean }
  | { mode: 'guest' }
  | { mode: 'signed-in'; token: string; user: User };

const SESSION_KEY = 'session';

/** A secure value must stay under 2 KB. */
const MAX_RETIRED_TOKENS = 30;

const sessionSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('signed-out'), expired: z.boolean() }),
  z.object({ mode: z.literal('guest') }),
  z.object({ mode: z.literal('signed-in'), user: userSchema }),
]);
const credentialSchema = z.object({ userId: z.string(), token: z.string() });

function storedSecret<T>(secrets: SecretStorage, key: string, schema: z.ZodType<T>) {
  return {
    // Android throws for a value whose key it has lost.
    read: async () => decodeRecord(schema, await secrets.get(key).catch(() => null)),
    write: (value: T) => secrets.set(key, encodeRecord(value)),
    remove: () => secrets.remove(key),
  };
}

/** The token is kept in secure storage, and counts only beside a plain record of its account. */
export function storedSession(device: Pick<Device, 'storage' | 'files' | 'secrets'>) {
  const { storage, secrets } = device;
  const record = storedRecord(storage, SESSION_KEY, sessionSchema);
  const credential = storedSecret(secrets, 'session-token', credentialSchema);
  const retired = storedSecret(secrets, 'retired-tokens', z.array(z.string()));
  const retiredTokens = async () => (await retired.read()) ?? [];

  async function retireToken(): Promise<void> {
    const held = await credential.read();
    if (!held) return;
    await credential.remove();
    await retired.write([...(await retiredTokens()), held.token].slice(-MAX_RETIRED_TOKENS));
  }

  const writeUser = (user: User) => record.write({ mode: 'signed-in', user });

  return {
    /** Tokens that the server has yet to revoke. */
    retiredTokens,
    forgetRetiredToken: async (token: string) =>
      retired.write((await retiredTokens()).filter((other) => other !== token)),
    writeUser,

    async read(): Promise<SessionState> {
      const unreadable = () => '';
      const [text, held] = await Promise.all([
        storage.getItem(SESSION_KEY).catch(unreadable),
        credential.read(),
      ]);
      const saved = decodeRecord(sessionSchema, text);
      if (saved?.mode === 'signed-in' && saved.user.id === held?.userId) {
        return { ...saved, token: held.token };
      }
      // The iOS keychain outlives the app, so this may be the token of an earlier install.
      if (held) await retireToken();
      return saved && saved.mode !== 'signed-in'
        ? saved
        : { mode: 'signed-out', expired: text !== null };
    },

    async write(state: SessionState): Promise<void> {
      if (state.mode === 'signed-in') {
        await credential.write({ userId: state.user.id, token: state.token });
        await writeUser(state.user);
        await storedAccounts(device).noteAddress(state.user);
      } else {
        await retireToken();
        await record.write(state);
      }
    },
  };
}
