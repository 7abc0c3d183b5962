import { collapseSpaces } from '@glosa/core/text';
import { parse } from 'yaml';
import { z } from 'zod';

import type { SourceChapter } from '../books/source';
import { ALWAYS_FREE } from './copyright';
import { fingerprintOf, readDataFolder, type Work } from './work';

const frontMatterSchema = z.object({
  title: z.string(),
  /** Whose tale it retells. */
  source: z.string(),
  description: z.string(),
});

function chaptersOf(markdown: string, storyTitle: string): SourceChapter[] {
  return markdown
    .trim()
    .split(/^(?=# )/m)
    .map((chapter) => ({
      title: /^# (.+)/.exec(chapter)?.[1] ?? storyTitle,
      blocks: chapter
        .trim()
        .split(/\n\s*\n/)
        .map((text) => ({
          kind: text.startsWith('# ') ? 'heading' : 'paragraph',
          text: collapseSpaces(text.replace(/^# /, '')),
        })),
    }));
}

/** The starter retellings: Markdown with front matter, in which `# ` begins a chapter. */
export async function readStories(): Promise<Work[]> {
  return (await readDataFolder('stories', '.md')).map(({ name, text }) => {
    const [, frontMatter = '', ...body] = text.normalize('NFC').split(/^---$/m);
    const { title, source, description } = frontMatterSchema.parse(parse(frontMatter));
    const author = `After ${source}`;
    return {
      entry: {
        id: name,
        title,
        author,
        description,
        kind: 'story',
        edition: 'retelling',
        firstPublished: null,
        freeFrom: ALWAYS_FREE,
        fingerprint: fingerprintOf([title, author, body]),
      },
      readSource: async () => {
        return { title, author, chapters: chaptersOf(body.join(''), title), firstStoryChapter: 0 };
      },
    };
  });
}
