import type { Expression, Token } from '@glosa/core/book';

import type { FindCandidates } from './context/candidates';
import { findCuedSense } from './context/cues';
import { tagSentence } from './context/tag-sentence';
import type { Word } from './context/word';
import { findExpressions, type FoundExpression } from './expressions/matcher';
import type { PatternIndex } from './expressions/patterns';
import { splitSentences } from './text/sentences';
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
  findCandidates: FindCandidates,
  patterns: PatternIndex,
  variety: Variety,
): AnalyzedSentence[] {
  const isCommonWord = (word: string) =>
    !['name', 'noun', 'adjective'].includes(findCandidates(word).chosen.pos);
  return splitSentences(paragraph, isCommonWord).map(({ start, text }) => {
    const words = tagSentence(
      text,
      findCandidates,
      opensWithSpeech(paragraph) || opensWithSpeech(text),
      variety,
    );
    const expressions = findExpressions(words, patterns).map(toExpression);
    return { start, text, tokens: words.map(toToken), expressions };
  });
}
