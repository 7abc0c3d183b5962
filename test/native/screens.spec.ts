import { beforeEach, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import {
  findButton,
  findByRole,
  loadReleaseEntry,
  openTab,
  pressButton,
  renderApp,
} from './support/app';
import { addStory, holdWord, saveWord } from './support/reader';
import { signIn } from './support/sign-in';

const App = loadReleaseEntry();

beforeEach(async () => {
  renderApp(App);
  await signIn();
});

test.each([
  { tab: 'Words', buttons: [/mañana/], expectedText: 'Saved word' },
  {
    tab: 'Words',
    buttons: [/^Review/, /Show translation/, /^Good/],
    expectedText: 'Review complete',
  },
  {
    tab: 'Words',
    buttons: ['Progress', 'Take the word check'],
    expectedText: 'Tap the words you know',
  },
  { tab: 'Library', buttons: [/^Downloads for/], expectedText: 'Word translations' },
])('the $tab tab leads to "$expectedText"', async ({ tab, buttons, expectedText }) => {
  await saveWord();
  await openTab(tab);
  for (const name of buttons) await pressButton(name);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the Settings tab leads to About', async () => {
  await openTab('Settings');
  await pressButton(/About Glosa/);
  expect(await findByRole('heading', { name: /^About/ })).toBeOnTheScreen();
});

test('holding a word opens the translation of its sentence', async () => {
  await addStory();
  await holdWord();
  expect(await findButton('Save sentence context')).toBeOnTheScreen();
});
