import { isUtf8 } from 'node:buffer';
import { posix } from 'node:path';
import { unescape } from 'node:querystring';
import { crc32 } from 'node:zlib';

import { decodeBuffer } from 'encoding-sniffer';
import { fromBufferPromise, getFileNameLowLevel, type Entry, type ZipFile } from 'yauzl';

import { EpubFault } from './fault';
import { checkLimit } from './limits';

/** A path is only ever a key here. Nothing is written to disk. */
export type ArchiveFile = { path: string; size: number; read(): Promise<Buffer> };

export type Archive = {
  files: ArchiveFile[];
  /** The file that an href in another file points to. */
  resolve(href: string, from: Pick<ArchiveFile, 'path'>): ArchiveFile | undefined;
};

const tidy = (path: string) => posix.join('/', path.replaceAll('\\', '/')).normalize('NFC');

function damaged(error: unknown): never {
  throw error instanceof EpubFault ? error : new EpubFault('invalid');
}

async function unpack(zip: ZipFile, entry: Entry): Promise<Buffer> {
  // yauzl stops an entry that outgrows its declared size, so the limits can trust that size.
  const bytes = Buffer.concat(await (await zip.openReadStreamPromise(entry)).toArray());
  if (crc32(bytes) !== entry.crc32) throw new EpubFault('invalid');
  return bytes;
}

/** EPUB says that names are UTF-8. General zip tools follow the zip's own flags instead. */
function namesOf({ fileNameRaw, generalPurposeBitFlag, extraFields }: Entry): [string, string] {
  const flagged = getFileNameLowLevel(generalPurposeBitFlag, fileNameRaw, extraFields, false);
  return [tidy(fileNameRaw.toString()), tidy(flagged)];
}

async function readDirectory(bytes: Buffer): Promise<Archive> {
  const zip = await fromBufferPromise(bytes, { decodeStrings: false });
  checkLimit('entries', zip.entryCount);
  const files: ArchiveFile[] = [];
  const exact = new Map<string, ArchiveFile>();
  const caseless = new Map<string, ArchiveFile>();
  let unpackedBytes = 0;

  for await (const entry of zip.eachEntry()) {
    if (entry.isEncrypted()) throw new EpubFault('copy-protected');
    checkLimit('unpackedBytes', (unpackedBytes += entry.uncompressedSize));
    const names = namesOf(entry);
    const read = () => unpack(zip, entry).catch(damaged);
    const file = { path: names[0], size: entry.uncompressedSize, read };
    files.push(file);
    for (const name of names) {
      exact.set(name, file);
      caseless.set(name.toLowerCase(), file);
    }
  }

  function find(path: string, from: string): ArchiveFile | undefined {
    const name = tidy(path.startsWith('/') ? path : `${posix.dirname(from)}/${path}`);
    return exact.get(name) ?? caseless.get(name.toLowerCase());
  }

  return {
    files,
    resolve(href, from) {
      const path = href.trim().replace(/[#?].*/s, '') || from.path;
      return find(unescape(path), from.path) ?? find(path, from.path) ?? find(href, from.path);
    },
  };
}

export function openArchive(bytes: Buffer): Promise<Archive> {
  return readDirectory(bytes).catch(damaged);
}

/** Valid UTF-8 overrides a declaration, because converters often leave a stale one behind. */
export function decodeText(bytes: Buffer): string {
  return decodeBuffer(bytes, { transportLayerEncodingLabel: isUtf8(bytes) ? 'utf-8' : undefined });
}

/** A spot in the book: a file's path, with "#" and an id when the href has one. */
export function targetOf(archive: Archive, href: string, from: ArchiveFile): string | undefined {
  const file = archive.resolve(href, from);
  const id = unescape(/#(.*)/s.exec(href)?.[1] ?? '');
  return file && (id ? `${file.path}#${id}` : file.path);
}
