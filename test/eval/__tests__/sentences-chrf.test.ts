import { expect, test } from 'vitest';

import { chrF } from '../sentences-chrf';

test('agrees with sacreBLEU 2.6.0', () => {
  const pairs = [
    { output: 'The cat sleeps.', reference: 'The cat is sleeping.' },
    { output: 'Yes, sir!', reference: 'Yes.' },
    { output: 'A big house', reference: 'The house is big.' },
  ];
  expect(chrF(pairs)).toBeCloseTo(36.785618, 5);
});
