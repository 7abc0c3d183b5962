import { randomUUID } from 'node:crypto';

import { addTestBook } from '../support/books';
import { openAsGuest, openSignedIn, signInByMail } from './support/accounts';
import { bookRow, openBook } from './support/catalog';
import { button, expect, openTab, setAirplaneMode, test } from './support/fixtures';
import { pageLines, pageText, setAppearance, swipePage, turnPage } from './support/reader';

const STORY = 'El gato con botas';

const shownText = (page) => expect.poll(() => pageText(page));

test('acceptance 9: appearance and position outlast a restart', async ({ page, backend }) => {
  await openSignedIn(page, backend);
  await openBook(page, STORY);
  await setAppearance(page, { choices: ['Sepia'], size: 24, spacing: 1.8 });
  for (let turns = 0; turns < 3; turns += 1) await turnPage(page);
  const text = await pageText(page);
  const percent = await page.getByTestId('percent-read').innerText();
  await button(page, 'Back').click();
  await openTab(page, 'Library');
  await expect(page.getByText(percent).first()).toBeVisible();

  await page.reload();
  await openBook(page, STORY);
  expect(await pageText(page)).toBe(text);
  await expect(pageLines(page).first()).toHaveCSS('font-size', '24px');
  await expect(pageLines(page).first()).toHaveCSS('color', 'rgb(61, 48, 32)');
  await button(page, 'Appearance').click();
  await expect(page.getByRole('radio', { name: 'Sepia' })).toBeChecked();
  await expect(page.getByRole('group', { name: 'Line spacing' })).toContainText('1.8');
});

test('the theme follows the system until one is picked, and again after Reset', async ({
  newPhone,
}) => {
  const page = await newPhone({ colorScheme: 'dark' });
  await openAsGuest(page);
  await openBook(page, STORY);
  const line = pageLines(page).first();
  await expect(line).toHaveCSS('color', 'rgb(223, 227, 234)');
  await button(page, 'Appearance').click();
  await page.getByRole('radio', { name: 'Light' }).click();
  await expect(line).toHaveCSS('color', 'rgb(31, 39, 51)');
  await button(page, 'Reset').click();
  await expect(line).toHaveCSS('color', 'rgb(223, 227, 234)');
});

test('swipes, edge taps and arrow keys turn the same pages', async ({ page }) => {
  await openAsGuest(page);
  await openBook(page, STORY);
  const first = await pageText(page);
  await turnPage(page);
  const second = await pageText(page);

  for (const [turn, text] of [
    [() => page.touchscreen.tap(6, 400), first],
    [() => page.touchscreen.tap(384, 400), second],
    [() => page.keyboard.press('ArrowLeft'), first],
    [() => page.keyboard.press('ArrowRight'), second],
    [() => swipePage(page, -1), first],
  ]) {
    await turn();
    await shownText(page).toBe(text);
  }
});

test.describe('a drag', () => {
  const DRAG_START = { x: 330, y: 400 };

  async function startDrag(page, distance) {
    await page.mouse.move(DRAG_START.x, DRAG_START.y);
    // Sent together, because on a busy machine a round trip between them lasts as long as a hold.
    await Promise.all([page.mouse.down(), page.mouse.move(DRAG_START.x - 20, DRAG_START.y)]);
    await page.mouse.move(DRAG_START.x - distance, DRAG_START.y, { steps: 4 });
  }

  test.beforeEach(async ({ page }) => {
    await openAsGuest(page);
    await openBook(page, STORY);
    await expect(page.getByTestId('page-slot')).toHaveCount(2);
  });

  test('shows the next page before it is released', async ({ page }) => {
    const nextPageLine = page.getByTestId('page-slot').last().getByTestId('page-line').first();
    await expect(nextPageLine).not.toBeInViewport();
    await startDrag(page, 200);
    await expect(nextPageLine).toBeInViewport();
    const expectedText = await nextPageLine.textContent();
    await page.mouse.up();
    await expect(pageLines(page).first()).toHaveText(expectedText);
  });

  test('that is moved back keeps the page', async ({ page }) => {
    const expectedText = await pageText(page);
    await startDrag(page, 200);
    await page.mouse.move(DRAG_START.x - 30, DRAG_START.y, { steps: 4 });
    await page.mouse.up();
    expect(await pageText(page)).toBe(expectedText);
  });
});

test('contents and the slider jump, one tap returns, and the book has an end', async ({
  page,
  backend,
}) => {
  await openSignedIn(page, backend);
  await openBook(page, 'Lázaro');
  await turnPage(page);
  const reading = await pageText(page);

  await button(page, 'Contents').click();
  await page.getByRole('button', { name: /^El escudero, \d+ min/ }).click();
  await expect(page.getByRole('heading', { name: 'Lázaro · El escudero' })).toBeVisible();
  await page.getByRole('button', { name: /^Return to \d+%/ }).click();
  await shownText(page).toBe(reading);

  await page.getByRole('button', { name: /Move through the book/ }).click();
  const slider = page.getByRole('slider', { name: 'Place in the book' });
  await slider.click({ position: { x: (await slider.boundingBox()).width - 2, y: 22 } });
  await expect(page.getByTestId('percent-read')).toHaveText('100%');
  await button(page, 'Close').click();
  await turnPage(page);
  await expect(page.getByText('You have finished Lázaro.')).toBeVisible();
});

test('a guest who signs in to go on keeps the book and the place', async ({ page, backend }) => {
  const title = 'Dos capítulos';
  await addTestBook(backend, { title, chapters: ['El gato duerme.', 'La mesa cojea.'] });
  await openAsGuest(page);
  await openBook(page, title);
  await shownText(page).toBe('El gato duerme.');

  await swipePage(page);
  await signInByMail(page, backend, `${randomUUID()}@example.com`);
  await shownText(page).toBe('La mesa cojea.');

  await button(page, 'Back').click();
  await openTab(page, 'Library');
  await bookRow(page, title).last().click();
  await shownText(page).toBe('La mesa cojea.');
});

test('a book that is not on the phone says so offline, then opens by itself', async ({ page }) => {
  await openAsGuest(page);
  await openTab(page, 'Catalog');
  await expect(bookRow(page, STORY)).toBeVisible();
  await setAirplaneMode(page, true);
  await openBook(page, STORY);
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();

  await setAirplaneMode(page, false);
  await shownText(page).toContain('Un viejo molinero');
});
