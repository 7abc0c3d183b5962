import { renderInvertedOperator } from '../english/verb-group';
import { createTerm, hasLemma, isConjugated, isVerb, type Phrase, type VerbGroup } from '../phrase';
import type { PhraseList } from '../phrase-list';
import { getConjugatedVerbs, isInQuestion, takeUntil } from '../syntax';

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
  const last = question.findLast(({ kind }) => kind !== 'adverb');
  if (
    preposition.lemma === 'de' &&
    questionWord.lemma === 'quién' &&
    hasLemma(question.find(isVerb), 'ser')
  ) {
    questionWord.english = 'whose';
    list.remove(preposition);
  } else if (
    last &&
    question.some(isVerb) &&
    isInQuestion(list, preposition) &&
    list.getPreceding(preposition).length < 2
  ) {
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
    if (preposition.lemma === 'a' && list.getPreceding(preposition).length < 2)
      list.remove(preposition);
    else strandPreposition(list, preposition, questionWord);
  }
}
