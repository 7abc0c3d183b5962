import { indexAtPlace, placeOf, type BookOutline } from '@glosa/core/book';
import { guestChapterCount } from '@glosa/core/catalog';
import type { ReadingPosition } from '@glosa/core/library';

import type { Account } from '../compose';
import { sentencesOn, type Page } from '../layout/page';
import type { OpenBook } from './open-book';

/** `place` is on the page, and is what stays on screen when the text flows anew. */
export type PageView = { book: OpenBook; page: Page; place: number };

export function isLastPage({ book, page }: PageView): boolean {
  return page.end > book.outline.length;
}

export function requiresAccount(
  mode: Account['mode'],
  outline: BookOutline,
  position: number,
): boolean {
  const chapterIndex = indexAtPlace(outline.chapters, position);
  return mode !== 'signed-in' && chapterIndex >= guestChapterCount(outline);
}

export function percentAt({ length }: BookOutline, place: number): number {
  return place >= length ? 100 : (100 * place) / length;
}

export function percentRead(view: PageView): number {
  return isLastPage(view) ? 100 : percentAt(view.book.outline, view.place);
}

export function positionOf(view: PageView): Omit<ReadingPosition, 'updatedAt'> {
  const starts = sentencesOn(view.page).map(placeOf);
  const start = starts.findLast((place) => place <= view.place) ?? starts[0] ?? view.place;
  return {
    libraryItemId: view.book.outline.id,
    chapterIndex: view.page.chapter,
    sentenceId: String(start),
    offset: Math.max(0, view.place - start),
    percent: percentRead(view),
  };
}
