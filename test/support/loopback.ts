import { createServer } from 'node:http';

import { listen } from '@glosa/server/http/listen';

/** Serves a request handler on a free port of this machine. */
export async function serveOnLoopback(handler) {
  const server = createServer(handler);
  return {
    url: `http://127.0.0.1:${await listen(server, { host: '127.0.0.1', port: 0 })}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
