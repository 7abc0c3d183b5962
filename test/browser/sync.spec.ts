import { seedWords, testWord } from '../support/words';
import { openSignedIn, resumeApp } from './support/accounts';
import { bookRow, downloadButton, openBook } from './support/catalog';
import { button, expect, openTab, setAirplaneMode, test } from './support/fixtures';
import { bubble, pageText, tapWord, turnPage } from './support/reader';
import { wordRow, wordRows } from './support/words';

const STORY = 'El gato con botas';

async function saveWordOnPage(page, word) {
  await tapWord(page, word);
  await bubble(page).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Unsave')).toBeVisible();
  await button(page.getByRole('dialog'), 'Close').click();
}

test(
  'two phones work offline, restart, reconnect and agree',
  { tag: '@accounts' },
  async ({ newPhone, backend }) => {
    test.slow();
    const user = await backend.signUp();
    await seedWords(backend, user, [testWord('olla'), testWord('jarra', { grades: ['easy'] })]);
    const [first, second] = [await newPhone(), await newPhone()];
    let lastPageRead;

    await test.step('a book added on one phone reaches the other', async () => {
      await openSignedIn(first, backend, { user });
      await openBook(first, STORY);
      await tapWord(first, 'molinero');
      await expect(bubble(first)).toContainText('miller');
      await button(first, 'Back').click();
      await openTab(first, 'Library');
      await expect
        .poll(async () => (await user.call('GET', '/library')).body.items)
        .toHaveLength(1);
      await openSignedIn(second, backend, { user });
      for (const phone of [first, second]) {
        await expect(downloadButton(phone, STORY)).toHaveAccessibleName(/Downloaded$/);
        await setAirplaneMode(phone, true);
      }
    });

    await test.step('the first saves a word, reads on and edits a translation', async () => {
      await bookRow(first, STORY).click();
      await saveWordOnPage(first, 'molinero');
      await turnPage(first);
      lastPageRead = await pageText(first);
      await button(first, 'Back').click();
      await openTab(first, 'Words');
      await wordRow(first, 'olla').click();
      await first.getByRole('textbox', { name: 'Translation' }).fill('cooking pot');
      await button(first, 'Save').click();
      await expect(wordRow(first, 'olla')).toContainText('cooking pot');
    });

    await test.step('the second grades that word and deletes another', async () => {
      await openTab(second, 'Words');
      for (const name of ['Review (1 due)', 'Show translation', 'Good 1 day', 'Done']) {
        await button(second, name).click();
      }
      await wordRow(second, 'jarra').click();
      await button(second, 'Delete word').click();
      await button(second, 'Delete').click();
      await expect(wordRows(second)).toHaveCount(1);
    });

    for (const phone of [first, second]) {
      await phone.reload();
      await openTab(phone, 'Words');
      await setAirplaneMode(phone, false);
    }

    for (const phone of [first, second]) {
      await expect(async () => {
        await resumeApp(phone);
        expect((await wordRows(phone).allTextContents()).sort()).toEqual([
          expect.stringMatching(/^molinero.*Due today.*miller/),
          expect.stringMatching(/^olla.*Due tomorrow.*cooking pot/),
        ]);
      }).toPass();
      await openTab(phone, 'Library');
      await bookRow(phone, STORY).click();
      expect(await pageText(phone)).toBe(lastPageRead);
    }
  },
);
