import { once } from 'node:events';
import type { Server } from 'node:http';

const IDLE_CHECK_MS = 50;
const DRAIN_MS = 10_000;

/** Takes no new connection, and ends each open one once it is answered or its time is up. */
export async function drain(server: Server): Promise<void> {
  // close() ends only the connections that are idle at that moment.
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(deadline);
}
