import { createNounPhrase, hasLemma } from '../phrase';
import type { PhraseList } from '../phrase-list';
import { getConjugatedVerbs } from '../syntax';
import { PERSONAL_PRONOUNS, PRONOUNS } from '../tables/pronouns';

/** "me llamo Ana" is "my name is Ana", and "¿cómo se llama?" asks "what". */
export function convertNaming(list: PhraseList): void {
  for (const verb of getConjugatedVerbs(list)) {
    if (verb.lemma !== 'llamar' || !verb.isPronominal) continue;
    const { subject, referent = 'it', clause } = verb;
    if (clause.subordinator && hasLemma(clause.subordinator, 'cómo'))
      clause.subordinator.english = 'what';
    if (
      referent === 'it' ||
      referent === 'they' ||
      (subject && !PERSONAL_PRONOUNS.has(subject.lemma))
    )
      continue;
    list.remove(subject);
    verb.subject = createNounPhrase({ english: `${PRONOUNS[referent].possessive} name` });
    verb.referent = 'it';
    verb.english = 'be';
    list.insertBefore(verb, verb.subject);
  }
}
