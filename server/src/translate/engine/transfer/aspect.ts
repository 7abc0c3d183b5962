import { getBaseVerb, hasKind, hasLemma, type VerbGroup } from '../phrase';
import type { PhraseList } from '../phrase-list';
import { getConjugatedVerbs, isInQuestion, isTimeNoun } from '../syntax';
import { ACTIVITY_VERBS, PROGRESSIVE_VERBS } from '../tables/verbs';

function isHabitual({ adverbs, clause }: VerbGroup): boolean {
  const hasFrequency = [...clause.before, ...clause.after].some(
    (phrase) =>
      (isTimeNoun(phrase) && !hasLemma(phrase, 'momento')) ||
      hasLemma(phrase, 'a veces', 'todos los días', 'todo el día', 'cuando'),
  );
  return (
    hasFrequency ||
    hasLemma(clause.subordinator, 'cuando', 'si') ||
    adverbs.some((adverb) => !/^(?:already|still|now)$/.test(adverb))
  );
}

function isInProgress(list: PhraseList, verb: VerbGroup): boolean {
  const isFramed =
    hasLemma(verb.clause.subordinator, 'mientras') ||
    (isInQuestion(list, verb) && verb.clause.subordinator?.isInterrogative === true);
  return (
    PROGRESSIVE_VERBS.has(verb.english.replace(/ /g, '-')) ||
    (isFramed && ACTIVITY_VERBS.has(getBaseVerb(verb)))
  );
}

/** Spanish simple tenses also describe an action in progress: "llovía" is "it was raining". */
export function markProgressives(list: PhraseList): void {
  for (const verb of getConjugatedVerbs(list)) {
    if (verb.form !== 'finite' || verb.auxiliaries.length > 0 || verb.isNegated) continue;
    if (!isInProgress(list, verb) || isHabitual(verb)) continue;
    const isNarrated = verb.clause.coordinate || hasKind(verb.clause.subordinator, 'relative');
    if (verb.tense === 'impf' || (verb.tense === 'pres' && !isNarrated && verb.person !== '3p')) {
      verb.auxiliaries.push({ english: 'be', governs: 'gerund' });
    }
  }
}

/** A state that still lasts takes the perfect: "vivo aquí desde hace años", "hace años que no lo veo". */
export function markPerfects(list: PhraseList): void {
  for (const verb of getConjugatedVerbs(list)) {
    const { subordinator, before, after } = verb.clause;
    if (verb.auxiliaries.length > 0 || (verb.tense !== 'pres' && verb.tense !== 'impf')) continue;
    const followsElapsedTime = subordinator?.lemma.startsWith('hace') === true;
    const hasStart = [...before, ...after].some((phrase) =>
      hasLemma(phrase, 'desde hace', 'desde que', 'desde entonces'),
    );
    if (!followsElapsedTime && !hasStart) continue;
    verb.auxiliaries.push({ english: 'have', governs: 'participle' });
    if (!followsElapsedTime || !subordinator.english.endsWith('since')) continue;
    // "since" implies that the action has stopped, so it stands for the "no".
    if (verb.isNegated) verb.isNegated = false;
    else subordinator.english = subordinator.english.replace(/since$/, 'that');
  }
}
