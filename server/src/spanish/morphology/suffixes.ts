import { stripAccents } from '../text/accents';
import { changeForm, type FindForms, type Inflection, type Suffix } from './inflection';

/** `pattern` matches the suffix with the word's gender and number. */
type SuffixRule = { suffix: Suffix; pattern: RegExp; share: number };

function rules(suffix: Suffix, share: number, endings: string[]): SuffixRule[] {
  return endings.map((ending) => ({ suffix, share, pattern: new RegExp(`(?<=..)${ending}$`) }));
}

const SUFFIX_RULES = [
  ...rules('sup', 0.02, ['isim[oa]s?', 'cisim[oa]s?']),
  ...rules('dim', 0.02, ['it[oa]s?', 'cit[oa]s?', 'ecit[oa]s?', 'cecit[oa]s?']),
  ...rules('dim', 0.002, ['ill[oa]s?', 'cill[oa]s?', 'ecill[oa]s?', 'cecill[oa]s?']),
  ...rules('dim', 0.0005, ['uel[oa]s?', 'zuel[oa]s?', 'ezuel[oa]s?', 'ecic[oa]s?', 'cic[oa]s?']),
  ...rules('dim', 0.00005, ['ic[oa]s?', 'in(?:es|as?)?', 'iñ[oa]s?', 'et[ea]s?', 'cet[ea]s?']),
  ...rules('aug', 0.0002, ['az[oa]s?', 'ot[ea]s?', 'onaz[oa]s?']),
  ...rules('aug', 0.00005, ['on(?:es|as?)?', 'ach[oa]s?', 'arron(?:es|as?)?']),
  ...rules('pej', 0.0001, ['uch[oa]s?', 'ej[oa]s?', 'uc[oa]s?', 'ajos?']),
];

const ANY_SUFFIX = /(?:isim|i[tcnñ]|ill|uel|[eo]t|az|on|[au]ch|[ae]j|uc)[aeo]?s?$/;

/** Undoes the changes of chiquito, amiguito, lucecita, amabilísimo and fortísimo. */
function originalStems(stem: string): Set<string> {
  const spelled = stem
    .replace(/c$/, 'z')
    .replace(/qu$/, 'c')
    .replace(/gu$/, 'g')
    .replace(/bil$/, 'bl');
  const withDiphthong = spelled.replace(/(?<![iu])[eo](?=[^aeiou]+$)/, (v) =>
    v === 'e' ? 'ie' : 'ue',
  );
  return new Set([spelled, stem.replace(/qu$/, 'gu'), withDiphthong]);
}

function takesSuffix({ entry, tense, plural }: Inflection, suffix: Suffix): boolean {
  if (plural || entry.lemma.length < 3) return false;
  if (entry.pos === 'noun') return suffix !== 'sup';
  return (
    entry.pos === 'adjective' ||
    entry.pos === 'adverb' ||
    tense === 'part' ||
    /^(?:todo|mucho|poco|tanto|nada)$/.test(entry.lemma)
  );
}

/** The endings that the base word may have had, in groups from likeliest to least likely. */
function baseEndings(afterStem: string, gender: 'm' | 'f'): string[][] {
  const [vowel, otherVowel] = gender === 'f' ? ['a', 'o'] : ['o', 'a'];
  const rare = [`i${vowel}`, `${vowel}s`, otherVowel];
  // Solecito is from sol, and solito from solo.
  return /^e?[cz]/.test(afterStem) ? [['', 'e'], [vowel], rare] : [[vowel, 'e'], [''], rare];
}

/** Reads diminutives, augmentatives and superlatives. */
export function suffixedForms(word: string, baseForms: FindForms): Inflection[] {
  const plain = stripAccents(word);
  if (!ANY_SUFFIX.test(plain)) return [];
  const plural = plain.endsWith('s');
  const gender = /as?$/.test(plain) ? 'f' : 'm';

  const matchingRules = SUFFIX_RULES.filter(({ pattern }) => pattern.test(plain));
  return matchingRules.flatMap(({ suffix, pattern, share }) => {
    const stem = plain.slice(0, plain.search(pattern));
    const originals = [...originalStems(stem)];
    const bases = baseEndings(plain.slice(stem.length), gender).map((endings) =>
      originals
        .flatMap((original) => endings.flatMap((ending) => baseForms(original + ending)))
        .filter((form) => takesSuffix(form, suffix)),
    );
    const agreeing = bases.map((forms) =>
      forms.filter((form) => (form.gender ?? gender) === gender),
    );
    const best =
      agreeing.find((forms) => forms.some(({ entry }) => entry.isOwn)) ??
      [...agreeing, ...bases].find((forms) => forms.length > 0);
    const standard = suffix === 'sup' ? word.replace(/isim(?=[oa]s?$)/, 'ísim') : word;
    return (best ?? []).map((form): Inflection => {
      const derived = changeForm(form, { standard, suffix, share: form.share * share });
      return form.entry.pos === 'adverb' ? derived : changeForm(derived, { gender, plural });
    });
  });
}
