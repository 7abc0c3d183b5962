import type { ContentContext } from '../../content/pinned-files';
import type { Spanish } from '../../spanish/types';

export type EngineContext = ContentContext & { spanish: Promise<Spanish> };

export type Engine = {
  /** What to do when it does not load. */
  remedy: string;
  /** Starts the engine if it is not running. */
  translate(spanish: string): Promise<string>;
  stop(): Promise<void>;
};
