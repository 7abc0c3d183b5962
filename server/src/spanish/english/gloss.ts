import { hasCue, type EntrySense } from '../dictionary/entry';
import type { Inflection, Suffix } from '../morphology/inflection';
import { wordSet } from '../text/word-set';
import { REFLEXIVE_PRONOUNS, type Person } from '../verbs/tenses';
import { countWords, fitBubble, MAX_BUBBLE_WORDS, synonymsOf } from './bubble';
import { toPlural } from './nominals';
import { inflectVerb } from './verbs';

export const NOUN_QUALIFIERS: Record<Suffix, string> = {
  dim: 'little',
  aug: 'big',
  pej: 'wretched',
  sup: 'great',
};
const OBJECTS = new Map(
  Object.entries({
    me: 'me',
    te: 'you',
    se: 'him',
    nos: 'us',
    os: 'you',
    le: 'him',
    les: 'them',
    lo: 'it',
    la: 'her/it',
    los: 'them',
    las: 'them',
  }),
);
const SELVES: Record<Person, [self: string, possessive: string]> = {
  '1s': ['myself', 'my'],
  '2s': ['yourself', 'your'],
  '3s': ['oneself', "one's"],
  '1p': ['ourselves', 'our'],
  '2p': ['yourselves', 'your'],
  '3p': ['themselves', 'their'],
  vos: ['yourself', 'your'],
};
export const TAKES_TO = wordSet(`
  say write speak talk seem appear happen occur explain reply respond listen belong return confess declare
  describe propose suggest announce repeat whisper shout reveal dedicate add come lie matter`);
/** In romperle la cabeza, le is the head's owner, which English would not put after the verb. */
const AFFECTS_OWNER = wordSet('break cut tear remove open close shut put place lift like get be');
export const PARTICLE = / (?:up|down|out|off|away|back|aside)$/;

function withObjects(phrase: string, base: string, pronouns: readonly string[]): string {
  const [first, second] = pronouns.map((pronoun) => OBJECTS.get(pronoun));
  if (!first) return phrase;
  if (second) {
    const direct = withObjects(phrase, base, [second === 'them' ? 'los' : 'lo']);
    return `${direct} ${/^(?:take|remove|steal|hide)/.test(base) ? 'from' : 'to'} ${first}`;
  }
  if (base === 'look') return `${phrase} at ${first}`;
  const isDirect = /^l[oa]/.test(pronouns[0] ?? '');
  if (!isDirect && AFFECTS_OWNER.has(base.split(' ')[0] ?? '')) return phrase;
  if (!isDirect && TAKES_TO.has(base)) return `${phrase} to ${first}`;
  return PARTICLE.test(phrase) ? phrase.replace(PARTICLE, ` ${first}$&`) : `${phrase} ${first}`;
}

/** The attached pronouns that English shows: all but a reflexive one. */
function objectPronouns(
  { pronouns, person, entry }: Inflection,
  sense: EntrySense,
): readonly string[] {
  const [first = '', second = ''] = pronouns;
  if (first.startsWith('l')) return pronouns;
  const isReflexive =
    hasCue(sense, 'se') ||
    entry.isPronominal ||
    (first === 'se' ? !/^l[oa]/.test(second) : person && REFLEXIVE_PRONOUNS[person] === first);
  return isReflexive ? pronouns.slice(1) : pronouns;
}

/** Says a shared auxiliary once: "would go, leave". */
function joinSynonyms(first: string, second: string): string {
  const auxiliary = /^(?:to|will|would|may|let's) /.exec(first)?.[0] ?? '';
  return `${first}, ${second.startsWith(auxiliary) ? second.slice(auxiliary.length) : second}`;
}

function verbGloss(form: Inflection, sense: EntrySense): string {
  const { tense, person, suffix, entry } = form;
  const bases = synonymsOf(sense.english);
  const [self, possessive] = SELVES[person ?? '3s'];
  const phrases = bases.map((base) => {
    const phrase = inflectVerb(base, tense ?? 'inf', person)
      .replace('oneself', self)
      .replace(/\bone's/, possessive);
    // English has two verbs "lie", and the library knows only the one that lies down.
    if (entry.lemma === 'mentir') return phrase.replace(/^(?:lay|lain)\b/, 'lied');
    return tense === 'part'
      ? phrase.replace(/^(?:been|gotten) (?=\w+(?:ed|en|n|t)\b)/, '')
      : phrase;
  });
  const [first = '', second = first] = phrases;
  if (suffix === 'sup') return fitBubble([`very ${first}`]);
  const pronouns = objectPronouns(form, sense);
  const [whole = first, secondWhole = whole] = phrases.map((phrase, index) =>
    withObjects(phrase, bases[index] ?? '', pronouns),
  );
  const pair = second === first || pronouns.length > 1 ? whole : joinSynonyms(first, secondWhole);
  return [pair, whole].find((text) => countWords(text) <= MAX_BUBBLE_WORDS) ?? fitBubble(phrases);
}

/** The bubble's text: a sense's English, inflected as the Spanish is. */
export function glossOf(form: Inflection, sense: EntrySense): string {
  const { entry, plural, suffix } = form;
  if (sense.isFixed) return sense.english;
  if (entry.pos === 'verb') return verbGloss(form, sense);
  const isNoun = entry.pos === 'noun';
  const phrases = synonymsOf(sense.english).map((each) =>
    isNoun && plural ? toPlural(each) : each,
  );
  const [first = ''] = phrases;
  if (!suffix || /^(?:little|small|big|very|a) /.test(first)) return fitBubble(phrases);
  if (isNoun) return fitBubble(phrases.map((phrase) => `${NOUN_QUALIFIERS[suffix]} ${phrase}`));
  return fitBubble(
    suffix === 'sup' || suffix === 'aug' ? phrases.with(0, `very ${first}`) : phrases,
  );
}
