import { collapseSpaces } from '@glosa/core/text';
import { selectAll, selectOne } from 'css-select';
import { Element, Text, type AnyNode, type Document } from 'domhandler';
import {
  append,
  getOuterHTML,
  prepend,
  removeElement,
  replaceElement,
  textContent,
} from 'domutils';
import { parseDocument } from 'htmlparser2';

import { readBlocks } from '../../books/html/blocks';
import type { SourceBlock } from '../../books/source';
import type { Markup } from './manifest';

function select(selector: string | undefined, within: AnyNode): Element[] {
  return selector ? selectAll<AnyNode, Element>(selector, within) : [];
}

/** Puts each linked note after the paragraph that refers to it. */
function placeNotes(document: Document, links: string | undefined): void {
  for (const paragraph of select(links && `p:has(${links})`, document)) {
    for (const link of select(links, paragraph).reverse()) {
      const note = selectOne<AnyNode, Element>(link.attribs.href ?? '', document)?.parent;
      if (note) append(paragraph, new Element('aside', { 'epub:type': 'footnote' }, [note]));
      removeElement(link);
    }
  }
}

/** Rewrites one edition's habits as ordinary HTML, and reads that as an import would be read. */
export function readHtml(html: string, markup: Markup): SourceBlock[] {
  const document = parseDocument(html, { recognizeSelfClosing: true });
  const all = (selector?: string) => select(selector, document);

  placeNotes(document, markup.noteLinks);
  for (const initial of all(markup.initials)) {
    const letter = select('img', initial)[0]?.attribs.alt ?? textContent(initial);
    replaceElement(initial, new Text(letter.trim()));
  }
  for (const unwanted of [...all(markup.strip), ...all('img')]) removeElement(unwanted);
  if (markup.hardWrapped) for (const wrap of all('br')) replaceElement(wrap, new Text(' '));
  for (const heading of all(markup.headings)) Object.assign(heading, { name: 'h3', attribs: {} });
  for (const verse of all(markup.verse)) verse.attribs.class = 'verse';
  for (const [index, start] of all(markup.unheadedChapters).entries()) {
    prepend(start, new Element('h2', {}, [new Text(`Capítulo ${index + 1}`)]));
  }
  const blocks = readBlocks(getOuterHTML(document, { encodeEntities: 'utf8' }));
  return blocks.map(({ kind, text }) => ({ kind, text }));
}

/** Paragraphs between blank lines, with #headings# and _italics_. */
export function readPlainText(text: string): SourceBlock[] {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => collapseSpaces(paragraph))
    .filter(Boolean)
    .map((paragraph) => ({
      kind: /^#[^#]+#$/.test(paragraph) ? 'heading' : 'paragraph',
      text: paragraph.replace(/[#_]/g, ''),
    }));
}
