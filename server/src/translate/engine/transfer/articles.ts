import { createTerm, hasKind, hasLemma, isBareNoun, isVerb, type NounPhrase } from '../phrase';
import type { PhraseList } from '../phrase-list';
import { findGovernor, getSingular, isInExclamation, isPrepositional, isTimeNoun } from '../syntax';
import {
  CONCRETE_NOUNS,
  LANGUAGES,
  RELATIONAL_NOUNS,
  UNCOUNTABLE_NOUNS,
  WEEKDAYS,
} from '../tables/nouns';

const getDeterminerPattern = (noun: NounPhrase) =>
  noun.determiners.map(({ lemma }) => lemma).join(' ');

function setDeterminer(noun: NounPhrase, english: string): void {
  noun.determiners = [createTerm('determiner', english)];
}

function isUncountable({ english }: NounPhrase): boolean {
  return UNCOUNTABLE_NOUNS.has(english) || /...(?:ness|ism|ology)$/.test(english);
}

function isCountable(noun: NounPhrase): boolean {
  return noun.isAnimate
    ? noun.english !== 'people'
    : !isUncountable(noun) && !/[^su]s$/.test(noun.english);
}

function convertUniversal(list: PhraseList, noun: NounPhrase): void {
  if (getDeterminerPattern(noun) !== 'todo el') return;
  if (isTimeNoun(noun) && noun.isPlural) {
    setDeterminer(noun, 'every');
    noun.english = getSingular(noun);
  } else if (hasLemma(noun, 'día', 'noche', 'tarde', 'mañana')) setDeterminer(noun, 'all');
  else if (!noun.isPlural && isCountable(noun) && !hasKind(list.getNext(noun), 'relative'))
    setDeterminer(noun, 'the whole');
}

function convertCalendarArticle(list: PhraseList, noun: NounPhrase): void {
  if (!isTimeNoun(noun) || getDeterminerPattern(noun) !== 'el') return;
  const modifier = noun.modifiers.join(' ');
  if (!noun.isPlural && /^(?:past|passed|next|near)$/.test(modifier)) {
    setDeterminer(noun, modifier.startsWith('p') ? 'last' : 'next');
    noun.modifiers = [];
  } else if (WEEKDAYS.has(noun.lemma) && modifier === '') {
    setDeterminer(noun, isPrepositional(list, noun) ? '' : 'on');
  }
}

function convertLanguage(list: PhraseList, noun: NounPhrase): void {
  const language = LANGUAGES.get(noun.lemma);
  const governor = findGovernor(list, noun);
  if (!language || noun.isPlural || !/^(?:el)?$/.test(getDeterminerPattern(noun))) return;
  if (
    !hasLemma(governor, 'en', 'hablar', 'saber', 'estudiar', 'aprender', 'enseñar', 'entender') &&
    !isBareNoun(noun)
  )
    return;
  Object.assign(noun, { english: language, type: 'name', determiners: [] });
}

/** "el amor es ciego" is "love is blind". */
function dropGenericArticle(list: PhraseList, noun: NounPhrase): void {
  const next = list.getNext(noun);
  const isSpecified =
    hasLemma(next, 'de', 'con', 'en') ||
    hasKind(next, 'relative', 'adjective') ||
    (isVerb(next) && next.form === 'infinitive');
  if (getDeterminerPattern(noun) !== 'el' || isSpecified || noun.modifiers.length > 0) return;
  const isAbstract = !isCountable(noun) && isUncountable(noun) && !CONCRETE_NOUNS.has(noun.english);
  if (isAbstract || hasLemma(list.getPrevious(noun), 'jugar')) noun.determiners = [];
}

/** "es médico" is "he is a doctor", and "¡qué día!" is "what a day!". */
function addIndefiniteArticle(list: PhraseList, noun: NounPhrase): void {
  if (noun.type !== 'common' || noun.isPlural || !isCountable(noun) || WEEKDAYS.has(noun.lemma))
    return;
  const pattern = getDeterminerPattern(noun);
  const isExclamation = pattern === 'qué' && isInExclamation(list, noun);
  const intensifiedIndex = noun.modifiers.findIndex((modifier) => modifier.startsWith('so '));
  if (
    isExclamation ||
    pattern === 'tal' ||
    (intensifiedIndex !== -1 && /^(?:un)?$/.test(pattern))
  ) {
    noun.modifiers = noun.modifiers.map((modifier) => modifier.replace(/^(?:so|more) /, ''));
    setDeterminer(noun, isExclamation ? 'what a' : 'such a');
    return;
  }
  noun.modifiers = noun.modifiers.map((modifier) => modifier.replace(/\bso /g, 'very '));
  const governor = findGovernor(list, noun);
  const hasAdjective =
    noun.modifiers.length > 0 &&
    hasKind(governor, 'preposition', 'verb') &&
    !hasLemma(governor, 'de');
  const isPredicate =
    hasLemma(list.getPrevious(noun), 'ser', 'parecer', 'sin', 'como', 'tener', 'haber') ||
    governor?.english === 'as' ||
    governor?.english === 'become';
  const isQuantified = /^(?:more|less|half|enough|too|such|same|first)\b/.test(
    noun.modifiers[0] ?? '',
  );
  const isUnique = RELATIONAL_NOUNS.has(noun.english) && hasLemma(list.getNext(noun), 'de');
  if (isBareNoun(noun) && (isPredicate || hasAdjective) && !isQuantified)
    noun.determiners = [
      { ...createTerm('determiner', isUnique ? 'the' : 'a'), lemma: isUnique ? 'el' : 'un' },
    ];
}

/** "la Pepita" is "Pepita". */
function dropNameArticle(noun: NounPhrase): void {
  const isSingleName =
    noun.type === 'name' && /^\p{Lu}\p{Ll}+$/u.test(noun.english) && noun.modifiers.length === 0;
  if (
    isSingleName &&
    getDeterminerPattern(noun) === 'el' &&
    noun.determiners[0]?.gender === 'f' &&
    !noun.isPlural
  )
    noun.determiners = [];
}

/** "los dos últimos" is "the last two", and "otros dos" is "two other". */
function orderNumerals({ determiners, modifiers }: NounPhrase): void {
  const numeral = determiners.at(-1);
  if (numeral?.kind !== 'numeral') return;
  if (/^(?:first|last|next)$/.test(modifiers[0] ?? ''))
    numeral.english = `${modifiers.shift()} ${numeral.english}`;
  if (determiners.length === 2 && hasLemma(determiners[0], 'otro')) determiners.reverse();
}

function convertOtro(noun: NounPhrase): void {
  const other = noun.determiners.find(({ lemma }) => lemma === 'otro');
  if (other) other.english = noun.determiners.length === 1 && !noun.isPlural ? 'another' : 'other';
  if (noun.lemma === 'otro' && !noun.isPlural && noun.determiners.length > 0)
    noun.english = 'other';
}

/** Adds, drops and rewrites determiners where the two languages differ. */
export function convertArticles(list: PhraseList): void {
  for (const noun of list.getNouns()) {
    dropNameArticle(noun);
    orderNumerals(noun);
    convertOtro(noun);
    convertUniversal(list, noun);
    convertCalendarArticle(list, noun);
    convertLanguage(list, noun);
    addIndefiniteArticle(list, noun);
    dropGenericArticle(list, noun);
  }
}
