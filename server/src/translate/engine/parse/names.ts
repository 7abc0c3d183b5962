import { capitalizeFirst } from '../english/spelling';
import { hasLemma, isNoun, type NounPhrase, type Phrase } from '../phrase';
import type { PhraseList } from '../phrase-list';
import { COURTESY_TITLES, RANK_TITLES } from '../tables/nouns';

function isName(phrase: Phrase | undefined): phrase is NounPhrase & { type: 'name' } {
  return isNoun(phrase) && phrase.type === 'name';
}

function isOffice(phrase: Phrase | undefined): boolean {
  return isNoun(phrase) && phrase.type === 'common' && phrase.isAnimate;
}

function absorbSurnames(list: PhraseList, name: NounPhrase): void {
  const [next, afterNext, third] = list.getFollowing(name);
  if (isName(next)) {
    name.english += ` ${next.english}`;
    list.remove(next);
  } else if (hasLemma(next, 'de') && isName(afterNext) && name.isAnimate && afterNext.isAnimate) {
    name.english += ` de ${afterNext.english}`;
    list.remove(next, afterNext);
  } else if (
    hasLemma(next, 'de') &&
    afterNext?.lemma === 'el' &&
    isName(third) &&
    name.isAnimate &&
    third.isAnimate
  ) {
    name.english += ` ${afterNext.gender === 'f' ? 'de la' : 'del'} ${third.english}`;
    list.remove(next, afterNext, third);
  } else if (next?.english === '-' && afterNext && afterNext.kind !== 'verb') {
    name.english += `-${afterNext.english}`;
    list.remove(next, afterNext);
  } else return;
  absorbSurnames(list, name);
}

function absorbTitles(list: PhraseList, name: NounPhrase): void {
  const link = list.getPrevious(name);
  if (
    link?.lemma === 'de' &&
    name.isAnimate &&
    hasLemma(list.getPrevious(link), 'señor', 'señora', 'señorita')
  ) {
    name.english = `de ${name.english}`;
    list.remove(link);
  }
  const [title, determiner] = list.getPreceding(name);
  if (!title || title.isPlural) return;
  const courtesyTitle = COURTESY_TITLES.get(title.lemma);
  const isRank = RANK_TITLES.has(title.lemma) && hasLemma(determiner, 'el');
  if (!courtesyTitle && !isRank) return;
  name.english = `${courtesyTitle ?? capitalizeFirst(title.english)} ${name.english}`;
  name.gender = title.gender ?? name.gender;
  name.isAnimate = true;
  list.remove(title, hasLemma(determiner, 'el') ? determiner : undefined);
  absorbTitles(list, name);
}

/** Joins the words of a proper name with its titles: "el señor Luis de Vargas". */
export function groupNames(list: PhraseList): void {
  // English has no title before an office: "el señor cura".
  list.remove(
    ...list.getByLemma('señor', 'señora').filter((title) => isOffice(list.getNext(title))),
  );
  for (const name of list.getAll().filter(isName)) {
    if (!list.includes(name)) continue;
    absorbSurnames(list, name);
    if (hasLemma(list.getPrevious(name), 'en', 'desde', 'hacia', 'hasta')) name.isAnimate = false;
    absorbTitles(list, name);
  }
}
