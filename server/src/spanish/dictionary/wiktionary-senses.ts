import type { PartOfSpeech } from '@glosa/core/translation';

import { countWords, fitBubble, MAX_BUBBLE_WORDS } from '../english/bubble';
import { createSense, type Cue, type EntrySense } from './entry';

/** A definition as Wiktionary words it. */
export type Definition = { id: string; pos: PartOfSpeech; labels: string; text: string };

const POINTER =
  /\b(?:(?:synonym|form|spelling|misspelling|diminutive|augmentative|pejorative|superlative|clipping|apocope|variant|feminine) of,?|standard form) (\p{L}+)/iu;
const NOT_A_MEANING =
  /only used in|combined with|^compound of|(?:initialism|acronym|abbreviation|ellipsis|contraction|participle|plural|gerund) of|-person |^used |^see |name of the|letter of the|surname|given name/i;
const QUOTED_MEANING = /“(.+?)”/;
const FILLER =
  /^(?:(?:an?|the|any) )?(?:(?:type|kind|sort|species|variety|act|action|state|quality|condition|process)(?: (?:or|and) \w+)? of (?:being )?|of (?:several|various|a number of) (?:species of )?)?(?:an? )?/i;
const RELATION = /^(?:of|pertaining|related|relating)\b.*?\b(?:pertaining|relating|related) to /i;
const QUALIFIER =
  / (?:that|which|who|whose|where|when|used|made|found|native|with|without|for|from|in|on|at|by|to|as|of|or|and|especially|usually|typically)\b/g;
/** A stray qualifier, or a species' Latin name. */
const NOT_A_SYNONYM =
  /^(?:especially|usually|or|and) |^[A-Z][a-z]+(?:us|a|um|is) [a-z]+(?:us|a|um|is)$/;
const LEADING_LETTER = /^\p{L}/u;
const PLACEHOLDER = / (?:someone|somebody|something)(?: or (?:someone|something))?$/;

const OFFENSIVE = /vulgar|slang|offensive|slur|euphemistic/;
const MODERN_FIELD = /comput|internet|soccer|sport|baseball|chemistry|physics|math|video|heraldry/i;
const REGION = /(?:^|, )(?!Spain|Latin)\p{Lu}/u;
const REFLEXIVE = /reflexive|pronominal/;
const REFLEXIVE_CUE: Cue = { kind: 'se', steps: [], negated: false };

/** How unlikely a reader of fiction is to meet the sense. */
function rarity({ labels }: Definition): number {
  if (OFFENSIVE.test(labels)) return 2;
  return MODERN_FIELD.test(labels) || (REGION.test(labels) && !labels.includes('Spain')) ? 1 : 0;
}

/** Cuts a long definition before the last qualifier that leaves it short enough. */
function shorten(phrase: string): string {
  const heads = [...phrase.matchAll(QUALIFIER)].map(({ index }) => phrase.slice(0, index));
  const fitting = heads.filter(
    (head) =>
      countWords(head) <= MAX_BUBBLE_WORDS &&
      !/ (?:used|made|found|native|is|are|that|which|who|of|in|or|to)$/.test(head),
  );
  return fitting.at(-1) ?? phrase.split(' ').slice(0, MAX_BUBBLE_WORDS).join(' ');
}

function cleanPhrase(phrase: string, pos: PartOfSpeech): string {
  if (pos === 'verb') return phrase.replace(/^to /i, '').replace(PLACEHOLDER, '');
  return pos === 'noun' ? phrase.replace(FILLER, '') : phrase;
}

/** Reduces a definition to one meaning or two near-synonyms. Empty when nothing is left. */
export function condense(text: string, pos: PartOfSpeech): string {
  const phrases = text
    .replace(/\((?:[^()]|\([^()]*\))*\)|\[.*?\]|<.*?>|["“”!?]|\betc\b/g, '')
    .replace(RELATION, 'relating to ')
    .split(/[;,:.()]/)
    .map((phrase) => cleanPhrase(phrase.replace(/\/\S+/g, '').replace(/\s+/g, ' ').trim(), pos))
    .filter((phrase) => LEADING_LETTER.test(phrase) && !NOT_A_SYNONYM.test(phrase));
  const short = phrases.filter((phrase) => countWords(phrase) < MAX_BUBBLE_WORDS);
  if (short.length > 0) return fitBubble(short);
  const [first = ''] = phrases;
  return countWords(first) > MAX_BUBBLE_WORDS ? shorten(first) : first;
}

/** `meaningOf` gives the English of a word that a definition merely points to. */
export function toSenses(
  definitions: Definition[],
  meaningOf: (lemma: string) => string | undefined,
): EntrySense[] {
  return definitions
    .toSorted((a, b) => rarity(a) - rarity(b))
    .flatMap(({ id, pos, labels, text }) => {
      if (NOT_A_MEANING.test(text)) return [];
      const target = POINTER.exec(text.replace(/\(.*\)/, ''))?.[1];
      const english = target
        ? (meaningOf(target) ?? condense(QUOTED_MEANING.exec(text)?.[1] ?? '', pos))
        : condense(text, pos);
      const cues = pos === 'verb' && REFLEXIVE.test(labels) ? [REFLEXIVE_CUE] : [];
      const note = OFFENSIVE.exec(labels)?.[0] ?? '';
      return english ? [{ ...createSense(id, english, cues), note }] : [];
    });
}
