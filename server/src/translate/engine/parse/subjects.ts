import { sharesFirstAndThird } from '../../../spanish/verbs/tenses';
import {
  getBaseVerb,
  hasKind,
  hasLemma,
  isBareNoun,
  isDefinite,
  isNoun,
  isVerb,
  type NounPhrase,
  type Phrase,
  type VerbGroup,
} from '../phrase';
import type { PhraseList } from '../phrase-list';
import { getReferent } from '../referents';
import {
  findAntecedents,
  findComplement,
  findGovernor,
  findNounPhraseEnd,
  getConjugatedVerbs,
  isInalienable,
  isPrepositional,
  isTimeNoun,
} from '../syntax';
import { isAccusative, PERSON_REFERENTS, PERSONAL_PRONOUNS, PRONOUNS } from '../tables/pronouns';
import {
  COPULAS,
  ERGATIVE_VERBS,
  HUMAN_VERBS,
  INTRANSITIVE_VERBS,
  MOTION_VERBS,
  PRESENTATIVE_VERBS,
} from '../tables/verbs';
import { agreesWith } from './modifiers';

/** Whether a singular `noun` heads a plural subject: "Ana y Luis", "la mayoría de los niños". */
function isCoordinated(list: PhraseList, noun: NounPhrase, phrases: Phrase[]): boolean {
  if (
    hasLemma(noun, 'mayoría', 'parte', 'mitad', 'resto', 'multitud', 'grupo') ||
    noun.type === 'number'
  )
    return true;
  return phrases
    .slice(phrases.indexOf(noun))
    .some((phrase) => hasLemma(phrase, 'y', 'o', 'ni') && isNoun(list.getNext(phrase)));
}

function agreesWithVerb(noun: NounPhrase, verb: VerbGroup, isCompound = false): boolean {
  const { person, tense } = verb;
  if (isCompound && (person === '3p' || (person === '1p' && noun.isAnimate))) return true;
  const personal = PERSONAL_PRONOUNS.get(noun.lemma);
  if (personal === 'I') return person === '1s' || (person === '3s' && sharesFirstAndThird(tense));
  if (personal === 'you' || personal === 'we') return PERSON_REFERENTS[person ?? '3s'] === personal;
  if (noun.isPlural) return person === '3p';
  return person === '3s' || (person === '1s' && sharesFirstAndThird(tense));
}

function isIntransitive(verb: VerbGroup): boolean {
  if (hasLemma(verb, 'subir', 'bajar', 'devolver', 'recorrer')) return false;
  return INTRANSITIVE_VERBS.has(getBaseVerb(verb)) || PRESENTATIVE_VERBS.has(verb.lemma);
}

/** The nouns among `phrases` that agree with `verb` and are not adverbial. */
function findCandidates(list: PhraseList, verb: VerbGroup, phrases: Phrase[]): NounPhrase[] {
  const acceptsTime = hasLemma(
    verb,
    'ser',
    'estar',
    'llegar',
    'transcurrir',
    'venir',
    'acercar',
    'faltar',
    'quedar',
  );
  const candidates = phrases
    .filter(isNoun)
    .filter((noun) => !isPrepositional(list, noun) && !noun.english.startsWith('with '))
    .filter((noun) => agreesWithVerb(noun, verb, isCoordinated(list, noun, phrases)));
  const timeless = candidates.filter((noun) => !isTimeNoun(noun));
  if (timeless.length > 0 || !acceptsTime) return timeless;
  const isQuantified = hasLemma(verb, 'ser', 'transcurrir', 'faltar');
  return candidates.filter(({ determiners }) => isQuantified || hasLemma(determiners[0], 'el'));
}

function findPreverbalSubject(list: PhraseList, verb: VerbGroup): NounPhrase | undefined {
  const candidates = findCandidates(list, verb, verb.clause.before);
  const countCommas = (noun: Phrase) =>
    list.getRange(noun, verb).filter(({ lemma }) => lemma === ',').length;
  // A lone comma between noun and verb marks a vocative: "Señor, llueve."
  const isVocative = (noun: NounPhrase) =>
    findGovernor(list, verb) === list.getNext(noun) && !hasLemma(noun.determiners[0], 'el');
  return (
    candidates.find((noun) => countCommas(noun) === 0) ??
    candidates.find((noun) => !isVocative(noun) && !isVerb(findGovernor(list, noun)))
  );
}

