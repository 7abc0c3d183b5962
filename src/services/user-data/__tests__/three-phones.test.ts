import { GRADES } from '@glosa/core/scheduling';
import { DAY_MS, HOUR_MS } from '@glosa/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addTestBook } from '../../../../test/support/books';
import { testWord } from '../../../../test/support/words';
import { api, dataOn, phoneOf, positionAt, sync, unsentOn } from './phones';

const DELETABLE = 'jarra';
const CLOCK_JUMPS = [-400 * DAY_MS, -HOUR_MS, 20_000, HOUR_MS, 400 * DAY_MS];
const book = { ...(await addTestBook(api)), chapterCount: 2 };

/** `confirmed` holds, for each saved lemma, the reviews that a phone confirmed and none undid. */
const ACTIONS = {
  async save({ account }, { lemma, number }, confirmed) {
    await account.words.save(testWord(lemma, { place: number }));
    confirmed[lemma] ??= new Set();
  },
  async grade({ account }, { lemma, number }, confirmed) {
    const reviewId = await account.words.grade(lemma, GRADES[number % GRADES.length]);
    if (reviewId) confirmed[lemma].add(reviewId);
  },
  async undo({ account }, { lemma }, confirmed) {
    await account.words.load();
    const review = account.words.all.get().get(lemma)?.reviews.at(-1);
    if (!review) return;
    await account.words.undoGrade(lemma, review.id);
    confirmed[lemma].delete(review.id);
  },
  edit: ({ account }, { lemma, number }) => account.words.edit(lemma, { note: `note ${number}` }),
  remove: ({ account }) => account.words.remove(DELETABLE),
  addBook: ({ account }) => account.library.add(book),
  removeBook: ({ account }) => account.library.remove(book.id),
  turnPage: ({ account }, { number }) => account.positions.save(positionAt(book.id, number)),
  setFact: ({ account }, { lemma, number }) => account.facts.set(lemma, number),
  moveClock: ({ device }, { number }) =>
    device.clock.advance(CLOCK_JUMPS[number % CLOCK_JUMPS.length]),
  deliverStragglers: ({ network }) => network.deliverStragglers(),
  restart: (phone) => phone.restart(),
  sync: ({ account }) => account.sync.now(),
};

const steps = fc.array(
  fc.record({
    action: fc.constantFrom(
      ...Object.keys(ACTIONS),
      'save',
      'save',
      'grade',
      'grade',
      'sync',
      'sync',
    ),
    phone: fc.nat(2),
    lemma: fc.constantFrom('olla', 'a menudo', DELETABLE),
    number: fc.nat(99),
  }),
  { minLength: 60, maxLength: 80 },
);
const fates = fc.array(
  fc.oneof(
    { arbitrary: fc.constantFrom('delivered', 'repeated'), weight: 4 },
    fc.constantFrom('lost', 'unanswered', 'late', 500, 503),
  ),
  { minLength: 40, maxLength: 40 },
);

async function settle(phones) {
  for (const { network } of phones) network.mend();
  await sync(...phones, ...phones);
  const [data, ...others] = await Promise.all(phones.map(dataOn));
  for (const other of others) expect(other).toEqual(data);
  for (const phone of phones) expect([unsentOn(phone), phone.device.errors]).toEqual([0, []]);
  return data;
}

async function play(script, weather) {
  const user = await api.signUp();
  const phones = [await phoneOf(user), await phoneOf(user), await phoneOf(user)];
  let requests = 0;
  for (const { network } of phones) network.fateOf = () => weather[requests++ % weather.length];

  const confirmed = {};
  for (const step of script) await ACTIONS[step.action](phones[step.phone], step, confirmed);
  await settle(phones);

  await phones[0].account.words.remove(DELETABLE);
  await sync(phones[0]);
  for (const { network } of phones) await network.deliverStragglers();
  phones.push(await phoneOf(user));
  const { words } = await settle(phones);

  delete confirmed[DELETABLE];
  const held = [...words].map(([lemma, { reviews }]) => [
    lemma,
    new Set(reviews.map(({ id }) => id)),
  ]);
  expect(Object.fromEntries(held)).toEqual(confirmed);
  for (const phone of phones) phone.stop();
}

test('three phones with bad networks, restarts and wrong clocks agree, and lose nothing', async () => {
  await fc.assert(fc.asyncProperty(steps, fates, play), {
    seed: 3,
    numRuns: 12,
    endOnFailure: true,
  });
}, 300_000);
