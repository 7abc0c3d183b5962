import { wordSet } from '../../../spanish/text/word-set';
import type { Person } from '../../../spanish/verbs/tenses';

function definePronoun(person: Person, forms: string) {
  const [subject = '', object = '', possessive = '', independent = '', reflexive = ''] =
    forms.split(' ');
  return { person, subject, object, possessive, independent, reflexive };
}

/** `person` is the one that the English verb agrees with. */
export const PRONOUNS = {
  I: definePronoun('1s', 'I me my mine myself'),
  you: definePronoun('2s', 'you you your yours yourself'),
  he: definePronoun('3s', 'he him his his himself'),
  she: definePronoun('3s', 'she her her hers herself'),
  it: definePronoun('3s', 'it it its its itself'),
  one: definePronoun('3s', "one one one's one's oneself"),
  we: definePronoun('1p', 'we us our ours ourselves'),
  they: definePronoun('3p', 'they them their theirs themselves'),
  everyone: definePronoun('3s', 'everyone them their theirs themselves'),
  /** Usted, which is third person in Spanish. */
  formal: definePronoun('2s', 'you you your yours yourself'),
};

/** Who or what a phrase refers to, named by its English pronoun. */
export type Referent = keyof typeof PRONOUNS;

const toReferentMap = (referents: Record<string, Referent>) => new Map(Object.entries(referents));

export const PERSON_REFERENTS: Record<Person, Referent> = {
  '1s': 'I',
  '2s': 'you',
  '3s': 'he',
  '1p': 'we',
  '2p': 'you',
  '3p': 'they',
  vos: 'you',
};

export const PERSONAL_PRONOUNS = toReferentMap({
  yo: 'I',
  'yo mismo': 'I',
  'yo misma': 'I',
  mí: 'I',
  tú: 'you',
  'tú mismo': 'you',
  'tú misma': 'you',
  ti: 'you',
  vos: 'you',
  vosotros: 'you',
  usted: 'formal',
  él: 'he',
  'él mismo': 'he',
  ella: 'she',
  'ella misma': 'she',
  nosotros: 'we',
  ellos: 'they',
  ellas: 'they',
});

/** The likeliest referent of each object pronoun, when the context names none. */
export const CLITIC_REFERENTS = toReferentMap({
  me: 'I',
  te: 'you',
  nos: 'we',
  os: 'you',
  le: 'he',
  se: 'he',
  les: 'they',
  lo: 'it',
  la: 'it',
  los: 'they',
  las: 'they',
});

export const STRESSED_POSSESSIVES = toReferentMap({ mío: 'I', tuyo: 'you', suyo: 'he' });

export const ANIMATE_PRONOUNS = new Set([
  ...wordSet('alguien nadie quién cualquiera quienquiera ninguno uno'),
  'todo el mundo',
  'vuestra merced',
  'cada uno',
  'cada cual',
]);

export function isAccusative(clitic: string): boolean {
  return /^l[oa]/.test(clitic);
}
