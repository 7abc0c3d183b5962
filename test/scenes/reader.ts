import { openSignedIn } from '../browser/support/accounts';
import { openBook } from '../browser/support/catalog';
import { button, closeSheet, setAirplaneMode } from '../browser/support/fixtures';
import { openSentenceSheet, openWordCard } from '../browser/support/lookup';
import { bubble, pageLines, setAppearance, swipePage, tapWord } from '../browser/support/reader';
import { installFakeVoice } from '../browser/support/speech';
import { openWords } from '../browser/support/words';
import { addLongTitleNovel, addShortStory, SAVED_WORDS } from './sample-data';
import { findSheet, findText, runWithKeyboard, runWithRequestsPending } from './support';

export const readerScenarios = {
  async reader({ page, backend, capture }) {
    await openSignedIn(page, backend);
    await openBook(page, 'Lázaro');
    await capture('first-page', findText(page, 'Tap a word for its meaning'));
    await button(page, 'Got it').click();
    await button(page, 'Appearance').click();
    await capture('appearance', findSheet(page, 'Appearance'));
    await closeSheet(page);

    await button(page, 'Contents').click();
    await capture('contents', findSheet(page, 'Contents'));
    await button(page, /^El escudero, \d+ min/).click();
    await capture('after-jump', button(page, /^Return to \d+%/));
    await button(page, /Move through the book/).click();
    await capture('slider', page.getByRole('slider'));
    await button(page, 'Close').click();

    await setAppearance(page, { choices: ['Sepia', 'Dyslexic'] });
    await button(page, 'Appearance').click();
    await capture('sepia-dyslexic', findSheet(page, 'Appearance'));
  },

  async 'listen-and-search'({ page, backend, capture }) {
    await installFakeVoice(page);
    await openSignedIn(page, backend);
    await openBook(page, 'Lázaro');
    await button(page, 'Got it').click();
    await button(page, 'Listen').click();
    await button(page, 'Next sentence').click();
    await capture('listening', button(page, 'Pause'));
    await button(page, /^Speed/).click();
    await capture('speed', page.getByRole('radiogroup', { name: 'Speed' }));
    await page.getByRole('radio').first().click();
    await button(page, 'Stop listening').click();

    await button(page, 'Search in this book').click();
    const searchField = page.getByRole('searchbox', { name: 'Search in this book' });
    await runWithKeyboard(page, () => capture('search-keyboard', searchField));
    await searchField.fill('xyz');
    await capture('no-matches', findText(page, 'No matches'));
    await searchField.fill('ir');
    const firstMatch = page.getByTestId('search-matches').getByRole('button').first();
    await capture('matches', firstMatch);
    await firstMatch.click();
    await capture('match-on-page', button(page, 'Next match'));
  },

  async lookup({ page, backend, capture }) {
    const story = await addShortStory(backend);
    await openWords(page, backend, SAVED_WORDS);
    await openBook(page, story.title);
    await tapWord(page, 'vino');
    await capture('bubble-and-underlines', bubble(page).getByText('came'));
    await bubble(page).click();
    await capture('word-card', button(page, 'Save'));
    await button(page, 'Conjugation').click();
    await capture('conjugation', findText(page, 'vinieron'));
    await button(page, 'Back to the word').click();
    await closeSheet(page);

    await openSentenceSheet(page, 'invierno');
    await capture('sentence', findText(page, 'One winter night'));
    await closeSheet(page);
    await button(page, /^Una noche de invierno/).press('Enter');
    await capture('screen-reader-menu', button(page, 'Translate sentence'));
    await closeSheet(page);

    await setAppearance(page, { choices: ['Sepia'] });
    await openWordCard(page, 'molinero');
    await capture('saved-word-card-sepia', button(page, 'Unsave'));
  },

  async 'reader-offline'({ page, backend, capture }) {
    const novel = await addLongTitleNovel(backend);
    await openSignedIn(page, backend);
    await runWithRequestsPending(page, '**/chunks/*', async () => {
      await openBook(page, novel.title);
      await capture('loading', page.getByRole('progressbar', { name: 'Loading' }).first());
      await setAirplaneMode(page, true);
    });
    await capture('not-downloaded', findText(page, "You're offline"));
    await setAirplaneMode(page, false);
    await capture('long-title', pageLines(page).first());

    await setAirplaneMode(page, true);
    await tapWord(page, 'mesa');
    await capture('bubble', bubble(page).getByText('Translation unavailable offline'));
    await openSentenceSheet(page, 'mesa');
    await capture('sentence', button(page, 'Try again'));
    await closeSheet(page);
    await button(page, 'Contents').click();
    await capture('contents-long-title', findSheet(page, 'Contents'));
  },

  async chapter({ page, backend, capture }) {
    const story = await addShortStory(backend);
    await openSignedIn(page, backend);
    await openBook(page, story.title);
    await setAppearance(page, { size: 16 });
    await button(page, 'Key words').click();
    await capture('key-words', button(page, 'Save: murciélago'));
    await closeSheet(page);

    await tapWord(page, 'molinero');
    await bubble(page).getByText('miller').waitFor();
    await button(page, 'Your look-ups').click();
    await button(page, 'Save: molinero').click();
    await capture('look-ups', button(page, 'Saved: molinero'));
    await closeSheet(page);
    await swipePage(page);
    await capture('book-finished', findText(page, 'You have finished'));
  },
};
