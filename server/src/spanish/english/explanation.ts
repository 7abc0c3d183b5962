import { isFeminineForm, type Inflection, type Suffix } from '../morphology/inflection';
import { sharesFirstAndThird, TENSE_NAMES, type Person } from '../verbs/tenses';

const SUBJECTS: Record<Person, string> = {
  '1s': 'I',
  '2s': 'you',
  '3s': 'he, she, you (formal)',
  '1p': 'we',
  '2p': 'you (plural)',
  '3p': 'they, you (plural)',
  vos: 'you (vos)',
};
const SUFFIX_NAMES: Record<Suffix, string> = {
  dim: 'diminutive',
  aug: 'augmentative',
  pej: 'disparaging form',
  sup: 'superlative',
};
const PRONOUN_MEANINGS = new Map(
  Object.entries({
    me: 'me, myself',
    te: 'you, yourself',
    se: 'oneself',
    nos: 'us, ourselves',
    os: 'you, yourselves',
    le: 'to him, her or you',
    les: 'to them or you',
    lo: 'it, him',
    la: 'her, it',
    los: 'them',
    las: 'them',
  }),
);

function explainPronouns(pronouns: readonly string[]): string {
  const standsForLe = pronouns[0] === 'se' && /^l[oa]/.test(pronouns[1] ?? '');
  const explained = pronouns.map((pronoun) => {
    const meaning =
      pronoun === 'se' && standsForLe
        ? 'to him, her, them or oneself'
        : PRONOUN_MEANINGS.get(pronoun);
    return `${pronoun} (${meaning})`;
  });
  return `with ${explained.join(' and ')}`;
}

/** The form in plain English, for the Word card. `written` is the word that was looked up. */
export function explain(form: Inflection, written: string): string {
  const { tense, person, plural, suffix, pronouns, standard } = form;
  const isAlsoFirst = person === '3s' && sharesFirstAndThird(tense);
  const parts = [
    suffix && SUFFIX_NAMES[suffix],
    tense &&
      (tense !== 'inf' || pronouns.length > 0) &&
      TENSE_NAMES[tense] + (tense === 'subj' ? ' or command' : ''),
    person && (isAlsoFirst ? `I, ${SUBJECTS[person]}` : SUBJECTS[person]),
    [isFeminineForm(form) && 'feminine', plural && 'plural'].filter(Boolean).join(' '),
    pronouns.length > 0 && explainPronouns(pronouns),
    standard && standard !== written && `stands for ${standard}`,
  ];
  return parts.filter(Boolean).join(' · ');
}
