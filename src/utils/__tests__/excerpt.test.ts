import { expect, test } from 'vitest';

import { excerpt } from '../excerpt';

/** The saved words are in [brackets]. */
function blanked(marked, reach = Infinity) {
  const spans = [...marked.matchAll(/\[(.*?)\]/g)].map((match, before) => {
    const start = match.index - 2 * before;
    return { start, end: start + match[1].length };
  });
  return excerpt(marked.replace(/[[\]]/g, ''), spans, reach)
    .map((part) => (part.marked ? '_' : part.text))
    .join('');
}

test.for([
  ['Dolores vino sin [vino].', 'Dolores vino sin _.'],
  ['—[Dímelo] —dijo.', '—_ —dijo.'],
  ['No [se] [dio] nunca [cuenta].', 'No _ _ nunca _.'],
  ['Sin palabra marcada.', 'Sin palabra marcada.'],
])('blanks the word as it stood: %s', ([marked, expected]) => {
  expect(blanked(marked)).toBe(expected);
});

test.for([
  ['uno dos tres cuatro [cinco] seis, siete ocho nueve diez.', '…cuatro _ seis…'],
  ['uno dos tres cuatro cinco seis siete [ocho].', '…siete _.'],
  ['[Uno] dos tres cuatro cinco seis siete ocho.', '_ dos tres…'],
])('cuts a long sentence between words, around the saved one: %s', ([marked, expected]) => {
  expect(blanked(marked, 10)).toBe(expected);
});
