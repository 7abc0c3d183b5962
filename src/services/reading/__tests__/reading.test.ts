import { placeOf } from '@glosa/core/book';
import { describe, expect, test } from 'vitest';

import { ApiError } from '@/api/client';

import { paragraphs, sampleBook, sampleFormat } from '../../layout/__tests__/sample-book';
import { wordsOn } from '../../layout/geometry';
import { sentencesOn } from '../../layout/page';
import { createFakeAccount, openReading } from './fixtures';

const BOOK = sampleBook([paragraphs(100), paragraphs(150)], 30);
const SECOND_CHAPTER = BOOK.outline.chapters[1].place;
const OFFLINE = new ApiError(null, 'offline', '');

const placeOfSentence = (index) => placeOf(BOOK.sentences[index]);
const createAccount = (options?) => createFakeAccount(BOOK, options);

async function openSampleBook(account, options?) {
  const reading = await openReading(account, options);
  const showsSentence = (index) => sentencesOn(reading.getPage()).includes(BOOK.sentences[index]);
  return { ...reading, page: reading.getPage, showsSentence };
}

async function readOn(session) {
  let outcome = 'shown';
  while (outcome === 'shown') outcome = await session.turn(1);
  return outcome;
}

describe('the position', () => {
  test('is saved at each turn, and opens the same page again', async () => {
    const reader = createAccount();
    const { session, page } = await openSampleBook(reader);
    for (let turns = 1; turns <= 12; turns += 1) {
      await session.turn(turns % 4 === 0 ? -1 : 1);
      await expect.poll(() => reader.positions.save).toHaveBeenCalledTimes(turns);
      expect((await openSampleBook(reader)).page()).toMatchObject({
        start: page().start,
        end: page().end,
      });
    }
  });

  test.each([12, 40])('stays at sentence %i through ten changes of size', async (index) => {
    const reader = createAccount({ atSentence: index });
    const { session, page, showsSentence, closeBook } = await openSampleBook(reader);
    for (const fontSize of Array(10).fill([16, 30]).flat()) {
      await session.setFormat(sampleFormat({ fontSize }));
      expect([page().format.body.fontSize, showsSentence(index)]).toEqual([fontSize, true]);
    }
    closeBook();
    expect(reader.positions.save).not.toHaveBeenCalled();
  });

  test('is restored in the saved font size', async () => {
    const reader = createAccount();
    const { session, showsSentence, closeBook } = await openSampleBook(reader, { fontSize: 32 });
    while (!showsSentence(90)) await session.turn(1);
    closeBook();
    expect((await openSampleBook(reader, { fontSize: 32 })).showsSentence(90)).toBe(true);
  });

  test('reaches the last word and 100% after the font grows in the last chapter', async () => {
    const reader = createAccount({ atSentence: 240 });
    const { session, page } = await openSampleBook(reader, { fontSize: 14 });
    await session.setFormat(sampleFormat({ fontSize: 32 }));
    while (page().pagesLeft.count > 0) await session.turn(1);
    const { to, block } = page().lines.at(-1);
    expect(block.place + to).toBe(BOOK.outline.length);
    await expect.poll(reader.getStoredPosition).toMatchObject({ chapterIndex: 1, percent: 100 });

    await session.turn(1);
    expect(session.state.get().finished).toBe(true);
    await session.turn(-1);
    expect([session.state.get().finished, page().pagesLeft.count]).toEqual([false, 0]);
  });

  test('is not written by opening a book or by following a synced position', async () => {
    const account = createAccount({ atSentence: 20 });
    const { showsSentence, closeBook } = await openSampleBook(account);
    account.syncPosition(200);
    await expect.poll(() => showsSentence(200)).toBe(true);
    closeBook();
    expect(account.positions.save).not.toHaveBeenCalled();
  });

  test("follows another phone's until a page is turned", async () => {
    const reader = createAccount({ atSentence: 20 });
    const { session, page, showsSentence } = await openSampleBook(reader);
    reader.syncPosition(200);
    await expect.poll(() => showsSentence(200)).toBe(true);

    await session.turn(1);
    const { end } = page();
    reader.syncPosition(20);
    await session.turn(1);
    expect(page().start).toBe(end);
  });

  test('starts after the front matter', async () => {
    const reader = createAccount({ mode: 'guest' });
    reader.books.outline.mockResolvedValue({ ...BOOK.outline, storyStart: SECOND_CHAPTER });
    expect((await openSampleBook(reader)).page().start).toBe(SECOND_CHAPTER);
  });
});

