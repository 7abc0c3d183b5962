import type { FindEntries } from '../dictionary/lexicon';
import { accentAt, addSyllables } from '../text/accents';
import type { Tense } from '../verbs/tenses';
import { changeForm, type Inflection } from './inflection';
import { verbForms } from './verb-forms';

/** Pronouns attach in this order, with at most one from each group. */
const PRONOUN_ORDER = [
  ['se'],
  ['te', 'os'],
  ['me', 'nos'],
  ['lo', 'la', 'los', 'las', 'le', 'les'],
];
const PRONOUNS = PRONOUN_ORDER.flatMap((group, groupIndex) =>
  group.map((pronoun) => ({ pronoun, groupIndex })),
);

/** How often a tense carries its pronouns. Outside the first three it is a literary habit. */
const ATTACHING_SHARES: Partial<Record<Tense, number>> = {
  inf: 0.2,
  ger: 0.2,
  imp: 0.3,
  pret: 0.02,
  impf: 0.02,
  pres: 0.003,
  fut: 0.003,
  cond: 0.01,
  subjra: 0.003,
  subjse: 0.001,
  part: 0.0002,
};

type Split = { verb: string; pronouns: string[] };

/** Every way to cut pronouns of the first `groupCount` groups off the end of `word`. */
function listSplits(
  word: string,
  groupCount = PRONOUN_ORDER.length,
  after: string[] = [],
): Split[] {
  const splits: Split[] = [];
  for (const { pronoun, groupIndex } of PRONOUNS) {
    if (groupIndex >= groupCount) break;
    if (!word.endsWith(pronoun)) continue;
    const split = { verb: word.slice(0, -pronoun.length), pronouns: [pronoun, ...after] };
    splits.push(split, ...listSplits(split.verb, groupIndex, split.pronouns));
  }
  return splits;
}

/** Vamos loses its s before nos, and sentad its d before os. */
function clippedForms({ verb, pronouns: [first] }: Split, findVerbs: FindEntries): Inflection[] {
  if (verb.endsWith('mo') && (first === 'nos' || first === 'se')) {
    return verbForms(`${verb}s`, findVerbs).map((form) =>
      changeForm(form, { standard: form.standard.slice(0, -1) }),
    );
  }
  if (first !== 'os' || verb.length < 3) return [];
  const standard = accentAt(verb, verb.length - 1);
  return verbForms(`${verb}d`, findVerbs).map((form) => changeForm(form, { standard }));
}

/** A command to tú cannot be reflexive with se, so hállase is a statement. */
function canCarry({ tense, person, standard }: Inflection, [first, second]: string[]): boolean {
  if (tense !== 'imp') return true;
  if (first === 'se') return person === '3s' || person === '3p' || /^l[oa]/.test(second ?? '');
  if (first === 'te') return person !== '2p';
  // Only idos keeps its d, so sentados is a participle.
  if (first === 'os' && standard.endsWith('d')) return standard === 'id';
  return first !== 'os' || (person !== '2s' && person !== 'vos');
}

/** Reads dárselo, vámonos and díjole. Takes a word without accents. */
export function formsWithPronouns(plain: string, findVerbs: FindEntries): Inflection[] {
  if (!/(?:[mts]e|os|l[aeo]s?)$/.test(plain)) return [];
  const forms: Inflection[] = [];
  for (const split of listSplits(plain)) {
    const { verb, pronouns } = split;
    for (const form of verbForms(verb, findVerbs).concat(clippedForms(split, findVerbs))) {
      const share = form.tense && ATTACHING_SHARES[form.tense];
      if (!share || !canCarry(form, pronouns)) continue;
      const standard = addSyllables(form.standard, pronouns.join(''));
      forms.push(changeForm(form, { standard, share: form.share * share, pronouns }));
    }
  }
  return forms;
}
