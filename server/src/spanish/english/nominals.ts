import pluralize from 'pluralize';

import { wordSet } from '../text/word-set';

/** English has no everyday plural for these, though Spanish has. */
const MASS_NOUNS = wordSet(`
  anger anguish applause baggage bread clothing courage darkness dirt dust evidence filth foliage
  foolishness fun furniture gossip gold grief happiness harm hatred help jealousy knowledge laughter
  lightning luck madness mud nonsense offspring praise progress rubbish rubble sadness scorn silver
  stuff thunder trash underbrush undergrowth wealth weather weeping wheat`);
const HEAD_NOUN = /[\p{L}']+(?= (?:of|in|on|for|with|at|to|from|who|that|by)\b|-in-law|$)/u;

/** Inflects the head of the phrase: "slips of paper". */
export function toPlural(phrase: string): string {
  return phrase.replace(HEAD_NOUN, (noun) => (MASS_NOUNS.has(noun) ? noun : pluralize(noun)));
}

export function toAdverb(adjective: string): string {
  if (adjective === 'good') return 'well';
  if (adjective.includes(' ') || adjective.endsWith('ly')) {
    return `in ${/^[aeiou]/.test(adjective) ? 'an' : 'a'} ${adjective} way`;
  }
  const stem = adjective
    .replace(/(?<=[^aeiou])y$/, 'i')
    .replace(/(?<=[^aeiou])le$|(?<=l)l$|(?<=u)e$/, '')
    .replace(/ic$/, 'ical');
  return `${stem}ly`;
}
