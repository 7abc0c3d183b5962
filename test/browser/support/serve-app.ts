import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { listen } from '@glosa/server/http/listen';
import express from 'express';

/** Builds the dev entry for the browser and serves it at APP_URL, unless that is already set. */
export default async function serveApp() {
  if (process.env.APP_URL) return async () => {};

  const build = await mkdtemp(path.join(tmpdir(), 'glosa-web-'));
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  console.log('Building the app for the browser');
  await promisify(execFile)(
    process.execPath,
    [cli, 'export', '--platform', 'web', '--output-dir', build],
    {
      cwd: new URL('../../../dev', import.meta.url),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );

  const server = createServer(
    express()
      .use(express.static(build))
      .use((_request, response) => response.sendFile('index.html', { root: build })),
  );
  process.env.APP_URL = `http://127.0.0.1:${await listen(server, { host: '127.0.0.1', port: 0 })}`;
  return async () => {
    server.close();
    await rm(build, { recursive: true });
  };
}
