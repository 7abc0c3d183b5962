import type { Variety } from '../spanish/text/variety';
import type { AnalyzedSentence, Spanish } from '../spanish/types';
import type { SourceBlock } from './source';

/** Bounds the memory of one `parseParagraphs` call, and how long it blocks the event loop. */
const WINDOW_CHARS = 50_000;

function* splitIntoWindows(blocks: SourceBlock[]): Generator<string[]> {
  let texts: string[] = [];
  let charCount = 0;
  for (const { text } of blocks) {
    if (charCount >= WINDOW_CHARS) {
      yield texts;
      texts = [];
      charCount = 0;
    }
    texts.push(text);
    charCount += text.length;
  }
  yield texts;
}

/** Yields the sentences of each block in turn. */
export function* analyzeBlocks(
  blocks: SourceBlock[],
  variety: Variety,
  spanish: Spanish,
): Generator<AnalyzedSentence[], undefined> {
  for (const texts of splitIntoWindows(blocks)) {
    const parsed = spanish.parseParagraphs(texts);
    for (const [index, text] of texts.entries())
      yield spanish.analyze(text, variety, parsed[index]);
  }
}
