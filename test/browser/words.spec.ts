import { addTestBook } from '../support/books';
import { testWord } from '../support/words';
import { button, expect, openTab, setAirplaneMode, test } from './support/fixtures';
import { pageText } from './support/reader';
import { openWords, wordRow, wordRows } from './support/words';

const WORDS = [
  testWord('árbol', { translation: 'tree' }),
  testWord('olla', { translation: 'pot', grades: ['good', 'good'] }),
  testWord('jarra', { translation: 'jug', grades: ['good'] }),
];

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const searchFor = (page, query) =>
  page.getByRole('searchbox', { name: 'Search your words' }).fill(query);

/** Top to bottom. The list reuses its rows, so their order in the page says nothing. */
const listed = (page) =>
  wordRows(page).evaluateAll((rows) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map((row) => row.innerText.split('\n')[0]),
  );

test('words are listed with their due dates, and can be sorted and searched', async ({
  page,
  backend,
}) => {
  await openWords(page, backend, WORDS);
  await expect(wordRow(page, 'olla')).toHaveAccessibleName(
    'olla Due in 3 days pot Dijo olla ayer.',
  );
  await expect(button(page, 'Review (1 due)')).toBeVisible();
  await expect(page.getByText('3 of 50 free words saved')).toBeVisible();
  await expect.poll(() => listed(page)).toEqual(['jarra', 'olla', 'árbol']);

  await page.getByRole('radio', { name: 'Due date' }).click();
  await expect.poll(() => listed(page)).toEqual(['árbol', 'jarra', 'olla']);
  await searchFor(page, 'ARBOL');
  await expect.poll(() => listed(page)).toEqual(['árbol']);
  await searchFor(page, 'jug');
  await expect.poll(() => listed(page)).toEqual(['jarra']);
});

test('a word is edited and another deleted offline, and both last', async ({ page, backend }) => {
  await openWords(page, backend, WORDS);
  await wordRow(page, 'olla').click();
  await setAirplaneMode(page, true);
  await field(page, 'Translation').fill('  ');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a translation.');
  await field(page, 'Translation').fill('cooking pot');
  await field(page, 'Note').fill('Not "ola", a wave.');
  await button(page, 'Save').click();

  await wordRow(page, 'jarra').click();
  await button(page, 'Delete word').click();
  await button(page, 'Delete').click();
  await expect.poll(() => listed(page)).toEqual(['olla', 'árbol']);

  await page.reload();
  await openTab(page, 'Words');
  await expect.poll(() => listed(page)).toEqual(['olla', 'árbol']);
  await wordRow(page, 'olla').click();
  await expect(field(page, 'Translation')).toHaveValue('cooking pot');
  await expect(field(page, 'Note')).toHaveValue('Not "ola", a wave.');
});

test('leaving with typed text asks first', async ({ page, backend }) => {
  await openWords(page, backend, WORDS);
  await wordRow(page, 'olla').click();
  await field(page, 'Translation').fill('stew');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Translation')).toHaveValue('stew');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(wordRow(page, 'olla')).toContainText('pot');
});

test('a word leads back to its place in the book', async ({ page, backend }) => {
  const { id, chapters } = await addTestBook(backend, {
    chapters: ['La casa es grande.', 'La mesa cojea.'],
  });
  await openWords(page, backend, [
    testWord('mesa', { libraryItemId: id, place: chapters[1].place }),
  ]);
  await wordRow(page, 'mesa').click();
  await page.getByRole('button', { name: 'Show in the book' }).click();
  expect(await pageText(page)).toContain('La mesa cojea.');
});

test('words past the free limit are marked, explained and left out of review', async ({
  page,
  backend,
}) => {
  await openWords(page, backend, 52);
  await expect(page.getByText('2 words are read-only.')).toBeVisible();
  await expect(button(page, 'Review (50 due)')).toBeVisible();
  await expect(wordRow(page, 'palabra51')).toContainText('Read-only');

  await wordRow(page, 'palabra51').click();
  await expect(field(page, 'Translation')).not.toBeEditable();
  await button(page, 'Delete word').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('1 word is read-only.')).toBeVisible();
});
