import { setTimeout as sleep } from 'node:timers/promises';

import { DAY_MS, MINUTE_MS } from '@glosa/core/time';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { createStore } from '@/stores/store';

import { addTestBook } from '../../../../test/support/books';
import { startPhone } from '../../../../test/support/phone';
import { testWord } from '../../../../test/support/words';
import { api, phoneOf, sync, twoPhones } from '../../user-data/__tests__/phones';
import { findKeyWords, findLookUps } from '../chapter-words';
import { adoptGuestProgress } from '../guest-progress';
import { readingProgress, reviewsComingUp } from '../progress';
import { recordReading } from '../record-reading';

const outline = await addTestBook(api, {
  chapters: [
    'El murciélago de Ana vio la sandía y el murciélago dejó la sandía con otros murciélagos en la higuera hoy.',
    'La boina cayó.',
  ],
});
const WORDS_ON_PAGE = 20;

/** The first chapter as one page, with the recorder watching. */
async function openPage({ account, services, device }) {
  const [block] = await account.books
    .chunk(await account.books.outline(outline.id), 0)
    .then((blocks) => blocks.slice(-1));
  const page = { lines: [{ block }], start: 0, end: outline.chapters[1].place };
  const [lastMove, tapped, speaking] = [createStore(null), createStore(null), createStore(false)];
  let now = device.clock.now();
  const session = { bookId: outline.id, lastMove };
  onTestFinished(
    recordReading({
      session,
      taps: { tapped },
      speaking,
      account: services.account,
      clock: { now: () => now },
    }),
  );

  async function act(store, event) {
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    store.set(event);
    vi.runAllTimers();
    vi.useRealTimers();
    await sleep(0);
  }
  const [sentence] = block.sentences;
  return {
    speaking,
    tap: (surface) =>
      act(tapped, {
        word: { sentence, token: sentence.tokens.findIndex((token) => token.surface === surface) },
      }),
    leave({ after = MINUTE_MS, by = 1 } = {}) {
      now += after;
      return act(lastMove, { by, from: { page } });
    },
  };
}

const todayOn = ({ account }) => new Date(account.sync.clock.now()).setHours(0, 0, 0, 0);

async function progressOn(phone) {
  await phone.account.facts.load();
  return readingProgress(phone.account.facts.all.get(), todayOn(phone), 7);
}

const lemmasOf = ({ words }) => words.map(({ gloss }) => gloss.reading.lemma);
const newPhone = async () => phoneOf(await api.signUp());

describe('recording', () => {
  test('a page counts once, and not when flipped past, listened to or left by a jump', async () => {
    const phone = await newPhone();
    const page = await openPage(phone);
    await page.leave({ after: 1000 });
    await page.leave({ by: 'jump' });
    await page.leave({ by: -1 });
    page.speaking.set(true);
    page.speaking.set(false);
    await page.leave();
    expect((await progressOn(phone)).words.overall).toBeNull();

    await page.leave();
    await page.leave();
    expect((await progressOn(phone)).words.overall).toBe(WORDS_ON_PAGE);
  });

  test('reading and look-ups on two phones add up, across a restart too', async () => {
    const [a, b] = await twoPhones();
    for (const [phone, surface] of [
      [a, 'higuera'],
      [b, 'murciélago'],
      [a, 'murciélagos'],
    ]) {
      const page = await openPage(phone);
      await page.tap('Ana');
      await page.tap(surface);
      await page.leave();
      await phone.restart();
    }
    await sync(a, b, a);
    for (const phone of [a, b]) {
      const { words, taps } = await progressOn(phone);
      expect([words.overall, taps.overall]).toEqual([3 * WORDS_ON_PAGE, 5]);
      expect(lemmasOf(await findLookUps(phone.account, outline, 0))).toEqual([
        'murciélago',
        'higuera',
      ]);
      expect(lemmasOf(await findLookUps(phone.account, outline, outline.length))).toEqual([]);
    }
  });

  test('reading past midnight starts a new day', async () => {
    const phone = await startPhone();
    await phone.account.tutor.notePage({ words: 100, taps: 4, met: [], lookedUp: [] });
    phone.device.clock.advance(DAY_MS);
    await phone.account.tutor.notePage({ words: 50, taps: 0, met: [], lookedUp: [] });
    const { words, taps } = await progressOn(phone);
    expect(words.days.slice(-3).map(({ value }) => value)).toEqual([null, 100, 50]);
    expect(taps.days.slice(-3).map(({ value }) => value)).toEqual([null, 4, 0]);
  });

  test('a guest’s reading moves to the account, and is not left for the next one', async () => {
    const [guest, phone] = [await startPhone(), await newPhone()];
    await guest.account.tutor.notePage({ words: 100, taps: 4, met: [], lookedUp: [] });
    await adoptGuestProgress(guest.account, phone.account);
    expect((await progressOn(phone)).words.overall).toBe(100);
    expect((await progressOn(guest)).words.overall).toBeNull();
  });
});

describe('key words', () => {
  test('are the repeated unfamiliar ones, less names and what is saved or known', async () => {
    const { account } = await newPhone();
    const found = await findKeyWords(account, outline, 0);
    expect(lemmasOf(found)).toEqual(['murciélago', 'sandía', 'higuera']);
    expect(found.words.map(({ count }) => count)).toEqual([3, 2, 1]);

    await account.tutor.markKnown('murciélago', 9);
    await account.words.save(testWord('higuera'));
    expect(lemmasOf(await findKeyWords(account, outline, 0))).toEqual(['sandía']);
  });

  test('say so when the chapter cannot be had', async () => {
    const { account } = await startPhone();
    expect(await findKeyWords(account, outline, 0)).toEqual({ words: [], incomplete: true });
  });
});

test('a word counts as known after two recalls in a row, until it is forgotten', async () => {
  const { words, facts, tutor } = (await newPhone()).account;
  await Promise.all([facts.load(), words.save(testWord('olla', { band: 6 }))]);
  const before = tutor.vocabulary.get().known[6];
  const gains = [];
  for (const grade of ['good', 'good', 'easy', 'again']) {
    await words.grade('olla', grade);
    gains.push(tutor.vocabulary.get().known[6] > before);
  }
  expect(gains).toEqual([false, true, true, false]);
});

test('overdue reviews count for today, and those beyond a week not at all', () => {
  const dueIn = (days) => ({ dueAt: new Date(2027, 2, 10 + days, 23).toISOString() });
  const { days, overall } = reviewsComingUp(
    [-3, 0, 1, 6, 7].map(dueIn),
    new Date(2027, 2, 10).getTime(),
  );
  expect(days.map(({ value }) => value)).toEqual([2, 1, null, null, null, null, 1]);
  expect(overall).toBe(4);
});
