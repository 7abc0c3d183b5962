export type SpeechOutcome = 'done' | 'stopped' | 'no-voice';

export type Speech = {
  /** Speaks in Spanish, in place of whatever was being spoken. A `rate` of 1 is normal. */
  speak(text: string, rate?: number): Promise<SpeechOutcome>;
  stop(): void;
};
