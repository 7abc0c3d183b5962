export const TENSES = [
  'inf',
  'ger',
  'part',
  'pres',
  'pret',
  'impf',
  'fut',
  'cond',
  'subj',
  'subjra',
  'subjse',
  'subjre',
  'imp',
] as const;
export type Tense = (typeof TENSES)[number];

/** The order of a tense's forms. Only the present and the imperative have one for vos. */
export const PERSONS = ['1s', '2s', '3s', '1p', '2p', '3p', 'vos'] as const;
export type Person = (typeof PERSONS)[number];

export const REFLEXIVE_PRONOUNS: Record<Person, string> = {
  '1s': 'me',
  '2s': 'te',
  '3s': 'se',
  '1p': 'nos',
  '2p': 'os',
  '3p': 'se',
  vos: 'te',
};

export const TENSE_NAMES: Record<Tense, string> = {
  inf: 'infinitive',
  ger: 'gerund',
  part: 'past participle',
  pres: 'present',
  pret: 'preterite',
  impf: 'imperfect',
  fut: 'future',
  cond: 'conditional',
  subj: 'present subjunctive',
  subjra: 'past subjunctive',
  subjse: 'past subjunctive in -se',
  subjre: 'future subjunctive',
  imp: 'imperative',
};

/** Stands in a row of forms where a person has none. */
export const NO_FORM = '-';

export function isFiniteTense(tense: Tense | null): boolean {
  return tense !== null && tense !== 'inf' && tense !== 'ger' && tense !== 'part';
}

/** Whether yo and él have the same form, as in cantaba. */
export function sharesFirstAndThird(tense: Tense | null): boolean {
  return tense === 'impf' || tense === 'cond' || isSubjunctive(tense);
}

export function isSubjunctive(tense: Tense | null): boolean {
  return tense?.startsWith('subj') ?? false;
}

const row = (endings: string) => endings.split(' ');

/** The future and the conditional add their endings to the whole infinitive. */
const AR: Record<Tense, string[]> = {
  inf: ['ar'],
  ger: ['ando'],
  part: ['ado'],
  pres: row('o as a amos áis an ás'),
  pret: row('é aste ó amos asteis aron'),
  impf: row('aba abas aba ábamos abais aban'),
  fut: row('é ás á emos éis án'),
  cond: row('ía ías ía íamos íais ían'),
  subj: row('e es e emos éis en'),
  subjra: row('ara aras ara áramos arais aran'),
  subjse: row('ase ases ase ásemos aseis asen'),
  subjre: row('are ares are áremos areis aren'),
  imp: row('- a e emos ad en á'),
};

const ER: Record<Tense, string[]> = {
  ...AR,
  inf: ['er'],
  ger: ['iendo'],
  part: ['ido'],
  pres: row('o es e emos éis en és'),
  pret: row('í iste ió imos isteis ieron'),
  impf: AR.cond,
  subj: row('a as a amos áis an'),
  subjra: row('iera ieras iera iéramos ierais ieran'),
  subjse: row('iese ieses iese iésemos ieseis iesen'),
  subjre: row('iere ieres iere iéremos iereis ieren'),
  imp: row('- e a amos ed an é'),
};

const IR: Record<Tense, string[]> = {
  ...ER,
  inf: ['ir'],
  pres: row('o es e imos ís en ís'),
  imp: row('- e a amos id an í'),
};

export function endingsOf(infinitive: string, tense: Tense): string[] {
  if (infinitive.endsWith('ar')) return AR[tense];
  return infinitive.endsWith('er') ? ER[tense] : IR[tense];
}
