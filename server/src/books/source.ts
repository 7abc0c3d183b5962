import type { BlockKind } from '@glosa/core/book';

export type SourceBlock = { kind: BlockKind; text: string };

/** A chapter's heading, when the book prints one, is its first block. */
export type SourceChapter = { title: string; blocks: SourceBlock[] };

/** The one shape that every format is read into, and that the server keeps for re-analysis. */
export type BookSource = {
  title: string;
  author: string | null;
  chapters: SourceChapter[];
  /** The index of the first chapter after any front matter. */
  firstStoryChapter: number;
};
