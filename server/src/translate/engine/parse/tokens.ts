import type { Word } from '../../../spanish/context/word';
import { CONTRACTIONS } from '../../../spanish/text/contractions';
import { ABBREVIATIONS } from '../../../spanish/text/sentences';
import { isCapitalized } from '../../../spanish/text/tokens';
import type { TaggedSentence } from '../../../spanish/types';
import type { TransferLexicon } from '../lexicon';
import { createPhrase, createTerm, type Phrase, type Punctuation } from '../phrase';
import { refineReadings } from './readings';
import { selectExpressions, selectSense } from './senses';
import { convertWord } from './words';

const STOP = /[.;:!?¡¿…—―–\n]|--|\s-|-[\s,]/;

function classifyPunctuation(text: string): Punctuation['lemma'] {
  if (STOP.test(text)) return '.';
  if (/[([]/.test(text)) return '(';
  if (/[)\]]/.test(text)) return ')';
  if (/["»”],/.test(text)) return '.';
  return text.includes(',') ? ',' : '"';
}

/** The sentence's first and last gaps are always stops, so every word has two neighbours. */
function convertGap(text: string, previous?: Word, next?: Word): Punctuation[] {
  const gap = text.slice(previous ? previous.start + previous.surface.length : 0, next?.start);
  const isExpanded = previous?.chosen.pos !== 'name' && ABBREVIATIONS.has(previous?.key ?? '');
  const english = isExpanded && next ? gap.replace(/^\. ?/, ' ') : gap;
  const isEdge = !previous || !next;
  if (english === ' ' && !isEdge) return [];
  const isInitial =
    /^(?:\p{Lu}{1,2}|Jr|St)$/u.test(previous?.surface ?? '') && /^\. ?$/.test(english);
  const lemma = isEdge ? '.' : classifyPunctuation(isInitial ? '' : english);
  const precedesCapital = next?.gap === 'opening' && isCapitalized(next.surface);
  return [
    Object.assign(createPhrase('punctuation'), {
      lemma,
      english,
      precedesCapital,
      mode: 'narration' as const,
    }),
  ];
}

function splitContraction(phrase: Phrase, lastWord: Word): Phrase[] {
  const [preposition] = CONTRACTIONS.get(lastWord.chosen.lemma) ?? [];
  if (!preposition || phrase.kind === 'punctuation') return [phrase];
  const article = createTerm('determiner', 'the', 'el');
  if (phrase.lemma.includes(' ')) return [phrase, article];
  return [{ ...phrase, lemma: preposition, english: phrase.english.replace(/ the$/, '') }, article];
}

/** One phrase for each word, fixed expression and run of punctuation in `text`. */
export function convertTokens(
  lexicon: TransferLexicon,
  text: string,
  sentence: TaggedSentence,
): Phrase[] {
  const { words } = sentence;
  refineReadings(words);
  const expressions = selectExpressions(lexicon, sentence);
  const phrases = words.flatMap((word, index) => {
    const expression = expressions.find(({ tokens }) => tokens.includes(index));
    if (expression && expression.tokens[0] !== index) return [];
    const phrase = expression
      ? convertWord(word, expression.parse, expression.sense)
      : convertWord(word, word.chosen, selectSense(lexicon, words, word));
    const lastWord = words[expression?.tokens.at(-1) ?? index] ?? word;
    return [...convertGap(text, words[index - 1], word), ...splitContraction(phrase, lastWord)];
  });
  return [...phrases, ...convertGap(text, words.at(-1))];
}
