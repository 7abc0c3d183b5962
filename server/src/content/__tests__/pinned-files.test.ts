import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { contentContext } from '../../../../test/support/books';
import { readPinnedFile } from '../pinned-files';

const TEXT = 'En un lugar de la Mancha';

let folder, server, answer, pinned;
beforeEach(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'glosa-content-'));
  answer = vi.fn((_request, response) => response.end(TEXT));
  server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  pinned = {
    file: 'quijote.txt',
    url: `http://127.0.0.1:${server.address().port}/quijote.txt`,
    sha256: createHash('sha256').update(TEXT).digest('hex'),
  };
});
afterEach(async () => {
  server.close();
  await rm(folder, { recursive: true });
});

async function read(environment = {}) {
  const context = contentContext({
    CONTENT_DOWNLOADS: 'true',
    CONTENT_CACHE: folder,
    ...environment,
  });
  return (await readPinnedFile(pinned, context))?.toString();
}

it('downloads a file once, and again if its cached copy is damaged', async () => {
  expect([await read(), await read()]).toEqual([TEXT, TEXT]);
  expect(answer).toHaveBeenCalledOnce();

  await writeFile(path.join(folder, pinned.file), 'En un lug');
  expect(await read()).toBe(TEXT);
  expect(await readdir(folder)).toEqual([pinned.file]);
});

it('uses a download that it cannot keep', async () => {
  const notAFolder = path.join(folder, 'file');
  await writeFile(notAFolder, '');
  expect(await read({ CONTENT_CACHE: notAFolder })).toBe(TEXT);
});

it('asks no host when the mirror has the file or downloads are off', async () => {
  expect(await read({ CONTENT_DOWNLOADS: 'false' })).toBeUndefined();
  await writeFile(path.join(folder, pinned.file), TEXT);
  expect(await read({ CONTENT_MIRROR: folder, CONTENT_CACHE: `${folder}/cache` })).toBe(TEXT);
  expect(answer).not.toHaveBeenCalled();
});

it.each([
  ['other bytes', (_request, response) => response.end('Otra cosa')],
  ['an error', (_request, response) => response.writeHead(404).end()],
])('keeps nothing when the host answers with %s, and can try again', async (_name, wrongly) => {
  answer.mockImplementationOnce(wrongly);
  expect(await read()).toBeUndefined();
  expect(await readdir(folder)).toEqual([]);
  expect(await read()).toBe(TEXT);
});

it('does not wait again for a host that just failed to answer', async () => {
  answer.mockImplementation((request) => request.socket.destroy());
  expect([await read(), await read()]).toEqual([undefined, undefined]);
  expect(answer).toHaveBeenCalledOnce();
});
