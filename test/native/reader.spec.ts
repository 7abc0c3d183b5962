import { beforeEach, describe, expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  findButton,
  findByRole,
  loadReleaseEntry,
  pressButton,
  renderApp,
  waitForLabelRemoval,
} from './support/app';
import { nativeModules } from './support/native-modules';
import {
  findPageLines,
  openStoryAsGuest,
  openWordCard,
  swipeLeft,
  tapWord,
} from './support/reader';
import { setAppState } from './support/system-events';

const App = loadReleaseEntry();

beforeEach(async () => {
  renderApp(App);
  await openStoryAsGuest();
});

test('tapping a word shows its translation in a bubble', async () => {
  await tapWord();
  expect(await findButton('morning')).toBeOnTheScreen();
});

test('the Word card pronounces its word with a Spanish voice', async () => {
  await openWordCard();
  await pressButton('Hear it in Spanish');
  await waitFor(() =>
    expect(nativeModules.ExpoSpeech.speak).toHaveBeenCalledWith(
      expect.any(String),
      expect.stringContaining('mañana'),
      expect.objectContaining({ voice: 'spanish-voice' }),
    ),
  );
});

test('the handle closes the Word card', async () => {
  await openWordCard();
  await pressButton('Close');
  await waitForLabelRemoval('Word card');
  expect(await findButton('Appearance')).toBeOnTheScreen();
});

test('a swipe moves the next page on screen', async () => {
  const getFirstLineText = async () => (await findPageLines())[0].props.children;
  const textBeforeSwipe = await getFirstLineText();
  await waitFor(() => expect(screen.getAllByTestId('page-slot')).toHaveLength(2));
  await swipeLeft();
  await waitFor(async () => expect(await getFirstLineText()).not.toBe(textBeforeSwipe));
});

test('a swipe updates the progress', async () => {
  await swipeLeft();
  await waitFor(() => expect(screen.getByTestId('percent-read')).not.toHaveTextContent('0%'));
});

test('the Appearance sheet changes the font of the page', async () => {
  await pressButton('Appearance');
  fireEvent.press(await findByRole('radio', { name: 'Sans' }));
  await waitFor(async () => {
    const lines = await findPageLines();
    expect(lines.at(-1)).toHaveStyle({ fontFamily: 'AtkinsonHyperlegible' });
  });
  await pressButton('Reset');
});

test('the progress slider has the role that VoiceOver can adjust', async () => {
  await pressButton(/Move through the book/);
  const { props } = await screen.findByLabelText('Place in the book');
  expect(props.role ?? props.accessibilityRole).toBe('adjustable');
});

test('a search result opens on the page', async () => {
  await pressButton('Search in this book');
  fireEvent.changeText(await findByRole('searchbox'), 'una manana');
  await pressButton(/Una mañana/);
  expect(await findButton('End search')).toBeOnTheScreen();
});

describe('Listen', () => {
  const { ExpoSpeech } = nativeModules;

  beforeEach(async () => {
    await pressButton('Listen');
    await waitFor(() => expect(ExpoSpeech.speak).toHaveBeenCalledTimes(1));
  });

  test('speaks the next sentence after the native done event', async () => {
    const [utteranceId, firstText] = ExpoSpeech.speak.mock.lastCall;
    ExpoSpeech.emit('Exponent.speakingDone', { id: utteranceId });
    await waitFor(() => expect(ExpoSpeech.speak).toHaveBeenCalledTimes(2));
    const [, secondText] = ExpoSpeech.speak.mock.lastCall;
    expect(secondText).not.toBe(firstText);
  });

  test('pauses when the app goes to the background', async () => {
    await setAppState('background');
    expect(await findButton('Play')).toBeOnTheScreen();
  });
});
