import { randomUUID } from 'node:crypto';

import { signInByMail } from './support/accounts';
import { openTestBook } from './support/test-book';
import { button, expect, test } from './support/fixtures';
import { bubble, getMarkedWords, pageText, tapWord } from './support/reader';
import { finishUtterance, getUtterance, installFakeVoice } from './support/speech';

const CHAPTERS = ['El gato duerme. La mesa cojea.', 'La casa es grande.'];

const expectUtterance = (page, expected) =>
  expect.poll(() => getUtterance(page)).toMatchObject(expected);

async function startListening(page, backend, { language = 'es-ES', guest = false } = {}) {
  await installFakeVoice(page, language);
  await openTestBook(page, backend, CHAPTERS, { guest });
  await button(page, 'Listen').click();
}

test.describe('Listen', { tag: '@tutor' }, () => {
  test('highlights each sentence and continues into the next chapter', async ({
    page,
    backend,
  }) => {
    await startListening(page, backend);
    for (const words of ['El gato duerme', 'La mesa cojea', 'La casa es grande']) {
      await expectUtterance(page, { text: `${words}.` });
      await expect.poll(() => getMarkedWords(page, 'narration-mark')).toBe(words);
      await finishUtterance(page);
    }
    await expect(page.getByText(/^You have finished/)).toBeVisible();
  });

  test('a tap on a word pauses, and Play resumes the same sentence', async ({ page, backend }) => {
    await startListening(page, backend);
    await finishUtterance(page);
    await tapWord(page, 'gato');
    await expect(bubble(page)).toContainText('cat');
    expect(await getUtterance(page)).toBeNull();
    await button(page, 'Play').click();
    await expectUtterance(page, { text: 'La mesa cojea.' });
  });

  test('starts at the sentence of the tapped word', async ({ page, backend }) => {
    await startListening(page, backend);
    await button(page, 'Stop listening').click();
    await tapWord(page, 'mesa');
    await button(page, 'Listen').click();
    await expectUtterance(page, { text: 'La mesa cojea.' });
  });

  test('skips forward and back by sentence', async ({ page, backend }) => {
    await startListening(page, backend);
    await button(page, 'Next sentence').click();
    await expectUtterance(page, { text: 'La mesa cojea.' });
    await button(page, 'Previous sentence').click();
    await expectUtterance(page, { text: 'El gato duerme.' });
  });

  test('changes speed while playing', async ({ page, backend }) => {
    await startListening(page, backend);
    await button(page, 'Speed: 1×').click();
    await page.getByRole('radio', { name: '0.8×' }).click();
    await expectUtterance(page, { text: 'El gato duerme.', rate: 0.8 });
  });

  test('a guest signs in to hear the second chapter', async ({ page, backend }) => {
    await startListening(page, backend, { guest: true });
    await finishUtterance(page);
    await finishUtterance(page);
    await signInByMail(page, backend, `${randomUUID()}@example.com`);
    await expectUtterance(page, { text: 'La casa es grande.' });
    expect(await pageText(page)).toBe('La casa es grande.');
  });

  test('says when no Spanish voice is installed', async ({ page, backend }) => {
    await startListening(page, backend, { language: 'en-US' });
    await expect(page.getByText('Install a Spanish voice in system settings')).toBeVisible();
    await expect(button(page, 'Listen')).toBeVisible();
  });
});
