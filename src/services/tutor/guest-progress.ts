import type { UserData } from '../user-data/user-data';

/** Moves a guest's check and reading to the account they sign in to. Doing it twice adds nothing. */
export async function adoptGuestProgress(guest: UserData, account: UserData): Promise<void> {
  await guest.facts.load();
  for (const [key, value] of [...guest.facts.all.get()]) {
    await account.facts.set(key, value);
    await guest.facts.set(key, null);
  }
}
