import { readFile, rm } from 'node:fs/promises';
import { promisify } from 'node:util';

import { IMPORT_FILE_FIELD } from '@glosa/core/imports';
import { MAX_EPUB_BYTES } from '@glosa/core/limits';
import type { Request, Response } from 'express';
import multer from 'multer';
import PQueue from 'p-queue';

import { HttpError } from '../http/errors';
import { createUploadError } from './refusal';

const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

// An upload arrives slowly, so it waits in a temporary file and not in memory.
const readBody = promisify(
  multer({
    storage: multer.diskStorage({}),
    defParamCharset: 'utf8',
    limits: { fileSize: MAX_EPUB_BYTES + 1, files: 1, fields: 10, fieldSize: 1024 },
  }).single(IMPORT_FILE_FIELD),
);

// Bounds the memory of a process, however many uploads finish at the same time.
const fileQueue = new PQueue({ concurrency: 1 });

const malformed = () =>
  new HttpError(
    400,
    'invalid-request',
    `Send one file in the multipart field "${IMPORT_FILE_FIELD}".`,
  );

/** Receives the uploaded file, and resolves to the result of `handleFile`. */
export async function receiveFile<Result>(
  request: Request,
  response: Response,
  handleFile: (file: { name: string; bytes: Buffer }) => Promise<Result>,
): Promise<Result> {
  const declaredBytes = Number(request.headers['content-length']);
  if (declaredBytes > MAX_EPUB_BYTES + MULTIPART_OVERHEAD_BYTES)
    throw createUploadError('too-large');

  await readBody(request, response).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'LIMIT_FILE_SIZE') throw createUploadError('too-large');
    throw error.syscall ? error : malformed();
  });
  if (!request.file) throw malformed();
  const { originalname, path } = request.file;
  return fileQueue
    .add(async () => handleFile({ name: originalname, bytes: await readFile(path) }))
    .finally(() => rm(path));
}
