import { wordSet } from '../../../spanish/text/word-set';
import type { Phrase } from '../phrase';

/** The end of an English verb phrase that is ready for an object: "look at". */
export const TRAILING_PREPOSITION = / (?:at|for|to|of|with|like)$/;

/** A Spanish preposition, its English, and the English verbs, adjectives and nouns that select it. */
const GOVERNMENT_ROWS: [spanish: string, english: string, governors: string][] = [
  [
    'a',
    '',
    'access accompany address affect attack follow help include replace surround answer approach ask attend enter expect face join obey oppose precede play reach renounce resemble resist survive teach tell thank',
  ],
  ['a', 'at', 'aim arrive fire gaze glance laugh look shoot smile stare'],
  ['a', 'of', 'afraid smell taste'],
  ['a', 'for', 'wait'],
  ['a', 'into', 'fall throw translate translated'],
  [
    'a',
    'to',
    'accustomed attentive close contrary equal faithful inferior next open ready similar subject superior willing',
  ],
  ['con', '', 'fulfill marry meet'],
  ['con', 'of', 'dream'],
  ['con', 'on', 'count'],
  ['con', 'to', 'kind married related'],
  ['con', 'with', 'angry content happy satisfied'],
  [
    'de',
    '',
    'abuse change distrust doubt enjoy forget lack leave like need pity realize regret remember suspect trust use',
  ],
  ['de', 'about', 'complain glad happy hear know learn speak talk think worried worry'],
  ['de', 'at', 'amazed astonished laugh marvel surprised'],
  ['de', 'by', 'accompanied followed preceded surrounded'],
  ['de', 'for', 'desire eager reason responsible sorry'],
  [
    'de',
    'from',
    'absent arise away benefit coming defend derive derived expelled removed separated taken descend differ different distant distinguish emerge far free hang hide originating recover safe suffer',
  ],
  ['de', 'in', 'dressed increase'],
  ['de', 'on', 'depend dependent feed live revenge'],
  ['de', 'as', 'act disguise disguised serve work'],
  ['de', 'to', 'goodbye'],
  [
    'de',
    'with',
    'adorned armed burn cover covered crowned cry endowed fill filled laden load loaded mad shake shiver stained tremble',
  ],
  [
    'de',
    'of',
    'afraid ashamed aware capable certain conscious die fond full guilty incapable jealous proud sure tired typical unworthy worthy',
  ],
  ['en', '', 'enter influence notice penetrate trust'],
  [
    'en',
    'into',
    'break convert converted divide divided fall get plunge sink transform transformed turn turned',
  ],
  ['en', 'of', 'consist think'],
  [
    'en',
    'on',
    'agree base based concentrate effect emphasis fix fixed focus impact insist land lean rest spend',
  ],
  ['en', 'in', 'interested rich'],
  ['hasta', '', 'reach'],
  ['por', 'with', 'begin start'],
  ['para', 'for', 'bad enough essential fit good necessary ready suitable useful'],
  ['por', 'about', 'ask care concerned worried worry'],
  ['por', 'in', 'interest interested'],
  [
    'por',
    'for',
    'anxious apologize eager famous fight grateful known pay pray sorry take thank thanks vote weep',
  ],
];

const GOVERNMENT = new Map(
  GOVERNMENT_ROWS.flatMap(([spanish, english, governors]) =>
    Array.from(wordSet(governors), (governor) => [`${governor} ${spanish}`, english] as const),
  ),
);

/** The same for English phrases, keyed by the phrase and the Spanish preposition. */
const PHRASE_GOVERNMENT = new Map(
  Object.entries({
    'fall in love de': 'with',
    'find out de': 'about',
    'in love de': 'with',
    'look away de': 'from',
    'look up de': 'from',
    'take a look a': 'at',
    'take advantage de': 'of',
  }),
);

/** The English that `governor` selects for a Spanish preposition. Empty when it takes an object. */
export function findGovernedPreposition(governor: Phrase, spanish: string): string | undefined {
  const selected = PHRASE_GOVERNMENT.get(`${governor.english} ${spanish}`);
  if (selected) return selected;
  const phrase = governor.english.replace(TRAILING_PREPOSITION, '').replace(/ up$/, '');
  // The last word of "make use" is a noun, which must not match the verb "use".
  if (governor.kind === 'verb' && /^(?:make|take|have|give) /.test(phrase)) return undefined;
  const headWord = phrase.replace(/.* /, '');
  return GOVERNMENT.get(`${headWord} ${spanish}`);
}

/** English verbs that need a preposition before an object that Spanish takes directly. */
export const OBJECT_PREPOSITIONS = new Map(
  Object.entries({
    gaze: 'at',
    hope: 'for',
    listen: 'to',
    look: 'at',
    operate: 'on',
    smile: 'at',
    stare: 'at',
    wait: 'for',
  }),
);

/** English nouns and adjectives that take "to" and an infinitive, where Spanish has "de" or "en". */
export const INFINITIVE_GOVERNORS = wordSet(`
  ability able afraid agree anxious attempt bother capacity chance choose consent courage decision
  delighted desire difficult duty eager easy effort efforts enough excited first forget free
  freedom glad happy hard hesitate hurry impossible last long mission need nothing obligation
  opportunity opt order orders permission plan plans pleased power promise proud remember right
  slow something strive struggle sure temptation time unable urge want way ways will wish`);
