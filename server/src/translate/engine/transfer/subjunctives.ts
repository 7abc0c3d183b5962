import {
  createNounPhrase,
  getBaseVerb,
  hasLemma,
  isNoun,
  type Phrase,
  type VerbGroup,
} from '../phrase';
import type { PhraseList } from '../phrase-list';
import { findPreviousVerb, getConjugatedVerbs } from '../syntax';
import { PRONOUNS } from '../tables/pronouns';
import { BARE_INFINITIVE_VERBS, OBJECT_CONTROL_VERBS } from '../tables/verbs';

const isPastSubjunctive = ({ tense }: VerbGroup) => tense === 'subjra' || tense === 'subjse';

/** Makes the clause non-finite, with its subject in the object case. */
function reduceClause(list: PhraseList, verb: VerbGroup, form: VerbGroup['form']): void {
  verb.form = form;
  if (verb.subject) return;
  list.insertBefore(verb, createNounPhrase({ english: PRONOUNS[verb.referent ?? 'it'].object }));
}

/** "quiero que vengas" is "I want you to come". */
function convertControlClause(list: PhraseList, verb: VerbGroup, conjunction: Phrase): boolean {
  const governor = findPreviousVerb(list, conjunction);
  const baseVerb =
    governor?.lemma === 'decir' && !governor.isNegated ? 'tell' : governor && getBaseVerb(governor);
  if (!governor || !baseVerb || !OBJECT_CONTROL_VERBS.has(baseVerb)) return false;
  const form = BARE_INFINITIVE_VERBS.has(baseVerb) ? 'bare' : 'infinitive';
  const namesAgent =
    governor.clitics.length > 0 ||
    list
      .getRange(governor, conjunction)
      .some((phrase) => phrase.lemma === 'a' && isNoun(list.getNext(phrase)));
  if (namesAgent && verb.subject) return false;
  if (namesAgent) verb.form = form;
  else reduceClause(list, verb, form);
  governor.english = baseVerb;
  governor.lemma = '';
  const previous = list.getPrevious(conjunction);
  list.remove(conjunction, previous?.kind === 'preposition' ? previous : undefined);
  return true;
}

/** "que venga" is "let him come". */
function convertJussive(list: PhraseList, verb: VerbGroup, conjunction: Phrase): boolean {
  if (verb.tense !== 'subj' || !hasLemma(list.getPrevious(conjunction), '.')) return false;
  conjunction.english = verb.referent === 'you' || verb.subject?.lemma === 'Dios' ? 'may' : 'let';
  reduceClause(list, verb, 'bare');
  return true;
}

function convertSubordinate(list: PhraseList, verb: VerbGroup, subordinator: Phrase): void {
  const hasModal = /^(?:can|must|have)$/.test(verb.auxiliaries[0]?.english ?? verb.english);
  if (subordinator.lemma === 'sin que') {
    reduceClause(list, verb, 'gerund');
  } else if (hasLemma(subordinator, 'para que', 'a fin de que', 'porque')) {
    subordinator.english = 'so that';
    if (!hasModal) verb.auxiliaries.unshift({ english: 'may', governs: 'bare' });
    if (isPastSubjunctive(verb)) verb.tense = 'impf';
  } else if (subordinator.lemma === 'que' && subordinator.kind === 'conjunction') {
    if (convertJussive(list, verb, subordinator) || convertControlClause(list, verb, subordinator))
      return;
    if (isPastSubjunctive(verb) && !hasModal && verb.english !== 'be') verb.tense = 'cond';
  }
}

/** Gives each subjunctive the English construction that its context calls for. */
export function convertSubjunctives(list: PhraseList): void {
  for (const verb of getConjugatedVerbs(list)) {
    if (!verb.tense.startsWith('subj') || verb.form !== 'finite') continue;
    const { subordinator, coordinate, before } = verb.clause;
    if (subordinator) convertSubordinate(list, verb, subordinator);
    else if (coordinate?.tense === verb.tense) verb.form = coordinate.form;
    else if (isPastSubjunctive(verb) && !before.some(({ lemma }) => lemma === 'ojalá'))
      verb.tense = 'cond';
  }
}
