import type { ContentContext } from '../content/pinned-files';
import type { Spanish } from './types';

export async function loadSpanish(_context: ContentContext): Promise<Spanish> {
  return {
    version: '0',
    hasReference: false,
    analyze: (paragraph) =>
      [...paragraph.matchAll(/\S[^.!?]*[.!?]*/g)].map((s) => ({
        start: s.index,
        text: s[0],
        expressions: [],
        tokens: [...s[0].matchAll(/\p{L}+/gu)].map((w) => ({
          surface: w[0],
          start: w.index,
          end: w.index + w[0].length,
          lemma: w[0].toLowerCase(),
          pos: 'unknown' as const,
          form: '',
          sense: null,
          band: 0,
        })),
      })),
    readings: () => [],
    conjugate: () => null,
    modernize: (sentence) => sentence,
  };
}
