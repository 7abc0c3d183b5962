import { button, expect, test } from './support/fixtures';
import { startReading, WINTER_NIGHT } from './support/lookup';

const MAX_TAB_PRESSES = 60;

/** Steps through the controls in reading order as far as `name`, and activates it. */
async function activateByKeyboard(page, name) {
  const control = button(page, name);
  await control.waitFor();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await page.keyboard.press('Enter');
}

/** Opens the sheet `sheetName`, and expects the focus to move into it. */
async function openSheet(page, controlName, sheetName = controlName) {
  await activateByKeyboard(page, controlName);
  const sheet = page.getByRole('dialog', { name: sheetName, exact: true });
  await expect(button(sheet, 'Close')).toBeFocused();
  return sheet;
}

test.describe('without touching the page', { tag: '@a11y' }, () => {
  test.beforeEach(async ({ page, backend }) => startReading(page, backend, await backend.signUp()));

  test('the page is exposed as whole Spanish sentences, in order', async ({ page }) => {
    const sentences = page.getByRole('button').and(page.locator('[lang="es"]'));
    await expect
      .poll(() => sentences.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel)))
      .toEqual([
        WINTER_NIGHT,
        'La mesa cojea.',
        'El gato duerme.',
        'Sin embargo, Nela quiere al gato.',
      ]);
  });

  test('a sentence can be translated', async ({ page }) => {
    await openSheet(page, 'El gato duerme.', 'Sentence');
    const sheet = await openSheet(page, 'Translate sentence', 'Sentence translation');
    await expect(sheet).toContainText('The cat is sleeping.');
  });

  test('a word can be looked up and saved', async ({ page }) => {
    await openSheet(page, WINTER_NIGHT, 'Sentence');
    const card = await openSheet(page, 'vino', 'Word card');
    await expect(card.getByRole('radio', { checked: true })).toHaveAccessibleName(/to come/);
    await activateByKeyboard(page, 'Save');
    await expect(card).toContainText('1 of 50 free words saved');
  });

  test('the focus returns to the sentence after a look-up', async ({ page }) => {
    await openSheet(page, 'El gato duerme.', 'Sentence');
    await openSheet(page, 'gato', 'Word card');
    await activateByKeyboard(page, 'Close');
    await expect(button(page, 'El gato duerme.')).toBeFocused();
  });

  test('the focus returns from a stacked sheet to the one below it', async ({ page }) => {
    await openSheet(page, WINTER_NIGHT, 'Sentence');
    await openSheet(page, 'vino', 'Word card');
    await openSheet(page, 'Conjugation');
    await activateByKeyboard(page, 'Back to the word');
    await expect(button(page, 'Conjugation')).toBeFocused();
  });

  test('only the controls of an open sheet are exposed', async ({ page }) => {
    const sheet = await openSheet(page, 'Appearance');
    await expect(page.getByRole('button')).toHaveCount(await sheet.getByRole('button').count());
  });
});

test.describe('reduced motion', { tag: '@a11y' }, () => {
  test('a sheet appears without sliding', async ({ newPhone, backend }) => {
    const page = await newPhone({ reducedMotion: 'reduce' });
    await startReading(page, backend);
    const visiblePositions = await page.evaluateHandle(() => {
      const positions = new Set();
      requestAnimationFrame(function recordPosition() {
        const top = document.querySelector('[role="dialog"]')?.getBoundingClientRect().top;
        if (top < innerHeight) positions.add(top);
        requestAnimationFrame(recordPosition);
      });
      return positions;
    });

    await openSheet(page, 'Appearance');
    await expect.poll(() => visiblePositions.evaluate(({ size }) => size)).toBe(1);
  });

  test('a sheet rests at the bottom of the screen after taking the focus', async ({
    newPhone,
    backend,
  }) => {
    const page = await newPhone({ reducedMotion: 'reduce' });
    await startReading(page, backend);
    await button(page, 'Appearance').click();
    const sheet = page.getByRole('dialog');
    await expect(button(sheet, 'Close')).toBeFocused();

    const getSheetBottom = () =>
      sheet.evaluate((element) => element.getBoundingClientRect().bottom);
    await expect.poll(getSheetBottom).toBeCloseTo(page.viewportSize().height, 0);
  });
});
