import { expect, test } from 'vitest';

import { arrangeShelf } from '../shelf';

const day = (number) => `2027-01-0${number}T00:00:00.000Z`;
const item = (id, added, status = 'ready') => ({ id, status, addedAt: day(added) });

test('the last unfinished book is the one to continue, and finished books go last', () => {
  const items = [
    item('new', 4),
    item('older', 1),
    item('latest', 1),
    item('done', 1),
    item('import', 9, 'processing'),
  ];
  const positions = new Map([
    ['older', { percent: 10, updatedAt: day(2) }],
    ['latest', { percent: 0, updatedAt: day(3) }],
    ['done', { percent: 100, updatedAt: day(5) }],
  ]);
  const { current, others } = arrangeShelf(items, positions);
  expect(current.item.id).toBe('latest');
  expect(others.map((book) => book.item.id)).toEqual(['new', 'older', 'done']);
});
