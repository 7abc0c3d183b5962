import type { Entry } from '../dictionary/entry';
import type { FindEntries } from '../dictionary/lexicon';
import { equalsWithoutAccents, stripAccents } from '../text/accents';
import { conjugateTense } from '../verbs/conjugator';
import { IRREGULAR_ROOTS } from '../verbs/irregular-verbs';
import {
  endingsOf,
  isFiniteTense,
  PERSONS,
  sharesFirstAndThird,
  TENSES,
  type Person,
  type Tense,
} from '../verbs/tenses';
import { changeForm, inflection, type Inflection } from './inflection';

/** Rough shares in narrative prose. They only break ties between readings. */
const TENSE_SHARES: Record<Tense, number> = {
  inf: 0.17,
  ger: 0.05,
  part: 0.08,
  pres: 0.24,
  pret: 0.16,
  impf: 0.16,
  fut: 0.025,
  cond: 0.015,
  subj: 0.04,
  subjra: 0.015,
  subjse: 0.012,
  subjre: 0.001,
  imp: 0.015,
};
const PERSON_SHARES: Record<Person, number> = {
  '1s': 0.12,
  '2s': 0.035,
  '3s': 0.63,
  '1p': 0.03,
  '2p': 0.01,
  '3p': 0.17,
  vos: 0.0005,
};
const COMMAND_SHARES: Record<Person, number> = {
  ...PERSON_SHARES,
  '2s': 0.6,
  '3s': 0.3,
  '2p': 0.05,
};
const AGREEING_PARTICIPLE_SHARE = 0.02;

/** What an ending may be: a tense of regular verbs of a class, or of an irregular root. */
type Ending = { tense: Tense; verbClass: string; rootStem: string | null };

/** Endings spelled backwards, a letter a level, so that a search stops at the first misfit. */
type EndingTree = {
  endings: Ending[];
  hasIrregularEnding: boolean;
  longer: Map<string, EndingTree>;
};

function createEndingTree(): EndingTree {
  return { endings: [], hasIrregularEnding: false, longer: new Map() };
}

function branchFor(tree: EndingTree, letter: string): EndingTree {
  const branch = tree.longer.get(letter) ?? createEndingTree();
  tree.longer.set(letter, branch);
  return branch;
}

function indexEndings(): EndingTree {
  const tree = createEndingTree();
  function add(forms: string[], ending: Ending) {
    for (const form of new Set(forms.map(stripAccents))) {
      const branch = [...form].reduceRight(branchFor, tree);
      branch.endings.push(ending);
      branch.hasIrregularEnding ||= ending.rootStem !== null;
    }
  }
  for (const tense of TENSES) {
    for (const verbClass of ['ar', 'er', 'ir', 'ír']) {
      const lead = tense === 'fut' || tense === 'cond' ? verbClass : '';
      const forms = endingsOf(verbClass, tense).map((ending) => lead + ending);
      const afterVowel = forms.filter((form) => /^i[eéó]/.test(form)).map((form) => form.slice(1));
      add([...forms, ...afterVowel], { tense, verbClass, rootStem: null });
    }
    for (const root of IRREGULAR_ROOTS.keys()) {
      add(conjugateTense(root, tense), {
        tense,
        verbClass: root.slice(-2),
        rootStem: root.slice(0, -2),
      });
    }
  }
  return tree;
}

const ENDINGS = indexEndings();

function verbForm(entry: Entry, form: string, tense: Tense, person: Person): Inflection {
  const share = TENSE_SHARES[tense];
  if (tense === 'part')
    return inflection(entry, form, { tense, share, gender: 'm', plural: false });
  if (!isFiniteTense(tense)) return inflection(entry, form, { tense, share });
  const personShare = (tense === 'imp' ? COMMAND_SHARES : PERSON_SHARES)[person];
  return inflection(entry, form, { tense, person, share: share * personShare });
}

function formsInTense(entry: Entry, tense: Tense, plain: string): Inflection[] {
  const found: Inflection[] = [];
  conjugateTense(entry.lemma, tense).forEach((form, index, forms) => {
    const person = PERSONS[index];
    if (!person || !equalsWithoutAccents(form, plain)) return;
    if (person === '1s' && sharesFirstAndThird(tense)) return;
    if (person !== 'vos' || forms.indexOf(form) === index)
      found.push(verbForm(entry, form, tense, person));
  });
  return found;
}

/** Cuts the word at each possible ending, and keeps the verbs that conjugate to it. */
function conjugatedForms(plain: string, findVerbs: FindEntries): Inflection[] {
  const found: Inflection[] = [];
  let branch: EndingTree | undefined = ENDINGS;
  for (let cut = plain.length - 1; cut >= 0; cut -= 1) {
    branch = branch.longer.get(plain.charAt(cut));
    if (!branch) break;
    const { endings } = branch;
    if (endings.length === 0) continue;
    const stem = plain.slice(0, cut);
    const regular = findVerbs(stem);
    if (regular.length === 0 && !branch.hasIrregularEnding) continue;
    for (const { tense, verbClass, rootStem } of endings) {
      for (const entry of rootStem === null ? regular : findVerbs(stem + rootStem)) {
        if (!entry.lemma.endsWith(verbClass)) continue;
        if (found.some((form) => form.entry === entry && form.tense === tense)) continue;
        found.push(...formsInTense(entry, tense, plain));
      }
    }
  }
  return found;
}

function agreeingParticiples(plain: string, findVerbs: FindEntries): Inflection[] {
  const ending = /(?<=[ai]d|[ilrs]t|[ei]ch|pres)(?:a|as|os)$/.exec(plain)?.[0];
  if (!ending) return [];
  return conjugatedForms(`${plain.slice(0, -ending.length)}o`, findVerbs)
    .filter(({ tense }) => tense === 'part')
    .map((form) =>
      changeForm(form, {
        standard: form.standard.slice(0, -1) + ending,
        share: AGREEING_PARTICIPLE_SHARE,
        gender: ending.startsWith('a') ? 'f' : 'm',
        plural: ending.endsWith('s'),
      }),
    );
}

/** Takes a word without accents. */
export function verbForms(plain: string, findVerbs: FindEntries): Inflection[] {
  if (plain === 'hay')
    return conjugatedForms('ha', findVerbs).map((form) => ({ ...form, standard: plain }));
  return conjugatedForms(plain, findVerbs).concat(agreeingParticiples(plain, findVerbs));
}
