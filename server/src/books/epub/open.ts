import { openArchive, type Archive } from './archive';
import { readContents, type Contents } from './contents';
import { checkLimit } from './limits';
import { readPackage, type Package, type SpineItem } from './package';
import { checkEncryption, checkLegible } from './protection';

export type Epub = Omit<Package, 'spine'> & {
  archive: Archive;
  contents: Contents;
  documents: (SpineItem & { bytes: Buffer })[];
};

const TAG_START = '<'.charCodeAt(0);

async function unpackSpine(archive: Archive, spine: SpineItem[]): Promise<Epub['documents']> {
  checkLimit(
    'textBytes',
    spine.reduce((total, { file }) => total + file.size, 0),
  );
  const documents = [];
  let tags = 0;
  for (const item of spine) {
    const bytes = await item.file.read();
    checkLegible(archive, bytes);
    for (let at = bytes.indexOf(TAG_START); at !== -1; at = bytes.indexOf(TAG_START, at + 1)) {
      checkLimit('textTags', ++tags);
    }
    documents.push({ ...item, bytes });
  }
  return documents;
}

/**
 * Unpacks a book and checks it, without reading its text. Unpacking runs off the main thread, so
 * a request can afford this.
 */
export async function openEpub(bytes: Buffer): Promise<Epub> {
  const archive = await openArchive(bytes);
  await checkEncryption(archive);
  const description = await readPackage(archive);
  return {
    ...description,
    archive,
    documents: await unpackSpine(archive, description.spine),
    contents: await readContents(archive, description),
  };
}
