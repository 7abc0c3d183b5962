import { seedWords, testWord } from '../support/words';
import { button, closeSheet, expect, openTab, setAirplaneMode, test } from './support/fixtures';
import { openWordCard, startReading } from './support/lookup';
import { bubble, drawnWords, pageText, tapWord, turnPage } from './support/reader';
import { openTestBook } from './support/test-book';
import { wordRow } from './support/words';

/** Returns the words that Chromium draws with a segment of the underline path in their lower half. */
async function getUnderlinedWords(page) {
  const origin = await page.getByTestId('page').boundingBox();
  const [path = ''] = await page
    .getByTestId('underlines')
    .evaluateAll((elements) => elements.map((element) => element.getAttribute('d')));
  const midpoints = Array.from(path.matchAll(/M(\d+) (\d+)h(\d+)/g), ([, x, y, width]) => ({
    x: origin.x + Number(x) + Number(width) / 2,
    y: origin.y + Number(y),
  }));
  const isUnderlined = ({ x, y, width, height }) =>
    midpoints.some(
      (point) =>
        point.x > x && point.x < x + width && point.y > y + height / 2 && point.y < y + height,
    );
  return (await drawnWords(page)).filter(isUnderlined).map(({ word }) => word);
}

async function saveWord(page, word) {
  const card = await openWordCard(page, word);
  await button(card, 'Save').click();
  await expect(button(card, 'Save')).toBeHidden();
  await closeSheet(page);
}

async function openSavedWord(page, lemma) {
  await button(page, 'Back').click();
  await openTab(page, 'Words');
  await wordRow(page, lemma).click();
}

async function openWithSavedWords(page, backend, words) {
  const user = await backend.signUp();
  await seedWords(backend, user, words);
  await startReading(page, backend, user, ['El gato mira la mesa. Los gatos duermen.']);
}

test.describe('saved words on the page', { tag: '@tutor' }, () => {
  test('a word is underlined in all its forms as soon as it is saved', async ({
    page,
    backend,
  }) => {
    await openWithSavedWords(page, backend, []);
    await saveWord(page, 'gato');
    await expect.poll(() => getUnderlinedWords(page)).toEqual(['gato', 'gatos']);
  });

  test('a learned word is not underlined', async ({ page, backend }) => {
    const learnedWord = testWord('gato', { grades: Array(5).fill('good') });
    await openWithSavedWords(page, backend, [learnedWord, testWord('mesa')]);
    await expect.poll(() => getUnderlinedWords(page)).toEqual(['mesa']);
  });

  test('Appearance turns the underlines off', async ({ page, backend }) => {
    await openWithSavedWords(page, backend, [testWord('mesa')]);
    await expect.poll(() => getUnderlinedWords(page)).toEqual(['mesa']);
    await button(page, 'Appearance').click();
    await page.getByRole('switch', { name: 'Underline saved words' }).click();
    await expect.poll(() => getUnderlinedWords(page)).toEqual([]);
  });

  test('the bubble shows an edited translation for another form, offline', async ({
    page,
    backend,
  }) => {
    await openWithSavedWords(page, backend, []);
    await saveWord(page, 'gato');
    await setAirplaneMode(page, true);
    await openSavedWord(page, 'gato');
    await page.getByRole('textbox', { name: 'Translation' }).fill('moggy');
    await button(page, 'Save').click();
    await openTab(page, 'Library');
    await page
      .getByRole('button', { name: /^El molinero/ })
      .last()
      .click();
    await tapWord(page, 'gatos');
    await expect(bubble(page)).toHaveText('moggy');
  });

  test('a saved word links to its position, and one tap returns', async ({ page, backend }) => {
    const title = await openTestBook(page, backend, ['El gato duerme.', 'La mesa cojea.']);
    await saveWord(page, 'gato');
    await turnPage(page);

    await openSavedWord(page, 'gato');
    await page.getByRole('button', { name: title }).click();
    await expect(page.getByTestId('link-mark')).toBeVisible();
    expect(await pageText(page)).toBe('El gato duerme.');
    await page.getByRole('button', { name: /^Return to/ }).click();
    await expect.poll(() => pageText(page)).toBe('La mesa cojea.');
  });
});
