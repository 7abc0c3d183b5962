import { renderInvertedOperator } from '../english/verb-group';
import { createTerm, hasLemma, isConjugated, isVerb, type Phrase, type VerbGroup } from '../phrase';
import type { PhraseList } from '../phrase-list';
import { getConjugatedVerbs, isInQuestion, takeUntil } from '../syntax';
import { DATIVE_VERBS, REQUEST_VERBS } from '../tables/verbs';

/** Whether `verb` is a main verb between "¿" and "?". */
function isDirectQuestion(list: PhraseList, verb: VerbGroup): boolean {
  if (!isInQuestion(list, verb)) return false;
  const { subordinator, coordinate } = verb.clause;
  if (coordinate) return coordinate.isInverted;
  if (!subordinator) return true;
  const preceding = list.getPreceding(subordinator);
  const isEmbedded = preceding.some(isConjugated) && !hasLemma(preceding[0], ',', 'y');
  return subordinator.isInterrogative && !isEmbedded;
}

/** Moves the first auxiliary, or "do", before the subject of a question and after "nor". */
export function invertQuestions(list: PhraseList): void {
  for (const verb of getConjugatedVerbs(list)) {
    const { subject } = verb;
    if (!subject || subject.isInterrogative || verb.form !== 'finite') continue;
    if (!list.getPreceding(verb).includes(subject)) continue;
    const previous = list.getPrevious(subject);
    const followsNor =
      hasLemma(previous, 'ni') && previous?.english === 'nor' && verb.clause.coordinate;
    if (!followsNor && !isDirectQuestion(list, verb)) continue;
    // "¿cómo he de negarlo?" is "how should I deny it?".
    const [auxiliary] = verb.auxiliaries;
    if (auxiliary?.english === 'must' && verb.clause.subordinator) auxiliary.english = 'should';
    verb.isInverted = true;
    list.insertBefore(subject, createTerm('literal', renderInvertedOperator(verb)));
  }
}

function strandPreposition(list: PhraseList, preposition: Phrase, questionWord: Phrase): void {
  const question = takeUntil(list.getFollowing(questionWord), ({ lemma }) => lemma === ',');
  const isDirect = isInQuestion(list, preposition) && list.getPreceding(preposition).length < 2;
  const last = question.findLast(({ kind }) => kind !== 'adverb');
  if (
    preposition.lemma === 'de' &&
    questionWord.lemma === 'quién' &&
    hasLemma(question.find(isVerb), 'ser')
  ) {
    questionWord.english = 'whose';
    list.remove(preposition);
  } else if (last && question.some(isVerb) && (isDirect || question.filter(isVerb).length === 1)) {
    list.insertAfter(last, preposition);
  } else if (questionWord.lemma === 'quién') {
    questionWord.english = 'whom';
  }
}

/** "¿de qué hablas?" is "what do you speak about?". */
export function strandPrepositions(list: PhraseList): void {
  for (const questionWord of list.getByLemma('qué', 'quién', 'dónde')) {
    const preposition = list.getPrevious(questionWord);
    if (preposition?.kind !== 'preposition') continue;
    const verb = list.getFollowing(questionWord).find(isVerb);
    const marksObject = preposition.lemma === 'a' && !DATIVE_VERBS.has(verb?.english ?? '');
    if (marksObject && list.getPreceding(preposition).length < 2) list.remove(preposition);
    else strandPreposition(list, preposition, questionWord);
  }
}

/** "¿nos vamos?" is "should we leave?", and "¿me ayudas?" is "will you help me?". */
export function markProposals(list: PhraseList): void {
  for (const verb of getConjugatedVerbs(list)) {
    const isSimplePresent =
      verb.tense === 'pres' && verb.auxiliaries.length === 0 && !verb.isNegated;
    if (!isSimplePresent || !isDirectQuestion(list, verb) || !REQUEST_VERBS.has(verb.lemma))
      continue;
    if (verb.person === '1s' || verb.person === '1p')
      verb.auxiliaries.push({ english: 'should', governs: 'bare' });
    else if (verb.clitics[0] === 'me' && !verb.clause.subordinator) verb.tense = 'fut';
  }
}
