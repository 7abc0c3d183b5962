import { addTestBook } from '../support/books';
import { openAsGuest, openSignedIn, signInByMail } from './support/accounts';
import { bookRow, catalogSearch, openBook, openBookDetail } from './support/catalog';
import { button, expect, openTab, setAirplaneMode, test } from './support/fixtures';
import { pageText } from './support/reader';

const STORY = 'El gato con botas';

test('acceptance 10: a book is not listed in a country that excludes it', async ({
  newPhone,
  backend,
}) => {
  await addTestBook(backend, { title: 'Solo en América', countries: ['US'] });
  for (const [locale, listed] of [
    ['en-US', 1],
    ['es-ES', 0],
  ]) {
    const page = await newPhone({ locale });
    await openAsGuest(page);
    await catalogSearch(page).fill(STORY);
    await expect(bookRow(page, STORY)).toBeVisible();
    await catalogSearch(page).fill('Solo en América');
    await expect(bookRow(page, STORY)).toBeHidden();
    await expect(bookRow(page, 'Solo en América')).toHaveCount(listed);
  }
});

test('search ignores accents and case, and combines with length and level', async ({
  page,
  backend,
}) => {
  const { id } = await addTestBook(backend, {
    title: 'La cigüeña',
    author: 'Anónimo leonés',
    kind: 'novel',
  });
  const { level } = (await backend.guest('GET', '/catalog')).body.books.find(
    (book) => book.id === id,
  );
  await openAsGuest(page);
  const row = bookRow(page, 'La cigüeña');

  await catalogSearch(page).fill('LEONES ciguena');
  await expect(row).toBeVisible();
  await openTab(page, 'Stories');
  await expect(row).toBeHidden();
  await openTab(page, 'Novels');
  await page.getByRole('radio', { name: level }).click();
  await expect(row).toBeVisible();
  await page.getByRole('radio', { name: level === 'B1' ? 'B2' : 'B1' }).click();
  await expect(page.getByText('No books match')).toBeVisible();

  await button(page, 'Show all books').click();
  await expect(catalogSearch(page)).toHaveValue('');
  await expect(page.getByRole('radio', { name: 'Any level' })).toBeChecked();
});

test('offline after a restart, the list and the chapter just read are still there', async ({
  page,
}) => {
  await openAsGuest(page);
  await openBook(page, STORY);
  await pageText(page);
  await setAirplaneMode(page, true);
  await page.reload();

  const badge = page.getByText('Offline', { exact: true });
  await expect(badge).toBeVisible();
  await openBook(page, STORY);
  expect(await pageText(page)).toContain('Un viejo molinero');
  await page.reload();
  await expect(badge).toBeVisible();
  await setAirplaneMode(page, false);
  await expect(badge).toBeHidden();
});

test('Book detail describes a book and adds it, and the Reader leads back to the list', async ({
  page,
  backend,
}) => {
  await openSignedIn(page, backend);
  await openBookDetail(page, STORY);
  for (const text of [
    /^A2Level$/,
    /^[\d,]+Words$/,
    /^\d+ minReading time$/,
    /youngest son/,
    /^Model-written retelling/,
  ]) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await button(page, 'Add to library').click();
  expect(await pageText(page)).toContain('Un viejo molinero');

  await button(page, 'Back').click();
  await bookRow(page, STORY).click();
  await expect(button(page, 'Continue reading')).toBeVisible();
});

test('a guest who adds a book signs in, and goes on into it', async ({ page, backend }) => {
  await openAsGuest(page);
  await openBookDetail(page, STORY);
  await button(page, 'Add to library').click();
  await signInByMail(page, backend, 'adds-a-book@glosa.example');
  expect(await pageText(page)).toContain('Un viejo molinero');
  await button(page, 'Back').click();
  await openTab(page, 'Library');
  await expect(bookRow(page, STORY)).toContainText('Not started');
});

test('a search that empties the list before its rows are measured breaks nothing', async ({
  page,
}) => {
  await openAsGuest(page);
  await catalogSearch(page).fill('zz');
  await expect(page.getByText('No books match')).toBeVisible();
  await catalogSearch(page).evaluate(async (input) => {
    const waitForFrame = () => new Promise((done) => requestAnimationFrame(() => setTimeout(done)));
    for (const query of ['a', 'zz', 'e', 'zz']) {
      input.select();
      document.execCommand('insertText', false, query);
      await waitForFrame();
    }
  });
  await expect(page.getByText('No books match')).toBeVisible();
});
