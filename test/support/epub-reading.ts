import { getFileErrorCode } from '@glosa/server/books/epub/fault';
import { openEpub } from '@glosa/server/books/epub/open';
import { readEpub } from '@glosa/server/books/epub/read';

import { buildEpub } from './epub';

/** Reads an EPUB, given as bytes or as options of `buildEpub`, with a dictionary of `words`. */
export async function readTestEpub(book, words = []) {
  const epub = await openEpub(Buffer.isBuffer(book) ? book : buildEpub(book));
  const spanish = { readings: (key) => words.filter((word) => word === key) };
  return readEpub(epub, { title: epub.title ?? 'Untitled', spanish });
}

export const outcomeOf = (book) => readTestEpub(book).then(() => 'ready', getFileErrorCode);

export const titlesOf = ({ chapters }) => chapters.map((chapter) => chapter.title);

export const textsOf = ({ chapters }) =>
  chapters.map(({ blocks }) => blocks.map(({ text }) => text));
