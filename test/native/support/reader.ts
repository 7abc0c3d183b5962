import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { findButton, findByRole, openTab, pressButton, waitForSheetToOpen } from './app';

const STORY_TITLE = 'La lechera';
const INCLUDE_HIDDEN = { includeHiddenElements: true };

const isOnScreen = (slot) => getAnimatedStyle(slot).transform[0].translateX === 0;

/** Resolves to the lines of the page on screen, once it has stopped sliding. */
export const findPageLines = () =>
  waitFor(() => {
    const slot = screen.getAllByTestId('page-slot', INCLUDE_HIDDEN).find(isOnScreen);
    return within(slot).getAllByTestId('page-line', INCLUDE_HIDDEN);
  });

async function openStoryFromCatalog(buttonName) {
  fireEvent.changeText(await findByRole('searchbox'), STORY_TITLE);
  await pressButton(new RegExp(STORY_TITLE));
  await pressButton(buttonName);
  await findPageLines();
}

/** Goes from Welcome to the first page of a story. */
export async function openStoryAsGuest() {
  await pressButton('Browse as guest');
  await openStoryFromCatalog('Read the first chapter');
}

/** Goes from a signed-in user's empty Library to the first page of a story. */
export async function addStory() {
  await openTab('Catalog');
  await openStoryFromCatalog('Add to library');
}

function firePageGesture(handlerName, event) {
  const gesture = screen
    .UNSAFE_getAllByType(GestureDetector)
    .find(({ props }) => props.children.props.testID === 'page')
    .props.gesture.toGestureArray()
    .find((candidate) => candidate.handlerName === handlerName);
  return act(async () => fireGestureHandler(gesture, [{ ...event, state: State.ACTIVE }]));
}

/** Returns a point inside "mañana", the second word of the story. */
async function findWordPoint() {
  const line = (await findPageLines()).find(({ props }) => props.children.startsWith('Una mañana'));
  const { left, top, paddingLeft, fontSize } = StyleSheet.flatten(line.props.style);
  return { x: left + paddingLeft + 4 * fontSize, y: top + fontSize };
}

export const tapWord = async () => firePageGesture('TapGestureHandler', await findWordPoint());

export const holdWord = async () =>
  firePageGesture('LongPressGestureHandler', await findWordPoint());

export const swipeLeft = () =>
  firePageGesture('PanGestureHandler', { translationX: -150, velocityX: -800 });

export async function openWordCard() {
  await tapWord();
  await pressButton('morning');
  await waitForSheetToOpen();
}

/** Saves "mañana" for a signed-in user, and returns to the Catalog. */
export async function saveWord() {
  await addStory();
  await openWordCard();
  await pressButton('Save');
  await findButton('Unsave');
  await pressButton('Close');
  await pressButton('Back');
}
