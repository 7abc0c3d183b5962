import { beforeEach, describe, expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

import { findButton, loadReleaseEntry, openTab, pressButton, renderApp } from './support/app';
import { nativeModules, notificationPermission } from './support/native-modules';
import { saveWord } from './support/reader';
import { callControlServer, signIn } from './support/sign-in';

const App = loadReleaseEntry();

beforeEach(() => void renderApp(App));

describe('an imported EPUB', () => {
  async function importBook() {
    const pickedFile = new File(Paths.cache, 'picked.epub');
    pickedFile.write(Uint8Array.from(await callControlServer('/epub')));
    nativeModules.ExpoDocumentPicker.getDocumentAsync.mockResolvedValueOnce({
      assets: [{ uri: pickedFile.uri, size: pickedFile.size, name: 'Sol & niño.epub' }],
    });
    await signIn({ premium: true });
    fireEvent.press(screen.getAllByRole('button', { name: 'Import' })[0]);
  }

  test('is announced by a notification', async () => {
    const { scheduleNotificationAsync } = nativeModules.ExpoNotificationScheduler;
    await importBook();
    await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalled());
    const [, content] = scheduleNotificationAsync.mock.lastCall;
    expect(content.title).toBe('Your book is ready');
  });

  test('is announced in the app when the notification permission is refused', async () => {
    notificationPermission.promptResult = 'denied';
    await importBook();
    expect(await screen.findByText(/is in your Library/)).toBeOnTheScreen();
  });
});

describe('an exported word list', () => {
  async function exportWords() {
    const { shareAsync } = nativeModules.ExpoSharing;
    await signIn();
    await saveWord();
    await openTab('Words');
    await pressButton('Export');
    await pressButton(/Spreadsheet/);
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const [fileUri] = shareAsync.mock.lastCall;
    return new File(fileUri);
  }

  test('is passed to the share sheet as a file', async () => {
    const sharedFile = await exportWords();
    expect(await sharedFile.text()).toContain('mañana');
  });

  test('is deleted with the account', async () => {
    const sharedFile = await exportWords();
    await openTab('Settings');
    await pressButton('Delete account');
    await pressButton('Delete everything');
    await findButton('Browse as guest');
    expect(sharedFile.exists).toBe(false);
  });
});
