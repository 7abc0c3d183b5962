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
    lo: 'him/it',
    la: 'her/it',
    los: 'them',
    las: 'them',
  }),
);
const SELVES: Record<Person, [self: string, possessive: string]> = {
  '1s': ['myself', 'my'],
  '2s': ['yourself', 'your'],
  '3s': ['himself/herself', 'his/her'],
  '1p': ['ourselves', 'our'],
  '2p': ['yourselves', 'your'],
  '3p': ['themselves', 'their'],
  vos: ['yourself', 'your'],
};
const PRONOUN_PERSONS = new Map<string, Person>([
  ['me', '1s'],
  ['te', '2s'],
  ['nos', '1p'],
  ['os', '2p'],
]);
export const TAKES_TO = wordSet(`
  say write speak talk seem appear happen occur explain reply respond listen belong return
  confess declare apply administer apologize describe propose suggest announce repeat whisper
  shout reveal dedicate add come lie matter`);
/** In romperle la cabeza, le is the head's owner, which English would not put after the verb. */
const AFFECTS_OWNER = wordSet(`
  break cut tear remove open close shut put place lift like get be have fall rise tremble stick
  cover fix fill keep remain feel burn spring well pull throw go`);
const AUXILIARIES = wordSet('haber poder soler');
const TAKES_THING = wordSet(`
  tell mean say do be buy sell read write eat drink believe think open close shut deny avoid
  achieve prove explain confess repeat suppose imagine intend allow prevent solve finish sign
  spend pay use try break cut light fill learn guess doubt swear promise admit declare express
  tear remedy fulfill`);
const TAKES_PERSON = wordSet(`
  kiss embrace hug love adore help kill call convince persuade console comfort greet marry visit
  accompany deceive offend insult invite punish please serve obey wake awaken guide scold annoy
  bother frighten scare interrupt question advise beg calm reassure pity seduce arrest teach ask`);
export const PARTICLE = / (?:up|down|out|off|away|back|aside)$/;

const PREPOSITION = / (?:at|for|of|with|to|on|in|upon|after|about|from|over|across|into|like)$/;

/** Lo and la may be a person or a thing, unless the English verb takes only one of the two. */
function translateObject(pronoun: string, base: string): string | undefined {
  const english = OBJECTS.get(pronoun);
  const [person, thing = person] = english?.split('/') ?? [];
  if (TAKES_THING.has(base.split(' ')[0] ?? '')) return thing;
  return TAKES_PERSON.has(base) ? person : english;
}

function addObject(phrase: string, object: string): string {
  return PARTICLE.test(phrase) ? phrase.replace(PARTICLE, ` ${object}$&`) : `${phrase} ${object}`;
}

function addPronouns(phrase: string, base: string, pronouns: readonly string[]): string {
  const [first, second] = pronouns.map((pronoun) => translateObject(pronoun, base));
  if (!first) return phrase;
  if (second) {
    const direct = addObject(phrase, second === 'them' ? second : 'it');
    return `${direct} ${/^(?:take|remove|steal|hide)/.test(base) ? 'from' : 'to'} ${first}`;
  }
  if (base === 'look') return `${phrase} at ${first}`;
  const isDirect = /^l[oa]/.test(pronouns[0] ?? '');
  if (!isDirect && AFFECTS_OWNER.has(base.split(' ')[0] ?? '')) return phrase;
  // A phrase such as "make way" already has its object.
  const takesObject =
    PREPOSITION.test(base) || (PARTICLE.test(base) && !pronouns[0]?.startsWith('le'));
  if (base.includes(' ') && !takesObject) return phrase;
  if (!isDirect && TAKES_TO.has(base)) return `${phrase} to ${first}`;
  return addObject(phrase, first);
}

/** The attached pronouns that English shows: all but a reflexive one. */
function listObjectPronouns(
  { pronouns, person, entry }: Inflection,
  sense: EntrySense,
): readonly string[] {
  // In haberlo visto, the pronoun belongs to the next verb.
  if (AUXILIARIES.has(entry.lemma)) return [];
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

/** What replaces "oneself" and "one's" in a sense. A third-person command addresses usted. */
function getReflexiveWords({ tense, person, pronouns }: Inflection): [string, string] {
  if (tense === 'imp' && person === '3s') return SELVES['2s'];
  const subject = person ?? PRONOUN_PERSONS.get(pronouns[0] ?? '');
  return subject ? SELVES[subject] : ['oneself', "one's"];
}

function glossVerb(form: Inflection, sense: EntrySense): string {
  const { tense, person, suffix, entry } = form;
  const bases = synonymsOf(sense.english);
  const [self, possessive] = getReflexiveWords(form);
  const phrases = bases.map((base) => {
    const phrase = inflectVerb(base, tense ?? 'inf', person)
      .replace('oneself', self)
      .replace(/\bone's/, possessive);
    // English has two verbs "lie", and the library knows only the one that lies down.
    if (entry.lemma === 'mentir') return phrase.replace(/^(?:lay|lain)\b/, 'lied');
    return tense === 'part'
      ? phrase.replace(/^(?:been|gotten) (?=\w\w+(?:ed|en|n|t)\b)(?!out\b|down\b)/, '')
      : phrase;
  });
  const [first = '', second = first] = phrases;
  if (suffix === 'sup') return fitBubble([`very ${first}`]);
  const pronouns = listObjectPronouns(form, sense);
  const [whole = first, secondWhole = whole] = phrases.map((phrase, index) =>
    addPronouns(phrase, bases[index] ?? '', pronouns),
  );
  const isParallel =
    (whole === first) === (secondWhole === second) && !/\/it\b/.test(`${whole} ${secondWhole}`);
  const pair =
    second === first || pronouns.length > 1 || !isParallel
      ? whole
      : joinSynonyms(whole, secondWhole);
  return [pair, whole].find((text) => countWords(text) <= MAX_BUBBLE_WORDS) ?? fitBubble(phrases);
}

/** The bubble's text: a sense's English, inflected as the Spanish is. */
export function glossOf(form: Inflection, sense: EntrySense): string {
  const { entry, plural, suffix } = form;
  if (sense.isFixed) return sense.english;
  if (entry.pos === 'verb') return glossVerb(form, sense);
  const isNoun = entry.pos === 'noun';
  const phrases = synonymsOf(sense.english).map((each) =>
    isNoun && plural ? toPlural(each) : each,
  );
  const [first = ''] = phrases;
  if (!suffix || /^(?:little|small|big|very|so|a) /.test(first)) return fitBubble(phrases);
  if (isNoun) return fitBubble([`${NOUN_QUALIFIERS[suffix]} ${first}`]);
  return fitBubble(
    suffix === 'sup' || suffix === 'aug' ? phrases.with(0, `very ${first}`) : phrases,
  );
}
