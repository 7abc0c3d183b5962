import { indexAtPlace, type BookOutline, type WordInSentence } from '@glosa/core/book';
import { keyWords } from '@glosa/core/vocabulary/key-words';

import type { Gloss } from '@/types/gloss';

import type { Account } from '../compose';
import { termOf } from '../translations/term';
import { placesLookedUp } from './journal';
import { chapterSpan, placedTokens } from './places';
import { knownRecords } from './records';

/** About two hours of reading. Of a longer chapter, only this much around the reader is weighed. */
const MOST_CHUNKS = 8;

export type ChapterWord = { word: WordInSentence; gloss: Gloss; count: number };

export type ChapterWords = {
  words: ChapterWord[];
  /** Some text or meanings are neither on the phone nor within reach. */
  incomplete: boolean;
};

type Reader = Pick<Account, 'books' | 'facts' | 'words' | 'translations' | 'tutor'>;

async function readChunks({ books }: Reader, outline: BookOutline, indexes: number[]) {
  const chunks = await Promise.all(
    indexes.map((index) => books.chunk(outline, index).catch(() => null)),
  );
  const sentences = chunks.flatMap((blocks) => blocks ?? []).flatMap((block) => block.sentences);
  return { sentences, lacksText: chunks.includes(null) };
}

async function withMeanings(
  { translations }: Reader,
  bookId: string,
  chosen: Omit<ChapterWord, 'gloss'>[],
  lacksText: boolean,
): Promise<ChapterWords> {
  const glosses = await translations.glossAll(
    bookId,
    chosen.map(({ word }) => word),
  );
  const words = chosen.flatMap(({ word, count }, index) => {
    const gloss = glosses[index];
    return gloss?.kind === 'found' || gloss?.kind === 'offline' ? { word, count, gloss } : [];
  });
  return { words, incomplete: lacksText || glosses.some(({ kind }) => kind === 'offline') };
}

/** The unfamiliar words that matter most in the chapter that holds `place`. Never rejects. */
export async function findKeyWords(reader: Reader, outline: BookOutline, place: number) {
  const { facts, words, tutor } = reader;
  const chapter = indexAtPlace(outline.chapters, place);
  const all = outline.chunks.flatMap((chunk, index) => (chunk.chapter === chapter ? index : []));
  const here = all.indexOf(indexAtPlace(outline.chunks, place));
  const [{ sentences, lacksText }] = await Promise.all([
    readChunks(reader, outline, all.slice(0, here + MOST_CHUNKS).slice(-MOST_CHUNKS)),
    facts.load(),
    words.load(),
  ]);
  const isSettled = (lemma: string) =>
    words.all.get().has(lemma) || knownRecords.has(facts.all.get(), lemma);
  const chosen = keyWords(sentences, tutor.vocabulary.get()?.known ?? [], isSettled);
  return withMeanings(reader, outline.id, chosen, lacksText);
}

/** The words looked up in that chapter, in its order, each lemma once. Never rejects. */
export async function findLookUps(reader: Reader, outline: BookOutline, place: number) {
  await reader.facts.load();
  const span = chapterSpan(outline, indexAtPlace(outline.chapters, place));
  const places = placesLookedUp(reader.facts.all.get(), outline.id, span);
  const chunks = new Set(Array.from(places, (each) => indexAtPlace(outline.chunks, each)));
  const { sentences, lacksText } = await readChunks(
    reader,
    outline,
    [...chunks].sort((a, b) => a - b).slice(-MOST_CHUNKS),
  );
  const byLemma = new Map<string, Omit<ChapterWord, 'gloss'>>();
  for (const { word } of placedTokens(sentences).filter((token) => places.has(token.place))) {
    const { lemma } = termOf(word).analysis;
    const first = byLemma.get(lemma) ?? { word, count: 0 };
    byLemma.set(lemma, { ...first, count: first.count + 1 });
  }
  return withMeanings(reader, outline.id, [...byLemma.values()], lacksText);
}
