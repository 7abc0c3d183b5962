import { indexAtPlace, placeOf, type Block, type Sentence } from '@glosa/core/book';
import QuickLRU from 'quick-lru';

import type { Books } from '../books/books';
import type { PageFormat } from '../layout/page-format';
import { createPager, type Pager } from '../layout/pager';

const CHUNKS_KEPT = 5;
const CONTEXT_SENTENCE_COUNT = 5;

/** A book's outline and the text around the reader. `books` gives the present account's. */
export async function openBook(bookId: string, books: () => Pick<Books, 'outline' | 'chunk'>) {
  const outline = await books().outline(bookId);
  const chunks = new QuickLRU<number, Promise<Block[]>>({ maxSize: CHUNKS_KEPT });
  let pager: Pager | undefined;

  function blocksOf(index: number): Promise<Block[]> {
    const kept = chunks.get(index);
    if (kept) return kept;
    const loading = books().chunk(outline, index);
    chunks.set(index, loading);
    loading.catch(() => chunks.delete(index));
    return loading;
  }

  function pagerFor(format: PageFormat): Pager {
    if (pager?.format !== format) pager = createPager(outline, format, blocksOf);
    return pager;
  }

  /** Returns the sentences before `sentence` in its chunk. A newline ends each paragraph. */
  async function getPrecedingText(sentence: Sentence): Promise<string> {
    const blocks = await blocksOf(indexAtPlace(outline.chunks, placeOf(sentence)));
    return blocks
      .filter(({ kind }) => kind === 'paragraph' || kind === 'verse')
      .flatMap(({ sentences }) =>
        sentences
          .filter((candidate) => placeOf(candidate) < placeOf(sentence))
          .map(({ text }, index) => text + (index === sentences.length - 1 ? '\n' : ' ')),
      )
      .slice(-CONTEXT_SENTENCE_COUNT)
      .join('');
  }

  return { outline, pagerFor, getPrecedingText };
}

export type OpenBook = Awaited<ReturnType<typeof openBook>>;
