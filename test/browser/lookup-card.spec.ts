import { seedWords } from '../support/words';
import { buyPremium, signInByMail } from './support/accounts';
import { button, expect, setAirplaneMode, test } from './support/fixtures';
import { leaveForWords, openWordCard, startReading, WINTER_NIGHT } from './support/lookup';

test(
  'acceptance 7: a saved word is listed with its sentence, due today',
  { tag: '@accounts' },
  async ({ page, backend }) => {
    await startReading(page, backend, await backend.signUp());
    await button(await openWordCard(page, 'mesa'), 'Close').click();
    const card = await openWordCard(page, 'gato');
    await expect(card).toContainText('0 of 50 free words saved');
    await button(card, 'Save').click();
    await expect(card).toContainText('1 of 50 free words saved');

    await leaveForWords(page);
    const row = page.getByRole('button', { name: /gato/ });
    await expect(row).toContainText('El gato duerme.');
    await expect(row).toContainText('Due today');
  },
);

test(
  'acceptance 12: a 51st word opens the Paywall, and is stored only after a purchase',
  { tag: '@premium' },
  async ({ page, backend }) => {
    const user = await backend.signUp();
    const storedWords = () =>
      backend.db.ReaderEntry.count({ where: { userId: user.id, collection: 'words' } });
    await seedWords(backend, user, 50);
    await startReading(page, backend, user);
    const card = await openWordCard(page, 'gato');
    await expect(card).toContainText('50 of 50 free words saved');

    await button(card, 'Save').click();
    await expect(button(page, 'Purchase')).toBeVisible();
    await button(page, 'Close').click();
    await expect(card).toContainText('50 of 50 free words saved');
    expect(await storedWords()).toBe(50);

    await button(card, 'Save').click();
    await buyPremium(page);
    await expect(button(card, 'Unsave')).toBeInViewport();
    await expect(card).not.toContainText('free words');
    await expect.poll(storedWords).toBe(51);
  },
);

test(
  'a guest who saves a word signs in, and comes back to find it saved',
  { tag: '@accounts' },
  async ({ page, backend }) => {
    await startReading(page, backend);
    const card = await openWordCard(page, 'gato');
    await button(card, 'Save').click();
    await signInByMail(page, backend, `${crypto.randomUUID()}@glosa.example`);

    await expect(card).toContainText('1 of 50 free words saved');
    await button(card, 'Unsave').click();
    await expect(card).toContainText('0 of 50 free words saved');
  },
);

test('the card explains the form, conjugates it offline too, and switches reading', async ({
  page,
  backend,
}) => {
  await startReading(page, backend);
  const card = await openWordCard(page, 'vino');
  await expect(card.getByRole('heading')).toHaveText('venir');
  for (const text of ['verb · very common', 'vino → came', 'preterite', WINTER_NIGHT]) {
    await expect(card).toContainText(text);
  }
  await expect(card.getByRole('radio', { checked: true })).toContainText('to come');

  for (const offline of [false, true]) {
    await setAirplaneMode(page, offline);
    await button(card, 'Conjugation').click();
    await expect(page.getByRole('dialog', { name: 'Conjugation' })).toContainText('ellos vinieron');
    await button(page, 'Back to the word').click();
  }
  await button(card, 'Can also be el vino, wine').click();
  await expect(card.getByRole('heading')).toHaveText('el vino');
  await expect(card).toContainText('noun, masculine');
});

test("an expression's card offers the single word, and recovers from being offline", async ({
  page,
  backend,
}) => {
  await startReading(page, backend);
  const card = await openWordCard(page, 'Sin');
  await expect(card.getByRole('heading')).toHaveText('sin embargo');

  await setAirplaneMode(page, true);
  await button(card, 'On its own: sin').click();
  await expect(card).toContainText('Translation unavailable offline');
  await setAirplaneMode(page, false);
  await button(card, 'Try again').click();
  await expect(card.getByRole('radio', { checked: true })).toContainText('without');
});

test('a saved word takes a new sentence, and the meaning that the reader picks', async ({
  page,
  backend,
}) => {
  await startReading(page, backend, await backend.signUp(), [
    'La casa es grande. Vendió una casa.',
  ]);
  const card = await openWordCard(page, 'casa');
  await button(card, 'Save').click();
  await expect(button(card, 'Unsave')).toBeVisible();
  await button(card, 'Close').click();

  await openWordCard(page, 'casa', 1);
  await button(card, 'Update to this sentence').click();
  const other = card.getByRole('radio').last();
  const meaning = (await other.getByText(/^\d\. /).innerText()).slice(3);
  await other.click();
  await button(card, 'Update to this meaning').click();
  await expect(button(card, 'Update to this meaning')).toBeHidden();

  await leaveForWords(page);
  const row = page.getByRole('button', { name: /casa/ });
  await expect(row).toContainText('Vendió una casa.');
  await expect(row).toContainText(meaning);
});

test('the speaker says how to get a Spanish voice when there is none', async ({
  page,
  backend,
}) => {
  await page.addInitScript(
    () => (speechSynthesis.getVoices = () => [{ lang: 'en-US', voiceURI: 'english' }]),
  );
  await startReading(page, backend);
  await button(await openWordCard(page, 'gato'), 'Hear it in Spanish').click();
  await expect(page.getByText('Install a Spanish voice in system settings')).toBeVisible();
});
