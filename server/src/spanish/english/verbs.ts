import gerunds from 'english-verbs-gerunds/dist/gerunds.json' with { type: 'json' };
import { getConjugation, mergeVerbsData, type Person as EnglishPerson } from 'english-verbs-helper';
import irregulars from 'english-verbs-irregular/dist/verbs.json' with { type: 'json' };

import { isFiniteTense, type Person, type Tense } from '../verbs/tenses';

/** American spelling keeps the single l of an unstressed syllable: traveling, but rebelling. */
const UNSTRESSED_L = /(?<!^(?:reb|exc|.*p))(?<=[aeiou].+|^di)[ae]l$/;
const GERUNDS = Object.fromEntries(
  Object.entries(gerunds).filter(([verb]) => !UNSTRESSED_L.test(verb)),
);

/** The library doubles a consonant before -ing but not before -ed. */
const DOUBLED_PASTS = Object.entries(GERUNDS)
  .filter(([verb, gerund]) => gerund.length === `${verb}-ing`.length)
  .map(([verb, gerund]) => [verb, [Array<string>(2).fill(gerund.replace(/ing$/, 'ed'))]]);

const VERBS = mergeVerbsData(
  {
    ...Object.fromEntries(DOUBLED_PASTS),
    ...irregulars,
    bear: [['bore', 'borne']],
    beget: [['begot', 'begotten']],
    bet: [['bet', 'bet']],
    bid: [['bade', 'bidden']],
    shine: [['shone', 'shone']],
    spit: [['spat', 'spat']],
    strike: [['struck', 'struck']],
  },
  GERUNDS,
);

const ENGLISH_PERSONS: Record<Person, EnglishPerson> = {
  '1s': 0,
  '2s': 1,
  '3s': 2,
  '1p': 3,
  '2p': 4,
  '3p': 5,
  vos: 1,
};

/** A modal's own forms, and the phrase that stands in where it has none. */
const MODALS = new Map<string, Partial<Record<Tense, string>> & { otherwise: string }>([
  [
    'can',
    {
      pres: 'can',
      subj: 'can',
      pret: 'could',
      impf: 'could',
      cond: 'could',
      subjra: 'could',
      subjse: 'could',
      otherwise: 'be able',
    },
  ],
  ['may', { pres: 'may', subj: 'may', impf: 'might', cond: 'might', otherwise: 'be possible' }],
  ['must', { pres: 'must', subj: 'must', cond: 'should', subjra: 'should', otherwise: 'have to' }],
  [
    'should',
    { pres: 'should', impf: 'should', cond: 'should', subjra: 'should', otherwise: 'have to' },
  ],
]);

function inflectWord(verb: string, tense: Tense, person: Person | null): string {
  const conjugate = (english: Parameters<typeof getConjugation>[2]) =>
    getConjugation(VERBS, verb, english, ENGLISH_PERSONS[person ?? '3s'], {});
  switch (tense) {
    case 'inf':
      return `to ${verb}`;
    case 'ger':
      return conjugate('PARTICIPLE_PRESENT').replace(/ueing$/, 'uing');
    case 'part':
      return conjugate('PARTICIPLE_PAST');
    case 'pres':
      return conjugate('SIMPLE_PRESENT');
    case 'pret':
    case 'impf':
    case 'subjra':
    case 'subjse':
      return conjugate('SIMPLE_PAST');
    case 'fut':
      return `will ${verb}`;
    case 'cond':
      return `would ${verb}`;
    case 'subjre':
      return `may ${verb}`;
    case 'subj':
      return verb;
    case 'imp':
      return person === '1p' ? `let's ${verb}` : verb;
  }
}

/** Puts an English verb phrase into the nearest match for a Spanish tense. */
export function inflectVerb(phrase: string, tense: Tense, person: Person | null): string {
  const [verb = '', ...others] = phrase.split(' ');
  const rest = others.join(' ');
  const modal = MODALS.get(verb);
  if (modal)
    return [modal[tense] ?? inflectVerb(modal.otherwise, tense, person), ...others].join(' ');
  if (rest && verb === 'not') {
    const auxiliary = isFiniteTense(tense) ? inflectWord('do', tense, person) : '';
    return auxiliary
      ? `${auxiliary.replace(/ do$/, '')} not ${rest}`
      : `not ${inflectVerb(rest, tense, person)}`;
  }
  if (rest && /^(?:there|\w{3,}[^pl]ly|\w+[au]lly)$/.test(verb)) {
    return `${verb} ${inflectVerb(rest, tense, person)}`;
  }
  return [inflectWord(verb, tense, person), ...others].join(' ');
}
