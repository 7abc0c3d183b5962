import { button, closeSheet } from '../browser/support/fixtures';
import { resumeApp } from '../browser/support/accounts';
import { openWords, wordRow } from '../browser/support/words';
import { seedWords } from '../support/words';
import { SAVED_WORDS, seedReadingHistory } from './sample-data';
import { findSheet, findText, runWithKeyboard } from './support';

const findWordSearch = (page) => page.getByRole('searchbox', { name: 'Search your words' });

export const wordsScenarios = {
  async words({ page, backend, capture }) {
    await openWords(page, backend, SAVED_WORDS);
    await capture('list', button(page, 'Review (2 due)'));
    await button(page, 'Export').click();
    await capture('export', findSheet(page, 'Export words'));
    await closeSheet(page);
    await findWordSearch(page).fill('xyz');
    await runWithKeyboard(page, () =>
      capture('no-matches-keyboard', findText(page, 'No words match')),
    );

    await findWordSearch(page).fill('desgracia');
    await wordRow(page, 'desgraciadamente').click();
    await capture('edit', button(page, 'Delete word'));
    const translationField = page.getByRole('textbox', { name: 'Translation' });
    await translationField.clear();
    await button(page, 'Save').click();
    await translationField.focus();
    await runWithKeyboard(page, () => capture('edit-error-keyboard', page.getByRole('alert')));
    await button(page, 'Back').click();
    await capture('discard-changes', button(page, 'Keep editing'));
  },

  async review({ page, backend, capture }) {
    await openWords(page, backend, SAVED_WORDS);
    await button(page, 'Review (2 due)').click();
    await capture('question', button(page, 'Show translation'));
    await button(page, 'Show translation').click();
    await button(page, /^Good/).click();
    await button(page, 'Show translation').click();
    await capture('answer-long-word', button(page, /^Again/));
    await button(page, /^Again/).click();
    await capture('summary', findText(page, 'Review complete'));
    await button(page, 'Done').click();

    await button(page, 'Review (0 due)').click();
    await capture('nothing-due', findText(page, 'Nothing is due'));
    await button(page, 'Close').click();
    await button(page, 'Practice').click();
    await capture('practice-choice', findSheet(page, 'Practice'));
    await button(page, /^All words/).click();
    await button(page, 'Show translation').click();
    await capture('practice', button(page, 'Got it'));
  },

  async progress({ page, backend, capture }) {
    const user = await openWords(page, backend, []);
    await capture('no-words', findText(page, 'No words yet'));
    await button(page, 'Progress').click();
    await capture('empty', findText(page, 'Words read each day'));

    await seedWords(backend, user, SAVED_WORDS);
    await seedReadingHistory(user);
    await resumeApp(page);
    await capture('charts', page.getByRole('img', { name: 'Words read each day' }));
    await button(page, 'Back').click();
    await seedWords(backend, user, 48);
    await resumeApp(page);
    await capture('read-only-words', findText(page, 'words are read-only'));
  },
};
