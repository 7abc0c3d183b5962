import { inflectVerb } from '../../../spanish/english/verbs';
import {
  createTerm,
  hasKind,
  hasLemma,
  isNoun,
  isVerb,
  type Phrase,
  type VerbGroup,
} from '../phrase';
import type { PhraseList } from '../phrase-list';
import { findPreviousVerb } from '../syntax';
import { MEDIAL_ADVERBS } from '../tables/function-words';
import { PERIPHRASES, type Periphrasis } from '../tables/periphrases';
import { PERSONAL_PRONOUNS } from '../tables/pronouns';

const INTENSIFIERS = new Map([
  ['mucho', 'very'],
  ['tanto', 'so'],
]);

function isMedialAdverb(phrase: Phrase | undefined): boolean {
  return phrase?.kind === 'adverb' && MEDIAL_ADVERBS.has(phrase.english);
}

/** An adverb that English puts either inside the verb group or at an edge of the clause. */
function isMovableAdverb({ kind, english }: Phrase): boolean {
  return kind === 'adverb' && /^(?:\w+ly|then|now)$/.test(english) && english !== 'early';
}

function absorbPrecedingWords(list: PhraseList, verb: VerbGroup): void {
  for (const previous of list.getPreceding(verb)) {
    if (previous.kind === 'clitic') verb.clitics.unshift(previous.lemma);
    else if (previous.lemma === 'no') verb.isNegated = true;
    else if (
      isMedialAdverb(previous) ||
      (isMovableAdverb(previous) && hasKind(list.getPrevious(previous), 'relative', 'noun'))
    )
      verb.adverbs.unshift(previous.english);
    else return;
    list.remove(previous);
  }
}

/** English allows no adverb between a verb and its object. */
function absorbFollowingWord(list: PhraseList, verb: VerbGroup): void {
  const [next, afterNext] = list.getFollowing(verb);
  if (!next || afterNext?.kind === 'adjective' || afterNext?.kind === 'adverb') return;
  const intensifier = INTENSIFIERS.get(next.lemma);
  const precedesObject =
    isMovableAdverb(next) &&
    (afterNext?.kind === 'determiner' || (afterNext && next.english === 'then'));
  if (intensifier && !isNoun(afterNext) && /^be \w+$/.test(verb.english)) {
    verb.english = verb.english.replace(' ', ` ${intensifier} `);
    list.remove(next);
  } else if (
    (precedesObject || isMedialAdverb(next)) &&
    !hasLemma(next, 'solo', 'casi', 'apenas')
  ) {
    verb.adverbs.push(next.english);
    list.remove(next);
  }
}

function canInterruptGroup(phrase: Phrase): boolean {
  const isName = isNoun(phrase) && phrase.type === 'name';
  const isSubject =
    isName || PERSONAL_PRONOUNS.has(phrase.lemma) || hasLemma(phrase, 'don', 'doña');
  return isSubject || (phrase.kind === 'adverb' && !phrase.isInterrogative);
}

function mergeVerbs(verb: VerbGroup, main: VerbGroup, periphrasis: Periphrasis): void {
  const { english, governs = 'bare', adverb, tense, referent } = periphrasis;
  const clitics =
    verb.isPronominal && !periphrasis.raisesClitics ? verb.clitics.slice(1) : verb.clitics;
  if (english) verb.auxiliaries.push({ english, governs });
  if (adverb) verb.adverbs.push(adverb);
  verb.adverbs.push(...main.adverbs);
  verb.clitics = [...clitics, ...main.clitics];
  verb.lemma = main.lemma;
  verb.english = main.english;
  verb.isPronominal = main.isPronominal;
  verb.tense = tense ?? verb.tense;
  verb.referent ??= referent;
}

/** Merges the following verbs into `verb`, for as long as they form a periphrasis. */
function absorbMainVerb(list: PhraseList, verb: VerbGroup): void {
  const [first, second] = list.getFollowing(verb).filter((next) => !canInterruptGroup(next));
  const [link, main] = isVerb(first) ? [undefined, first] : [first, second];
  if (!isVerb(main) || main.isNegated || (link && list.getNext(link) !== main)) return;
  const pattern = [verb.lemma, link?.lemma, main.tense].filter(Boolean).join(' ');
  const tense = verb.auxiliaries.length > 0 ? 'inf' : verb.tense;
  const periphrasis = PERIPHRASES.find(
    (row) =>
      row.pattern === pattern &&
      (row.tenses?.includes(tense) ?? true) &&
      (row.persons?.includes(verb.person ?? '3s') ?? true),
  );
  if (!periphrasis) return;

  for (const phrase of list.getRange(verb, main)) {
    if (!isMedialAdverb(phrase) && !isMovableAdverb(phrase)) continue;
    verb.adverbs.push(phrase.english);
    list.remove(phrase);
  }
  mergeVerbs(verb, main, periphrasis);
  if (periphrasis.isRepeated) {
    list.insertAfter(main, createTerm('adverb', 'again', 'de nuevo'));
  }
  list.remove(link, main);
  absorbMainVerb(list, verb);
}

/** In "ha comido y bebido", the second participle shares the auxiliary. */
function sharesAuxiliary(list: PhraseList, participle: VerbGroup): boolean {
  const auxiliary = findPreviousVerb(list, participle)?.auxiliaries.at(-1);
  const isUninflected = participle.gender !== 'f' && !participle.isPlural;
  const isCoordinated = hasLemma(list.getPrevious(participle), 'y', 'o', 'ni');
  return isUninflected && isCoordinated && auxiliary?.governs === 'participle';
}

function convertParticiple(list: PhraseList, verb: VerbGroup): void {
  const { lemma, gender, isPlural } = verb;
  const participle = inflectVerb(verb.english, 'part', null).replace(/^(?:been|gotten) /, '');
  const english = [verb.isNegated ? 'not' : '', ...verb.adverbs, participle].join(' ').trim();
  const adjective = createTerm('adjective', english);
  list.replace(verb, { ...adjective, lemma, gender, isPlural, isParticiple: true });
}

/** Groups each verb with its negation, pronouns, medial adverbs and auxiliaries. */
export function groupVerbs(list: PhraseList): void {
  for (const verb of list.getVerbs()) absorbPrecedingWords(list, verb);
  for (const verb of list.getVerbs()) {
    if (!list.includes(verb)) continue;
    if (verb.form === 'participle' && !sharesAuxiliary(list, verb)) {
      convertParticiple(list, verb);
      continue;
    }
    absorbMainVerb(list, verb);
    absorbFollowingWord(list, verb);
  }
}
