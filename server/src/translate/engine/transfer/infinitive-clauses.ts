import {
  hasLemma,
  isConjugated,
  isInfinitive,
  isNoun,
  isVerb,
  type Phrase,
  type VerbGroup,
} from '../phrase';
import type { PhraseList } from '../phrase-list';
import { getReferent } from '../referents';
import { isPastTense } from '../syntax';

function conjugateLike(verb: VerbGroup, main: VerbGroup): void {
  verb.form = 'finite';
  verb.tense = isPastTense(main) ? 'pret' : 'pres';
  verb.person = main.person;
  verb.referent = main.referent;
}

/** "al llegar el rey" is "when the king arrived". */
function expandTemporalInfinitive(list: PhraseList, verb: VerbGroup): void {
  const preposition = list.getPrevious(verb);
  const subject = list.getNext(verb);
  const main = list.getVerbs().find(isConjugated);
  if (preposition?.lemma !== 'al' || !isNoun(subject) || !subject.isAnimate || !main) return;
  Object.assign(preposition, { kind: 'conjunction', english: 'when' });
  conjugateLike(verb, main);
  verb.subject = subject;
  verb.referent = getReferent(subject);
}

/** "de haberlo sabido" is "if I had known". */
function expandConditionalInfinitive(list: PhraseList, verb: VerbGroup, preposition: Phrase): void {
  const main = list.getFollowing(verb).filter(isVerb).find(isConjugated);
  const startsClause = list.getPrevious(preposition)?.kind === 'punctuation';
  if (!startsClause || (main?.tense !== 'cond' && main?.tense !== 'subjra')) return;
  Object.assign(preposition, { kind: 'conjunction', english: 'if' });
  conjugateLike(verb, main);
  verb.tense = 'pret';
}

/** Makes a finite clause of an infinitive that English cannot keep: "creyó ver" is "he thought he saw". */
export function expandInfinitives(list: PhraseList): void {
  for (const verb of list.getVerbs().filter(isInfinitive)) {
    const previous = list.getPrevious(verb);
    const isReported = hasLemma(
      previous,
      'creer',
      'decir',
      'afirmar',
      'asegurar',
      'confesar',
      'declarar',
      'manifestar',
    );
    const isImpression = previous?.lemma === 'parecer' && previous.english === 'think';
    if ((isReported || isImpression) && isVerb(previous) && previous.form === 'finite')
      conjugateLike(verb, previous);
    else if (previous?.lemma === 'de') expandConditionalInfinitive(list, verb, previous);
    else expandTemporalInfinitive(list, verb);
  }
}
