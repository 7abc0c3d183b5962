import { collapseSpaces } from '@glosa/core/text';

import type { NounPhrase, Phrase } from '../phrase';
import { convertPunctuation } from './punctuation';
import { capitalizeFirst, inflectIndefiniteArticles } from './spelling';
import { renderVerbGroup } from './verb-group';

export function renderNounPhrase(noun: NounPhrase): string {
  const determiners = noun.determiners.map(({ english }) => english);
  // "mozo joven" would be "young young man".
  const modifiers = [...new Set(noun.modifiers)].filter(
    (modifier) => !noun.english.startsWith(`${modifier} `),
  );
  return collapseSpaces(
    [...determiners, ...modifiers, noun.english, ...noun.postmodifiers].join(' '),
  );
}

function renderPhrase(phrase: Phrase): string {
  if (phrase.kind === 'verb') return renderVerbGroup(phrase).join(' ');
  return phrase.kind === 'noun' ? renderNounPhrase(phrase) : phrase.english;
}

/** `phrases` must end with punctuation, which flushes the last run of words. */
export function renderSentence(phrases: Phrase[]): string {
  let text = '';
  let words: string[] = [];
  let needsCapital = false;
  for (const phrase of phrases) {
    if (phrase.kind !== 'punctuation') {
      words.push(renderPhrase(phrase));
      continue;
    }
    const run = inflectIndefiniteArticles(collapseSpaces(words.join(' ')));
    text += (needsCapital ? capitalizeFirst(run) : run) + phrase.english;
    words = [];
    needsCapital = phrase.precedesCapital;
  }
  return convertPunctuation(text);
}
