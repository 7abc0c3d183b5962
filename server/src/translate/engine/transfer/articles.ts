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
  if (isTimeNoun(noun) && noun.modifiers.length > 0) return true;
  return noun.isAnimate
    ? noun.english !== 'people'
    : !isUncountable(noun) && !/[^su]s$/.test(noun.english);
}

/** "todos los días" is "every day", and "toda la casa" is "the whole house". */
function convertUniversal(list: PhraseList, noun: NounPhrase): void {
  if (getDeterminerPattern(noun) !== 'todo el') return;
  if (isTimeNoun(noun) && noun.isPlural) {
    setDeterminer(noun, 'every');
    noun.english = getSingular(noun);
  } else if (hasLemma(noun, 'día', 'noche', 'tarde', 'mañana')) setDeterminer(noun, 'all');
  else if (!noun.isPlural && isCountable(noun) && !hasKind(list.getNext(noun), 'relative'))
    setDeterminer(noun, 'the whole');
}

/** "el mes pasado" is "last month", and "el lunes" is "on Monday". */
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

/** In "habla francés", the noun is "French" and not "Frenchman". */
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
  // "unos zapatos negros" is "black shoes".
  if (getDeterminerPattern(noun) === 'un' && noun.isPlural && noun.modifiers.length > 0)
    noun.determiners = [];
  if (getDeterminerPattern(noun) !== 'el' || noun.lemma === 'pueblo' || noun.modifiers.length > 0)
    return;
  const isAbstract = !isCountable(noun) && isUncountable(noun) && !CONCRETE_NOUNS.has(noun.english);
  if ((isAbstract && !isSpecified) || hasLemma(list.getPrevious(noun), 'jugar'))
    noun.determiners = [];
}

/** "tan buen hombre" is "such a good man", and "¡qué día!" is "what a day!". */
function convertIntensifier(list: PhraseList, noun: NounPhrase): void {
  const pattern = getDeterminerPattern(noun);
  const isExclamation = pattern === 'qué' && isInExclamation(list, noun);
  const isIntensified = noun.modifiers.some((modifier) => modifier.startsWith('so '));
  const takesSuch = pattern === 'tal' || (isIntensified && /^(?:un)?$/.test(pattern));
  if (noun.type !== 'common' || !(isExclamation || takesSuch)) {
    noun.modifiers = noun.modifiers.map((modifier) => modifier.replace(/\bso /g, 'very '));
    return;
  }
  const article = !noun.isPlural && isCountable(noun) ? ' a' : '';
  noun.modifiers = noun.modifiers.map((modifier) => modifier.replace(/\b(?:so|more) /g, ''));
  setDeterminer(noun, (isExclamation ? 'what' : 'such') + article);
}

/** "es médico" is "he is a doctor", and "con voz clara" is "with a clear voice". */
function addArticle(list: PhraseList, noun: NounPhrase): void {
  if (!isBareNoun(noun) || noun.isPlural || !isCountable(noun) || WEEKDAYS.has(noun.lemma)) return;
  if (/^(?:more|less|half|enough|too|such|same|first)\b/.test(noun.modifiers[0] ?? '')) return;
  const previous = list.getPrevious(noun);
  const governor = findGovernor(list, noun);
  const isDescribed =
    noun.modifiers.length > 0 &&
    hasKind(governor, 'preposition', 'verb') &&
    governor?.english !== 'of';
  const isPredicate =
    hasLemma(previous, 'ser', 'parecer', 'sin', 'como', 'tener', 'haber') ||
    /^(?:as|become)$/.test(previous?.english ?? '');
  if (!isPredicate && !isDescribed) return;
  const isUnique = RELATIONAL_NOUNS.has(noun.english) && hasLemma(list.getNext(noun), 'de');
  noun.determiners = [
    isUnique ? createTerm('determiner', 'the', 'el') : createTerm('determiner', 'a'),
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
    convertIntensifier(list, noun);
    addArticle(list, noun);
    dropGenericArticle(list, noun);
  }
}
