import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { listen } from '@glosa/server/http/listen';
import { runMain } from '@glosa/server/lifecycle';
import { apiSettingsSchema, parseSettings, readEnvironment } from '@glosa/server/settings';
import { z } from 'zod';

import { startBackend } from './backend';
import { startChild } from './child';
import { LOCAL_DATABASE_URL, sharedPath } from './local-defaults';
import { startTools } from './tools';

const addressSchema = apiSettingsSchema
  .pick({ HOST: true, PORT: true })
  .extend({ APP_PORT: z.coerce.number().int().positive().default(8081) });

/** Every name by which a browser or a phone may know this machine. */
function ownHostnames(): string[] {
  const addresses = Object.values(networkInterfaces()).flatMap((list) => list ?? []);
  return [
    'localhost',
    ...addresses.filter(({ family }) => family === 'IPv4').map(({ address }) => address),
  ];
}

async function requireFreePort(host: string, port: number): Promise<void> {
  const probe = createServer();
  await listen(probe, { host, port, setting: 'APP_PORT' });
  await promisify(probe.close.bind(probe))();
}

function startExpo(appPort: number, apiPort: number) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const project = fileURLToPath(new URL('..', import.meta.url));
  return startChild([cli, 'start', project, '--go', '--port', String(appPort)], {
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
      EXPO_PUBLIC_API_PORT: String(apiPort),
    },
  });
}

runMain(async () => {
  const environment = readEnvironment();
  const { HOST, PORT, APP_PORT } = parseSettings(addressSchema, environment);
  await requireFreePort(HOST, APP_PORT);

  const hosts = ownHostnames().map((name) => `${name}:${APP_PORT}`);
  const tools = await startTools({
    host: HOST,
    port: PORT + 1,
    print: console.log,
    storeFile: '.cache/dev-store.json',
  });
  const backend = await startBackend(
    {
      DATABASE_URL: LOCAL_DATABASE_URL,
      CONTENT_MIRROR: sharedPath('content'),
      ...environment,
      BROWSER_ORIGINS: hosts.map((host) => `http://${host}`).join(),
      SIGN_IN_REDIRECTS: hosts
        .flatMap((host) => [`http://${host}/sign-in`, `exp://${host}/--/sign-in`])
        .join(),
    },
    tools,
  );

  console.log(`
  Glosa       http://localhost:${APP_PORT}
  Mail inbox  http://localhost:${tools.port}/inbox
  Dev store   http://localhost:${tools.port}/store
  API         http://localhost:${backend.port}
`);
  const expo = startExpo(APP_PORT, backend.port);
  // Expo reads the keyboard, so Ctrl-C reaches only it.
  void expo.exited.then(() => process.emit('SIGINT'));

  return {
    async stop() {
      await Promise.all([expo.stop(), backend.stop(), tools.stop()]);
    },
  };
});
