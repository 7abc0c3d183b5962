import { accentAt, isMonosyllable, stressedVowel, stripAccents } from '../text/accents';
import { IRREGULAR_ROOTS, rootOf } from './irregular-verbs';
import { raisedStem, stressedStem } from './stem-changes';
import { endingsOf, NO_FORM, type Tense } from './tenses';

const STRONG_PRETERITE = ['e', 'iste', 'o', 'imos', 'isteis', 'ieron'];
const CHANGING_STEM = /(?:[aeiouíúücgzñ]|ll)$/;
const STEM_STRESSED_PERSONS = [0, 1, 2, 5];

function beforeE(stem: string): string {
  return stem.replace(/gu$/, 'gü').replace(/g$/, 'gu').replace(/c$/, 'qu').replace(/z$/, 'c');
}

function beforeAOrO(verb: string, stem: string): string {
  if (/[aeious]c$/.test(stem) && !/cocer$|^(?:re)?mecer$/.test(verb))
    return stem.replace(/s?c$/, 'zc');
  return stem.replace(/c$/, 'z').replace(/g$/, 'j').replace(/gu$/, 'g').replace(/qu$/, 'c');
}

/** Spells a stem and an ending so that both keep their sounds. */
function spell(verb: string, stem: string, ending: string): string {
  if (!CHANGING_STEM.test(stem)) return stem + ending;
  if (verb.endsWith('ar')) return (/^[eé]/.test(ending) ? beforeE(stem) : stem) + ending;
  const endsInU = /(?:[^gq]u|ü|ú)$/.test(stem);
  const withY = `${stem.replace(/ü$/, 'u')}y`;
  if (/^i[eéó]/.test(ending)) {
    if (/(?:i|ñ|ll)$/.test(stem)) return stem + ending.slice(1);
    return endsInU || /[aeo]$/.test(stem) ? withY + ending.slice(1) : stem + ending;
  }
  if (/^[ií]/.test(ending)) return stem + (/[aeo]$/.test(stem) ? accentAt(ending, 0) : ending);
  if (endsInU) return withY + ending;
  return (/^[aáo]/.test(ending) ? beforeAOrO(verb, stem) : stem) + ending;
}

function regular(verb: string, tense: Tense, stemOf: (person: number) => string): string[] {
  return endingsOf(verb, tense).map((ending, person) => {
    const form = spell(verb, stemOf(person), ending);
    return verb.length <= 5 && isMonosyllable(form) ? stripAccents(form) : form;
  });
}

function addEndings(verb: string, tense: Tense, stem: string): string[] {
  return endingsOf(verb, tense).map((ending) => stem + ending);
}

function present(verb: string, tense: Tense, unstressedStem: string): string[] {
  const stressed = stressedStem(verb);
  return regular(verb, tense, (person) =>
    STEM_STRESSED_PERSONS.includes(person) ? stressed : unstressedStem,
  );
}

function strongPreterite(stem: string): string[] {
  return STRONG_PRETERITE.map((end) => (stem + end).replace(/co$/, 'zo').replace('jie', 'je'));
}

/** All three are built on the preterite: dijeron gives dijera, dijese and dijere. */
function pastSubjunctive(verb: string, mark: string): string[] {
  const stem = conjugateRoot(verb, 'pret')[5]?.slice(0, -3) ?? '';
  return ['', 's', '', 'mos', 'is', 'n'].map(
    (ending) => (ending === 'mos' ? accentAt(stem, stem.length - 1) : stem) + mark + ending,
  );
}

function imperative(verb: string, command = conjugateRoot(verb, 'pres')[2]): string[] {
  const [, , usted, nosotros, , ustedes] = conjugateRoot(verb, 'subj');
  const base = verb.slice(0, -1);
  const vos = isMonosyllable(base) ? command : accentAt(base, base.length - 1);
  return [NO_FORM, command, usted, nosotros, `${base}d`, ustedes, vos].map((f) => f ?? NO_FORM);
}

function conjugateRoot(verb: string, tense: Tense): string[] {
  const { rows, yo, preterite, future, command } = IRREGULAR_ROOTS.get(verb) ?? {};
  if (rows?.[tense]) return rows[tense].split(' ');
  const stem = verb.slice(0, -2);
  switch (tense) {
    case 'inf':
      return [verb];
    case 'ger':
      return regular(verb, tense, () => raisedStem(verb));
    case 'part':
    case 'impf':
      return regular(verb, tense, () => stem);
    case 'pres':
      return yo ? present(verb, tense, stem).with(0, `${yo}o`) : present(verb, tense, stem);
    case 'subj':
      return yo ? addEndings(verb, tense, yo) : present(verb, tense, raisedStem(verb));
    case 'pret':
      if (preterite) return strongPreterite(preterite);
      return regular(verb, tense, (person) => (person % 3 === 2 ? raisedStem(verb) : stem));
    case 'fut':
    case 'cond':
      return addEndings(verb, tense, future ?? stem + stripAccents(verb.slice(-2)));
    case 'subjra':
    case 'subjse':
    case 'subjre':
      return pastSubjunctive(verb, tense.slice(-2));
    case 'imp':
      return imperative(verb, command);
  }
}

function withPrefix(prefix: string, form: string): string {
  if (form === NO_FORM) return form;
  if (form === 'di') return `${prefix}dice`;
  const needsAccent =
    (isMonosyllable(form) && /[aeiouns]$/.test(form)) || /^rehi[cz][eo]$/.test(prefix + form);
  return prefix + (needsAccent ? accentAt(form, stressedVowel(form)) : form);
}

/** A tense's forms in the order of `PERSONS`, or its one form when it has no persons. */
export function conjugateTense(infinitive: string, tense: Tense): string[] {
  const root = rootOf(infinitive);
  const prefix = infinitive.slice(0, -root.length);
  const forms = conjugateRoot(root, tense);
  return prefix ? forms.map((form) => withPrefix(prefix, form)) : forms;
}

/** Every stem that a regular ending can follow. Takes and gives words without accents. */
export function stemsOf(infinitive: string): Set<string> {
  const stems = new Set([
    infinitive.slice(0, -2),
    stressedStem(infinitive),
    raisedStem(infinitive),
  ]);
  const spelled = [...stems].flatMap((stem) =>
    infinitive.endsWith('ar')
      ? [stem, beforeE(stem)]
      : [stem, beforeAOrO(infinitive, stem), `${stem}y`],
  );
  return new Set(spelled.map(stripAccents));
}
