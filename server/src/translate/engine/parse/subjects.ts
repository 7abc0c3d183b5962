import {
  createNounPhrase,
  hasLemma,
  isBareNoun,
  isInfinitive,
  isNoun,
  isVerb,
  type NounPhrase,
  type VerbGroup,
} from '../phrase';
import type { PhraseList } from '../phrase-list';
import { getReferent } from '../referents';
import { findGovernor, getConjugatedVerbs, isTimeNoun } from '../syntax';
import { isAccusative, PERSON_REFERENTS, PERSONAL_PRONOUNS, PRONOUNS } from '../tables/pronouns';
import { agreesWith, findSubjectCandidates, isIntransitive } from './agreement';
import { findExtractedSubject } from './extracted-subjects';
import { findPostverbalSubject } from './postverbal-subjects';

function isAdjacent(list: PhraseList, phrase: NounPhrase | VerbGroup, verb: VerbGroup): boolean {
  return !list.getRange(phrase, verb).some(({ lemma }) => lemma === ',');
}

function findPreverbalSubject(list: PhraseList, verb: VerbGroup): NounPhrase | undefined {
  const [first] = verb.clause.before;
  // The infinitive of "huir es vencer" needs no pronoun, so an empty noun stands for it.
  if (isVerb(first) && isInfinitive(first) && isAdjacent(list, first, verb))
    return createNounPhrase({});
  const candidates = findSubjectCandidates(list, verb, verb.clause.before);
  // A lone comma between noun and verb marks a vocative: "Señor, llueve."
  const isVocative = (noun: NounPhrase) =>
    findGovernor(list, verb) === list.getNext(noun) && !hasLemma(noun.determiners[0], 'el');
  return (
    candidates.find(
      (noun) => isAdjacent(list, noun, verb) && !isInfinitive(list.getPrevious(noun)),
    ) ?? candidates.find((noun) => !isVocative(noun) && !isVerb(findGovernor(list, noun)))
  );
}

function findSubject(list: PhraseList, verb: VerbGroup): NounPhrase | undefined {
  const preverbal = findPreverbalSubject(list, verb);
  const postverbal = findPostverbalSubject(list, verb);
  const mayBeFrontedObject =
    isBareNoun(preverbal) ||
    verb.clitics.some(isAccusative) ||
    hasLemma(preverbal, 'nada', 'eso', 'esto', 'todo');
  if (postverbal && PERSONAL_PRONOUNS.has(postverbal.lemma)) return postverbal;
  if (preverbal) return mayBeFrontedObject && postverbal?.isAnimate ? postverbal : preverbal;
  const extracted = findExtractedSubject(list, verb);
  return extracted && (isIntransitive(verb) || !postverbal) ? extracted : postverbal;
}

/** In narration, "éste" is the person or thing named last. */
function resolveDemonstrative(list: PhraseList, subject: NounPhrase): void {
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
    const subject = verb.referent ? undefined : findSubject(list, verb);
    if (!subject) continue;
    if (subject.lemma === 'este' && subject.type === 'pronoun' && verb.lemma !== 'ser')
      resolveDemonstrative(list, subject);
    if (verb.lemma === 'pasar' && isTimeNoun(subject)) verb.english = 'pass';
    const isCompound = verb.person?.endsWith('p') && !subject.isPlural;
    verb.subject = subject;
    verb.referent = isCompound ? PERSON_REFERENTS[verb.person ?? '3p'] : getReferent(subject);
  }
}
