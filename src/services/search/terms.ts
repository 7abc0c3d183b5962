import { foldText, normalizeWord } from '@glosa/core/text';

const TERM_SEPARATOR = /[\s\p{Pd}]+/u;
const REFLEXIVE_INFINITIVE = /([aei]r)se$/;

/** A written word with one of its lemmas. The folded fields have no diacritics. */
export type WordForm = {
  surface: string;
  lemma: string;
  foldedSurface: string;
  foldedLemma: string;
};

/** The forms that a query term accepts. `exact` is the subset that is spelled like the term. */
export type TermForms = { all: Set<WordForm>; exact: Set<WordForm> };

export function createWordForm(rawSurface: string, rawLemma: string): WordForm {
  const surface = normalizeWord(rawSurface);
  const lemma = normalizeWord(rawLemma);
  return { surface, lemma, foldedSurface: foldText(surface), foldedLemma: foldText(lemma) };
}

export function parseQuery(query: string): string[] {
  return query.split(TERM_SEPARATOR).map(normalizeWord).filter(foldText);
}

/** Returns the forms whose surface or lemma is `term`. Typed diacritics count if any form has them. */
function findDirectMatches(vocabulary: WordForm[], term: string) {
  const foldedTerm = foldText(term);
  const infinitive = foldedTerm.replace(REFLEXIVE_INFINITIVE, '$1');
  const bySurface = vocabulary.filter((form) => form.foldedSurface === foldedTerm);
  const byLemma = vocabulary.filter(
    ({ foldedLemma }) => foldedLemma === foldedTerm || foldedLemma === infinitive,
  );
  const strict = {
    bySurface: bySurface.filter((form) => form.surface === term),
    byLemma: byLemma.filter((form) => form.lemma === term),
  };
  const hasStrictMatch = strict.bySurface.length > 0 || strict.byLemma.length > 0;
  return term !== foldedTerm && hasStrictMatch ? strict : { bySurface, byLemma };
}

/**
 * A lemma matches its inflections, and an inflection matches those of its lemmas.
 * A term that is no word of `vocabulary` is treated as a prefix.
 */
export function matchTerm(vocabulary: WordForm[], term: string): TermForms {
  const { bySurface, byLemma } = findDirectMatches(vocabulary, term);
  // "casa" is a lemma, so it does not expand to the verb "casar", of which it is also a form.
  const lemmas = new Set((byLemma.length > 0 ? byLemma : bySurface).map((form) => form.lemma));
  const prefix = foldText(term);
  const related =
    lemmas.size > 0
      ? vocabulary.filter((form) => lemmas.has(form.lemma))
      : vocabulary.filter((form) => form.foldedSurface.startsWith(prefix));
  return { all: new Set([...bySurface, ...related]), exact: new Set(bySurface) };
}