describe('jumping', () => {
  test('several times still leads back to the page that was being read', async () => {
    const reader = createAccount({ atSentence: 50 });
    const { session, page } = await openSampleBook(reader);
    const { start } = page();
    await session.jumpTo(placeOfSentence(200));
    await session.jumpTo(SECOND_CHAPTER);
    await expect.poll(reader.getStoredPosition).toMatchObject({
      sentenceId: String(SECOND_CHAPTER),
      offset: 0,
    });
    await session.jumpBack();
    expect([page().start, session.returnPlace.get()]).toEqual([start, null]);
  });

  test('is forgotten after a few pages', async () => {
    const { session } = await openSampleBook(createAccount());
    await session.jumpTo(SECOND_CHAPTER);
    await session.turn(1);
    expect(session.returnPlace.get()).toBe(0);
    await readOn(session);
    expect(session.returnPlace.get()).toBeNull();
  });

  test('in by a link writes nothing, and offers the stored position', async () => {
    const reader = createAccount({ atSentence: 200 });
    const { session, showsSentence, closeBook } = await openSampleBook(reader, {
      place: placeOfSentence(40),
    });
    expect([showsSentence(40), session.returnPlace.get()]).toEqual([true, placeOfSentence(200)]);
    closeBook();
    expect(reader.positions.save).not.toHaveBeenCalled();
  });

  test('somewhere slow is overtaken by a later move', async () => {
    const reader = createAccount();
    const { session, page } = await openSampleBook(reader);
    let arrive;
    reader.books.chunk.mockReturnValueOnce(new Promise((resolve) => (arrive = resolve)));
    const jump = session.jumpTo(SECOND_CHAPTER);
    await expect.poll(() => session.state.get().waiting).toBe(true);
    await session.turn(1);
    arrive(BOOK.chunks[4]);
    expect([await jump, page().chapter, session.state.get().waiting]).toEqual([
      'ignored',
      0,
      false,
    ]);
  });
});

describe('a guest', () => {
  test('stops after the first chapter, and brings the book and place to the account', async () => {
    const guest = createAccount({ mode: 'guest' });
    const { session, account, page } = await openSampleBook(guest);
    expect([await readOn(session), page().end]).toEqual(['needs-account', SECOND_CHAPTER]);

    const reader = createAccount();
    account.set(reader);
    expect(await session.turn(1)).toBe('shown');
    await expect.poll(() => reader.library.add).toHaveBeenCalledWith({ id: 'libro' });
    await expect.poll(() => reader.getStoredPosition().sentenceId).toBe(String(SECOND_CHAPTER));
  });

  test('who signs in can return to where the account had read to', async () => {
    const { session, account } = await openSampleBook(createAccount({ mode: 'guest' }));
    const reader = createAccount();
    reader.sync.now.mockImplementation(async () => reader.syncPosition(200));
    account.set(reader);
    await expect.poll(session.returnPlace.get).toBe(placeOfSentence(200));
  });
});

describe('loading', () => {
  test('fetches the neighbouring chunks ahead of need', async () => {
    const reader = createAccount({ atSentence: 40 });
    await openSampleBook(reader);
    const fetched = () => reader.books.chunk.mock.calls.map(([, index]) => index);
    await expect.poll(fetched).toEqual([1, 2, 0]);
  });

  test('says why a book cannot open, and opens it when the network returns', async () => {
    const reader = createAccount();
    reader.books.outline.mockRejectedValueOnce(OFFLINE);
    const { session, online } = await openSampleBook(reader);
    expect(session.state.get()).toMatchObject({ view: null, problem: 'offline' });
    [false, true].forEach(online.set);
    await expect.poll(session.state.get).toMatchObject({ view: { place: 0 }, problem: null });
  });

  test.each([
    ['not-in-your-country', new ApiError(451, 'not-in-your-country', ''), 0],
    ['missing', new ApiError(404, 'not-found', ''), 0],
    ['failed', new Error('This chunk is damaged.'), 1],
  ])('names the problem "%s", and reports only faults', async (problem, error, reports) => {
    const reader = createAccount();
    reader.books.chunk.mockRejectedValue(error);
    const { session, device } = await openSampleBook(reader);
    expect(session.state.get().problem).toBe(problem);
    expect(device.reportError).toHaveBeenCalledTimes(reports);
  });

  test('keeps the page and the position when the next text is out of reach', async () => {
    const reader = createAccount();
    const { session, page } = await openSampleBook(reader);
    reader.books.chunk.mockRejectedValueOnce(OFFLINE);
    expect([await session.jumpTo(SECOND_CHAPTER), page().start]).toEqual(['offline', 0]);
    expect(session.lastMove.get()).toBeNull();
    expect(await session.jumpTo(SECOND_CHAPTER)).toBe('shown');
  });

  test('changes to a new version of the book unnoticed', async () => {
    const reader = createAccount();
    const { session } = await openSampleBook(reader);
    reader.books.chunk.mockRejectedValueOnce(new ApiError(409, 'stale-version', ''));
    reader.books.outline.mockResolvedValue({ ...BOOK.outline, contentVersion: 2 });
    expect(await session.jumpTo(SECOND_CHAPTER)).toBe('shown');
    expect(session.state.get().view.book.outline.contentVersion).toBe(2);
  });
});

test('a late answer never lands on another word, and a turn closes the bubble', async () => {
  const reader = createAccount();
  const { session, taps, page } = await openSampleBook(reader);
  const [slow, cached] = wordsOn(page().lines[0]);
  reader.translations.gloss.mockResolvedValue({ kind: 'offline' });
  const slowTap = taps.tap(slow);
  expect(taps.gloss.get()).toBeNull();

  reader.translations.peek.mockReturnValue({ kind: 'name' });
  await Promise.all([taps.tap(cached), slowTap]);
  expect([taps.tapped.get(), taps.gloss.get()]).toEqual([cached, { kind: 'name' }]);
  await session.turn(1);
  expect(taps.tapped.get()).toBeNull();
});
