import type { PartOfSpeech } from '@glosa/core/translation';

import type { ClassName } from '../dictionary/cue-step';
import { hasCue } from '../dictionary/entry';
import type { Inflection } from '../morphology/inflection';
import { wordSet } from '../text/word-set';

/** Word classes, cut finely enough to say which may follow which. */
export const ROLES = [
  'opening',
  'comma',
  'article',
  'neuter',
  'determiner',
  'quantifier',
  'all',
  'numeral',
  'noun',
  'name',
  'title',
  'adjective',
  'subject',
  'clitic',
  'pronoun',
  'finite',
  'command',
  'infinitive',
  'gerund',
  'participle',
  'verb',
  'haber',
  'copula',
  'adverb',
  'degree',
  'not',
  'preposition',
  'of',
  'al',
  'and',
  'conjunction',
  'relative',
  'interjection',
] as const;
export type Role = (typeof ROLES)[number];

const PLAIN_ROLES: Record<PartOfSpeech, Role> = {
  noun: 'noun',
  verb: 'finite',
  adjective: 'adjective',
  adverb: 'adverb',
  pronoun: 'pronoun',
  determiner: 'determiner',
  preposition: 'preposition',
  conjunction: 'conjunction',
  interjection: 'interjection',
  numeral: 'numeral',
  name: 'name',
  unknown: 'noun',
};

const SPECIAL_ROLES: [PartOfSpeech, ReadonlySet<string>, Role][] = [
  ['determiner', wordSet('el'), 'article'],
  ['determiner', wordSet('lo'), 'neuter'],
  ['determiner', wordSet('todo'), 'all'],
  ['determiner', wordSet('otro mucho poco tanto tal demás varios cuanto'), 'quantifier'],
  ['pronoun', wordSet('yo tú él ella usted vos nosotros vosotros ellos ellas'), 'subject'],
  ['pronoun', wordSet('me te se nos os le les lo la los las'), 'clitic'],
  ['pronoun', wordSet('que cual quien'), 'relative'],
  ['noun', wordSet('don doña fray sor'), 'title'],
  [
    'adverb',
    wordSet('muy tan más menos cuán medio demasiado bastante harto recién algo'),
    'degree',
  ],
  ['adverb', wordSet('no'), 'not'],
  ['preposition', wordSet('de del'), 'of'],
  ['conjunction', wordSet('y e o u ni'), 'and'],
];
const COPULAS = wordSet('ser estar parecer quedar resultar permanecer');
const ENDS_IN_DETERMINER = wordSet('del deste dese');

/** The part that a reading plays towards the word before it. */
export function roleOf({ entry: { lemma, pos }, tense, pronouns }: Inflection): Role {
  if (tense === 'inf') return 'infinitive';
  if (tense === 'ger') return 'gerund';
  if (tense === 'part') return 'participle';
  // A verb that carries its pronouns opens its clause, as a command does.
  if (tense === 'imp' || pronouns.length > 0) return 'command';
  return (
    SPECIAL_ROLES.find(([each, lemmas]) => each === pos && lemmas.has(lemma))?.[2] ??
    PLAIN_ROLES[pos]
  );
}

/** The part that it plays towards the word after it, where that is another. */
export function roleAheadOf(form: Inflection): Role | null {
  const { lemma, pos } = form.entry;
  if (pos === 'verb') {
    if (lemma === 'haber' && form.standard !== 'hay') return 'haber';
    if (COPULAS.has(lemma)) return 'copula';
    return form.tense === 'part' ? 'participle' : 'verb';
  }
  if (lemma === 'al') return 'al';
  return ENDS_IN_DETERMINER.has(lemma) ? 'article' : null;
}

const CLASS_NAMES: Partial<Record<Role, ClassName[]>> = {
  infinitive: ['inf'],
  gerund: ['ger'],
  participle: ['part', 'adj'],
  adjective: ['adj'],
  noun: ['noun'],
  name: ['name'],
  title: ['name'],
  numeral: ['num'],
  clitic: ['verb'],
  not: ['verb'],
  adverb: ['adv'],
  article: ['det'],
  determiner: ['det'],
  quantifier: ['det'],
  all: ['det'],
};

export function getClassNames(role: Role, { person, tense, entry }: Inflection): ClassName[] {
  // In salió él mismo, mismo describes no state.
  if (entry.lemma === 'mismo') return [];
  if (!person || !tense) return CLASS_NAMES[role] ?? [];
  const hasPronominalSense = entry.senses.some(
    (sense) => sense.cues.length === 1 && hasCue(sense, 'se'),
  );
  const names: ClassName[] = ['verb', person, tense];
  return entry.isPronominal || hasPronominalSense ? [...names, 'vr'] : names;
}
