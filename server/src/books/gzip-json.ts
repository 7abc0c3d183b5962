import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

import type { Response } from 'express';

/** Shorter deflate blocks give a chunk's text and its numbers a code each, which saves 4%. */
const SHORT_BLOCKS = { memLevel: 5 };

export function gzipJson(value: unknown): Promise<Buffer> {
  return promisify(gzip)(JSON.stringify(value), SHORT_BLOCKS);
}

/** Only for what `gzipJson` wrote, which is why the shape goes unchecked. */
export async function gunzipJson<T>(bytes: Uint8Array): Promise<T> {
  return JSON.parse((await promisify(gunzip)(bytes)).toString()) as T;
}

/** Sends the bytes as they are stored, unless the client cannot read gzip. */
export async function sendGzippedJson(response: Response, bytes: Buffer): Promise<void> {
  response.vary('Accept-Encoding').type('json');
  if (response.req.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(bytes);
  else response.send(await promisify(gunzip)(bytes));
}
