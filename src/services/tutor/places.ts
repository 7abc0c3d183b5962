import { placeOf, type BookOutline, type Sentence } from '@glosa/core/book';

/** A run of a book's places, up to but not including `end`. */
export type Span = { start: number; end: number };

export const WHOLE_BOOK: Span = { start: 0, end: Infinity };

export function isWithin({ start, end }: Span, place: number): boolean {
  return place >= start && place < end;
}

export function chapterSpan({ chapters }: BookOutline, chapter: number): Span {
  return { start: chapters[chapter]?.place ?? 0, end: chapters[chapter + 1]?.place ?? Infinity };
}

export function placedTokens(sentences: Sentence[]) {
  return sentences.flatMap((sentence) =>
    sentence.tokens.map(({ lemma, band, start }, token) => {
      return { lemma, band, place: placeOf(sentence) + start, word: { sentence, token } };
    }),
  );
}
