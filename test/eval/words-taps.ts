import { readFile } from 'node:fs/promises';

import { bubbleText } from '@glosa/server/spanish/bubble-text';
import { tableRows } from '@glosa/server/spanish/dictionary/learner-dictionary';
import { toPlural } from '@glosa/server/spanish/english/nominals';
import { inflectVerb } from '@glosa/server/spanish/english/verbs';

function inflections(phrase) {
  const verbForms = ['pres', 'pret', 'ger', 'part'].flatMap((tense) =>
    ['1s', '3s', '3p'].map((person) => inflectVerb(phrase, tense, person)),
  );
  return [phrase, toPlural(phrase), ...verbForms];
}

const padded = (text) => ` ${text.toLowerCase().replace(/[^\p{L}']+/gu, ' ')} `;

/** A bubble is right when it holds one of the accepted meanings, in any inflection. */
export function isRightBubble(bubble, accepted) {
  const forms = accepted.split('|').flatMap(inflections);
  return bubble !== null && forms.some((form) => padded(bubble).includes(padded(form)));
}

/** Each row has a word, its accepted lemmas, its accepted English and a sentence. */
export async function scoreHardTaps(spanish, file) {
  return tableRows(await readFile(file, 'utf8')).map(([word, lemmas, english, text]) =>
    spanish.analyze(text).some((sentence) => {
      const index = sentence.tokens.findIndex(({ surface }) => surface === word);
      return (
        lemmas.split('|').includes(sentence.tokens[index]?.lemma) &&
        isRightBubble(bubbleText(spanish, sentence, index), english)
      );
    }),
  );
}
