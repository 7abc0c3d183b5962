import { beforeEach, expect, test, vi } from 'vitest';

import { ApiError } from '@/api/client';

import { paragraphs, sampleBook, sampleFormat } from '../../layout/__tests__/sample-book';
import { createFakeAccount, openReading } from './fixtures';

const BOOK = sampleBook([paragraphs(100), paragraphs(150)], 30);
const SECOND_CHAPTER_START = BOOK.outline.chapters[1].place;

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

const waitForPrefetch = () => vi.advanceTimersByTimeAsync(100);

async function openPrefetched(account, options?) {
  const reading = await openReading(account, options);
  await waitForPrefetch();
  const { slots, currentIndex } = reading.pageWindow;
  const getPageAtOffset = (offset) =>
    slots.get().find((slot) => slot?.index === currentIndex.get() + offset)?.page;
  return { ...reading, slots, getPageAtOffset };
}

const openMidChapter = () => openPrefetched(createFakeAccount(BOOK, { atSentence: 50 }));

test('holds the pages before and after the current page', async () => {
  const { getPage, getPageAtOffset } = await openMidChapter();
  expect(getPageAtOffset(-1).end).toBe(getPage().start);
  expect(getPageAtOffset(1).start).toBe(getPage().end);
});

test.each([1, -1])('a turn by %i to a prefetched page changes no slot', async (direction) => {
  const { session, slots, getPage, getPageAtOffset } = await openMidChapter();
  for (let turnCount = 0; turnCount < 4; turnCount += 1) {
    const slotsBeforeTurn = slots.get();
    await session.turn(direction);
    expect(slots.get()).toBe(slotsBeforeTurn);
    expect(getPageAtOffset(0)).toBe(getPage());
    await waitForPrefetch();
  }
});

test('follows turns that are faster than the prefetch', async () => {
  const { session, getPage, getPageAtOffset } = await openMidChapter();
  for (const direction of [1, 1, 1, -1, -1, -1, -1, 1]) {
    await session.turn(direction);
    expect(getPageAtOffset(0)).toBe(getPage());
  }
});

test('drops the adjacent pages when the font size changes', async () => {
  const { session, slots, getPage } = await openMidChapter();
  await session.setFormat(sampleFormat({ fontSize: 30 }));
  expect(slots.get().flatMap((slot) => slot?.page ?? [])).toEqual([getPage()]);
});

test('ignores a prefetched page that arrives after a jump', async () => {
  const account = createFakeAccount(BOOK);
  const { session, pageWindow } = await openReading(account, { place: SECOND_CHAPTER_START - 1 });
  let releaseChunks;
  const released = new Promise((resolve) => (releaseChunks = resolve));
  account.books.chunk.mockImplementation(async (_, index) => {
    if (BOOK.outline.chunks[index].chapter === 1) await released;
    return BOOK.chunks[index];
  });
  await waitForPrefetch();
  await session.jumpTo(0);
  await waitForPrefetch();
  const expectedSlots = pageWindow.slots.get();

  releaseChunks();
  await waitForPrefetch();
  expect(pageWindow.slots.get()).toBe(expectedSlots);
});

test("holds no page beyond a guest's first chapter", async () => {
  const guest = createFakeAccount(BOOK, { mode: 'guest' });
  const { getPageAtOffset } = await openPrefetched(guest, { place: SECOND_CHAPTER_START - 1 });
  expect(getPageAtOffset(-1)).toBeDefined();
  expect(getPageAtOffset(1)).toBeUndefined();
});

test('a page whose prefetch failed is loaded again by the turn', async () => {
  const account = createFakeAccount(BOOK);
  const { session, getPage } = await openReading(account, { place: SECOND_CHAPTER_START - 1 });
  await account.books.chunk.withImplementation(
    () => Promise.reject(new ApiError(null, 'offline', '')),
    waitForPrefetch,
  );
  await session.turn(1);
  expect(getPage().start).toBe(SECOND_CHAPTER_START);
});
