import { bandOfRank } from '@glosa/core/frequency';
import { normalizeWord } from '@glosa/core/text';
import { LRUCache } from 'lru-cache';

import { toClassMask } from '../dictionary/cue-step';
import { createEntry, hasCue } from '../dictionary/entry';
import { isFigure } from '../morphology/figures';
import { inflection } from '../morphology/inflection';
import { createParse, type Parse, type ParseWord } from '../morphology/word-parser';
import { mapArray } from '../map-array';
import { hasAccent, stripAccents } from '../text/accents';
import { hashWord } from '../text/bloom-filter';
import { CONTRACTIONS } from '../text/contractions';
import { isCapitalized } from '../text/tokens';
import { getClassNames, roleAheadOf, roleOf, ROLES } from './roles';
import type { Candidate, Word } from './word';

/** All that a word's spelling says before its sentence is looked at. */
export type Candidates = Pick<
  Word,
  'surface' | 'key' | 'keyHash' | 'candidates' | 'chosen' | 'isKnownName'
>;

export type FindCandidates = (surface: string) => Candidates;

const MAX_CACHED_FORMS = 75_000;
/** On the scale of a parse's weight: a listed name is as likely as a common noun. */
const KNOWN_NAME_WEIGHT = 5.5;
const OTHER_NAME_WEIGHT = -0.5;
const COMMON_WORD_LEAD = 3.5;
const VERB_LEAD = 5;
const COMMON_BAND = 4;
const SHORTEST_OLD_VERB = 4;
const ROMAN_NUMERAL_WEIGHT = 8;

/** Written out field by field: a spread gives objects of many shapes, which slows the tagger. */
export function toCandidate(parse: Parse): Candidate {
  const { entry, standard } = parse;
  const { lemma, pos, senses } = entry;
  // El cura and la cura are one entry, so either article agrees with it.
  const hasBothGenders =
    pos === 'noun' && senses.some((sense) => hasCue(sense, 'm') || hasCue(sense, 'f'));
  const uncued = senses.find(({ cues }) => cues.length === 0);
  const role = roleOf(parse);
  const roleAhead = roleAheadOf(parse) ?? role;
  return {
    role,
    lemmaHash: hashWord(lemma),
    standardHash: hashWord(standard),
    classMask: toClassMask(getClassNames(role, parse)),
    contractionParts: CONTRACTIONS.get(standard) ?? null,
    lemma,
    pos,
    form: parse.form,
    standard,
    roleAhead,
    roleIndex: ROLES.indexOf(role),
    roleAheadIndex: ROLES.indexOf(roleAhead),
    weight: parse.weight,
    tense: parse.tense,
    person: parse.person,
    gender: hasBothGenders ? null : parse.gender,
    plural: parse.plural,
    band: parse.band,
    hasCues: entry.senseGroups.length > 0,
    needsCue: entry.isOwn && !hasBothGenders && !uncued,
    defaultSense: (uncued ?? senses[0])?.id ?? null,
    isVocabulary: pos !== 'name' && !isFigure(entry),
    inflectionMask: toClassMask([parse.tense, parse.person]),
    entry,
    share: parse.share,
    suffix: parse.suffix,
    pronouns: parse.pronouns,
  };
}

function withoutEntry(lemma: string, pos: 'name' | 'unknown', key: string, weight: number): Parse {
  return createParse(inflection(createEntry(lemma, pos), key), bandOfRank(null), weight);
}

/** However rare its form, a word that is plainly Spanish (Dímelo) is likelier than a new name. */
function unlistedNameWeight(key: string, parses: Parse[]): number {
  const plain = parses.find(({ entry, standard, suffix, pronouns }) => {
    const isSpelledSo = standard === key || (pronouns.length > 0 && hasAccent(key));
    return (
      isSpelledSo && !suffix && (entry.isOwn || entry.pos === 'verb' || entry.pos === 'adverb')
    );
  });
  if (plain) {
    const lead = plain.tense ? VERB_LEAD : COMMON_WORD_LEAD;
    return Math.min(OTHER_NAME_WEIGHT, plain.weight - lead);
  }
  // An old spelling of a common verb (Truxo) starts level with the name.
  const oldVerb = parses.find(({ person, band }) => person && band <= COMMON_BAND);
  const isLongEnough = key.length >= SHORTEST_OLD_VERB;
  return Math.min(OTHER_NAME_WEIGHT, oldVerb && isLongEnough ? oldVerb.weight : Infinity);
}

function capitalizedParses(
  surface: string,
  key: string,
  parses: Parse[],
  isListed: boolean,
): Parse[] {
  const translated = parses.find(({ entry }) => entry.pos === 'name');
  const weight = isListed || translated ? KNOWN_NAME_WEIGHT : unlistedNameWeight(key, parses);
  const lemma = surface.replace(/\p{Cf}/gu, '').normalize('NFC');
  const name = translated
    ? createParse(translated, translated.band, weight)
    : withoutEntry(lemma, 'name', key, weight);
  const common = parses.flatMap((parse) => {
    if (!isFigure(parse.entry)) return parse.entry.pos === 'name' ? [] : parse;
    const isNumeral = surface === parse.entry.lemma && !/^[LCDM]$/.test(surface);
    const numeralWeight = surface === 'V' ? 0 : ROMAN_NUMERAL_WEIGHT;
    return isNumeral ? createParse(parse, parse.band, numeralWeight) : [];
  });
  return [...common, name].sort((a, b) => b.weight - a.weight);
}

function lowerCaseParses(parses: Parse[]): Parse[] {
  const common = parses.filter(({ entry }) => entry.pos !== 'name' && !isFigure(entry));
  return common.length > 0 ? common : parses;
}

/** A substring may keep its whole paragraph alive, and inherits its two bytes a character. */
function copyString(text: string): string {
  return Buffer.from(text).toString();
}

export function createCandidateFinder(
  parseWord: ParseWord,
  personalNames: Set<string>,
): FindCandidates {
  const plainNames = new Set([...personalNames].map((name) => stripAccents(name.toLowerCase())));
  const cache = new LRUCache<string, Candidates>({ max: MAX_CACHED_FORMS });

  function find(surface: string): Candidates {
    const key = normalizeWord(surface);
    const keyParses = parseWord(key);
    const parses = isCapitalized(surface)
      ? capitalizedParses(surface, key, keyParses, plainNames.has(stripAccents(key)))
      : lowerCaseParses(keyParses);
    const candidates = mapArray(parses, toCandidate);
    const chosen = (candidates[0] ??= toCandidate(withoutEntry(key, 'unknown', key, 0)));
    const isKnownName = parses.some(({ weight }) => weight === KNOWN_NAME_WEIGHT);
    return { surface, key, keyHash: hashWord(key), candidates, chosen, isKnownName };
  }

  return (surface) => {
    let found = cache.get(surface);
    if (found) return found;
    found = find(copyString(surface));
    cache.set(found.surface, found);
    return found;
  };
}
