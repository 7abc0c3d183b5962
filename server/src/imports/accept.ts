import { checkImportFile, titleFromFileName } from '@glosa/core/imports';
import type { LibraryItem } from '@glosa/core/library';
import { IMPORT_TIMEOUT_MS } from '@glosa/core/limits';
import { UniqueConstraintError } from 'sequelize';

import { getFileErrorCode } from '../books/epub/fault';
import { openEpub } from '../books/epub/open';
import { shorten } from '../books/epub/titles';
import { cleanLine } from '../books/html/lines';
import { HttpError } from '../http/errors';
import { putImport, readLibraryItem } from '../library/items';
import type { SyncContext } from '../sync/entries';
import { enqueueImport } from './jobs';
import { storeUpload } from './parts';
import { createUploadError } from './refusal';

type Upload = { id: string; userId: string; name: string; bytes: Buffer; isCancelled(): boolean };

const idTaken = () => new HttpError(409, 'id-taken', 'Choose the file and import it again.');

async function checkedItem({ id, name, bytes }: Upload, now: number): Promise<LibraryItem> {
  const fault = checkImportFile({ name, size: bytes.length });
  if (fault) throw createUploadError(fault);
  const { title, author } = await openEpub(bytes).catch((error: unknown) => {
    throw createUploadError(getFileErrorCode(error));
  });
  return {
    id,
    source: 'import',
    catalogBookId: null,
    title: title ?? shorten(titleFromFileName(cleanLine(name))),
    author,
    status: 'processing',
    failureReason: null,
    notice: null,
    coverUrl: null,
    fileSizeBytes: bytes.length,
    chapterCount: 0,
    wordCount: 0,
    bandCounts: [],
    addedAt: new Date(now).toISOString(),
  };
}

/** The upload, its library item and its job are stored together or not at all. */
function queueUpload(context: SyncContext, upload: Upload, item: LibraryItem): Promise<void> {
  const { db, clock } = context;
  const { id, userId } = upload;
  return db.sequelize.transaction(async (transaction) => {
    const deadline = new Date(clock.now() + IMPORT_TIMEOUT_MS);
    await db.Import.create({ id, userId, deadline }, { transaction });
    await storeUpload(db, id, upload.bytes, transaction);
    await putImport(context, userId, item, transaction);
    // The id of a book that was deleted stays deleted.
    if (!(await readLibraryItem(db, userId, id, transaction))) throw idTaken();
    await enqueueImport(db, id, transaction);
    if (upload.isCancelled()) throw new HttpError(400, 'cancelled', 'The upload was cancelled.');
  });
}

/** Checks an upload and queues it. One that was accepted before gives its item again. */
export async function acceptUpload(context: SyncContext, upload: Upload): Promise<LibraryItem> {
  const item = await checkedItem(upload, context.clock.now());
  try {
    await queueUpload(context, upload, item);
    return item;
  } catch (error) {
    if (!(error instanceof UniqueConstraintError)) throw error;
    const earlier = await readLibraryItem(context.db, upload.userId, upload.id);
    if (!earlier) throw idTaken();
    return earlier;
  }
}
