import { openAsGuest } from './support/accounts';
import { openBook } from './support/catalog';
import { button, expect, test } from './support/fixtures';
import { bubble, pageText, tapWord } from './support/reader';

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
const PHONE_COLUMN = { x: (1280 - 390) / 2, width: 390 };

test.describe('desktop preview', () => {
  test.use({ viewport: DESKTOP_VIEWPORT, hasTouch: false, isMobile: false });

  test.beforeEach(async ({ page }) => {
    await openAsGuest(page);
    await openBook(page, 'El gato con botas');
  });

  test('a mouse click on a word translates it', async ({ page }) => {
    await tapWord(page, 'molinero');
    await expect(bubble(page)).toHaveText('miller');
  });

  test('an arrow key turns the page', async ({ page }) => {
    const firstPageText = await pageText(page);
    await page.keyboard.press('ArrowRight');
    await expect.poll(() => pageText(page)).not.toBe(firstPageText);
  });

  test('Escape closes a sheet', async ({ page }) => {
    await button(page, 'Appearance').click();
    await expect(button(page, 'Close')).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(button(page, 'Appearance')).toBeFocused();
  });

  test('a sheet matches the column before and after a resize', async ({ page }) => {
    const getSheetBounds = () => page.getByRole('dialog').boundingBox();
    await button(page, 'Appearance').click();
    await expect.poll(getSheetBounds).toMatchObject(PHONE_COLUMN);
    await page.setViewportSize({ width: 500, height: 700 });
    await expect.poll(getSheetBounds).toMatchObject({ x: 0, width: 500 });
  });
});
