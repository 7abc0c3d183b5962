import type { ServerResponse } from 'node:http';

/** Sends serialised JSON from a handler that runs outside the Express app. */
export function sendJson(response: ServerResponse, status: number, json: string | Buffer): void {
  response.statusCode = status;
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.end(json);
}
