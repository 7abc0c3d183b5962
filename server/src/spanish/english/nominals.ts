import pluralize from 'pluralize';

import { wordSet } from '../text/word-set';

/** English has no everyday plural for these, though Spanish has. */
export const MASS_NOUNS = wordSet(`
  anger anguish applause baggage bread clothing courage dirt dust evidence filth foliage
  fun furniture gossip gold grief harm hatred help jealousy knowledge laughter
  lightning luck mud nonsense offspring praise progress rubbish rubble scorn silver
  brilliance decorum vehemence remorse handwriting sadness strength stuff thunder advice information machinery luggage money music
  poetry flattery mockery trickery slander mischief cattle sweat darkness gloom alms
  earth blood foam scrub brushwood firewood merchandise moonlight
  trash underbrush undergrowth wealth weather weeping wheat`);
const QUALITY = /(?<!ill|sick|weak|wit|busi|kind|har|high|like)ness$/;
const HEAD_NOUN = /[\p{L}']+(?= (?:of|in|on|for|with|at|to|from|who|that|by)\b|-in-| errant|$)/u;

/** Inflects the head of the phrase: "slips of paper". */
export function toPlural(phrase: string): string {
  if (phrase.startsWith('someone ')) return phrase.replace('someone', 'people');
  return phrase.replace(HEAD_NOUN, (noun) =>
    MASS_NOUNS.has(noun) || QUALITY.test(noun) ? noun : pluralize(noun),
  );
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
