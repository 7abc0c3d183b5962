import { batchesOf, type Batch, type BatchAnalyzer } from '../books/batches';
import type { SourceChapter } from '../books/source';
import { readStories } from '../catalog/stories';
import type { ContentContext } from '../content/pinned-files';
import { readCommonForms } from '../spanish/dictionary/reference';

/** Selects about 49,000 forms, two thirds of what one thread caches. */
const MIN_FORM_COUNT = 300;
/** Enough copies of the stories to hold those forms. */
const VARIED_COPY_COUNT = 20;
const LONG_WORD = /\p{Ll}{6,}/gu;

function replaceLongWords(
  { title, blocks }: SourceChapter,
  forms: Iterator<string, undefined>,
): SourceChapter {
  const replaced = blocks.map(({ kind, text }) => ({
    kind,
    text: text.replace(LONG_WORD, (word) => forms.next().value ?? word),
  }));
  return { title, blocks: replaced };
}

/**
 * The starter stories, then copies with common word forms in place of their long words. The
 * stories alone are too short and too simple to reach most of the analyser's code.
 */
async function createSampleBatches({ settings, logger }: ContentContext): Promise<Batch[]> {
  const context = { settings: { ...settings, CONTENT_DOWNLOADS: false }, logger };
  const sources = await Promise.all((await readStories()).map((work) => work.readSource(context)));
  const chapters = sources.flatMap((source) => source?.chapters ?? []);
  const forms = (await readCommonForms(context, MIN_FORM_COUNT)).values();
  const copies = Array.from({ length: VARIED_COPY_COUNT }, () =>
    chapters.map((chapter) => replaceLongWords(chapter, forms)),
  );
  return batchesOf([chapters, ...copies].flat());
}

/**
 * Runs a sample text through each of `analyzers`, so that the first import finds the code compiled
 * and the common word forms parsed. Resolves early when `signal` aborts.
 */
export async function warmUpAnalyzers(
  context: ContentContext,
  analyzers: BatchAnalyzer[],
  signal: AbortSignal,
): Promise<void> {
  const batches = await createSampleBatches(context);
  await Promise.all(
    analyzers.map(async (analyze) => {
      for (const batch of batches) {
        if (signal.aborted) return;
        await analyze(batch);
      }
    }),
  );
}
