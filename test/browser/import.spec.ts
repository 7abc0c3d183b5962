import { buildEpub, buildPictureEpub, buildProtectedEpub, noise, PNG } from '../support/epub';
import { buyPremium, openSignedIn } from './support/accounts';
import { bookRow, downloadButton } from './support/catalog';
import { button, expect, setAirplaneMode, test } from './support/fixtures';
import { chooseFile, pressImport, runWithWorkerBlocked } from './support/imports';
import { bubble, tapWord } from './support/reader';

const PREPARING = 'Still preparing this book';

const notification = (page) => page.getByRole('status', { name: 'Notification' });
const expectReady = (page) =>
  expect(downloadButton(page, 'El molinero')).toBeVisible({ timeout: 40_000 });

test.describe('importing', { tag: '@premium' }, () => {
  test('acceptance 5: a 2 MB EPUB is prepared, becomes ready and is announced', async ({
    page,
    backend,
  }) => {
    await openSignedIn(page, backend, { premium: true });
    await runWithWorkerBlocked(backend, async () => {
      await chooseFile(
        page,
        buildEpub({ cover: PNG, files: { 'OPS/plate.jpg': noise(2_000_000) } }),
      );
      await page.getByText(PREPARING, { exact: true }).click();
      await expect(page.getByText("You can open it as soon as it's ready.")).toBeVisible();
    });

    await expect(notification(page)).toContainText('“El molinero” is in your Library.', {
      timeout: 40_000,
    });
    await expect(page.getByText(PREPARING, { exact: true })).toBeHidden();
    await expect(bookRow(page, 'El molinero').locator('img')).toBeVisible();
    await bookRow(page, 'El molinero').click();
    await tapWord(page, 'casa');
    await expect(bubble(page)).toContainText('house');
  });

  test('acceptance 6: a copy-protected EPUB is refused and leaves no item', async ({
    page,
    backend,
  }) => {
    const user = await openSignedIn(page, backend, { premium: true });
    await chooseFile(page, buildProtectedEpub());
    await expect(
      page.getByText("This book is copy-protected and can't be imported."),
    ).toBeVisible();
    expect((await user.call('GET', '/library')).body.items).toEqual([]);
    await expect(page.getByText('No books yet')).toBeVisible();
    await button(page, 'Dismiss').click();
    await expect(page.getByRole('alert')).toBeHidden();
  });

  test('a free reader subscribes, and the import goes on', async ({ page, backend }) => {
    await openSignedIn(page, backend);
    await pressImport(page);
    await chooseFile(page, buildEpub(), buyPremium);
    await expectReady(page);
  });

  test('a book of pictures shows why it failed, and can be deleted', async ({ page, backend }) => {
    await openSignedIn(page, backend, { premium: true });
    await chooseFile(page, buildPictureEpub());
    await expect(page.getByRole('alert').filter({ hasText: 'only pictures' })).toBeVisible({
      timeout: 40_000,
    });
    await button(page, 'Delete Láminas').click();
    await expect(page.getByText('No books yet')).toBeVisible();
  });

  test('an upload without a network can be tried again', async ({ page, backend }) => {
    await openSignedIn(page, backend, { premium: true });
    await setAirplaneMode(page, true);
    await chooseFile(page, buildEpub());
    await expect(page.getByText("Glosa can't be reached.")).toBeVisible();
    await setAirplaneMode(page, false);
    await button(page, 'Try again to upload Mi libro').click();
    await expectReady(page);
  });

  test('an upload can be cancelled', async ({ page, backend }) => {
    await openSignedIn(page, backend, { premium: true });
    await page.route('**/imports?*', () => {});
    await chooseFile(page, buildEpub());
    await expect(page.getByRole('progressbar', { name: 'Uploading Mi libro' })).toBeVisible();
    await Promise.all([
      page.waitForEvent('requestfailed', (request) => request.url().includes('/imports')),
      button(page, 'Cancel uploading Mi libro').click(),
    ]);
    await expect(page.getByText('No books yet')).toBeVisible();
  });
});
