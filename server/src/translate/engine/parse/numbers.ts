import { figureEntry } from '../../../spanish/morphology/figures';
import { createNounPhrase, hasKind, hasLemma, isNoun, type Phrase } from '../phrase';
import type { PhraseList } from '../phrase-list';
import { MONTHS } from '../tables/nouns';

const HOUR = /^(?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\d\d?(?::\d\d)?)$/;
const HOUR_FRACTIONS = new Map([
  ['medio', 'half past'],
  ['media', 'half past'],
  ['cuarto', 'a quarter past'],
]);

const ORDINAL_RULES = new Intl.PluralRules('en', { type: 'ordinal' });
const ORDINAL_SUFFIXES: Partial<Record<Intl.LDMLPluralRule, string>> = {
  one: 'st',
  two: 'nd',
  few: 'rd',
};

/** Spanish writes 1.250,5 for 1,250.5. */
function convertSeparators(figure: string): string {
  return figure.replace(/\.(?=\d{3}(?!\d))|,(?!\d{3}(?!\d))/g, (mark) =>
    mark === '.' ? ',' : '.',
  );
}

function absorbFollowingNumerals(list: PhraseList, numeral: Phrase): void {
  const [next, afterNext] = list.getFollowing(numeral);
  if (next?.kind === 'numeral') {
    numeral.english += `${/^\d{3}$/.test(next.english) ? ',' : ' '}${next.english}`;
    list.remove(next);
  } else if (hasLemma(next, 'y') && numeral.english.endsWith('ty') && afterNext) {
    const isOne = hasLemma(afterNext, 'un', 'uno');
    if (!isOne && afterNext.kind !== 'numeral') return;
    numeral.english += `-${isOne ? 'one' : afterNext.english}`;
    list.remove(next, afterNext);
  } else if (hasLemma(next, 'millón')) {
    numeral.english += ' million';
    list.remove(next, hasLemma(afterNext, 'de') ? afterNext : undefined);
  } else return;
  absorbFollowingNumerals(list, numeral);
}

function convertPercentage(list: PhraseList, numeral: Phrase): void {
  const article = list.getPrevious(numeral);
  const sign = list.getNext(numeral);
  if (!sign || !/^\s*%|^percent$/.test(sign.english)) return;
  numeral.english += sign.kind === 'punctuation' ? '%' : ' percent';
  sign.english = sign.english.replace(/^\s*%|^percent$/, '');
  if (sign.english.trim() === '' && sign.lemma !== '.') list.remove(sign);
  if (hasLemma(article, 'el', 'un')) list.remove(article);
}

/** "el 3 de mayo de 1808" becomes "May 3, 1808". */
function convertDate(list: PhraseList, day: Phrase): void {
  const [link, month, yearLink, year] = list.getFollowing(day);
  if (!hasLemma(link, 'de') || !month || !MONTHS.has(month.lemma)) return;
  const [article, preposition] = list.getPreceding(day);
  const hasYear = hasLemma(yearLink, 'de') && year?.kind === 'numeral';
  const needsPreposition = hasLemma(article, 'el') && preposition?.kind !== 'preposition';
  const date = `${month.english} ${day.english}${hasYear ? `, ${year.english}` : ''}`;
  const english = needsPreposition ? `on ${date}` : date;
  list.replace(day, createNounPhrase({ type: 'number', lemma: 'día', english }));
  list.remove(link, month, ...(hasYear ? [yearLink, year] : []));
  if (hasLemma(article, 'el')) list.remove(article);
}

/** "a las tres y media" becomes "at half past three". */
function convertClockTime(list: PhraseList, hour: Phrase): void {
  const [article, preposition] = list.getPreceding(hour);
  const [next, afterNext] = list.getFollowing(hour);
  const hasArticle = hasLemma(article, 'el') && article?.gender === 'f';
  const isGoverned =
    hasKind(preposition, 'preposition') || hasLemma(preposition, 'ser', 'dar', 'casi', 'ya');
  if (!hasArticle || !isGoverned || !HOUR.test(hour.english)) return;
  if (isNoun(next) || next?.kind === 'adjective') return;
  const fraction = hasLemma(next, 'y') ? HOUR_FRACTIONS.get(afterNext?.lemma ?? '') : undefined;
  const wholeHour = /^\d/.test(hour.english) ? hour.english : `${hour.english} o'clock`;
  const english = fraction ? `${fraction} ${hour.english}` : wholeHour;
  list.replace(hour, createNounPhrase({ type: 'number', lemma: 'hora', english }));
  list.remove(article, ...(fraction ? [next, afterNext] : []));
}

/** "el siglo XIX" is "the 19th century", and "la década de 1970" is "the 1970s". */
function convertEra(list: PhraseList, numeral: Phrase): void {
  const [previous, beforePrevious] = list.getPreceding(numeral);
  const century = Number(figureEntry(numeral.lemma.toLowerCase())?.senses[0]?.english);
  if (previous?.lemma === 'siglo' && century) {
    previous.english = `${century}${ORDINAL_SUFFIXES[ORDINAL_RULES.select(century)] ?? 'th'} ${previous.english}`;
    list.remove(numeral);
  } else if (beforePrevious?.lemma === 'década' && /^\d+0$/.test(numeral.english)) {
    beforePrevious.english = `${numeral.english}s`;
    list.remove(previous, numeral);
  }
}

function groupNumeral(list: PhraseList, numeral: Phrase): void {
  numeral.english = convertSeparators(numeral.english);
  absorbFollowingNumerals(list, numeral);
  numeral.isPlural = !/^(?:1|one|\d{4})$/.test(numeral.english);
  const hasDeterminer = list.getPrevious(numeral)?.kind === 'determiner';
  if (/^(?:hundred|thousand)/.test(numeral.english) && !hasDeterminer) {
    numeral.english = `a ${numeral.english}`;
  }
}

/** Joins compound numerals, and converts figures, percentages, dates and clock times. */
export function groupNumbers(list: PhraseList): void {
  for (const numeral of list.getAll().filter(({ kind }) => kind === 'numeral')) {
    for (const convert of [
      groupNumeral,
      convertPercentage,
      convertDate,
      convertClockTime,
      convertEra,
    ]) {
      if (list.includes(numeral)) convert(list, numeral);
    }
  }
}
