import { readClassics } from './classics/classics';
import { readStories } from './stories';
import type { Work } from './work';

/** Good first classics, which head the list. */
const FEATURED = [
  'marianela',
  'el-almohadon-de-pluma',
  'el-monte-de-las-animas',
  'nene-traviesa',
  'adios-cordera',
  'niebla',
  'la-perla-rosa',
  'el-clavo',
  'a-la-deriva',
  'don-quijote-1',
];

export type ListedWork = Work & { position: number };

/** Everything in the catalog, in loading order: the stories need no download, so they go first. */
export async function readWorks(): Promise<ListedWork[]> {
  const [stories, classics] = await Promise.all([readStories(), readClassics()]);
  const featured = FEATURED.flatMap((id) => classics.filter(({ entry }) => entry.id === id));
  const others = classics.filter((work) => !featured.includes(work));
  const listed = [...featured, ...stories, ...others];
  return [...stories, ...featured, ...others].map((work) => {
    return { ...work, position: listed.indexOf(work) };
  });
}
