import { addTestBook } from '../support/books';
import { buildEpub } from '../support/epub';
import { openAsGuest, openSignedIn, signInByMail } from './support/accounts';
import { bookRow, catalogSearch, openBookDetail } from './support/catalog';
import { button, expect, openTab, setAirplaneMode, test } from './support/fixtures';
import { chooseFile } from './support/imports';
import { waitForServerEntry } from './support/server-data';
import { answerWordCheck } from './support/word-check';

const COVERAGE_TEXT = /You know about \d+% of the words/;

const getInvitation = (page) => page.getByRole('button', { name: 'Which books fit you?' });
const isCommonWord = ({ band }) => band !== null && band <= 2;

async function completeCheck(page) {
  await openTab(page, 'Catalog');
  await getInvitation(page).click();
  await answerWordCheck(page, isCommonWord);
  await button(page, 'Done').click();
}

test.describe('the word check', { tag: '@tutor' }, () => {
  test('lets the Catalog sort by best fit', async ({ page, backend }) => {
    const hardBook = { title: 'Medida difícil', chapters: ['El murciélago andrajoso.'] };
    const easyBook = { title: 'Medida fácil', chapters: ['La casa es de él.'] };
    await addTestBook(backend, { ...hardBook, position: -3 });
    await addTestBook(backend, { ...easyBook, position: -2 });
    await openAsGuest(page);
    await completeCheck(page);

    await catalogSearch(page).fill('Medida');
    const isEasyBookFirst = async () => {
      const easyBox = await bookRow(page, easyBook.title).boundingBox();
      const hardBox = await bookRow(page, hardBook.title).boundingBox();
      return easyBox.y < hardBox.y;
    };
    await expect.poll(isEasyBookFirst).toBe(false);

    await catalogSearch(page).clear();
    await page.getByRole('switch', { name: 'Best fit first' }).click();
    await catalogSearch(page).fill('Medida');
    await expect.poll(isEasyBookFirst).toBe(true);
  });

  test('taken offline gives the same coverage on a second device', async ({
    page,
    backend,
    newPhone,
  }) => {
    const user = await openSignedIn(page, backend);
    await openTab(page, 'Catalog');
    await expect(getInvitation(page)).toBeVisible();
    await expect(page.getByText(COVERAGE_TEXT)).toHaveCount(0);
    await setAirplaneMode(page, true);
    await completeCheck(page);
    await catalogSearch(page).fill('La lechera');
    const coverage = await bookRow(page, 'La lechera').getByText(COVERAGE_TEXT).innerText();

    await setAirplaneMode(page, false);
    await waitForServerEntry(backend, user, /^check/);
    const secondDevice = await newPhone();
    await openSignedIn(secondDevice, backend, { user });
    await openBookDetail(secondDevice, 'La lechera');
    await expect(button(secondDevice, 'Add to library')).toBeVisible();
    await expect(secondDevice.getByText(coverage).filter({ visible: true })).toHaveCount(1);
  });

  test('gives an import its coverage in the Library', async ({ page, backend }) => {
    await openSignedIn(page, backend, { premium: true });
    await chooseFile(page, buildEpub());
    await completeCheck(page);
    await openTab(page, 'Library');
    await expect(bookRow(page, 'El molinero')).toContainText(COVERAGE_TEXT, { timeout: 40_000 });
  });

  test('is not counted when the invented words are claimed', async ({ page }) => {
    await openAsGuest(page);
    await getInvitation(page).click();
    await answerWordCheck(page, ({ band }) => band === null);
    await expect(page.getByText('You chose 16 of the 16 invented words')).toBeVisible();
    await button(page, 'Close').click();
    await expect(getInvitation(page)).toBeVisible();
  });

  test('asks before discarding answered rounds', async ({ page }) => {
    await openAsGuest(page);
    await getInvitation(page).click();
    await button(page, 'Next').click();
    await button(page, 'Close').click();
    await button(page, 'Keep going').click();
    await expect(page.getByText('2 / 8')).toBeVisible();
  });

  test('of a guest is kept at sign-in', async ({ page, backend }) => {
    const email = 'checked@glosa.example';
    await openAsGuest(page);
    await completeCheck(page);
    await openTab(page, 'Words');
    await button(page, 'Sign in').click();
    await signInByMail(page, backend, email);
    const user = await backend.db.User.findOne({ where: { authSubject: email } });
    await waitForServerEntry(backend, user, /^check/);
    await openTab(page, 'Catalog');
    await expect(page.getByText(COVERAGE_TEXT).first()).toBeVisible();
  });
});
