export type SpeechOutcome = 'done' | 'stopped' | 'no-voice';

export type SpeechOptions = {
  /** A multiple of the normal speed. */
  rate?: number;
  /** Called with each word's offset in the text. Some Android engines never call it. */
  onWordStart?(charIndex: number): void;
};

export type Speech = {
  /** Speaks `text` in Spanish. An utterance in progress resolves to "stopped". */
  speak(text: string, options?: SpeechOptions): Promise<SpeechOutcome>;
  stop(): void;
};
