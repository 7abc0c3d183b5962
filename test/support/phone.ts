import { onTestFinished } from 'vitest';

import { storedSession } from '@/db/session';
import { startServices } from '@/services/compose';

import { createMemoryDevice } from './memory-device';

/**
 * Starts the app's services on an in-memory device, for one test. The device is a guest's unless
 * `session`, or a `snapshot` of a disk, is given.
 */
export async function startPhone({ session = undefined, ...overrides } = {}) {
  const device = createMemoryDevice(overrides);
  if (!overrides.snapshot) {
    await storedSession(device).write(
      session ? { mode: 'signed-in', ...session } : { mode: 'guest' },
    );
  }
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
