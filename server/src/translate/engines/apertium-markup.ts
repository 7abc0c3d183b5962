import type { Analysis } from '@glosa/core/book';
import { collapseSpaces } from '@glosa/core/text';

import { bubbleText } from '../../spanish/bubble-text';
import type { AnalyzedSentence, Spanish } from '../../spanish/types';

/*
 * Apertium orders an English sentence tolerably, but its dictionary is small and made for news.
 * So words go in with a tag, which follows each to its place in the English, where ours replaces it.
 */

const RESERVED = /[\\[\]{}^$/@<>*#~]/g;
const TAGGED = /\[\[w:(\d+)([^\]]*)\]\](.*?)\[\[\/\]\]/g;
/** A reserved character that was set aside, a stray tag, an unknown word, or another mark. */
const MARKED = /\[\\(.)\]|\[\[[^\]]*\]\]|[*@]([\p{L}\p{N}]+)|[*@#~]/gu;
const VOWEL_SOUND = /^(?!eu|one|once|u[^aeiou][aeiou])[aeiou]|^(?:un[aeou]|hour|hon(?:est|o)|heir)/;
const OPEN_CLASSES = ['noun', 'verb', 'adjective', 'adverb', 'interjection'];
/** Apertium merges these with the next word: "se fue" is "left", and "más alto" is "taller". */
const JOINS_NEXT = /^(?:me|te|se|nos|os|más)$/i;
const AUXILIARY = /^(?:will|would)$/i;

/** A word or a whole expression. `preferred` says that our English is the safer choice. */
type Term = {
  start: number;
  end: number;
  english: string;
  isExpression: boolean;
  preferred: boolean;
};

/** Apertium has rules of its own for the commonest words, but takes a lone "sí" for "himself". */
function isPreferred({ lemma, pos, band }: Analysis, previous = ''): boolean {
  return OPEN_CLASSES.includes(pos) && (band !== 0 || lemma === 'sí') && !JOINS_NEXT.test(previous);
}

function termsOf(spanish: Spanish, sentence: AnalyzedSentence): Term[] {
  const { tokens, expressions } = sentence;
  return tokens.flatMap((token, index) => {
    const expression = expressions.find((each) => each.tokens.includes(index));
    const group = expression?.tokens ?? [index];
    const last = tokens[index + group.length - 1];
    const english = bubbleText(spanish, sentence, index)?.replace(/, .*/, '');
    if (!english || !last || group.some((member, at) => member !== index + at)) return [];
    const isVerb = (expression ?? token).pos === 'verb';
    return {
      start: sentence.start + token.start,
      end: sentence.start + last.end,
      english: isVerb ? english.replace(/^to /, '') : english,
      isExpression: expression !== undefined,
      preferred: expression ? !isVerb : isPreferred(token, tokens[index - 1]?.surface),
    };
  });
}

const setAside = (text: string) => text.replace(RESERVED, '[\\$&]');

/** Words without a tag of their own would take on a neighbour's. */
const leaveToApertium = (text: string) =>
  setAside(text).replace(/\p{L}+(?: \p{L}+)*/gu, '[[w:own]]$&[[/]]');

function inCaseOf(model: string, english: string): string {
  const isCapitalized = /^\P{L}*\p{Lu}/u.test(model);
  return isCapitalized ? english.replace(/\p{L}/u, (first) => first.toUpperCase()) : english;
}

/** Closes up spaces, and makes "a" or "an" suit the word that now follows it. */
function tidy(english: string): string {
  return collapseSpaces(english)
    .replace(/ ([,.;:!?…»)])/g, '$1')
    .replace(/(^A|(?<= )a)n? (?=([a-z]+))/g, (_match, article: string, next: string) =>
      VOWEL_SOUND.test(next) ? `${article}n ` : `${article} `,
    );
}

/** Gives the text to send to Apertium, and a function that turns its answer into clean English. */
export function markUp(spanish: Spanish, text: string) {
  const terms = spanish.analyze(text).flatMap((sentence) => termsOf(spanish, sentence));
  const tagged = terms.filter(({ preferred }) => preferred);
  const pieces = tagged.map(({ start, end }, index) => {
    const gap = text.slice(tagged[index - 1]?.end, start);
    return `${leaveToApertium(gap)}[[w:${index}]]${setAside(text.slice(start, end))}[[/]]`;
  });

  function replaceTagged(answer: string): string {
    const tags = Array.from(answer.matchAll(TAGGED), ([, tag]) => tag);
    const placed = new Set<string>();
    return answer.replace(TAGGED, (_match, tag: string, otherTags: string, theirs: string) => {
      const term = tagged[Number(tag)];
      // "did not want" and "most famous" are Apertium's grammar at work.
      const isBuiltUp = !term?.isExpression && tags.indexOf(tag) !== tags.lastIndexOf(tag);
      if (!term || isBuiltUp || AUXILIARY.test(theirs) || otherTags.replaceAll(`; w:${tag}`, ''))
        return theirs;
      if (placed.has(tag)) return '';
      placed.add(tag);
      return inCaseOf(theirs, term.english);
    });
  }

  function fillIn(word: string): string {
    const term = terms.find(({ start, end }) => text.slice(start, end) === word);
    return term && /^\p{L}{2,}$/u.test(word) ? inCaseOf(word, term.english) : word;
  }

  return {
    marked: pieces.join('') + leaveToApertium(text.slice(tagged.at(-1)?.end)),
    toEnglish(answer: string): string {
      const english = replaceTagged(answer).replace(
        MARKED,
        (_match, literal = '', unknown?: string) => (unknown ? fillIn(unknown) : literal),
      );
      return inCaseOf(text, tidy(english));
    },
  };
}
