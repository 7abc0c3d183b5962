import { text } from 'node:stream/consumers';

import { serveOnLoopback } from './loopback';

const FAULT = JSON.stringify({ code: 'server-error', message: 'Something went wrong.' });

/**
 * Stands between phones and a test server. `fateOf(line)` decides each request's fate:
 * "delivered", "lost", "unanswered" (it arrives, and its answer is lost), "repeated" (it arrives
 * now and again later), "late" (it arrives only later), or a status to answer with.
 */
export async function startBadNetwork(serverUrl) {
  const stragglers = [];
  const underWay = new Set();

  async function relay(request, response) {
    const { method, url, headers } = request;
    const body = (await text(request)) || undefined;
    const deliver = async () => {
      const forwarded = {
        authorization: headers.authorization,
        'content-type': 'application/json',
      };
      const answer = await fetch(serverUrl + url, { method, body, headers: forwarded });
      return { status: answer.status, body: await answer.text() };
    };

    const line = `${method} ${url}`;
    const fate = network.fateOf(line);
    if (fate === 'repeated' || fate === 'late') stragglers.push(deliver);
    if (fate === 'lost' || fate === 'late') return response.destroy();
    const answer = typeof fate === 'number' ? { status: fate, body: FAULT } : await deliver();
    network.log.push({ line, ...answer });
    if (fate === 'unanswered') return response.destroy();
    response.writeHead(answer.status, { 'content-type': 'application/json' }).end(answer.body);
  }

  const network = {
    ...(await serveOnLoopback((request, response) => {
      const relaying = relay(request, response).catch(() => response.destroy());
      underWay.add(relaying);
      void relaying.then(() => underWay.delete(relaying));
    })),
    log: [],
    fateOf: (_line) => 'delivered',
    cut: () => void (network.fateOf = () => 'lost'),
    mend: () => void (network.fateOf = () => 'delivered'),

    /** Delivers the late and repeated requests, last first. */
    async deliverStragglers() {
      await Promise.all(underWay);
      for (const deliver of stragglers.splice(0).reverse()) await deliver();
    },
  };
  return network;
}
