type Degrees = [comparative: string, superlative: string];

const IRREGULAR_DEGREES = new Map<string, Degrees>([
  ['good', ['better', 'best']],
  ['well', ['better', 'best']],
  ['bad', ['worse', 'worst']],
  ['far', ['farther', 'farthest']],
  ['little', ['smaller', 'smallest']],
  ['early', ['earlier', 'earliest']],
]);

/** The English of the Spanish comparatives that are one word: mejor, peor, mayor, menor. */
export const IRREGULAR_SUPERLATIVES = new Map([
  ['better', 'best'],
  ['worse', 'worst'],
  ['greater', 'greatest'],
  ['lesser', 'least'],
]);

const ONE_SYLLABLE = /^[^aeiou\s]*[aeiou]+[^aeiou\s]*e?$/;
const TAKES_SUFFIX = /^[^aeiou\s]*[aeiou]+[^aeiou\s]+y$|^(?:narrow|clever)$/;
const REJECTS_SUFFIX = /(?:..ed|[^g]ly)$|^(?:real|right|wrong|just|lost|worn|known|like)$/;

export function compareAdjective(adjective: string): Degrees {
  const irregular = IRREGULAR_DEGREES.get(adjective);
  if (irregular) return irregular;
  const isShort = ONE_SYLLABLE.test(adjective) || TAKES_SUFFIX.test(adjective);
  if (!isShort || REJECTS_SUFFIX.test(adjective)) return [`more ${adjective}`, `most ${adjective}`];
  const stem = adjective
    .replace(/^[^aeiou]*[aeiou]([bdgmnpt])$/, '$&$1')
    .replace(/(?<=[^aeiou])y$/, 'i')
    .replace(/e$/, '');
  return [`${stem}er`, `${stem}est`];
}
