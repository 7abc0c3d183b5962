import type { Speech } from '@/types/speech';

export const phoneSpeech: Speech = { speak: async () => 'no-voice', stop() {} };
