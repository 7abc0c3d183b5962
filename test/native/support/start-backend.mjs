import express from 'express';
import { register } from 'tsx/esm/api';

/** Starts the real API and worker, and a control server through which Jest's workers reach them. */
export default async function startBackend() {
  register();
  const { startTestApi } = await import('../../support/test-api.ts');
  const { serveOnLoopback } = await import('../../support/loopback.ts');
  const { buildEpub } = await import('../../support/epub.ts');

  const api = await startTestApi();
  await api.startWorker();
  await api.jobsDone();

  const controlApp = express()
    .get('/mails', (_request, response) => response.json(api.mails))
    .get('/epub', (_request, response) => response.json([...buildEpub()]))
    .post('/users', express.json(), async (request, response) =>
      response.json(await api.signUp(request.body)),
    );
  const controlServer = await serveOnLoopback(controlApp);

  Object.assign(process.env, { API_URL: api.url, CONTROL_URL: controlServer.url });
  globalThis.stopBackend = () => Promise.all([api.stop(), controlServer.stop()]);
}
