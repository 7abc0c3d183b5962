import * as ExpoSpeech from 'expo-speech';
import { AppState, Platform } from 'react-native';

import type { Speech, SpeechOptions, SpeechOutcome } from '@/types/speech';

const LANGUAGE = 'es-ES';
/** A browser that has no voices never answers. */
const VOICE_LIST_TIMEOUT_MS = 3000;
/** On iOS, rates from 1 to 2 give about one to four times the normal speed. */
const IOS_SPEED_PER_RATE = 3;

function rank({ identifier, language, quality }: ExpoSpeech.Voice): number {
  // Android's network voices are silent offline, and iOS's Eloquence voices sound robotic.
  const isLastResort = /network|eloquence/i.test(identifier);
  const isFromSpain = language.replace('_', '-') === LANGUAGE;
  const isEnhanced = quality === ExpoSpeech.VoiceQuality.Enhanced;
  return 4 * Number(!isLastResort) + 2 * Number(isFromSpain) + Number(isEnhanced);
}

async function findSpanishVoice(): Promise<ExpoSpeech.Voice | undefined> {
  const voices = await Promise.race([
    ExpoSpeech.getAvailableVoicesAsync().catch(() => []),
    new Promise<ExpoSpeech.Voice[]>((resolve) =>
      setTimeout(() => resolve([]), VOICE_LIST_TIMEOUT_MS),
    ),
  ]);
  return voices
    .filter(({ language }) => /^es(?:[-_]|$)/i.test(language))
    .sort((a, b) => rank(b) - rank(a))[0];
}

let cachedVoice: ExpoSpeech.Voice | undefined;
// Voices are installed and removed in the system settings, so only while the app is inactive.
AppState.addEventListener('change', () => (cachedVoice = undefined));

/** Cached, so that consecutive utterances do not each wait for the list of voices. */
async function getSpanishVoice(): Promise<ExpoSpeech.Voice | undefined> {
  cachedVoice ??= await findSpanishVoice();
  return cachedVoice;
}

function toPlatformRate(rate: number): number {
  return Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) / IOS_SPEED_PER_RATE : rate;
}

let finishCurrent: ((outcome: SpeechOutcome) => void) | undefined;

function stop(): void {
  finishCurrent?.('stopped');
  finishCurrent = undefined;
  void ExpoSpeech.stop();
}

function speak(
  text: string,
  { rate = 1, onWordStart }: SpeechOptions = {},
): Promise<SpeechOutcome> {
  stop();
  return new Promise((finish) => {
    finishCurrent = finish;
    void getSpanishVoice().then((voice) => {
      if (finishCurrent !== finish) return;
      if (!voice) return finish('no-voice');
      ExpoSpeech.speak(text.slice(0, ExpoSpeech.maxSpeechInputLength), {
        language: LANGUAGE,
        // Given only a language, Android may read Spanish in the phone's own.
        voice: voice.identifier,
        rate: toPlatformRate(rate),
        // The app's audio session would obey the silent switch on iOS.
        useApplicationAudioSession: false,
        onBoundary: ({ charIndex }: { charIndex: number }) => {
          if (finishCurrent === finish) onWordStart?.(charIndex);
        },
        onDone: () => finish('done'),
        onStopped: () => finish('stopped'),
        // Android lists voices whose data is not installed, and then fails to speak with them.
        onError: () => finish('no-voice'),
      });
    });
  });
}

export const phoneSpeech: Speech = { speak, stop };
