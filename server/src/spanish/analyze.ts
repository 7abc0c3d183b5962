import type { Expression, Token } from '@glosa/core/book';

import { findCuedSense } from './context/cues';
import { tagWords } from './context/tag-sentence';
import type { Word } from './context/word';
import { findExpressions, type FoundExpression } from './expressions/matcher';
import type { PatternIndex } from './expressions/patterns';
import { mapArray } from './map-array';
import type { ParsedParagraph } from './parse-paragraphs';
import { opensWithSpeech } from './text/tokens';
import type { Variety } from './text/variety';
import type { AnalyzedSentence } from './types';

function toToken({ surface, start, chosen: reading }: Word, index: number, words: Word[]): Token {
  const { lemma, pos, form } = reading;
  const cued = reading.hasCues
    ? findCuedSense({ words, first: index, last: index, reading })
    : null;
  const sense = cued?.sense.id ?? reading.defaultSense;
  const band = reading.isVocabulary ? reading.band : null;
  return { surface, start, end: start + surface.length, lemma, pos, form, sense, band };
}

function toExpression({
  tokens,
  parse: { entry, form, band },
  sense,
}: FoundExpression): Expression {
  return { tokens, lemma: entry.lemma, pos: entry.pos, form, sense: sense.id, band };
}

export function analyzeParagraph(
  paragraph: string,
  sentences: ParsedParagraph,
  patterns: PatternIndex,
  variety: Variety,
): AnalyzedSentence[] {
  return sentences.map(({ start, text, forms }) => {
    const isSpeech = opensWithSpeech(paragraph) || opensWithSpeech(text);
    const words = tagWords(text, forms, isSpeech, variety);
    const expressions = findExpressions(words, patterns).map(toExpression);
    const tokens = mapArray(words, (word, index) => toToken(word, index, words));
    return { start, text, tokens, expressions };
  });
}
