import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';

import { listen } from '@glosa/server/http/listen';
import express from 'express';

import { exportApp } from '../../support/expo';

/** Builds the dev entry for the browser and serves it at APP_URL, unless that is already set. */
export default async function serveApp() {
  if (process.env.APP_URL) return async () => {};

  console.log('Building the app for the browser');
  const build = await exportApp('dev', ['--platform', 'web']);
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
