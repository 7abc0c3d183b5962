import * as ExpoSpeech from 'expo-speech';
import { AppState, Platform } from 'react-native';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { phoneSpeech } from '../speech';

vi.mock('expo-speech', () => ({
  VoiceQuality: { Enhanced: 'Enhanced' },
  maxSpeechInputLength: 4000,
  getAvailableVoicesAsync: vi.fn(),
  speak: vi.fn((_text, { onDone }) => onDone()),
  stop: vi.fn(),
}));

vi.mock('react-native', () => ({ AppState: { addEventListener: vi.fn() }, Platform: {} }));

const [[, emitAppStateChange]] = AppState.addEventListener.mock.calls;

const install = (voices) =>
  ExpoSpeech.getAvailableVoicesAsync.mockResolvedValue(
    Object.entries(voices).map(([identifier, language]) => ({ identifier, language })),
  );

beforeEach(() => {
  vi.clearAllMocks();
  emitAppStateChange();
});
afterEach(() => vi.useRealTimers());

test('names a voice from Spain that works offline', async () => {
  install({ english: 'en-US', mexican: 'es-MX', 'es-network': 'es-ES', 'es-local': 'es-ES' });
  expect(await phoneSpeech.speak('casa')).toBe('done');
  expect(ExpoSpeech.speak).toHaveBeenCalledWith(
    'casa',
    expect.objectContaining({ language: 'es-ES', voice: 'es-local' }),
  );
});

test('stays silent without a Spanish voice, and when the list of voices never comes', async () => {
  install({ english: 'en-US', estonian: 'est' });
  expect(await phoneSpeech.speak('casa')).toBe('no-voice');

  vi.useFakeTimers();
  ExpoSpeech.getAvailableVoicesAsync.mockReturnValue(new Promise(() => {}));
  const outcome = phoneSpeech.speak('casa');
  await vi.runAllTimersAsync();
  expect(await outcome).toBe('no-voice');
  expect(ExpoSpeech.speak).not.toHaveBeenCalled();
});

test('a new utterance replaces one that has not started', async () => {
  install({ mexican: 'es-MX' });
  expect(await Promise.all([phoneSpeech.speak('uno'), phoneSpeech.speak('dos')])).toEqual([
    'stopped',
    'done',
  ]);
  expect(ExpoSpeech.speak).toHaveBeenCalledOnce();
});

test('lists the voices once for consecutive utterances', async () => {
  install({ mexican: 'es-MX' });
  await phoneSpeech.speak('uno');
  await phoneSpeech.speak('dos');
  expect(ExpoSpeech.getAvailableVoicesAsync).toHaveBeenCalledOnce();
});

test('detects a voice that was removed while the app was inactive', async () => {
  install({ mexican: 'es-MX' });
  await phoneSpeech.speak('uno');
  install({});
  emitAppStateChange();
  expect(await phoneSpeech.speak('dos')).toBe('no-voice');
});

test.each([
  ['android', 1.6, 1.6],
  ['ios', 1.6, 1.2],
  ['ios', 0.8, 0.8],
])('on %s, converts rate %d to %d', async (platform, rate, expectedRate) => {
  Platform.OS = platform;
  install({ mexican: 'es-MX' });
  await phoneSpeech.speak('uno', { rate });
  expect(ExpoSpeech.speak.mock.lastCall[1].rate).toBeCloseTo(expectedRate);
});

test('ignores word boundaries that arrive after stop', async () => {
  install({ mexican: 'es-MX' });
  const onWordStart = vi.fn();
  ExpoSpeech.speak.mockImplementationOnce((_text, { onBoundary }) => {
    onBoundary({ charIndex: 0 });
    phoneSpeech.stop();
    onBoundary({ charIndex: 4 });
  });
  await phoneSpeech.speak('uno dos', { onWordStart });
  expect(onWordStart.mock.calls).toEqual([[0]]);
});
