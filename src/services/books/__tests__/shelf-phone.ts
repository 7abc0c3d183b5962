import { onTestFinished } from 'vitest';

import { ApiError, createApiClient } from '@/api/client';
import { openAccountSpace } from '@/db/account-space';
import { createStore } from '@/stores/store';

import { createMemoryDevice } from '../../../../test/support/memory-device';
import { createCatalog } from '../../catalog';
import { createTranslations } from '../../translations/translations';
import { createBooks } from '../books';
import { createDownloads } from '../downloads';

export function noConnection() {
  throw new ApiError(null, 'offline', 'The server could not be reached.');
}

/**
 * A phone on the real API, whose library the test sets. Each request first passes
 * `phone.intercept`, which can delay or fail it. Calling `launch` again is a restart.
 */
export function createShelfPhone(backend, user = null) {
  const device = createMemoryDevice({ region: () => phone.region });
  const client = createApiClient({ baseUrl: backend.url, token: user?.token });
  const cleanUps = [];
  const quit = () => cleanUps.splice(0).forEach((cleanUp) => cleanUp());
  onTestFinished(quit);

  async function request(schema, config) {
    await phone.intercept(config);
    const answer = await client.request(schema, config);
    phone.answered.push(config.url);
    return answer;
  }

  const phone = {
    device,
    region: 'US',
    answered: [],
    intercept(_config) {},
    online: createStore(true),
    library: { items: createStore([]) },
    filesOf: (id) => [...device.disk.files.keys()].filter((path) => path.includes(`/${id}/`)),

    launch() {
      quit();
      const context = {
        ...openAccountSpace(device, user?.id ?? 'guest'),
        device,
        api: { ...client, request },
        user: createStore(user),
        online: phone.online,
        onClose: (cleanUp) => cleanUps.push(cleanUp),
      };
      const parts = {
        library: phone.library,
        books: createBooks(context),
        translations: createTranslations(context),
      };
      return {
        ...parts,
        catalog: createCatalog(context),
        downloads: createDownloads(context, parts),
      };
    },
  };
  return phone;
}
