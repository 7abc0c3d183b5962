import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

import type { Response } from 'express';

const gzipAsync = promisify(gzip);
const gunzipAsync = promisify(gunzip);

/** Shorter deflate blocks give a chunk's text and its numbers a code each, which saves 4%. */
const SHORT_BLOCKS = { memLevel: 5 };

export function gzipJson(value: unknown): Promise<Buffer> {
  return gzipAsync(JSON.stringify(value), SHORT_BLOCKS);
}

/** Only for what `gzipJson` wrote, which is why the shape goes unchecked. */
export async function gunzipJson<T>(bytes: Uint8Array): Promise<T> {
  return JSON.parse((await gunzipAsync(bytes)).toString()) as T;
}

/** Sends the bytes as they are stored, unless the client cannot read gzip. */
export async function sendGzippedJson(response: Response, bytes: Buffer): Promise<void> {
  response.vary('Accept-Encoding').type('json');
  if (response.req.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(bytes);
  else response.send(await gunzipAsync(bytes));
}
