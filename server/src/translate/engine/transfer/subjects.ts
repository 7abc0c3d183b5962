import {
  createNounPhrase,
  hasKind,
  hasLemma,
  isConjugated,
  isCoordinator,
  type NounPhrase,
  type Phrase,
  type VerbGroup,
} from '../phrase';
import { findSharedSubjectVerb } from '../parse/null-subjects';
import type { PhraseList } from '../phrase-list';
import {
  findGovernor,
  findNounPhraseEnd,
  getConjugatedVerbs,
  isInQuestion,
  takeUntil,
} from '../syntax';
import { PERSONAL_PRONOUNS, PRONOUNS } from '../tables/pronouns';

/** The subject with its complements and its restrictive relative clause. */
function getSubjectPhrases(list: PhraseList, subject: NounPhrase): Phrase[] {
  const end = findNounPhraseEnd(list, subject);
  const following = list.getFollowing(end);
  if (following[0]?.kind !== 'relative') return list.getRange(subject, end);
  return [
    ...list.getRange(subject, end),
    ...takeUntil(following, ({ kind }) => kind === 'punctuation'),
  ];
}

/** English too inverts "be" after a place: "by the bridge was Tomás". */
function isLocativeInversion(list: PhraseList, verb: VerbGroup, subject: NounPhrase): boolean {
  const { before, subordinator } = verb.clause;
  const hasLocation = before.some(
    (phrase) => phrase.kind === 'preposition' || hasLemma(phrase, 'aquí', 'allí', 'ahí', 'allá'),
  );
  const endsClause = hasKind(
    list.getNext(findNounPhraseEnd(list, subject)),
    'punctuation',
    'relative',
  );
  const isPlain =
    verb.english === 'be' && list.getNext(verb) === subject && subject.type !== 'pronoun';
  return isPlain && hasLocation && endsClause && !subordinator?.isInterrogative;
}

function frontSubject(list: PhraseList, verb: VerbGroup, subject: NounPhrase): void {
  if (verb.form === 'imperative' && PERSONAL_PRONOUNS.has(subject.lemma)) {
    list.remove(subject);
    return;
  }
  const isPlainTag =
    verb.isDialogueTag && verb.clitics.length + verb.auxiliaries.length + verb.adverbs.length === 0;
  const keepsInversion =
    isPlainTag && !PERSONAL_PRONOUNS.has(subject.lemma) && list.getNext(verb) === subject;
  if (
    keepsInversion ||
    isLocativeInversion(list, verb, subject) ||
    !list.getFollowing(verb).includes(subject)
  )
    return;
  list.insertBefore(verb, ...getSubjectPhrases(list, subject));
}

/** English too omits a subject that is shared: "he sat down, drank and left". */
function canOmitSubject(list: PhraseList, verb: VerbGroup): boolean {
  const shared = findSharedSubjectVerb(verb);
  const previous = findGovernor(list, verb);
  if (!shared || isInQuestion(list, verb)) return false;
  if (shared.referent !== verb.referent) return false;
  const between = list.getRange(shared, verb).slice(1, -1);
  if (between.some(isConjugated)) return false;
  if (isCoordinator(previous)) return hasLemma(previous, 'y', 'o', 'ni');
  const continuesSeries = list
    .getVerbs()
    .some(
      (next) => findSharedSubjectVerb(next) === verb && !next.subject && canOmitSubject(list, next),
    );
  return hasLemma(previous, ',') && continuesSeries;
}

/** Puts each written subject before its verb, and supplies a pronoun for each missing one. */
export function insertSubjects(list: PhraseList): void {
  const verbs = getConjugatedVerbs(list);
  const subjectless = verbs.filter(
    (verb) => !verb.subject && verb.form === 'finite' && !canOmitSubject(list, verb),
  );
  for (const verb of verbs) {
    if (verb.subject) frontSubject(list, verb, verb.subject);
  }
  for (const verb of subjectless) {
    verb.subject = createNounPhrase({ english: PRONOUNS[verb.referent ?? 'it'].subject });
    const previous = list.getPrevious(verb);
    // "todos sabemos" is "we all know".
    list.insertBefore(
      previous?.lemma === 'todo' && previous.isPlural ? previous : verb,
      verb.subject,
    );
  }
}
