import { buyPremium } from './support/accounts';
import { button, expect, setAirplaneMode, test } from './support/fixtures';
import {
  leaveForWords,
  openSentenceSheet,
  openWordCard,
  startReading,
  WINTER_NIGHT,
} from './support/lookup';

const HOUSE = { text: 'La casa es grande.', kind: 'sentence', from: 'es', to: 'en' };

test.afterEach(({ backend }) => {
  backend.sentenceEngine.name = 'canned';
});

test(
  'acceptance 4: an eleventh sentence opens the Paywall, and a purchase translates it',
  { tag: '@premium' },
  async ({ page, backend }) => {
    const user = await backend.signUp();
    for (let used = 0; used < 10; used += 1) await user.call('POST', '/translate', HOUSE);
    await startReading(page, backend, user);

    const sheet = await openSentenceSheet(page, 'mesa');
    await expect(button(page, 'Purchase')).toBeVisible();
    await button(page, 'Close').click();
    await expect(sheet).toContainText("You've used today's 10 free translations");

    await button(sheet, 'See Premium').click();
    await buyPremium(page);
    await expect(sheet.getByText('The table wobbles.')).toBeInViewport();
    await expect(sheet).not.toContainText('left today');
  },
);

test('the sheet translates the sentence, glosses its words and saves the picked one', async ({
  page,
  backend,
}) => {
  await startReading(page, backend, await backend.signUp());
  const sheet = await openSentenceSheet(page, 'invierno');
  await expect(sheet).toContainText('One winter night a traveler came to his door, freezing cold.');
  await expect(sheet).toContainText('9 of 10 free translations left today');
  await expect(sheet.getByRole('radio', { checked: true })).toHaveAccessibleName('winter invierno');

  await sheet.getByRole('radio', { name: 'came vino' }).click();
  await button(sheet, 'Save sentence context').click();
  await expect(sheet).toContainText('“venir” is saved with this sentence.');
  await leaveForWords(page);
  await expect(page.getByRole('button', { name: /venir/ })).toContainText(WINTER_NIGHT);
});

test('with no engine ready, the sheet gives the words and counts nothing', async ({
  page,
  backend,
}) => {
  backend.sentenceEngine.name = null;
  await startReading(page, backend, await backend.signUp());
  const sheet = await openSentenceSheet(page, 'duerme');
  await expect(sheet).toContainText("Sentence translation isn't ready yet");
  await expect(sheet.getByRole('radio', { name: 'cat gato' })).toBeVisible();

  backend.sentenceEngine.name = 'canned';
  await button(sheet, 'Try again').click();
  await expect(sheet).toContainText('The cat is sleeping.');
  await expect(sheet).toContainText('9 of 10');
});

test('offline, the sheet glosses and saves the words that the phone has', async ({
  page,
  backend,
}) => {
  await startReading(page, backend, await backend.signUp());
  const card = await openWordCard(page, 'gato');
  await expect(card).toContainText('1. cat');
  await button(card, 'Close').click();
  await setAirplaneMode(page, true);

  const sheet = await openSentenceSheet(page, 'duerme');
  await expect(sheet).toContainText('Translation unavailable offline');
  await expect(sheet).toContainText("“duerme” can be saved once you're back online.");
  await expect(button(sheet, 'Save sentence context')).toBeDisabled();
  await sheet.getByRole('radio', { name: 'cat gato' }).click();
  await button(sheet, 'Save sentence context').click();
  await expect(sheet).toContainText('“gato” is saved with this sentence.');
});

test('a sentence of over 500 characters is cut, with a note', async ({ page, backend }) => {
  await startReading(page, backend, await backend.signUp(), [
    `El gato ${'duerme en la casa, '.repeat(30)}y ronca.`,
  ]);
  const sheet = await openSentenceSheet(page, 'gato');
  await expect(sheet.getByText(/^English for: El gato .*…$/)).toBeVisible();
  await expect(sheet).toContainText('Only the first 500 characters');
  await expect(sheet).not.toContainText('ronca');
});

test('a sentence held at the foot of the page stays visible above the sheet', async ({
  page,
  backend,
}) => {
  await startReading(page, backend, await backend.signUp(), [
    ...Array(12).fill('La casa es grande.'),
    WINTER_NIGHT,
  ]);
  const sheet = await openSentenceSheet(page, 'invierno');
  await expect(sheet.getByText('9 of 10')).toBeInViewport();

  async function getClearance() {
    const mark = await page.getByTestId('sentence-mark').last().boundingBox();
    return (await sheet.boundingBox()).y - (mark.y + mark.height);
  }
  await expect.poll(getClearance).toBeGreaterThan(0);
  await expect(page.getByTestId('sentence-mark').first()).toBeInViewport();
});
