import type { Reading } from '@glosa/core/translation';

import { i18n } from '.';

/** "noun, masculine", "verb" or "expression". */
export function formatWordClass({ lemma, pos, gender }: Pick<Reading, 'lemma' | 'pos' | 'gender'>) {
  if (lemma.includes(' ')) return i18n.t('lookup:expression');
  const name = i18n.t(`lookup:pos.${pos}`);
  return pos === 'noun' && gender ? `${name}, ${i18n.t(`lookup:gender.${gender}`)}` : name;
}
