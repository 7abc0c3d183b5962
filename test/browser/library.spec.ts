import { addTestBook } from '../support/books';
import { openSignedIn, signInByMail } from './support/accounts';
import { bookRow, catalogSearch, downloadButton, openBook } from './support/catalog';
import { button, expect, openTab, setAirplaneMode, test } from './support/fixtures';
import { bubble, pageText, tapWord, turnPage } from './support/reader';

const STORY = 'El gato con botas';

async function leaveForLibrary(page) {
  await pageText(page);
  await button(page, 'Back').click();
  await openTab(page, 'Library');
}

async function libraryWith(page, backend, title = STORY) {
  const user = await openSignedIn(page, backend);
  await openBook(page, title);
  await leaveForLibrary(page);
  await expect(downloadButton(page, title)).toHaveAccessibleName(/Downloaded$/);
  return user;
}

async function swipeLeft(page, row) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 120, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

test(
  'acceptance 1: a new library is empty, and offers Catalog and Import',
  { tag: '@accounts' },
  async ({ page, backend }) => {
    await signInByMail(page, backend, 'empty-library@glosa.example');
    await expect(page.getByRole('heading', { name: 'No books yet' })).toBeVisible();
    await expect(button(page, 'Import')).toBeVisible();
    await button(page, 'Catalog').click();
    await expect(catalogSearch(page)).toBeVisible();
  },
);

test('"Continue reading" shows the time left and returns to the page', async ({
  page,
  backend,
}) => {
  await openSignedIn(page, backend);
  await openBook(page, STORY);
  await turnPage(page);
  const text = await pageText(page);
  await leaveForLibrary(page);
  await expect(bookRow(page, STORY)).toContainText(/^Continue reading.*[1-9]\d*% · \d+ min left$/);
  await button(page, 'Read').click();
  expect(await pageText(page)).toBe(text);
});

test('a book is removed by a swipe or from its menu, and that can be undone', async ({
  page,
  backend,
}) => {
  const user = await libraryWith(page, backend);
  await swipeLeft(page, bookRow(page, STORY));
  await button(page, 'Remove').click();
  await expect(page.getByText('No books yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(downloadButton(page, STORY)).toHaveAccessibleName(/Downloaded$/);

  await downloadButton(page, STORY).click();
  await button(page, 'Remove from library').click();
  await expect(page.getByText('No books yet')).toBeVisible();
  await expect.poll(async () => (await user.call('GET', '/library')).body.items).toEqual([]);
});

test('with its translations downloaded, an untapped word answers offline', async ({
  page,
  backend,
}) => {
  await libraryWith(page, backend);
  await downloadButton(page, STORY).click();
  const option = page.getByRole('group', { name: 'Word translations' });
  await expect(option).toContainText(/About [\d.]+ kB/);
  await button(page, 'Download: Word translations').click();
  await expect(option).toContainText(/Downloaded[\d.]+ kB/);

  await setAirplaneMode(page, true);
  await page.reload();
  await bookRow(page, STORY).click();
  await tapWord(page, 'molinero');
  await expect(bubble(page)).toContainText('miller');
});

test('a deleted text stays deleted, and its download waits for a connection', async ({
  page,
  backend,
}) => {
  await libraryWith(page, backend);
  await downloadButton(page, STORY).click();
  await button(page, 'Delete download: Book text').click();
  const option = page.getByRole('group', { name: 'Book text' });
  await expect(option).toContainText('Not downloaded');
  await setAirplaneMode(page, true);
  await page.reload();

  await downloadButton(page, STORY).click();
  await button(page, 'Download: Book text').click();
  await expect(option).toContainText('Waiting for a connection');
  await setAirplaneMode(page, false);
  await expect(button(page, 'Delete download: Book text')).toBeVisible();
});

test('in another country, a book no longer offered is marked and still opens', async ({
  page,
  newPhone,
  backend,
}) => {
  const title = 'Libro viajero';
  await addTestBook(backend, { title, countries: ['US'], chapters: ['El tren sale.'] });
  const user = await libraryWith(page, backend, title);
  await expect(bookRow(page, title)).not.toContainText('No longer in catalog');
  await expect.poll(async () => (await user.call('GET', '/library')).body.items).toHaveLength(1);

  const abroad = await newPhone({ locale: 'es-ES' });
  await openSignedIn(abroad, backend, { user });
  await expect(bookRow(abroad, title)).toContainText('No longer in catalog');
  await bookRow(abroad, title).click();
  expect(await pageText(abroad)).toContain('El tren sale.');
});
