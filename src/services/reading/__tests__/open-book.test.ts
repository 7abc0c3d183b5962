import { expect, test } from 'vitest';

import { sampleBook } from '../../layout/__tests__/sample-book';
import { openBook } from '../open-book';
import { createFakeAccount } from './fixtures';

test('getPrecedingText returns the last five sentences with their paragraph breaks', async () => {
  const sample = sampleBook([['A. B. C.', { kind: 'note', text: 'Nota.' }, 'D.', 'E. F. G.']]);
  const book = await openBook('libro', () => createFakeAccount(sample).books);
  expect(await book.getPrecedingText(sample.sentences.at(-1))).toBe('B. C.\nD.\nE. F. ');
});
