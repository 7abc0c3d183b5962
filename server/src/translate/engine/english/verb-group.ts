import { PARTICLE } from '../../../spanish/english/gloss';
import { inflectVerb } from '../../../spanish/english/verbs';
import { hasLemma, type VerbForm, type VerbGroup } from '../phrase';
import { PRONOUNS } from '../tables/pronouns';

/** The verbs that take "not" and invert without "do". */
const OPERATOR = /^(?:am|is|are|was|were|can|could|will|would|may|might|must|shall|should)$/;
const IRREGULAR_CONTRACTIONS = new Map([
  ['am', "aren't"],
  ['can', "can't"],
  ['will', "won't"],
]);

function inflectForm(verb: VerbGroup, english: string, form: VerbForm): string {
  switch (form) {
    case 'finite': {
      const person = verb.referent ? PRONOUNS[verb.referent].person : verb.person;
      // "if he were" has the plural's form.
      const isCounterfactual =
        /^subj[rs]/.test(verb.tense) &&
        hasLemma(verb.clause.subordinator ?? verb.clause.before[0], 'si', 'como si', 'ojalá');
      return inflectVerb(
        english,
        verb.tense === 'subj' ? 'pres' : verb.tense,
        isCounterfactual ? '3p' : person,
      );
    }
    case 'gerund':
      return inflectVerb(english, 'ger', null);
    case 'participle':
      return inflectVerb(english, 'part', null);
    case 'infinitive':
      return inflectVerb(english, 'inf', null);
    case 'imperative':
    case 'bare':
      return inflectVerb(english, 'inf', null).replace(/\bto /, '');
  }
}

/** The position of an object pronoun inside a verb phrase, by the first pattern that matches. */
const OBJECT_SLOTS: [pattern: RegExp, template: string][] = [
  [/ (?:some)?one(?!')\b/, ' %'],
  [PARTICLE, ' %$&'],
  [/(?<=^\w+) \w+ly$/, ' %$&'],
  [/(?<=^(?:put|hand|turn|try|tried)\w*) (?:on|over)$/, ' %$&'],
  [/(?<=^\w+) (?:to|in|into|for|at|on|by) .+$/, ' %$&'],
  [/(?<=^(?:ma[kd]|dr[io]v|le[at]|set|keep|kept)\w*) (?!(?:of|for|with)$)\w+$/, ' %$&'],
];

function appendObjects(phrase: string, objects: string[]): string {
  const [first, ...others] = objects;
  const slot = OBJECT_SLOTS.find(([pattern]) => pattern.test(phrase));
  if (!first || first.includes(' ') || !slot) return [phrase, ...objects].join(' ');
  return [phrase.replace(slot[0], slot[1].replace('%', first)), ...others].join(' ');
}

function inflectChain(verb: VerbGroup, firstForm: VerbForm): string[] {
  const { auxiliaries, english, objects } = verb;
  const inflectAt = (phrase: string, index: number) =>
    inflectForm(verb, phrase, auxiliaries[index - 1]?.governs ?? firstForm);
  const leading = auxiliaries.map((auxiliary, index) =>
    inflectAt(auxiliary.english, index).replace(/ able$/, ' able to'),
  );
  const inflected = inflectAt(english, auxiliaries.length);
  // The "lie" of "mentir" is regular.
  const main = appendObjects(
    verb.lemma === 'mentir' ? inflected.replace(/^la(?:y|in)\b/, 'lied') : inflected,
    objects,
  );
  return [...leading, main].join(' ').split(' ');
}

/** Separates the first auxiliary of a finite verb, supplying "do" where English needs one. */
function splitOperator(verb: VerbGroup): { operator: string; rest: string[] } {
  const words = inflectChain(verb, 'finite');
  const [first = '', ...rest] = words;
  if (OPERATOR.test(first) || verb.auxiliaries[0]?.english === 'have') {
    return { operator: first, rest };
  }
  const needsDo = verb.isNegated || verb.isInverted;
  return needsDo
    ? { operator: inflectForm(verb, 'do', 'finite'), rest: inflectChain(verb, 'bare') }
    : { operator: '', rest: words };
}

/** The word that precedes the subject of a question. */
export function renderInvertedOperator(verb: VerbGroup): string {
  const { operator } = splitOperator(verb);
  return verb.isNegated ? (IRREGULAR_CONTRACTIONS.get(operator) ?? `${operator}n't`) : operator;
}

export function renderVerbGroup(verb: VerbGroup): string[] {
  const { form, isNegated, adverbs } = verb;
  if (form === 'finite') {
    const { operator, rest } = splitOperator(verb);
    if (verb.isInverted) return [...adverbs, ...rest];
    const negated = operator === 'can' ? 'cannot' : `${operator} not`;
    if (!isNegated) return [operator, ...adverbs, ...rest];
    // "still" precedes a negation: "I still do not know".
    const leadingCount = adverbs[0] === 'still' ? 1 : 0;
    return [...adverbs.toSpliced(leadingCount, 0, negated), ...rest];
  }
  const isHortative = form === 'imperative' && verb.person === '1p';
  const negation = form === 'imperative' && !isHortative ? 'do not' : 'not';
  const words = inflectChain(verb, form);
  return [isHortative ? 'let us' : '', isNegated ? negation : '', ...adverbs, ...words];
}
