import type { Reading } from '@glosa/core/translation';

const ARTICLES = { m: 'el', f: 'la', mf: 'el/la' };
/** A written accent, or the first of two syllables: águila, agua, hambre. */
const STARTS_WITH_STRESSED_A = /^h?(?:á|a[iu]?[^aeiouáéíóú]+[iu]?[aeo]$)/;

/** A lemma as a learner should remember it: a noun comes with its article. */
export function headword({
  lemma,
  pos,
  gender,
}: Pick<Reading, 'lemma' | 'pos' | 'gender'>): string {
  // A lemma in -s may be a plural (gafas) or not (paraguas), so its article is left unsaid.
  if (pos !== 'noun' || gender === null || / |[aeo]s$/.test(lemma)) return lemma;
  const takesEl = gender === 'f' && STARTS_WITH_STRESSED_A.test(lemma) && lemma !== 'hache';
  return `${takesEl ? 'el' : ARTICLES[gender]} ${lemma}`;
}
