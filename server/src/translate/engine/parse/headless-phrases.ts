import {
  createNounPhrase,
  hasKind,
  hasLemma,
  isVerb,
  type NounPhrase,
  type Phrase,
  type Term,
} from '../phrase';
import type { PhraseList } from '../phrase-list';
import { STRESSED_POSSESSIVES } from '../tables/pronouns';
import { absorbPremodifiers } from './noun-phrases';

/** English adjectives that need no "one" or "thing" after them. */
const NOMINAL_ADJECTIVE =
  /^(?:first|second|third|last|same|following|opposite|contrary|enough|.* thing|\p{Lu}.*)$/u;

function replaceWithNoun(list: PhraseList, head: Phrase, english: string): NounPhrase {
  const { lemma, gender, isPlural, isInterrogative } = head;
  const type = head.kind === 'numeral' ? 'number' : 'pronoun';
  const noun = createNounPhrase({ type, lemma, english, gender, isPlural, isInterrogative });
  list.replace(head, noun);
  if (list.getPrevious(noun)?.kind === 'determiner') absorbPremodifiers(list, noun);
  return noun;
}

/** "lo bueno" is "the good thing", and "lo bueno que es" is "how good it is". */
function resolveNeuterArticle(list: PhraseList, article: Phrase, modifier: Term): void {
  const next = list.getNext(modifier);
  const english = modifier.superlative ?? modifier.english;
  if (
    hasLemma(next, 'que') &&
    !modifier.superlative &&
    !hasLemma(modifier, 'mejor', 'único', 'primero', 'último', 'mismo')
  ) {
    modifier.english = `how ${english}`;
    modifier.isInterrogative = true;
    list.remove(article, next);
  } else if (STRESSED_POSSESSIVES.has(modifier.lemma)) {
    article.english = hasLemma(list.getPrevious(article), 'todo') ? 'that is' : 'what is';
    replaceWithNoun(list, modifier, english);
  } else if (modifier.isParticiple && !/^(?:most|more|very|so) /.test(english)) {
    article.english = /happened|occurred/.test(english) ? 'what had' : 'what was';
    replaceWithNoun(list, modifier, english);
  } else if (modifier.kind === 'adverb') {
    list.remove(article);
  } else {
    replaceWithNoun(list, modifier, NOMINAL_ADJECTIVE.test(english) ? english : `${english} thing`);
  }
}

function nominalizeAdjective(list: PhraseList, determiner: Phrase, adjective: Term): void {
  const superlative = determiner.lemma === 'el' ? adjective.superlative : undefined;
  const placeholder = adjective.isPlural ? 'ones' : 'one';
  if (STRESSED_POSSESSIVES.has(adjective.lemma)) {
    list.remove(determiner);
    replaceWithNoun(list, adjective, adjective.english);
  } else if (superlative || NOMINAL_ADJECTIVE.test(adjective.english)) {
    replaceWithNoun(list, adjective, superlative ?? adjective.english);
  } else {
    const isSubject = hasKind(list.getPrevious(determiner), 'punctuation');
    replaceWithNoun(list, adjective, `${adjective.english} ${placeholder}`).isAnimate = isSubject;
  }
}

function resolveDeterminer(list: PhraseList, determiner: Phrase): void {
  const next = list.getNext(determiner);
  if (
    !next ||
    hasKind(next, 'determiner', 'numeral') ||
    next.lemma === '"' ||
    list.getNext(next)?.english === '-'
  )
    return;
  if (determiner.lemma === 'lo' && (next.kind === 'adjective' || next.kind === 'adverb')) {
    resolveNeuterArticle(list, determiner, next);
  } else if (next.kind === 'adjective' && determiner.lemma !== 'todo') {
    nominalizeAdjective(list, determiner, next);
  } else if (isVerb(next) && next.form === 'infinitive') {
    next.form = 'gerund';
    const preposition = list.getPrevious(determiner);
    if (preposition?.lemma === 'a') Object.assign(preposition, { lemma: 'al', english: 'on' });
    if (determiner.lemma === 'el') list.remove(determiner);
  } else if (hasLemma(determiner, 'el', 'lo') && next.lemma === 'de') {
    replaceWithNoun(list, determiner, determiner.isPlural ? 'those' : 'that');
  } else if (next.kind !== 'adverb') {
    replaceWithNoun(list, determiner, determiner.english === 'a' ? 'one' : determiner.english);
  }
}

/** Makes noun phrases of determiners and numerals that have no noun: "el más joven", "los dos". */
export function groupHeadlessPhrases(list: PhraseList): void {
  for (const phrase of list.getAll()) {
    if (!list.includes(phrase)) continue;
    if (phrase.kind === 'determiner') resolveDeterminer(list, phrase);
    else if (phrase.kind === 'numeral') replaceWithNoun(list, phrase, phrase.english);
  }
}
