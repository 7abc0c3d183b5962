import { DAY_MS } from '@glosa/core/time';

import { seedWords, testWord } from '../support/words';
import { resumeApp, signInByMail } from './support/accounts';
import { button, expect, openTab, setAirplaneMode, test } from './support/fixtures';
import { openWords, wordRow } from './support/words';

const HOMBRO = testWord('hombro', {
  gender: 'm',
  surface: 'hombros',
  translation: 'shoulder',
  contextSentence: 'Le puso la capa sobre los hombros.',
});
const VENIR = testWord('venir', {
  pos: 'verb',
  surface: 'vino',
  libraryItemId: 'el-gato-con-botas',
});

const card = (page, name) => page.getByRole('heading', { name, exact: true });
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

async function answer(page, grade) {
  await button(page, 'Show translation').click();
  await button(page, grade).click();
}

async function reviewDueWord(page, grade) {
  await openTab(page, 'Words');
  await button(page, 'Review (1 due)').click();
  await answer(page, grade);
  await button(page, 'Done').click();
}

test(
  'acceptance 8: Good gives one day, and three the next time',
  { tag: '@accounts' },
  async ({ page, backend }) => {
    const email = 'grades-good@glosa.example';
    await signInByMail(page, backend, email);
    await seedWords(backend, await backend.db.User.findOne({ where: { authSubject: email } }), [
      HOMBRO,
    ]);

    await resumeApp(page);
    await reviewDueWord(page, 'Good 1 day');
    await expect(wordRow(page, 'hombro')).toContainText('Due tomorrow');
    await expect(button(page, 'Review (0 due)')).toBeVisible();

    backend.clock.advance(DAY_MS);
    try {
      await page.reload();
      await reviewDueWord(page, 'Good 3 days');
      await expect(wordRow(page, 'hombro')).toContainText('Due in 3 days');
    } finally {
      backend.clock.advance(-DAY_MS);
    }
  },
);

test('offline, a review blanks the word, undoes a grade and ends with a summary', async ({
  page,
  backend,
}) => {
  await openWords(page, backend, [HOMBRO, VENIR]);
  await button(page, 'Review (2 due)').click();
  await setAirplaneMode(page, true);
  await expect(shown(page, 'Le puso la capa sobre los ______.')).toBeVisible();
  await expect(shown(page, 'shoulder')).toBeHidden();
  await card(page, 'el hombro').click();
  await expect(shown(page, 'shoulder')).toBeVisible();

  await button(page, 'Hard 1 day').click();
  await expect(card(page, 'venir')).toBeVisible();
  await button(page, 'Undo last grade').click();
  await button(page, 'Easy 3 days').click();
  await answer(page, 'Again 1 day');
  await expect(shown(page, '2Words')).toBeVisible();
  await expect(shown(page, '50%Accuracy')).toBeVisible();

  await button(page, 'Practice the missed word').click();
  await expect(card(page, 'venir')).toBeVisible();
  await button(page, 'Close').click();
  await expect(wordRow(page, 'hombro')).toContainText('Due in 3 days');
  await expect(wordRow(page, 'venir')).toContainText('Due tomorrow');
});

test(
  "offline practice uses one book's words and does not change the schedule",
  { tag: '@tutor' },
  async ({ page, backend }) => {
    await openWords(page, backend, [HOMBRO, VENIR]);
    await button(page, 'Practice').click();
    const bookOption = button(page, 'El gato con botas 1 word');
    await expect(bookOption).toBeVisible();
    await setAirplaneMode(page, true);
    await bookOption.click();
    await expect(card(page, 'venir')).toBeVisible();
    await answer(page, 'Got it');
    await expect(card(page, 'Practice complete')).toBeVisible();
    await button(page, 'Done').click();
    await expect(wordRow(page, 'venir')).toContainText('Due today');
  },
);
