import * as ExpoSpeech from 'expo-speech';

import type { Speech, SpeechOutcome } from '@/types/speech';

const LANGUAGE = 'es-ES';
/** A browser that has no voices never answers. */
const VOICE_LIST_TIMEOUT_MS = 3000;

function rank({ identifier, language, quality }: ExpoSpeech.Voice): number {
  // Android's network voices are silent offline, and iOS's Eloquence voices sound robotic.
  const isLastResort = /network|eloquence/i.test(identifier);
  const isFromSpain = language.replace('_', '-') === LANGUAGE;
  const isEnhanced = quality === ExpoSpeech.VoiceQuality.Enhanced;
  return 4 * Number(!isLastResort) + 2 * Number(isFromSpain) + Number(isEnhanced);
}

/** Asked each time, since the reader may just have installed or removed a voice. */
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

let finishCurrent: ((outcome: SpeechOutcome) => void) | undefined;

function stop(): void {
  finishCurrent?.('stopped');
  finishCurrent = undefined;
  void ExpoSpeech.stop();
}

function speak(text: string, rate = 1): Promise<SpeechOutcome> {
  stop();
  return new Promise((finish) => {
    finishCurrent = finish;
    void findSpanishVoice().then((voice) => {
      if (finishCurrent !== finish) return;
      if (!voice) return finish('no-voice');
      ExpoSpeech.speak(text.slice(0, ExpoSpeech.maxSpeechInputLength), {
        language: LANGUAGE,
        // Given only a language, Android may read Spanish in the phone's own.
        voice: voice.identifier,
        rate,
        // The app's audio session would obey the silent switch on iOS.
        useApplicationAudioSession: false,
        onDone: () => finish('done'),
        onStopped: () => finish('stopped'),
        // Android lists voices whose data is not installed, and then fails to speak with them.
        onError: () => finish('no-voice'),
      });
    });
  });
}

export const phoneSpeech: Speech = { speak, stop };
