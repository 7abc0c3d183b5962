import type { ContentContext } from '../../content/pinned-files';
import type { SentenceEngine } from '../../services';

export function startSentenceEngine(_context: ContentContext): SentenceEngine {
  return {
    ready: () => null,
    translate: () => Promise.reject(new Error('No engine is ready.')),
    stop: async () => {},
  };
}
