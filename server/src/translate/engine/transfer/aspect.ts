import { hasKind, hasLemma, type VerbGroup } from '../phrase';
import type { PhraseList } from '../phrase-list';
import { getConjugatedVerbs, isTimeNoun } from '../syntax';
import { PROGRESSIVE_VERBS } from '../tables/verbs';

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

/** Spanish simple tenses also describe an action in progress: "llovía" is "it was raining". */
export function markProgressives(list: PhraseList): void {
  for (const verb of getConjugatedVerbs(list)) {
    if (verb.form !== 'finite' || verb.auxiliaries.length > 0 || verb.isNegated) continue;
    if (!PROGRESSIVE_VERBS.has(verb.english.replace(/ /g, '-')) || isHabitual(verb)) continue;
    const isNarrated = verb.clause.coordinate || hasKind(verb.clause.subordinator, 'relative');
    if (verb.tense === 'impf' || (verb.tense === 'pres' && !isNarrated && verb.person !== '3p')) {
      verb.auxiliaries.push({ english: 'be', governs: 'gerund' });
    }
  }
}
