import { openAsGuest } from '../browser/support/accounts';
import { catalogSearch, openBookDetail } from '../browser/support/catalog';
import { button, openTab, setAirplaneMode } from '../browser/support/fixtures';
import { answerWordCheck } from '../browser/support/word-check';
import { addLongTitleNovel, STORY_TITLE } from './sample-data';
import { findText, runWithKeyboard, runWithRequestsPending } from './support';

export const catalogScenarios = {
  async catalog({ page, backend, capture }) {
    const novel = await addLongTitleNovel(backend);
    await runWithRequestsPending(page, `${backend.url}/catalog*`, async () => {
      await openAsGuest(page);
      await capture('loading', page.getByRole('progressbar', { name: 'Loading' }));
      await setAirplaneMode(page, true);
    });
    await capture('error', button(page, 'Try again'));
    await setAirplaneMode(page, false);
    await capture('list', findText(page, /Story · \d+ min/));

    await catalogSearch(page).fill('xyz');
    await runWithKeyboard(page, () =>
      capture('no-matches-keyboard', findText(page, 'No books match')),
    );
    await openBookDetail(page, STORY_TITLE);
    await capture('book-detail', button(page, 'Add to library'));
    await button(page, 'Back').click();
    await openBookDetail(page, novel.title);
    await capture('book-detail-long-title', button(page, 'Add to library'));
    await setAirplaneMode(page, true);
    await page.reload();
    await openTab(page, 'Novels');
    await capture('offline-long-title', findText(page, /^Offline$/));
  },

  async 'word-check'({ page, capture }) {
    await openAsGuest(page);
    await button(page, /^Which books fit you/).click();
    await page.getByRole('checkbox').first().check();
    await capture('round', button(page, 'Next'));
    await answerWordCheck(page, ({ band }) => band === null);
    await capture('not-counted', findText(page, 'That was hard to judge'));

    await button(page, 'Try again').click();
    await answerWordCheck(page, ({ band }) => band !== null && band <= 3);
    await capture('result', findText(page, 'Good places to start'));
    await button(page, 'Done').click();
    await page.getByRole('switch', { name: 'Best fit first' }).click();
    await capture('catalog-by-fit', findText(page, /You know about/));
    await openBookDetail(page, STORY_TITLE);
    await capture('book-detail-fit', button(page, 'Add to library'));
  },
};
