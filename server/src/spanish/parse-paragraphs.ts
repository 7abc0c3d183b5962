import type { FindCandidates } from './context/candidates';
import { splitSentences, type SentenceSpan } from './text/sentences';
import { opensWithSpeech, splitWords, type WrittenWord } from './text/tokens';

/** A paragraph that is split into sentences and words, and is ready to be tagged. */
export type ParsedParagraph = {
  sentences: (SentenceSpan & { writtenWords: WrittenWord[] })[];
  findCandidates: FindCandidates;
};

export function parseParagraph(paragraph: string, findCandidates: FindCandidates): ParsedParagraph {
  const spans = splitSentences(
    paragraph,
    (word) => !['name', 'noun', 'adjective'].includes(findCandidates(word).chosen.pos),
  );
  const sentences = spans.map(({ start, text }) => {
    const isSpeech = opensWithSpeech(paragraph) || opensWithSpeech(text);
    return { start, text, writtenWords: splitWords(text, isSpeech) };
  });
  return { sentences, findCandidates };
}

/**
 * Also parses the distinct words of `paragraphs` in one pass, into a small table. Parsing a word
 * only when the tagger reaches it is slower, because each evicts the other from the CPU cache.
 */
export function parseParagraphs(
  paragraphs: string[],
  findCandidates: FindCandidates,
): ParsedParagraph[] {
  const parsed = paragraphs.map((paragraph) => parseParagraph(paragraph, findCandidates));
  const surfaces = new Set<string>();
  for (const { writtenWords } of parsed.flatMap(({ sentences }) => sentences)) {
    for (const { surface } of writtenWords) surfaces.add(surface);
  }
  const vocabulary = new Map<string, ReturnType<FindCandidates>>();
  for (const surface of surfaces) vocabulary.set(surface, findCandidates(surface));

  const findInVocabulary: FindCandidates = (surface) =>
    vocabulary.get(surface) ?? findCandidates(surface);
  return parsed.map(({ sentences }) => ({ sentences, findCandidates: findInVocabulary }));
}
