import { readPinnedFile } from '../../content/pinned-files';
import { freeFromOf } from '../copyright';
import { fingerprintOf, type Work } from '../work';
import { extractChapters } from './extract';
import { readManifest, type Volume } from './manifest';

function toWork(volume: Volume, work: Volume['works'][number]): Work {
  const { author, died, sha256, markup } = volume;
  const { id, title, description, kind, published, layout } = work;
  return {
    entry: {
      id,
      title,
      author,
      description,
      kind,
      edition: work.abridged ? 'abridged' : 'original',
      firstPublished: work.undated ? null : published,
      // The term of an anonymous work runs from its publication.
      freeFrom: freeFromOf({ died: died ?? published, published }),
      fingerprint: fingerprintOf([title, author, sha256, markup, layout]),
    },
    async readSource(context) {
      const bytes = await readPinnedFile(volume, context);
      if (!bytes) return null;
      const chapters = extractChapters(bytes, volume, work);
      return { title, author, chapters, firstStoryChapter: layout.prefaces };
    },
  };
}

export async function readClassics(): Promise<Work[]> {
  const volumes = await readManifest();
  return volumes.flatMap((volume) => volume.works.map((work) => toWork(volume, work)));
}
