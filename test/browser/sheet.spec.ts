import { button, expect, test, waitForSheetsClosed } from './support/fixtures';
import { startReading } from './support/lookup';

test.describe('an open sheet', () => {
  test.beforeEach(async ({ page, backend }) => {
    await startReading(page, backend);
    await button(page, 'Appearance').click();
    await expect(button(page, 'Close')).toBeFocused();
  });

  test('narrows to a centred column when the window grows to tablet size', async ({ page }) => {
    await page.setViewportSize({ width: 880, height: 1000 });
    await expect
      .poll(() => page.getByRole('dialog').boundingBox())
      .toMatchObject({ x: 100, width: 680 });
  });

  test('closes on a tap outside it', async ({ page }) => {
    await page.touchscreen.tap(195, 100);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});

test('a sheet closes when it is dismissed before it has opened', async ({ page, backend }) => {
  await startReading(page, backend);
  await button(page, 'Appearance').evaluate(async (appearanceButton) => {
    const findCloseButton = () => document.querySelector('[role="dialog"] > [aria-label="Close"]');
    appearanceButton.click();
    await new Promise((resolve) => {
      const observer = new MutationObserver(() => findCloseButton() && resolve());
      observer.observe(document, { childList: true, subtree: true });
    });
    findCloseButton().click();
  });
  await expect(button(page, 'Contents')).toBeVisible();
  await waitForSheetsClosed(page);
});
