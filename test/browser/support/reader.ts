import { button, closeSheet, expect, waitForSheetsClosed } from './fixtures';

/** Matches no line of the adjacent pages, which are mounted off screen, or of a sliding page. */
export const PAGE_LINE_SELECTOR =
  '[data-testid="page-slot"][style*="translateX(0px)"] [data-testid="page-line"]';

export const pageLines = (page) => page.locator(PAGE_LINE_SELECTOR);

export const bubble = (page) => page.getByTestId('bubble');

/** The page's lines, joined by spaces. */
export async function pageText(page) {
  await pageLines(page).first().waitFor();
  return (await pageLines(page).allTextContents()).join(' ');
}

/** Where Chromium draws each word of the page, without any lift above a sheet. */
export async function drawnWords(page) {
  await pageLines(page).first().waitFor();
  return pageLines(page).evaluateAll((lines) =>
    lines.flatMap((line) =>
      [...line.textContent.matchAll(/[\p{L}\p{M}\p{N}]+/gu)].map(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(line.firstChild, index);
        range.setEnd(line.firstChild, index + word.length);
        const { x, y, width, height } = range.getBoundingClientRect();
        const resting = line.closest('[data-testid="page"]').getBoundingClientRect();
        const lifted = line.parentElement.getBoundingClientRect();
        return { word, x, y: y - (lifted.y - resting.y), width, height };
      }),
    ),
  );
}

async function findWordCenter(page, word, nth) {
  await waitForSheetsClosed(page);
  // The last word's bubble may be lying over this one.
  await page.keyboard.press('Escape');
  await expect(bubble(page)).toHaveCount(0);
  const find = async () => (await drawnWords(page)).filter((drawn) => drawn.word === word)[nth];
  await expect.poll(async () => (await find())?.width, `"${word}" on the page`).toBeGreaterThan(0);
  const { x, y, width, height } = await find();
  return { x: x + width / 2, y: y + height / 2 };
}

/** `nth` counts from 0 among the page's words that are written exactly so. */
export async function tapWord(page, word, nth = 0) {
  const { x, y } = await findWordCenter(page, word, nth);
  await page.mouse.click(x, y);
}

/** Keeps pressing until the sentence is marked, whatever then opens over it. */
export async function holdWord(page, word, nth = 0) {
  const { x, y } = await findWordCenter(page, word, nth);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.getByTestId('sentence-mark').first().waitFor({ state: 'attached' });
  await page.mouse.up();
}

/** Swipes without waiting for a new page, since a guest may be asked to sign in instead. */
export async function swipePage(page, direction = 1) {
  await waitForSheetsClosed(page);
  const { x, y, width, height } = await page.getByTestId('page').boundingBox();
  const [middle, reach] = [x + width / 2, (direction * width) / 4];
  await page.mouse.move(middle + reach, y + height - 4);
  // Sent together, because on a busy machine a round trip between them lasts as long as a hold.
  await Promise.all([page.mouse.down(), page.mouse.move(middle, y + height - 4)]);
  await page.mouse.move(middle - reach, y + height - 4, { steps: 4 });
  await page.mouse.up();
}

/** Turns forwards, or backwards with -1, and waits until the page is gone. */
export async function turnPage(page, direction = 1) {
  await pageLines(page).first().waitFor();
  const before = await pageLines(page).allTextContents();
  await swipePage(page, direction);
  const slidingPage = page.getByTestId('page').filter({ hasNot: pageLines(page) });
  await slidingPage.waitFor({ state: 'detached' });
  await expect.poll(() => pageLines(page).allTextContents()).not.toEqual(before);
}

async function stepTo(page, label, wanted) {
  const value = page.getByRole('group', { name: label }).getByText(/\d/);
  for (
    let shown = await value.innerText();
    Number(shown) !== wanted;
    shown = await value.innerText()
  ) {
    const step = Number(shown) < wanted ? 'Increase' : 'Decrease';
    await button(page, `${step} ${label.toLowerCase()}`).click();
    await expect(value).not.toHaveText(shown);
  }
}

/** Goes through the Appearance sheet. `choices` are the labels of fonts, margins and themes. */
export async function setAppearance(page, { choices = [], size = undefined, spacing = undefined }) {
  await button(page, 'Appearance').click();
  for (const name of choices) await page.getByRole('radio', { name, exact: true }).click();
  if (size) await stepTo(page, 'Text size', size);
  if (spacing) await stepTo(page, 'Line spacing', spacing);
  await closeSheet(page);
}

/** Returns the words, joined by spaces, whose centres lie inside a highlight with `testId`. */
export async function getMarkedWords(page, testId) {
  const marks = await page
    .getByTestId(testId)
    .evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().toJSON()));
  const containsPoint = (x, y) =>
    marks.some(({ left, right, top, bottom }) => x > left && x < right && y > top && y < bottom);
  return (await drawnWords(page))
    .filter(({ x, y, width, height }) => containsPoint(x + width / 2, y + height / 2))
    .map(({ word }) => word)
    .join(' ');
}
