import { getBaseVerb, hasLemma, isNoun, type VerbGroup } from '../phrase';
import type { PhraseList } from '../phrase-list';
import { SPEECH_VERBS } from '../tables/verbs';

function isDialogueTag(list: PhraseList, verb: VerbGroup): boolean {
  const mark = list.getPrevious(verb);
  const followsSpeech = mark?.kind === 'punctuation' && list.getPrevious(mark) !== undefined;
  if (!followsSpeech || mark.precedesCapital || verb.form !== 'finite') return false;
  const isSpeechVerb = SPEECH_VERBS.has(getBaseVerb(verb));
  if (/[—―–-]\s*$/.test(mark.english)) {
    return (
      isSpeechVerb ||
      /[!?]/.test(mark.english) ||
      (verb.tense === 'pret' && !mark.english.endsWith(' '))
    );
  }
  const hasClause = verb.clause.after.some(
    (phrase) => hasLemma(phrase, 'que') && phrase.kind === 'conjunction',
  );
  const isQuoted =
    /[!?»”"]/.test(mark.english) ||
    (mark.lemma === ',' &&
      verb.tense === 'pret' &&
      (mark.mode === 'speech' || !verb.clause.before.some(isNoun)));
  const next = list.getNext(verb);
  const hasObject = mark.lemma === ',' && isNoun(next) && !next.isAnimate;
  return isSpeechVerb && isQuoted && !hasClause && !hasObject;
}

/** Marks each verb that says who speaks the words before it: "—Ven —dijo el rey." */
export function markDialogueTags(list: PhraseList): void {
  for (const verb of list.getVerbs()) verb.isDialogueTag = isDialogueTag(list, verb);
}
