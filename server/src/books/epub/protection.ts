import { decodeText, type Archive } from './archive';
import { EpubFault } from './fault';
import { findContainer } from './package';
import { all, readTree } from './xml';

const FONT_OBFUSCATION = ['http://www.idpf.org/2008/embedding', 'http://ns.adobe.com/pdf/enc#RC'];

/** Adobe's and Kobo's, Apple's, and Readium LCP's. Books sold without protection have them too. */
const LICENCE_FILE = /\/(?:rights\.xml|sinf\.xml|license\.lcpl)$/i;

const SAMPLE_BYTES = 1024;
/** Random bytes decoded as windows-1252 are about 13% unprintable. */
const MAX_UNPRINTABLE_RATIO = 0.07;

/** Refuses a book with an encryption manifest, unless that lists only font obfuscation. */
export async function checkEncryption(archive: Archive): Promise<void> {
  const manifest = archive.resolve('encryption.xml', findContainer(archive));
  if (!manifest) return;
  const tree = await readTree(manifest).catch(() => null);
  const algorithms = (tree ? all(tree, 'encrypteddata') : []).map(
    (entry) => all(entry, 'encryptionmethod')[0]?.attribs.algorithm?.trim() ?? '',
  );
  if (algorithms.length === 0 || !algorithms.every((name) => FONT_OBFUSCATION.includes(name))) {
    throw new EpubFault('copy-protected');
  }
}

/** Refuses a document that is not text. Some shops encrypt a book without a manifest. */
export function checkLegible(archive: Archive, document: Buffer): void {
  const sample = decodeText(document.subarray(0, SAMPLE_BYTES));
  const unprintable = sample.match(/[^\P{Cc}\s]|\ufffd/gu)?.length ?? 0;
  if (unprintable <= sample.length * MAX_UNPRINTABLE_RATIO) return;
  const isLicensed = archive.files.some((file) => LICENCE_FILE.test(file.path));
  throw new EpubFault(isLicensed ? 'copy-protected' : 'invalid');
}
