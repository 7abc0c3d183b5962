import { openSignedIn } from '../browser/support/accounts';
import { bookRow, downloadButton } from '../browser/support/catalog';
import { button, setAirplaneMode } from '../browser/support/fixtures';
import { chooseFile, runWithWorkerBlocked } from '../browser/support/imports';
import { turnPage } from '../browser/support/reader';
import { buildEpub, buildPictureEpub, buildProtectedEpub } from '../support/epub';
import { addLongTitleNovel, addToLibrary, STORY_TITLE } from './sample-data';
import { findSheet, findText, runWithRequestsPending } from './support';

export const libraryScenarios = {
  async library({ page, backend, capture }) {
    const novel = await addLongTitleNovel(backend);
    const user = await backend.signUp();
    await addToLibrary(user, ['lazaro', novel.id, 'el-gato-con-botas']);
    await openSignedIn(page, backend, { user });
    await bookRow(page, STORY_TITLE).click();
    await turnPage(page);
    await button(page, 'Back').click();
    await capture('books', findText(page, 'Continue reading'));

    await downloadButton(page, STORY_TITLE).click();
    await capture('downloads', findSheet(page, 'Downloads'));
    await setAirplaneMode(page, true);
    await button(page, 'Download: Word translations').click();
    await capture('downloads-offline', findText(page, 'Waiting for a connection'));
    await button(page, 'Remove from library').click();
    await capture('removed', button(page, 'Undo'));
  },

  async import({ page, backend, capture }) {
    await openSignedIn(page, backend, { premium: true });
    await capture('empty-library', findText(page, 'No books yet'));
    await chooseFile(page, buildProtectedEpub());
    await capture('copy-protected', findText(page, 'copy-protected'));
    await button(page, 'Dismiss').click();

    await runWithWorkerBlocked(backend, async () => {
      await runWithRequestsPending(page, '**/imports?*', async () => {
        await chooseFile(page, buildEpub());
        await capture('uploading', button(page, 'Cancel uploading Mi libro'));
      });
      await capture('preparing', findText(page, 'Still preparing this book'));
    });
    await capture('ready', downloadButton(page, 'El molinero'));
    await chooseFile(page, buildPictureEpub());
    await capture('failed', button(page, 'Delete Láminas'));
  },
};
