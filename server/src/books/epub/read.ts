import type { Spanish } from '../../spanish/types';
import type { BookSource } from '../source';
import { findCuts } from './cuts';
import { EpubFault } from './fault';
import { readFlow } from './flow';
import { splitFrontMatter } from './front-matter';
import { createHyphenMender } from './hyphens';
import { placeNotes } from './notes';
import type { Epub } from './open';
import { mendParagraphs, splitOverlong, trimBreaks } from './paragraphs';
import { dropRunningHeads, isPdfConversion } from './pdf-pages';
import { createNamer, divide } from './sections';

type Options = { title: string; spanish: Pick<Spanish, 'readings'> };

export async function readEpub(epub: Epub, { title, spanish }: Options): Promise<BookSource> {
  const isFromPdf = isPdfConversion(epub);
  const printed = await readFlow(epub);
  const flow = placeNotes(isFromPdf ? dropRunningHeads(printed) : printed, epub.contents.entries);
  if (!flow.some((block) => /\p{L}/u.test(block.text))) {
    throw new EpubFault(epub.isIncomplete ? 'invalid' : 'no-text');
  }

  const cuts = findCuts(flow, epub, isFromPdf);
  const { front, story } = splitFrontMatter(divide(flow, cuts, isFromPdf), epub);
  const sections = front.concat(story);
  const nameOf = createNamer(sections, title);
  const mendHyphens = createHyphenMender(
    flow,
    (word) => spanish.readings(word).length > 0,
    isFromPdf,
  );
  const chapters = sections.map((section, index) => ({
    title: nameOf(section, index),
    blocks: trimBreaks(mendParagraphs(section.blocks, isFromPdf))
      .map(({ kind, text }) => ({ kind, text: mendHyphens(text) }))
      .flatMap(splitOverlong),
  }));
  return {
    title,
    author: epub.author,
    chapters,
    firstStoryChapter: front.length,
  };
}
