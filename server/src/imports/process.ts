import type { LibraryItem } from '@glosa/core/library';

import { readCover } from '../books/epub/cover';
import { getFileErrorCode } from '../books/epub/fault';
import { seemsSpanish } from '../books/epub/language';
import { openEpub, type Epub } from '../books/epub/open';
import { readEpub } from '../books/epub/read';
import type { HelperThreads } from '../books/helper-threads';
import { prepareBook } from '../books/prepare';
import type { BookSource } from '../books/source';
import { saveBook } from '../books/store';
import type { WorkerContext } from '../context';
import type { ImportColumns } from '../db/models/imports';
import { readLibraryItem } from '../library/items';
import { loadUpload } from './parts';
import { failImport, settleImport } from './settle';

type ImportContext = WorkerContext & { threads?: HelperThreads };

function noticeOf(epub: Epub, source: BookSource): LibraryItem['notice'] {
  if (!seemsSpanish(source)) return 'not-spanish';
  return epub.isIncomplete ? 'incomplete' : null;
}

async function makeBook(context: ImportContext, pending: ImportColumns, title: string) {
  const { db, threads } = context;
  const { id, userId } = pending;
  const spanish = await context.spanish;
  const helpers = threads?.getAnalyzers(spanish.version);
  const epub = await openEpub(await loadUpload(db, id));
  const source = await readEpub(epub, { title, spanish });
  const [prepared, cover] = await Promise.all([
    prepareBook(source, spanish, helpers),
    readCover(epub),
  ]);

  await settleImport(context, pending, async (transaction) => {
    const outline = await saveBook(db, { id, ownerId: userId }, prepared, transaction);
    if (cover)
      await db.ImportCover.create({ importId: id, ...cover }, { transaction, returning: false });
    return {
      status: 'ready',
      notice: noticeOf(epub, source),
      coverUrl: cover && `/imports/${id}/cover`,
      chapterCount: outline.chapters.length,
      wordCount: outline.wordCount,
      bandCounts: outline.bandCounts,
    };
  });
}

/** Safe to run twice. A fault in the file fails the import, and any other error retries the job. */
export async function processImport(context: ImportContext, id: string): Promise<void> {
  const pending = await context.db.Import.findByPk(id, { raw: true });
  const item = pending?.deadline && (await readLibraryItem(context.db, pending.userId, id));
  if (!item) return;
  await makeBook(context, pending, item.title).catch((error: unknown) =>
    failImport(context, pending, getFileErrorCode(error)),
  );
}
