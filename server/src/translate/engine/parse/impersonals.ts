import {
  createNounPhrase,
  createTerm,
  getBaseVerb,
  hasKind,
  hasLemma,
  isInfinitive,
  isNoun,
  type Phrase,
  type VerbGroup,
} from '../phrase';
import type { PhraseList } from '../phrase-list';
import {
  findAntecedents,
  findComplement,
  getConjugatedVerbs,
  isPrepositional,
  isTimeNoun,
} from '../syntax';
import { PERSONAL_PRONOUNS, PRONOUNS } from '../tables/pronouns';
import { EMOTION_VERBS, IMPERSONAL_VERBS } from '../tables/verbs';

/** "es verdad", "es fácil hacerlo", "parece que llueve". */
function isImpersonalCopula(list: PhraseList, verb: VerbGroup): boolean {
  const predicate = findComplement(list, verb);
  const next = list.getNext(predicate);
  if (isNoun(predicate))
    return !predicate.isAnimate || predicate.type === 'name' || hasLemma(next, 'quien');
  if (isInfinitive(predicate)) return verb.lemma === 'ser' || verb.clitics.length > 0;
  if (predicate?.kind !== 'adjective')
    return !hasLemma(predicate, 'de') && verb.clitics[0] !== 'lo';
  return isInfinitive(next) || (hasLemma(next, 'que') && !predicate.english.startsWith('so '));
}

/** Whether the missing subject of `verb` is an "it" that refers to nothing earlier. */
export function isImpersonal(list: PhraseList, verb: VerbGroup): boolean {
  const baseVerb = getBaseVerb(verb);
  if (IMPERSONAL_VERBS.has(verb.lemma) || baseVerb === 'happen') return true;
  if (baseVerb === 'be' && /^(?:hacer|tocar|tratar|valer|ser .*)\b/.test(verb.lemma)) return true;
  if (verb.lemma === 'hacer' && hasLemma(list.getNext(verb), 'tarde', 'de noche', 'de día'))
    return true;
  const complement = findComplement(list, verb);
  const hasClausalSubject = hasLemma(complement, 'que') || isInfinitive(complement);
  if (EMOTION_VERBS.has(verb.lemma) && !verb.isPronominal && hasClausalSubject) return true;
  if (verb.clause.subordinator?.english === 'than') return false;
  if (verb.lemma === 'estar')
    return hasLemma(list.getNext(verb), 'bien', 'mal', 'claro', 'prohibir', 'prohibido');
  return (
    (hasLemma(verb, 'ser', 'resultar') || baseVerb === 'seem') && isImpersonalCopula(list, verb)
  );
}

function convertElapsedTime(list: PhraseList, verb: VerbGroup, duration: Phrase): void {
  const previous = list.getPrevious(verb);
  const next = list.getNext(duration);
  if (previous?.lemma === 'desde') {
    Object.assign(previous, { lemma: 'desde hace', english: 'for' });
    list.remove(verb);
  } else if (next?.lemma === 'que' && !hasKind(previous, 'verb', 'noun')) {
    verb.auxiliaries = [{ english: 'have', governs: 'participle' }];
    verb.english = 'be';
    verb.referent = 'it';
    list.replace(next, createTerm('conjunction', 'since', 'hacer'));
  } else {
    list.insertAfter(
      duration,
      createTerm('adverb', verb.tense === 'impf' ? 'before' : 'ago', 'hacer'),
    );
    list.replace(verb, createTerm('adverb', verb.isNegated ? 'not' : verb.adverbs.join(' ')));
  }
}

/** "hace dos años" is "two years ago", and "desde hace dos años" is "for two years". */
export function convertElapsedTimes(list: PhraseList): void {
  for (const verb of list.getVerbs()) {
    const duration = findComplement(list, verb);
    const isSubjectless =
      verb.person === '3s' && verb.tense !== 'pret' && verb.clitics.length === 0;
    if (verb.lemma !== 'hacer' || !isSubjectless || verb.auxiliaries.length > 0 || !duration)
      continue;
    const isWeather =
      isNoun(duration) &&
      hasLemma(duration, 'día', 'noche', 'tarde', 'mañana') &&
      !duration.isPlural &&
      duration.modifiers.length > 0;
    if (isWeather) verb.english = 'be';
    if (isTimeNoun(duration) && verb.english !== 'be') convertElapsedTime(list, verb, duration);
  }
}

/** "hay" is "there is" or "there are", by the number of the noun after it. */
export function convertExistentials(list: PhraseList): void {
  for (const verb of list.getVerbs()) {
    if (verb.lemma !== 'haber') continue;
    const isExistential = !verb.person || verb.person === '3s' || verb.english === 'there be';
    verb.english = isExistential ? 'be' : 'have';
    if (!isExistential || !verb.person) continue;
    const noun = verb.clause.after.find((next) => isNoun(next) && !isPrepositional(list, next));
    const { subordinator } = verb.clause;
    // "los libros que hay aquí" is "the books that are here".
    const [antecedent] =
      subordinator?.kind === 'relative' && !noun ? findAntecedents(list, subordinator) : [];
    verb.referent =
      (noun ?? antecedent ?? subordinator)?.isPlural || hasLemma(noun, 'gente') ? 'they' : 'it';
    verb.subject = antecedent?.english ? antecedent : createNounPhrase({ english: 'there' });
    if (verb.subject !== antecedent) list.insertBefore(verb, verb.subject);
  }
}

/** "soy yo" is "it is me", "fue ella quien" is "it was she who", and "son las tres" is "it is three". */
export function convertIdentifications(list: PhraseList): void {
  for (const verb of getConjugatedVerbs(list)) {
    const predicate = findComplement(list, verb);
    const { before, subordinator } = verb.clause;
    if (
      verb.lemma !== 'ser' ||
      !isNoun(predicate) ||
      before.some(isNoun) ||
      subordinator?.isInterrogative
    )
      continue;
    const next = list.getNext(predicate);
    const referent = PERSONAL_PRONOUNS.get(predicate.lemma);
    if (referent && (hasKind(next, 'punctuation', 'relative') || next?.english === 'the one')) {
      predicate.lemma = '';
      predicate.english = PRONOUNS[referent][next?.kind === 'punctuation' ? 'object' : 'subject'];
      if (isNoun(next)) list.remove(next);
      verb.referent = 'it';
    } else if (predicate.lemma === 'hora') {
      verb.referent = 'it';
    }
  }
}
