import type { Sense } from '@glosa/core/translation';

/** "to say, tell" and "to say" have the same main meaning. A note in brackets sets a sense apart. */
const getMainMeaning = ({ meaning }: Sense) => meaning.replace(/^([^,(]*), [^(]*?(?= \(|$)/, '$1');

/** The senses to list, with `firstId` first and each main meaning once. */
export function getDistinctSenses(senses: Sense[], firstId: string): Sense[] {
  const ordered = [...senses.filter(({ id }) => id === firstId), ...senses];
  const meanings = ordered.map(getMainMeaning);
  return ordered.filter((sense, index) => meanings.indexOf(getMainMeaning(sense)) === index);
}
