import { openAsGuest, openSignedIn } from './support/accounts';
import { openBook } from './support/catalog';
import { button, expect, setAirplaneMode, test } from './support/fixtures';
import { bubble, drawnWords, holdWord, pageText, tapWord, turnPage } from './support/reader';

const STORY = 'El gato con botas';

test.describe('as a guest', () => {
  test.beforeEach(async ({ page }) => {
    await openAsGuest(page);
    await openBook(page, STORY);
    await pageText(page);
  });

  test('acceptance 2: a tapped word shows its translation above it', async ({ page }) => {
    const words = await drawnWords(page);
    await tapWord(page, 'casa');
    await expect(bubble(page)).toHaveText(/house|home/, { timeout: 4000 });

    const casa = words.find(({ word }) => word === 'casa');
    const { x, y, width, height } = await bubble(page).boundingBox();
    expect(y + height).toBeLessThanOrEqual(casa.y);
    expect(Math.abs(x + width / 2 - (casa.x + casa.width / 2))).toBeLessThan(width / 2);
    expect(await drawnWords(page)).toEqual(words);

    await bubble(page).click();
    await expect(page.getByRole('dialog')).toContainText('noun');
  });

  test('acceptance 3: offline, only words tapped before have a translation', async ({ page }) => {
    await tapWord(page, 'casa');
    await expect(bubble(page)).toHaveText(/house|home/);
    await setAirplaneMode(page, true);

    await tapWord(page, 'molinero');
    await expect(bubble(page)).toHaveText('Translation unavailable offline');
    await tapWord(page, 'casa');
    await expect(bubble(page)).toHaveText(/house|home/);
  });

  test('one cached word has the meaning of each of its sentences', async ({ page }) => {
    await tapWord(page, 'vino', 0);
    await expect(bubble(page)).toHaveText('came');
    await setAirplaneMode(page, true);
    await tapWord(page, 'vino', 1);
    await expect(bubble(page)).toHaveText('wine');
  });

  test('the longest bubble stays on a small screen at both ends of the first line', async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const rightEdge = async () => Math.max(...(await drawnWords(page)).map((w) => w.x + w.width));
    await expect.poll(rightEdge).toBeLessThan(320);
    await turnPage(page);
    await setAirplaneMode(page, true);
    const words = await drawnWords(page);

    for (const word of [words[0], words.findLast(({ y }) => y === words[0].y)]) {
      await page.touchscreen.tap(word.x + word.width / 2, word.y + word.height / 2);
      const markX = async () => (await page.getByTestId('word-mark').first().boundingBox()).x;
      await expect.poll(markX).toBeCloseTo(word.x, -1);
      await expect(bubble(page)).toHaveText('Translation unavailable offline');
      await expect(bubble(page)).toBeInViewport({ ratio: 1 });
      const { y, height } = await bubble(page).boundingBox();
      expect(y + height).toBeLessThanOrEqual(word.y);
    }
  });

  test('a screen reader gets sentences, their words and page turns', async ({ page }) => {
    const sentence = button(page, 'Cuando murió, un notario vino del pueblo.');
    await expect(sentence).toHaveAttribute('lang', 'es');
    await button(page, 'Next page').press('Enter');
    await expect(sentence).toHaveCount(0);
    await button(page, 'Previous page').press('Enter');

    await sentence.press('Enter');
    await expect(button(page, 'Translate sentence')).toBeVisible();
    await button(page, 'vino').press('Enter');
    await expect(page.getByRole('heading', { name: 'venir' })).toBeVisible();
  });

  test('the hint is shown only until the first tap', async ({ page }) => {
    const hint = page.getByText('Tap a word for its meaning');
    await expect(hint).toBeVisible();
    await tapWord(page, 'casa');
    await expect(bubble(page)).toHaveText(/house|home/);
    await expect(hint).toBeHidden();

    await page.reload();
    await openBook(page, STORY);
    await pageText(page);
    await expect(hint).toBeHidden();
  });
});

test('holding marks the sentence and opens its translation', async ({ page, backend }) => {
  await openSignedIn(page, backend);
  await openBook(page, STORY);
  await holdWord(page, 'notario');
  await expect(page.getByRole('dialog')).toContainText('pueblo');

  const first = (await drawnWords(page)).find(({ word }) => word === 'Cuando');
  const mark = await page.getByTestId('sentence-mark').first().boundingBox();
  expect(mark).toMatchObject({ x: expect.closeTo(first.x, -1), y: expect.closeTo(first.y, -1) });
});
