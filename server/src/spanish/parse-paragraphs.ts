import type { Candidates, FindCandidates } from './context/candidates';
import { mapArray } from './map-array';
import { splitSentences, type SentenceSpan } from './text/sentences';
import { splitWords } from './text/tokens';

/** A paragraph's sentences, with the candidate readings of each word. */
export type ParsedParagraph = (SentenceSpan & { forms: Candidates[] })[];

/**
 * Splits `paragraphs`, then parses their distinct words in one pass. Parsing a word only when the
 * tagger reaches it is slower, because each evicts the other from the CPU cache.
 */
export function parseParagraphs(
  paragraphs: string[],
  findCandidates: FindCandidates,
): ParsedParagraph[] {
  const indexesBySurface = new Map<string, number>();

  function internSurface(surface: string): number {
    let index = indexesBySurface.get(surface);
    if (index === undefined) indexesBySurface.set(surface, (index = indexesBySurface.size));
    return index;
  }

  function isCommonWord(word: string): boolean {
    return !['name', 'noun', 'adjective'].includes(findCandidates(word).chosen.pos);
  }

  const splitParagraphs = paragraphs.map((paragraph) =>
    splitSentences(paragraph, isCommonWord).map(({ start, text }) => {
      return { start, text, indexes: mapArray(splitWords(text), internSurface) };
    }),
  );
  const vocabulary = Array.from(indexesBySurface.keys(), findCandidates);
  return splitParagraphs.map((sentences) =>
    sentences.map(({ start, text, indexes }) => {
      return { start, text, forms: mapArray(indexes, (index) => vocabulary[index] as Candidates) };
    }),
  );
}
