import { onTestFinished } from 'vitest';

import { storedSession } from '@/db/session';
import { startServices } from '@/services/compose';

import { createMemoryDevice } from './memory-device';

/** The app's services on a phone in memory, for one test. With no `session` it is a guest's. */
export async function startPhone({ session = undefined, ...overrides } = {}) {
  const device = createMemoryDevice(overrides);
  await storedSession(device).write(
    session ? { mode: 'signed-in', ...session } : { mode: 'guest' },
  );
  const phone = {
    device,
    services: await startServices(device),
    get account() {
      return phone.services.account.get();
    },
    stop: () => phone.account.close(),
    async restart() {
      phone.stop();
      phone.services = await startServices(device);
    },
  };
  onTestFinished(phone.stop);
  return phone;
}

/** The `session` of a user that the test API signed up. */
export async function sessionOf({ token, call }) {
  return { token, user: (await call('GET', '/account')).body };
}