function isCopularSubject(list: PhraseList, verb: VerbGroup, noun: NounPhrase): boolean {
  const followsPredicate = hasKind(list.getPrevious(noun), 'adjective', 'noun');
  const isIdentified = isDefinite(noun) || noun.type === 'name' || noun.type === 'pronoun';
  return isIdentified && (followsPredicate || verb.clause.subordinator?.isInterrogative === true);
}

/** Whether the relative pronoun or question word before `verb` can only be its object. */
function hasExtractedObject(list: PhraseList, verb: VerbGroup): boolean {
  const { subordinator } = verb.clause;
  if (!subordinator || isPrepositional(list, subordinator)) return false;
  if (isNoun(subordinator)) return !subordinator.isAnimate;
  if (subordinator.kind !== 'relative' || hasLemma(list.getPrevious(subordinator), ','))
    return false;
  return (
    subordinator.english === 'what' ||
    !findAntecedents(list, subordinator).some((noun) => agreesWithVerb(noun, verb))
  );
}

function isPostverbalSubject(list: PhraseList, verb: VerbGroup, noun: NounPhrase): boolean {
  if (PERSONAL_PRONOUNS.has(noun.lemma) || noun.lemma === 'vuestra merced') return true;
  if (verb.isDialogueTag && list.getNext(verb) === noun && !isInalienable(noun)) return true;
  if (verb.form === 'imperative' || hasLemma(noun, 'mucho', 'poco', 'tanto')) return false;
  if (hasLemma(verb, 'ser', 'parecer')) return isCopularSubject(list, verb, noun);
  if (verb.clitics.some(isAccusative)) return true;
  if (isIntransitive(verb))
    return noun.isAnimate || !hasLemma(verb, 'vivir', 'dormir', 'llorar', 'andar', 'trabajar');
  // As an object, a particular person would need the personal "a".
  if (noun.isAnimate && (noun.type !== 'common' || isDefinite(noun))) return true;
  if (!isBareNoun(noun) && hasExtractedObject(list, verb)) return true;
  if (verb.clitics[0] === 'se') return !takesObjectWithSe(verb, noun);
  const next = list.getNext(findNounPhraseEnd(list, noun));
  return isDefinite(noun) && isNoun(next) && !isTimeNoun(next);
}

function takesObjectWithSe(verb: VerbGroup, noun: NounPhrase): boolean {
  if (verb.clitics.length > 1) return false;
  const isTransitive =
    verb.isPronominal &&
    hasLemma(verb, 'poner', 'quitar', 'llevar', 'llamar', 'imaginar') &&
    verb.english !== 'set';
  return (
    isTransitive ||
    hasLemma(verb, 'comer', 'beber', 'tragar', 'fumar', 'guardar') ||
    isInalienable(noun)
  );
}

function findPostverbalSubject(list: PhraseList, verb: VerbGroup): NounPhrase | undefined {
  const { after } = verb.clause;
  const endIndex = after.findIndex(
    (phrase) => hasKind(phrase, 'verb', 'relative', 'conjunction') || phrase.lemma === ',',
  );
  const [noun] = findCandidates(list, verb, after);
  const isInReach = noun && (endIndex === -1 || after.indexOf(noun) < endIndex);
  return isInReach && !noun.isInterrogative && isPostverbalSubject(list, verb, noun)
    ? noun
    : undefined;
}

function hasObject(list: PhraseList, verb: VerbGroup): boolean {
  const complement = findComplement(list, verb);
  const isClausal =
    hasLemma(complement, 'que', 'a') ||
    hasLemma(list.getNext(verb), 'mucho', 'poco') ||
    (isVerb(complement) && !complement.person);
  const hasObjectClitic = verb.clitics.some((clitic) => /^(?:l[oa]|se)/.test(clitic));
  return hasObjectClitic || isClausal || hasKind(complement, 'noun', 'adjective');
}

