import type { Element, ParentNode } from 'domhandler';

import { targetOf, type Archive, type ArchiveFile } from './archive';
import type { Package } from './package';
import { PLACEHOLDER, shorten } from './titles';
import { all, childrenOf, lists, readTree, textOf } from './xml';

/** A part that has no page of its own has no target. */
export type ContentsEntry = { title: string; target?: string; parent?: ContentsEntry };

export type Contents = { entries: ContentsEntry[]; start: string | undefined };

type Dialect = { item: string; read(item: Element): { label?: Element; href?: string } };

const childNamed = (parent: Element, name: string) =>
  childrenOf(parent).find((child) => child.name === name);

const NCX: Dialect = {
  item: 'navpoint',
  read: (item) => ({
    label: childNamed(item, 'navlabel'),
    href: childNamed(item, 'content')?.attribs.src,
  }),
};

const NAV: Dialect = {
  item: 'li',
  read(item) {
    const label = childrenOf(item).find(({ name }) => name !== 'ol' && name !== 'ul');
    return { label, href: label && (label.attribs.href ?? all(label, 'a')[0]?.attribs.href) };
  },
};

function entriesOf(root: ParentNode, dialect: Dialect, archive: Archive, file: ArchiveFile) {
  const entries: ContentsEntry[] = [];
  function visit(element: Element, parent?: ContentsEntry): void {
    let entry = parent;
    if (element.name === dialect.item) {
      const { label, href } = dialect.read(element);
      entry = {
        title: shorten(textOf(label)).replace(PLACEHOLDER, ''),
        target: href && targetOf(archive, href, file),
        parent,
      };
      entries.push(entry);
    }
    for (const child of childrenOf(element)) visit(child, entry);
  }
  for (const child of childrenOf(root)) visit(child);
  return entries;
}

async function readNav(archive: Archive, file: ArchiveFile): Promise<Contents> {
  const tree = await readTree(file);
  const navs = all(tree, 'nav');
  const toc =
    navs.find((nav) => lists(nav, 'epub:type', 'toc')) ??
    navs.find((nav) => !nav.attribs['epub:type']);
  const start = all(tree, 'a').find((link) => lists(link, 'epub:type', 'bodymatter'))?.attribs.href;
  return {
    entries: toc ? entriesOf(toc, NAV, archive, file) : [],
    start: start && targetOf(archive, start, file),
  };
}

/** The EPUB 3 navigation, or the NCX where that leads to more. */
export async function readContents(
  archive: Archive,
  { nav, ncx, start }: Package,
): Promise<Contents> {
  const modern = nav ? await readNav(archive, nav) : { entries: [], start };
  const older = ncx ? entriesOf(await readTree(ncx), NCX, archive, ncx) : [];
  const countLive = (entries: ContentsEntry[]) => entries.filter((entry) => entry.target).length;
  const isStub = countLive(modern.entries) < Math.min(2, countLive(older));
  return { entries: isStub ? older : modern.entries, start: modern.start ?? start };
}
