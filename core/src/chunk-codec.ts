import { BLOCK_KINDS, placeOf, type Analysis, type Block, type Sentence } from './book';
import type { PartOfSpeech } from './translation';

export const CHUNK_FORMAT = 1;

/** An analysis whose lemma is an edit of the surface, so that many words share one pattern. */
type Pattern = [cut: number, suffix: string, pos: PartOfSpeech, form: string, sense: string | null];

/**
 * `spans` has a length for each token, preceded by `-1 - gap` when the gap before it is not one.
 * It is 0 when the tokens are the sentence's plain words, as they nearly always are.
 * `codes` has 0 for a token analysed as the same word last was, or else pattern and band, each + 1.
 */
type PackedSentence = [
  start: number,
  length: number,
  spans: number[] | 0,
  codes: number[],
  expressions?: PackedExpression[],
];
type PackedExpression = [
  tokens: number[],
  lemma: string,
  pos: PartOfSpeech,
  form: string,
  sense: string | null,
  band: number | null,
];
type PackedBlock = [kind: number, place: number, sentences: PackedSentence[]];

/** How a chunk travels and rests. Texts sit together because they compress better so. */
export type PackedChunk = {
  format: typeof CHUNK_FORMAT;
  texts: string[];
  patterns: Pattern[];
  blocks: PackedBlock[];
};

/** Part of the format. It avoids Unicode classes, whose tables differ between engines. */
const PLAIN_WORD = /[0-9A-Za-zÀ-ÿ]+/g;

function spansOf(words: { start: number; end: number }[]): number[] {
  const spans: number[] = [];
  let end = -1;
  for (const word of words) {
    if (word.start - end !== 1) spans.push(end - word.start - 1);
    spans.push(word.end - word.start);
    end = word.end;
  }
  return spans;
}

function plainSpans(text: string): number[] {
  const words = [];
  for (let word = PLAIN_WORD.exec(text); word; word = PLAIN_WORD.exec(text)) {
    words.push({ start: word.index, end: PLAIN_WORD.lastIndex });
  }
  return spansOf(words);
}

function packSpans({ text, tokens }: Sentence): number[] | 0 {
  const plainWords = text.match(PLAIN_WORD) ?? [];
  const isPlain =
    plainWords.length === tokens.length &&
    tokens.every(({ surface }, index) => surface === plainWords[index]);
  return isPlain ? 0 : spansOf(tokens);
}

function isSameAnalysis(a: Analysis, b: Analysis): boolean {
  return (
    a.lemma === b.lemma &&
    a.pos === b.pos &&
    a.form === b.form &&
    a.sense === b.sense &&
    a.band === b.band
  );
}

function isSamePattern(a: Pattern, b: Pattern): boolean {
  return a[0] === b[0] && a[2] === b[2] && a[4] === b[4] && a[1] === b[1] && a[3] === b[3];
}

function patternOf(word: string, { lemma, pos, form, sense }: Analysis): Pattern {
  let shared = 0;
  const maxShared = Math.min(word.length, lemma.length);
  while (shared < maxShared && word.charCodeAt(shared) === lemma.charCodeAt(shared)) shared += 1;
  return [word.length - shared, lemma.slice(shared), pos, form, sense];
}

export function packChunk(blocks: Block[]): PackedChunk {
  const patterns: Pattern[] = [];
  const indexesByForm = new Map<string, number[]>();
  const lastAnalyses = new Map<string, Analysis>();

  function codeOf(pattern: Pattern): number {
    const form = pattern[3];
    let indexes = indexesByForm.get(form);
    if (!indexes) indexesByForm.set(form, (indexes = []));
    for (const index of indexes) {
      if (isSamePattern(present(patterns[index]), pattern)) return index + 1;
    }
    indexes.push(patterns.length);
    return patterns.push(pattern);
  }

  function packSentence(sentence: Sentence, block: Block): PackedSentence {
    const codes: number[] = [];
    for (const token of sentence.tokens) {
      const word = token.surface.toLowerCase();
      const previous = lastAnalyses.get(word);
      if (previous && isSameAnalysis(previous, token)) {
        codes.push(0);
      } else {
        codes.push(codeOf(patternOf(word, token)), (token.band ?? -1) + 1);
        lastAnalyses.set(word, token);
      }
    }
    const packed: PackedSentence = [
      placeOf(sentence) - block.place,
      sentence.text.length,
      packSpans(sentence),
      codes,
    ];
    if (sentence.expressions.length > 0) {
      packed[4] = sentence.expressions.map((e) => [
        e.tokens,
        e.lemma,
        e.pos,
        e.form,
        e.sense,
        e.band,
      ]);
    }
    return packed;
  }

  return {
    format: CHUNK_FORMAT,
    texts: blocks.map((block) => block.text),
    patterns,
    blocks: blocks.map((block) => [
      BLOCK_KINDS.indexOf(block.kind),
      block.place,
      block.sentences.map((sentence) => packSentence(sentence, block)),
    ]),
  };
}

function present<T>(value: T | undefined): T {
  if (value === undefined) throw new Error('This chunk is damaged.');
  return value;
}

/** Throws when the chunk is damaged or in a format that this release does not know. */
export function unpackChunk(chunk: PackedChunk): Block[] {
  if (chunk.format !== CHUNK_FORMAT) throw new Error('This chunk has an unknown format.');
  const lastAnalyses = new Map<string, Analysis>();

  function unpackSentence(packed: PackedSentence, blockText: string, blockPlace: number): Sentence {
    const [offset, length, spans, codes, expressions = []] = packed;
    const sentence: Sentence = {
      id: String(blockPlace + offset),
      text: blockText.slice(offset, offset + length),
      tokens: [],
      expressions: expressions.map(([tokens, lemma, pos, form, sense, band]) => ({
        tokens,
        lemma,
        pos,
        form,
        sense,
        band,
      })),
    };
    let end = -1;
    let gap = 1;
    let next = 0;
    for (const span of spans || plainSpans(sentence.text)) {
      if (span < 0) {
        gap = -1 - span;
        continue;
      }
      const start = end + gap;
      end = start + span;
      gap = 1;
      const surface = sentence.text.slice(start, end);
      const word = surface.toLowerCase();
      const code = present(codes[next++]);
      if (code !== 0) {
        const [cut, suffix, pos, form, sense] = present(chunk.patterns[code - 1]);
        const band = present(codes[next++]) - 1;
        const lemma = word.slice(0, word.length - cut) + suffix;
        lastAnalyses.set(word, { lemma, pos, form, sense, band: band < 0 ? null : band });
      }
      sentence.tokens.push({ surface, start, end, ...present(lastAnalyses.get(word)) });
    }
    return sentence;
  }

  return chunk.blocks.map(([kind, place, sentences], index) => {
    const text = present(chunk.texts[index]);
    return {
      kind: present(BLOCK_KINDS[kind]),
      place,
      text,
      sentences: sentences.map((sentence) => unpackSentence(sentence, text, place)),
    };
  });
}
