import { Parser } from 'htmlparser2';

import { BlockWriter, type Run } from './block-writer';
import type { Draft, HtmlBlock, Setting } from './draft';
import { INITIAL, markOf } from './marks';
import { checkNesting, localName, XHTML } from './markup';
import { BLOCKS, CELLS, ITEMS, roleOf, type Attributes, type Role } from './roles';

type Inherited = Setting & { isUnseen: boolean; keepsLines: boolean; isRaised: boolean };

type OpenElement = Inherited & {
  name: string;
  role: Role;
  href: string | undefined;
  /** Where its text begins. */
  start: { draft: Draft; piece: number; followsText: boolean };
  interrupts: boolean;
};

const DOCUMENT: Inherited = {
  kind: 'paragraph',
  level: 0,
  isItem: false,
  isLink: false,
  isUnseen: false,
  keepsLines: false,
  isRaised: false,
};

const OTHER_SITE = /^[a-z]+:/i;

function kindOf(role: Role, parent: Setting): Setting['kind'] {
  if (role === 'heading' || role === 'note') return role;
  return role === 'verse' && parent.kind === 'paragraph' ? 'verse' : parent.kind;
}

/** Follows the parser's events, so that no tree of the document is ever held. */
class BlockReader {
  readonly writer = new BlockWriter();
  private readonly open: OpenElement[] = [];

  private get current(): Inherited {
    return this.open.at(-1) ?? DOCUMENT;
  }

  onopentag(tag: string, attributes: Attributes, isImplied: boolean): void {
    const { writer, current: parent } = this;
    const name = localName(tag);
    const role = parent.isUnseen ? 'unseen' : roleOf(name, attributes);
    const interrupts = role === 'note' && parent.kind !== 'note' && writer.interrupt();
    // HTML takes the end tag of XHTML's <br></br> for a second break.
    const isEcho = isImplied && name === 'br' && writer.draft.endsInLineBreak;
    if (role !== 'unseen' && !isEcho) this.begin(name, role, attributes);

    const href =
      name === 'a' && !OTHER_SITE.test(attributes.href ?? '') ? attributes.href : undefined;
    const { draft } = writer;
    this.open.push({
      name,
      role,
      href,
      interrupts,
      start: { draft, piece: draft.pieces.length, followsText: draft.setting !== undefined },
      kind: kindOf(role, parent),
      level: role === 'heading' ? Number(name[1]) || 2 : parent.level,
      isItem: parent.isItem || ITEMS.has(name),
      isLink: parent.isLink || href !== undefined,
      isUnseen: role === 'unseen',
      keepsLines: parent.keepsLines || name === 'pre',
      isRaised: parent.isRaised || name === 'sup',
    });
    checkNesting(this.open.length);
  }

  ontext(text: string): void {
    const { writer, current } = this;
    const endsDoctype = this.open.length === 0 && text.trim() === ']>';
    if (current.isUnseen || endsDoctype) return;
    // A paragraph of one no-break space is how word processors part stanzas.
    if (text === '\u00a0' && this.open.at(-1)?.name === 'p' && !writer.draft.setting)
      writer.endRun();
    for (const [index, line] of (current.keepsLines ? text.split('\n') : [text]).entries()) {
      if (index > 0) this.breakLine();
      writer.write(line, current);
    }
  }

  onclosetag(_tag: string, isImplied: boolean): void {
    const element = this.open.pop();
    if (!element || element.isUnseen) return;
    this.takeOutMark(element);
    if (element.interrupts) return this.writer.resume();
    // What ends a paragraph unasked may be a note inside it, after which the paragraph goes on.
    if (element.name === 'p' && isImplied && element.kind !== 'verse') return;
    if (BLOCKS.has(element.name)) this.writer.endBlock(this.runOf(element));
  }

  private begin(name: string, role: Role, attributes: Attributes): void {
    const { writer, current } = this;
    const anchors = [attributes.id, name === 'a' ? attributes.name : undefined];
    const isVerseLine = current.kind === 'verse' && (role === 'line' || role === 'verse');
    // In a book that has only line breaks, an anchor after one may start a chapter.
    const isInProse = current.kind === 'paragraph' && this.open.at(-1)?.role !== 'counter';
    const isTarget = isInProse && writer.draft.endsInLineBreak && name === 'a';

    if (BLOCKS.has(name) || (isTarget && anchors.some(Boolean))) writer.endBlock();
    else if (name === 'br') this.breakLine();
    else if (isVerseLine) writer.draft.breakLine();
    for (const anchor of anchors) if (anchor) writer.draft.anchors.push(anchor);

    if (name === 'hr') writer.draft.add('*', DOCUMENT);
    const alt = attributes.alt?.trim() ?? '';
    if (name === 'img' && INITIAL.test(alt)) writer.holdInitial(alt, current);
  }

  /** An empty line ends the block. */
  private breakLine(): void {
    const { writer } = this;
    if (writer.draft.endsInLineBreak && this.current.kind !== 'heading') writer.endBlock();
    else writer.draft.breakLine();
  }

  private runOf({ name, kind }: OpenElement): Run | undefined {
    if (CELLS.has(name)) return { parent: this.current, separator: ' · ' };
    return kind === 'verse' ? { parent: this.current, separator: '\n' } : undefined;
  }

  private takeOutMark(element: OpenElement): void {
    const { name, role, isLink, isRaised, start } = element;
    const { draft } = this.writer;
    if (start.draft !== draft || (role === 'plain' && !isLink && !isRaised)) return;
    const text = draft.markFrom(start.piece);
    if (role === 'drop-cap' && BLOCKS.has(name) && INITIAL.test(text)) {
      draft.cutFrom(start.piece);
      return this.writer.holdInitial(text, element);
    }

    const before = start.followsText ? (draft.pieces[start.piece - 1] ?? '') : null;
    const mark = markOf({ text, role, isLink, isRaised, before });
    if (mark) draft.cutFrom(start.piece);
    if (mark !== 'note-reference') return;
    const href = element.href ?? this.open.findLast((outer) => outer.href)?.href;
    if (href) draft.noteLinks.push(href);
  }
}

/** Reads HTML or XHTML, however sloppy. Throws a NestingError past the limit on depth. */
export function readBlocks(html: string): HtmlBlock[] {
  const reader = new BlockReader();
  new Parser(reader, XHTML).end(html);
  return reader.writer.finish();
}
