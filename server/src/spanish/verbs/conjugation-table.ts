import type { Conjugation } from '@glosa/core/translation';

import { conjugateTense } from './conjugator';
import { isFiniteTense, NO_FORM, TENSE_NAMES, TENSES } from './tenses';

const PERSONS_SHOWN = 6;

export function conjugationTable(lemma: string): Conjugation {
  return {
    lemma,
    gerund: conjugateTense(lemma, 'ger').join(),
    participle: conjugateTense(lemma, 'part').join(),
    tenses: TENSES.filter(isFiniteTense)
      .map((tense) => ({
        name: TENSE_NAMES[tense],
        forms: conjugateTense(lemma, tense)
          .slice(0, PERSONS_SHOWN)
          .map((form) => (form === NO_FORM ? null : form)),
      }))
      .filter(({ forms }) => forms.some(Boolean)),
  };
}
