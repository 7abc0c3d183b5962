import { beforeEach, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { findButton, loadReleaseEntry, pressButton, renderApp } from './support/app';
import { openStoryAsGuest } from './support/reader';

const App = loadReleaseEntry();

beforeEach(async () => {
  renderApp(App);
  await openStoryAsGuest();
  await pressButton('Appearance');
});

test('a sheet hides the screen from the screen reader until it closes', async () => {
  await findButton('Close');
  expect(screen.queryByRole('button', { name: 'Contents' })).toBeNull();
  await pressButton('Close');
  expect(await findButton('Contents')).toBeOnTheScreen();
});

test('a stepper announces its new value', async () => {
  await pressButton('Increase line spacing');
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1.8'),
  );
});
