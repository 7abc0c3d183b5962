import { addTestBook } from '../support/books';
import { seedWords } from '../support/words';
import { openSignedIn } from './support/accounts';
import { bookRow, catalogSearch, downloadButton, openBook } from './support/catalog';
import { button, closeSheet, expect, openTab, setAirplaneMode, test } from './support/fixtures';
import { bubble, pageText, swipePage, tapWord } from './support/reader';
import { waitForServerEntry } from './support/server-data';

const STORY =
  'El murciélago vio la sandía en la casa de Ana. Otros murciélagos dormían en la higuera.';

const getSheetRows = (page) => page.getByRole('dialog').getByRole('listitem');

async function openStory(page, backend, title, user?) {
  await addTestBook(backend, { title, chapters: [STORY] });
  const account = await openSignedIn(page, backend, { user });
  await openBook(page, title);
  await pageText(page);
  return account;
}

async function downloadTranslations(page, title) {
  await openTab(page, 'Library');
  await downloadButton(page, title).click();
  await button(page, 'Download: Word translations').click();
  await expect(button(page, 'Delete download: Word translations')).toBeVisible();
  await closeSheet(page);
}

test.describe('key words', { tag: '@tutor' }, () => {
  test('are listed with their meanings offline in a downloaded book', async ({ page, backend }) => {
    await openStory(page, backend, 'Claves sin red');
    await button(page, 'Back').click();
    await downloadTranslations(page, 'Claves sin red');
    await setAirplaneMode(page, true);

    await bookRow(page, 'Claves sin red').click();
    await button(page, 'Key words').click();
    await expect(getSheetRows(page)).toHaveText([
      /el murciélago.*bat.*2\stimes/,
      /la higuera.*fig tree|la sandía.*watermelon/,
      /la higuera.*fig tree|la sandía.*watermelon/,
    ]);
  });

  test('saved or marked known offline are omitted on a second device', async ({
    page,
    backend,
    newPhone,
  }) => {
    const user = await openStory(page, backend, 'Claves compartidas');
    await button(page, 'Key words').click();
    await expect(getSheetRows(page)).toHaveCount(3);
    await setAirplaneMode(page, true);
    await button(page, 'Save: murciélago').click();
    await button(page, 'I know: higuera').click();
    await expect(button(page, 'Saved: murciélago')).toBeVisible();
    await expect(button(page, 'Known: higuera')).toBeVisible();

    await setAirplaneMode(page, false);
    await waitForServerEntry(backend, user, /murciélago/);
    await waitForServerEntry(backend, user, /higuera/);
    const secondDevice = await newPhone();
    await openSignedIn(secondDevice, backend, { user });
    await bookRow(secondDevice, 'Claves compartidas').click();
    await button(secondDevice, 'Key words').click();
    await expect(getSheetRows(secondDevice)).toHaveText([/la sandía/]);
  });

  test('open the Paywall when saved beyond the free limit', async ({ page, backend }) => {
    const user = await backend.signUp();
    await seedWords(backend, user, 50);
    await openStory(page, backend, 'Claves de más', user);
    await button(page, 'Key words').click();
    await button(page, 'Save: sandía').click();
    await expect(button(page, 'Restore')).toBeVisible();
  });
});

test.describe('look-ups', { tag: '@tutor' }, () => {
  test('are saved with one tap offline, and sync', async ({ page, backend, newPhone }) => {
    const user = await openStory(page, backend, 'Después de leer');
    await tapWord(page, 'higuera');
    await expect(bubble(page)).toContainText('fig tree');
    await setAirplaneMode(page, true);
    await button(page, 'Your look-ups').click();
    await expect(getSheetRows(page)).toHaveText([/la higuera.*fig tree/]);
    await button(page, 'Save: higuera').click();
    await expect(button(page, 'Saved: higuera')).toBeVisible();

    await setAirplaneMode(page, false);
    await waitForServerEntry(backend, user, /^look-ups/);
    await waitForServerEntry(backend, user, /higuera/);
    const secondDevice = await newPhone();
    await openSignedIn(secondDevice, backend, { user });
    await bookRow(secondDevice, 'Después de leer').click();
    await button(secondDevice, 'Your look-ups').click();
    await expect(button(secondDevice, 'Saved: higuera')).toBeVisible();
  });
});

test.describe('the end of a book', { tag: '@tutor' }, () => {
  test('suggests another book offline', async ({ page, backend }) => {
    await openStory(page, backend, 'Cuento acabado');
    await setAirplaneMode(page, true);
    await swipePage(page);
    await expect(page.getByText('You have finished Cuento acabado.')).toBeVisible();

    const suggestion = page.getByRole('button', { name: /Story · \d+ min/ });
    await expect(suggestion).not.toContainText('Cuento acabado');
    await suggestion.click();
    await expect(button(page, 'Add to library')).toBeVisible();
  });

  test('leads to a Catalog whose search is cleared', async ({ page, backend }) => {
    await openStory(page, backend, 'Cuento buscado');
    await swipePage(page);
    await button(page, 'Find another book').click();
    await expect(catalogSearch(page)).toHaveValue('');
  });

  test('marks the book as finished in the Catalog', async ({ page, backend }) => {
    await openStory(page, backend, 'Cuento leído');
    await swipePage(page);
    await button(page, 'Find another book').click();
    await expect(bookRow(page, 'Cuento leído')).toContainText('Finished');
    await bookRow(page, 'Cuento leído').click();
    await button(page, 'Read again').click();
    expect(await pageText(page)).toContain('El murciélago');
  });
});
