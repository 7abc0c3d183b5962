import * as ExpoSpeech from 'expo-speech';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { phoneSpeech } from '../speech';

vi.mock('expo-speech', () => ({
  VoiceQuality: { Enhanced: 'Enhanced' },
  maxSpeechInputLength: 4000,
  getAvailableVoicesAsync: vi.fn(),
  speak: vi.fn((_text, { onDone }) => onDone()),
  stop: vi.fn(),
}));

const install = (voices) =>
  ExpoSpeech.getAvailableVoicesAsync.mockResolvedValue(
    Object.entries(voices).map(([identifier, language]) => ({ identifier, language })),
  );

beforeEach(() => void vi.clearAllMocks());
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
