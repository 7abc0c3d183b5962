import {
  createTerm,
  hasKind,
  hasLemma,
  isDefinite,
  isNoun,
  type NounPhrase,
  type Term,
} from '../phrase';
import type { PhraseList } from '../phrase-list';
import { isInalienable } from '../syntax';
import { findGovernedPreposition } from '../tables/prepositions';
import { PRONOUNS, STRESSED_POSSESSIVES } from '../tables/pronouns';
import { agreesWith } from './agreement';

/** English adjectives that cannot stand before a noun. */
const PREDICATIVE =
  /^(?:alone|together|asleep|awake|afraid|alive)$|^(?:as|in|on|of|at|out|with|without|not) /;

function getModifierEnglish(noun: NounPhrase, adjective: Term): string {
  return isDefinite(noun) ? (adjective.superlative ?? adjective.english) : adjective.english;
}

export function absorbPremodifiers(list: PhraseList, noun: NounPhrase): void {
  const adjectives: Term[] = [];
  for (const previous of list.getPreceding(noun)) {
    const isClosed = isDefinite(noun) || hasLemma(noun.determiners[0], 'un');
    if (isClosed && previous.lemma !== 'todo') break;
    if (previous.kind === 'determiner' || previous.kind === 'numeral') {
      noun.determiners.unshift(previous);
    } else if (previous.lemma === 'qué') {
      noun.determiners.unshift(createTerm('determiner', 'what', 'qué'));
    } else if (
      previous.kind === 'adjective' &&
      (noun.type !== 'common' || noun.lemma.endsWith('s') || agreesWith(previous, noun))
    ) {
      adjectives.unshift(previous);
    } else break;
    noun.isInterrogative ||= previous.isInterrogative;
    list.remove(previous);
  }
  noun.modifiers.unshift(...adjectives.map((adjective) => getModifierEnglish(noun, adjective)));
  noun.gender ??= noun.determiners.find(({ gender }) => gender)?.gender ?? null;
  noun.isPlural ||= noun.determiners.some(({ isPlural }) => isPlural);
}

/** An adjective with a complement stays after its noun: "a jar full of milk". */
function hasComplement(list: PhraseList, adjective: Term): boolean {
  const next = list.getNext(adjective);
  if (next?.kind !== 'preposition')
    return (
      adjective.isParticiple === true &&
      (hasLemma(next, 'como') || (isNoun(next) && next.type === 'name'))
    );
  const isParticiple =
    adjective.isParticiple === true && /(?:[el]d|en|wn|t|de|nd)\b/.test(adjective.english);
  return isParticiple || findGovernedPreposition(adjective, next.lemma) !== undefined;
}

/** "amigo mío" is "my friend", and "un amigo mío" is "a friend of mine". False for other adjectives. */
function applyStressedPossessive(noun: NounPhrase, lemma: string): boolean {
  const owner = STRESSED_POSSESSIVES.get(lemma);
  if (!owner) return false;
  const { possessive, independent } = PRONOUNS[owner];
  if (noun.determiners.every((determiner) => determiner.lemma === 'el')) {
    noun.determiners = [createTerm('determiner', possessive)];
  } else noun.postmodifiers.push(`of ${independent}`);
  return true;
}

function takesName(noun: NounPhrase): boolean {
  return noun.isAnimate || hasLemma(noun, 'río', 'monte', 'lago', 'calle', 'hotel', 'familia');
}

function absorbPostmodifiers(list: PhraseList, noun: NounPhrase): void {
  const insertionIndex = noun.modifiers.length;
  for (const next of list.getFollowing(noun)) {
    if (isNoun(next) && next.type === 'name' && noun.type === 'common' && takesName(noun)) {
      noun.postmodifiers.push(next.english);
    } else if (
      next.lemma === 'más' &&
      hasKind(list.getNext(next), 'punctuation') &&
      noun.isPlural
    ) {
      noun.modifiers.unshift(next.english);
    } else if (hasLemma(next, 'alguno') && noun.determiners.length === 0) {
      noun.determiners.push(createTerm('determiner', 'no', 'ninguno'));
    } else if (next.kind !== 'adjective' || !agreesWith(noun, next)) {
      return;
    } else if (!applyStressedPossessive(noun, next.lemma)) {
      // "con los ojos cerrados" is "with his eyes closed".
      const isResultative =
        next.isParticiple && isInalienable(noun) && hasLemma(list.getPrevious(noun), 'con');
      if (isResultative || hasComplement(list, next) || PREDICATIVE.test(next.english)) return;
      noun.modifiers.splice(
        next.superlative ? 0 : insertionIndex,
        0,
        getModifierEnglish(noun, next),
      );
    }
    list.remove(next);
  }
}

function acceptsModifiers(list: PhraseList, noun: NounPhrase): boolean {
  const [previous, beforePrevious] = list.getPreceding(noun);
  if (noun.type === 'pronoun') return previous?.kind === 'determiner';
  if (noun.type !== 'name') return true;
  return hasKind(previous?.kind === 'adjective' ? beforePrevious : previous, 'determiner');
}

/** Groups each noun with its determiners and adjectives, in English order. */
export function groupNounPhrases(list: PhraseList): void {
  for (const noun of list.getNouns()) {
    if (!list.includes(noun) || !acceptsModifiers(list, noun)) continue;
    absorbPremodifiers(list, noun);
    if (noun.type !== 'pronoun') absorbPostmodifiers(list, noun);
  }
}
