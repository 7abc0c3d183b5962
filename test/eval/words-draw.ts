// Prints a sample to label, without the analyser's output: tsx test/eval/words-draw.ts SEED
import { sharedPath } from '../../dev/server/local-defaults';
import { offlineContent } from '../support/spanish';
import { drawSample, findOccurrence, readCatalogText } from './words-catalog';

const SAMPLE_SIZE = 300;
const CONTEXT_CHARS = 80;

const catalog = await readCatalogText(offlineContent(sharedPath('content')));
for (const word of drawSample(catalog, Number(process.argv[2]), SAMPLE_SIZE)) {
  const { bookId, surface, occurrence } = word;
  const { paragraph, start } = findOccurrence(catalog.get(bookId), surface, occurrence);
  const before = paragraph.slice(Math.max(0, start - CONTEXT_CHARS), start);
  const context = `${before}*${paragraph.slice(start, start + CONTEXT_CHARS)}`;
  console.log([bookId, surface, occurrence, context.replaceAll('\n', ' ')].join('\t'));
}
