import { setTimeout } from 'node:timers/promises';

import { answerErrors, HttpError, notFound, parseInput } from '@glosa/server/http/errors';
import express from 'express';

import { FAKE_ROUTES } from './fake-server-answers';
import { serveOnLoopback } from './loopback';

/**
 * Gives fixed answers, and keeps nothing but the list of `requests` that it took. Its `switches`
 * make it slow, refuse every token, drop every connection, or leave translations unanswered.
 */
export async function startFakeServer() {
  const switches = { delayMs: 0, unauthorized: false, offline: false, translationTimeout: false };
  const requests = [];
  const app = express().use(express.json(), async (request, _response, next) => {
    if (switches.offline) return request.socket.destroy();
    if (switches.translationTimeout && request.path === '/translate') return;
    await setTimeout(switches.delayMs);
    if (switches.unauthorized) throw new HttpError(401, 'sign-in-required', 'Sign in to go on.');
    next();
  });

  for (const [route, { takes, gives, answer }] of Object.entries(FAKE_ROUTES)) {
    const [method, path] = route.split(' ');
    app[method.toLowerCase()](path, (request, response) => {
      const input = { ...request.query, ...request.body, ...request.params };
      requests.push({ route, input: takes ? parseInput(takes, input) : input });
      if (answer) response.json(gives.parse(answer(input)));
      else response.sendStatus(204);
    });
  }
  app.use(() => {
    throw notFound('route');
  }, answerErrors(console));

  return {
    ...(await serveOnLoopback(app)),
    switches,
    requests,
    inputsTo: (route) => requests.filter((each) => each.route === route).map(({ input }) => input),
  };
}
