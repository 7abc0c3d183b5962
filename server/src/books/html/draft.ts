import type { BlockKind } from '@glosa/core/book';

import type { SourceBlock } from '../source';
import { cleanLine, shapeLines } from './lines';

export type HtmlBlock = SourceBlock & {
  /** The ids at or inside the block. */
  anchors: string[];
  /** Where the note references that were taken out of its text point. */
  noteLinks: string[];
  /** 1 to 6 for a heading, and otherwise 0. */
  level: number;
  /** A list item, table cell or caption, which never runs on into the next block. */
  isItem: boolean;
  /** Most of its text links into the book, as in a table of contents. */
  isLink: boolean;
};

/** What a block takes from the elements around it. */
export type Setting = { kind: BlockKind; level: number; isItem: boolean; isLink: boolean };

const SCENE_BREAK = /^(?:[*⁂•·~_#§❦❧◆◇—–-] ?){1,80}$/;
const MAX_MARK_PIECES = 8;

function shape(kind: BlockKind, lines: string[]): SourceBlock[] {
  if (lines.every((line) => SCENE_BREAK.test(line))) return [{ kind: 'break', text: '' }];
  if (kind === 'paragraph') return shapeLines(lines);
  return [{ kind, text: lines.join(kind === 'verse' ? '\n' : ' ') }];
}

/** The text between two block boundaries, as it arrives. "\n" stands for a line break. */
export class Draft {
  readonly pieces: string[] = [];
  readonly noteLinks: string[] = [];
  /** Notes that interrupted the text, and now follow it. */
  readonly notes: HtmlBlock[] = [];
  /** Set by the first visible text. */
  setting: Setting | undefined;
  private linkBalance = 0;
  private isAtLineStart = true;

  constructor(readonly anchors: string[] = []) {}

  get endsInLineBreak(): boolean {
    return this.isAtLineStart && this.setting !== undefined;
  }

  add(text: string, setting: Setting): void {
    this.pieces.push(text.replaceAll('\n', ' '));
    const { length } = text.trim();
    if (length === 0) return;
    this.setting ??= setting;
    this.isAtLineStart = false;
    this.linkBalance += setting.isLink ? length : -length;
  }

  breakLine(): void {
    this.pieces.push('\n');
    this.isAtLineStart = true;
  }

  /** The text from a piece on, or "" when there is too much of it to be a mark. */
  markFrom(start: number): string {
    const isShort = this.pieces.length - start <= MAX_MARK_PIECES;
    return isShort ? this.pieces.slice(start).join('').trim() : '';
  }

  cutFrom(start: number): void {
    this.pieces.length = start;
  }

  toBlocks(): HtmlBlock[] {
    if (!this.setting) return [];
    const lines = this.pieces.join('').split('\n').map(cleanLine).filter(Boolean);
    if (lines.length === 0) return [];
    const { level, isItem } = this.setting;
    return shape(this.setting.kind, lines).map(({ kind, text }, index, { length }) => ({
      kind,
      text,
      anchors: index === 0 ? this.anchors : [],
      noteLinks: index === length - 1 ? this.noteLinks : [],
      level,
      isItem,
      isLink: this.linkBalance > 0,
    }));
  }
}
