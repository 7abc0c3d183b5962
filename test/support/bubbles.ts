import { readFile } from 'node:fs/promises';

import { tableRows } from '@glosa/server/spanish/dictionary/learner-dictionary';
import { toPlural } from '@glosa/server/spanish/english/nominals';
import { inflectVerb } from '@glosa/server/spanish/english/verbs';

export async function readLabels(file) {
  return tableRows(await readFile(file, 'utf8'));
}

function listInflections(phrase) {
  const verbForms = ['pres', 'pret', 'ger', 'part'].flatMap((tense) =>
    ['1s', '3s', '3p'].map((person) => inflectVerb(phrase, tense, person)),
  );
  return [phrase, toPlural(phrase), ...verbForms];
}

const padWords = (text) => ` ${text.toLowerCase().replace(/[^\p{L}']+/gu, ' ')} `;

/** Whether `bubble` holds one of the |-separated `accepted` meanings, in any inflection. */
export function isRightBubble(bubble, accepted) {
  const forms = accepted.split('|').flatMap(listInflections);
  return bubble !== null && forms.some((form) => padWords(bubble).includes(padWords(form)));
}

export function isRightTap({ lemma, bubble }, acceptedLemmas, acceptedEnglish) {
  return acceptedLemmas.split('|').includes(lemma) && isRightBubble(bubble, acceptedEnglish);
}
