import type { ArchiveFile } from './archive';
import { LIMITS } from './limits';
import type { Epub } from './open';
import { all, readTree, textOf } from './xml';

type Cover = { mimeType: string; data: Buffer };

/** By the first bytes, in hex. SVG is left out, since it can carry scripts. */
const SIGNATURES = Object.entries({
  'image/jpeg': /^ffd8ff/,
  'image/png': /^89504e47/,
  'image/gif': /^47494638/,
  'image/webp': /^52494646.{8}57454250/,
});

/** A book that names no cover may open with a page that is only a picture. */
async function findOpeningPicture({ archive, documents: [first] }: Epub): Promise<ArchiveFile[]> {
  const [body] = first ? all(await readTree(first.file), 'body') : [];
  if (!first || !body || textOf(body)) return [];
  const [picture] = [...all(body, 'img'), ...all(body, 'image')];
  const file = archive.resolve(
    picture?.attribs.src ?? picture?.attribs['xlink:href'] ?? '',
    first.file,
  );
  return file ? [file] : [];
}

/** Null when the book has no usable cover, which never stops its import. */
export async function readCover(epub: Epub): Promise<Cover | null> {
  const files = epub.covers.concat(await findOpeningPicture(epub).catch(() => []));
  for (const file of files.filter(({ size }) => size <= LIMITS.coverBytes)) {
    const data = await file.read().catch(() => Buffer.alloc(0));
    const match = SIGNATURES.find(([, signature]) => signature.test(data.toString('hex', 0, 12)));
    if (match) return { mimeType: match[0], data };
  }
  return null;
}
