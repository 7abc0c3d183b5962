import { checkImportFile, titleFromFileName, type FileErrorCode } from '@glosa/core/imports';
import { collapseSpaces } from '@glosa/core/text';

import type { Spanish } from '../../spanish/types';
import { openArchive } from './archive';
import { EpubFault, getFileErrorCode } from './fault';
import { openEpub } from './open';
import { readPackage } from './package';
import { readEpub } from './read';

type Inspection = {
  outcome: 'ready' | 'copy-protected' | 'no-text' | 'invalid';
  reason?: FileErrorCode;
  title: string | null;
  author: string | null;
  chapters: { title: string; sentences: string[] }[];
};

/** What importing a file would give. The title and author are the book's own, or null. */
export async function inspectEpub(
  name: string,
  bytes: Buffer,
  spanish: Spanish,
): Promise<Inspection> {
  try {
    const fault = checkImportFile({ name, size: bytes.length });
    if (fault) throw new EpubFault(fault);
    const epub = await openEpub(bytes);
    const source = await readEpub(epub, { title: epub.title ?? titleFromFileName(name), spanish });
    const chapters = source.chapters.map(({ title, blocks }) => ({
      title,
      sentences: blocks.flatMap((block) =>
        spanish.analyze(block.text).map(({ text }) => collapseSpaces(text)),
      ),
    }));
    return { outcome: 'ready', title: epub.title, author: epub.author, chapters };
  } catch (error) {
    const reason = getFileErrorCode(error);
    const outcome = reason === 'copy-protected' || reason === 'no-text' ? reason : 'invalid';
    const { title, author } = await openArchive(bytes)
      .then(readPackage)
      .catch(() => ({ title: null, author: null }));
    return { outcome, reason, title, author, chapters: [] };
  }
}
