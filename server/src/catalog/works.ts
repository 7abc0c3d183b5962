import { readStories } from './stories';
import type { Work } from './work';

/** Everything in the catalog, in the order in which it is loaded and listed. */
export async function readWorks(_classicIds?: string[]): Promise<Work[]> {
  return readStories();
}