/** Whether a verb with no object in its clause must take the antecedent as one. */
function lacksObject(list: PhraseList, verb: VerbGroup, antecedent?: NounPhrase): boolean {
  const baseVerb = getBaseVerb(verb);
  const hasVolition = verb.auxiliaries.some(({ english }) =>
    /^(?:want|try|intend|know)/.test(english),
  );
  if (HUMAN_VERBS.has(baseVerb) || hasVolition)
    return !antecedent?.isAnimate || hasLemma(verb, 'conocer', 'amar', 'ver');
  if (hasLemma(verb, 'tener', 'traer', 'dar', 'hacer', 'recibir', 'dejar', 'poner')) return true;
  const canStandAlone =
    ERGATIVE_VERBS.has(baseVerb) ||
    COPULAS.has(baseVerb) ||
    MOTION_VERBS.has(baseVerb) ||
    verb.lemma.includes(' ');
  const endsClause = !hasKind(list.getNext(verb), 'preposition', 'adverb', 'conjunction');
  return endsClause && !canStandAlone && !antecedent?.isAnimate && verb.clitics.length === 0;
}

/** The antecedent of a relative pronoun, or the question word, when that is the subject. */
function findExtractedSubject(list: PhraseList, verb: VerbGroup): NounPhrase | undefined {
  const { subordinator } = verb.clause;
  if (!subordinator || isPrepositional(list, subordinator)) return undefined;
  if (isNoun(subordinator)) {
    const isCopular = COPULAS.has(getBaseVerb(verb));
    const isSubject =
      subordinator.lemma === 'quién' || isIntransitive(verb) || hasObject(list, verb);
    return isSubject && !isCopular && agreesWithVerb(subordinator, verb) ? subordinator : undefined;
  }
  if (subordinator.kind !== 'relative') return undefined;
  const antecedent = findAntecedents(list, subordinator).find((noun) => agreesWithVerb(noun, verb));
  if (hasObject(list, verb) || isIntransitive(verb)) return antecedent;
  return lacksObject(list, verb, antecedent) ? undefined : antecedent;
}

function findSubject(list: PhraseList, verb: VerbGroup): NounPhrase | undefined {
  const preverbal = findPreverbalSubject(list, verb);
  const postverbal = findPostverbalSubject(list, verb);
  const isFrontedObject =
    isBareNoun(preverbal) ||
    verb.clitics.some(isAccusative) ||
    hasLemma(preverbal, 'nada', 'eso', 'esto', 'todo');
  if (
    postverbal &&
    (PERSONAL_PRONOUNS.has(postverbal.lemma) || (isFrontedObject && postverbal.isAnimate))
  )
    return postverbal;
  if (preverbal) return preverbal;
  const extracted = findExtractedSubject(list, verb);
  return extracted && (isIntransitive(verb) || !postverbal) ? extracted : postverbal;
}

/** In narration, "éste" is the person named last. */
function markDemonstrative(list: PhraseList, verb: VerbGroup, subject: NounPhrase): void {
  if (subject.lemma !== 'este' || subject.type !== 'pronoun' || verb.lemma === 'ser') return;
  const antecedent = list
    .getHistory(subject)
    .filter(isNoun)
    .find((noun) => agreesWith(noun, subject));
  subject.isAnimate = antecedent?.isAnimate ?? true;
  subject.english = subject.isAnimate ? 'the latter' : PRONOUNS[getReferent(subject)].subject;
}

/** Sets `subject` on each conjugated verb whose subject is written. */
export function findSubjects(list: PhraseList): void {
  for (const verb of getConjugatedVerbs(list)) {
    if (verb.referent) continue;
    verb.subject = findSubject(list, verb);
    if (!verb.subject) continue;
    markDemonstrative(list, verb, verb.subject);
    const isCompound = verb.person?.endsWith('p') && !verb.subject.isPlural;
    verb.referent = isCompound ? PERSON_REFERENTS[verb.person ?? '3p'] : getReferent(verb.subject);
  }
}
