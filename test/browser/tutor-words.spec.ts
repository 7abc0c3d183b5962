import { readFile } from 'node:fs/promises';

import { addTestBook } from '../support/books';
import { testWord } from '../support/words';
import { openSignedIn } from './support/accounts';
import { openBook } from './support/catalog';
import { button, expect, openTab, setAirplaneMode, test } from './support/fixtures';
import { bubble, tapWord, turnPage } from './support/reader';
import { waitForServerEntry } from './support/server-data';
import { openWords } from './support/words';

const TEN_WORD_CHAPTER = {
  title: 'Uno',
  blocks: [{ kind: 'heading', text: 'Uno' }, 'La casa es grande y el gato duerme mucho.'],
};

const getChart = (page, title) => page.getByRole('img', { name: title });

async function openProgress(page) {
  await openTab(page, 'Words');
  await button(page, 'Progress').click();
}

async function expectTenWordsAndOneTap(page) {
  await expect(getChart(page, 'Words read each day')).toHaveAccessibleName(/day\. Today: 10$/);
  await expect(getChart(page, 'Taps per 100 words')).toHaveAccessibleName(/words\. Today: 10$/);
}

test.describe('progress', { tag: '@tutor' }, () => {
  test('charts offline reading, and syncs it', async ({ page, backend, newPhone }) => {
    await addTestBook(backend, { title: 'Diez palabras', chapters: [TEN_WORD_CHAPTER] });
    await page.clock.install();
    const user = await openSignedIn(page, backend);
    await openBook(page, 'Diez palabras');
    await tapWord(page, 'gato');
    await expect(bubble(page)).toContainText('cat');
    await setAirplaneMode(page, true);
    // A page counts only when it was open long enough to be read.
    await page.clock.setSystemTime(Date.now() + 10_000);
    await turnPage(page);
    await button(page, 'Back').click();
    await openProgress(page);
    await expectTenWordsAndOneTap(page);

    await setAirplaneMode(page, false);
    await waitForServerEntry(backend, user, /^reading/);
    const secondDevice = await newPhone();
    await openSignedIn(secondDevice, backend, { user });
    await openProgress(secondDevice);
    await expectTenWordsAndOneTap(secondDevice);
  });

  test('charts the reviews coming up', async ({ page, backend }) => {
    await openWords(page, backend, [testWord('olla'), testWord('jarra', { grades: ['easy'] })]);
    await expect(button(page, 'Review (1 due)')).toBeVisible();
    await openProgress(page);
    await expect(getChart(page, 'Reviews coming up')).toHaveAccessibleName(
      /Today: 1\. \w+ \d+: 1$/,
    );
  });
});

test.describe('a free user exports all words offline', { tag: '@tutor' }, () => {
  const WORD_COUNT = 53;

  async function exportWords(page, backend, format) {
    await openWords(page, backend, WORD_COUNT);
    await expect(page.getByText('3 words are read-only.')).toBeVisible();
    await setAirplaneMode(page, true);
    await button(page, 'Export').click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('button', { name: format }).click(),
    ]);
    return readFile(await download.path(), 'utf8');
  }

  test('for Anki', async ({ page, backend }) => {
    const text = await exportWords(page, backend, 'Anki');
    expect(text).toMatch(/^#separator:Tab\n/);
    expect(text.match(/Dijo <b>palabra\d+<\/b> ayer/g)).toHaveLength(WORD_COUNT);
  });

  test('as CSV', async ({ page, backend }) => {
    const text = await exportWords(page, backend, 'Spreadsheet');
    expect(text).toMatch(/^\ufeff"Word","Translation"/);
    expect(text.match(/"Dijo palabra\d+ ayer\."/g)).toHaveLength(WORD_COUNT);
  });
});
