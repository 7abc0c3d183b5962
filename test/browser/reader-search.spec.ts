import { randomUUID } from 'node:crypto';

import { signInByMail } from './support/accounts';
import { bookRow, downloadButton } from './support/catalog';
import { button, expect, openTab, setAirplaneMode, test } from './support/fixtures';
import { getMarkedWords, pageText } from './support/reader';
import { openTestBook } from './support/test-book';

const CHAPTERS = ['Ana quiere ir al pueblo.', 'Ayer fue al mercado.', 'Siempre iba al río.'];
const ALL_MATCHES = [/quiere ir/, /Ayer fue/, /Siempre iba/];

const getMatchRows = (page) =>
  page.getByTestId('search-matches').getByRole('button', { name: /%/ });

async function searchBook(page, query) {
  await button(page, 'Search in this book').click();
  await page.getByRole('searchbox', { name: 'Search in this book' }).fill(query);
}

test.describe('search in a book', { tag: '@tutor' }, () => {
  test('finds every form offline, after a restart', async ({ page, backend }) => {
    const title = await openTestBook(page, backend, CHAPTERS);
    await button(page, 'Back').click();
    await openTab(page, 'Library');
    await expect(downloadButton(page, title)).toHaveAccessibleName(/Downloaded$/);
    await setAirplaneMode(page, true);
    await page.reload();
    await bookRow(page, title).last().click();
    await searchBook(page, 'ir');
    await expect(getMatchRows(page)).toHaveText(ALL_MATCHES);
  });

  test('narrows the matches to the typed form', async ({ page, backend }) => {
    await openTestBook(page, backend, CHAPTERS);
    await searchBook(page, 'iba');
    await page.getByRole('radio', { name: 'As typed (1)' }).click();
    await expect(getMatchRows(page)).toHaveText([/Siempre iba/]);
  });

  test('steps through the matches of a phrase, and one tap returns', async ({ page, backend }) => {
    await openTestBook(page, backend, CHAPTERS);
    await searchBook(page, 'ir al');
    await expect(getMatchRows(page)).toHaveText(ALL_MATCHES);
    await getMatchRows(page).nth(1).click();
    await expect.poll(() => getMarkedWords(page, 'search-mark')).toBe('fue al');
    await button(page, 'Next match').click();
    await expect.poll(() => getMarkedWords(page, 'search-mark')).toBe('iba al');
    await button(page, 'Return to 0%').click();
    await expect.poll(() => pageText(page)).toBe(CHAPTERS[0]);
    await expect(button(page, 'Next match')).toBeHidden();
  });

  test('says when nothing matches', async ({ page, backend }) => {
    await openTestBook(page, backend, CHAPTERS);
    await searchBook(page, 'ballena');
    await expect(page.getByRole('heading', { name: 'No matches' })).toBeVisible();
  });

  test('a guest signs in to search beyond the first chapter', async ({ page, backend }) => {
    await openTestBook(page, backend, CHAPTERS, { guest: true });
    await searchBook(page, 'ir');
    await expect(page.getByText('Only the first chapter was searched.')).toBeVisible();
    await expect(getMatchRows(page)).toHaveText([/quiere ir/]);
    await button(page, 'Sign in').click();
    await signInByMail(page, backend, `${randomUUID()}@example.com`);
    await expect(getMatchRows(page)).toHaveText(ALL_MATCHES);
  });
});
