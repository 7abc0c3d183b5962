import { expect, it } from 'vitest';

import { isRightTap, readLabels } from '../../../../test/support/bubbles';
import { offlineContent, tap } from '../../../../test/support/spanish';
import { loadSpanish } from '../load';

const spanish = await loadSpanish(offlineContent());
const rows = await readLabels(new URL('hard-cases.tsv', import.meta.url));

it('gets only the known misses wrong among the hard cases, without Wiktionary', () => {
  const misses = rows.filter(
    ([sentence, lemmas, english]) => !isRightTap(tap(spanish, sentence), lemmas, english),
  );
  expect(rows.length).toBeGreaterThan(1000);
  expect(misses).toEqual(rows.filter((row) => row.includes('known-miss')));
});
