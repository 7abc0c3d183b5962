import type { Element } from 'domhandler';

import { targetOf, type Archive, type ArchiveFile } from './archive';
import { EpubFault } from './fault';
import { PLACEHOLDER, shorten } from './titles';
import { all, lists, readTree, textOf } from './xml';

export type SpineItem = { file: ArchiveFile; isLinear: boolean };

export type Package = {
  title: string | null;
  author: string | null;
  /** The text documents, with those outside the reading order last. */
  spine: SpineItem[];
  /** Whether the spine names a document that the archive lacks. */
  isIncomplete: boolean;
  nav: ArchiveFile | undefined;
  ncx: ArchiveFile | undefined;
  /** The likeliest first. */
  covers: ArchiveFile[];
  /** Where an EPUB 2 guide says that the text begins. */
  start: string | undefined;
};

const IMAGE_NAME = /\.(?:jpe?g|png|gif|webp)$/i;

/** META-INF lies deeper than the root when the book's folder was zipped, and not its contents. */
export function findContainer(archive: Archive): ArchiveFile {
  const [container] = archive.files
    .filter((file) => /\/meta-inf\/container\.xml$/i.test(file.path))
    .sort((a, b) => a.path.length - b.path.length);
  if (!container) throw new EpubFault('invalid');
  return container;
}

async function findPackageFile(archive: Archive): Promise<ArchiveFile> {
  const container = findContainer(archive);
  const [file] = all(await readTree(container), 'rootfile')
    .filter(({ attribs }) => attribs['media-type']?.includes('xml') ?? true)
    .flatMap(({ attribs }) => archive.resolve(`../${attribs['full-path']}`, container) ?? []);
  if (!file) throw new EpubFault('invalid');
  return file;
}

function isText({ attribs }: Element): boolean {
  const isMedia = /^(?:image\/(?!svg)|audio|video|application\/pdf)/.test(
    attribs['media-type'] ?? '',
  );
  return !isMedia && !IMAGE_NAME.test(attribs.href ?? '');
}

function firstName(elements: Element[]): string | null {
  const name = elements.map(textOf).find((text) => text && !PLACEHOLDER.test(text));
  return name ? shorten(name) : null;
}

export async function readPackage(archive: Archive): Promise<Package> {
  const source = await findPackageFile(archive);
  const tree = await readTree(source);
  const items = all(tree, 'item');
  const byId = new Map(items.map((item) => [item.attribs.id, item]));
  const fileOf = (item?: Element) =>
    item?.attribs.href ? archive.resolve(item.attribs.href, source) : undefined;

  const references = all(tree, 'itemref');
  const spine = new Map<ArchiveFile, SpineItem>();
  let isIncomplete = references.length === 0;
  for (const { attribs } of references) {
    const item = byId.get(attribs.idref);
    const file = fileOf(item);
    if (item && !isText(item)) continue;
    if (file) spine.set(file, { file, isLinear: attribs.linear !== 'no' });
    else isIncomplete = true;
  }
  if (isIncomplete && spine.size === 0) throw new EpubFault('invalid');

  const coverId = all(tree, 'meta').find((meta) => meta.attribs.name === 'cover')?.attribs.content;
  const images = items.filter((item) => !isText(item));
  const start = all(tree, 'reference').find((link) => lists(link, 'type', 'text'))?.attribs.href;
  return {
    title: firstName(all(tree, 'title')),
    author: firstName(all(tree, 'creator')),
    spine: [...spine.values()].sort((a, b) => Number(b.isLinear) - Number(a.isLinear)),
    isIncomplete,
    nav: fileOf(items.find((item) => lists(item, 'properties', 'nav'))),
    ncx: fileOf(
      items.find(({ attribs }) => /ncx\b/i.test(`${attribs['media-type']} ${attribs.href}`)),
    ),
    covers: [
      images.find((item) => lists(item, 'properties', 'cover-image')),
      images.find(({ attribs }) => attribs.id === coverId || attribs.href === coverId),
      images.find(({ attribs }) => /cover|cubierta|portada/i.test(`${attribs.id} ${attribs.href}`)),
    ].flatMap((item) => fileOf(item) ?? []),
    start: start && targetOf(archive, start, source),
  };
}
