import type { AccountContext } from '../context';

export async function openUserData(_context: AccountContext) {
  return { library: {}, positions: {}, words: {}, sync: {} };
}

export type UserData = Awaited<ReturnType<typeof openUserData>>;
