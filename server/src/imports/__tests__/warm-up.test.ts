import { expect, it, vi } from 'vitest';

import { contentContext } from '../../../../test/support/books';
import { warmUpAnalyzers } from '../warm-up';

it('gives the same sample to every analyser', async () => {
  const [first, second] = [vi.fn(), vi.fn()];

  await warmUpAnalyzers(contentContext(), [first, second], new AbortController().signal);

  expect(first.mock.calls.length).toBeGreaterThan(1);
  expect(second.mock.calls).toEqual(first.mock.calls);
});

it('stops after the current batch when its signal aborts', async () => {
  const controller = new AbortController();
  const analyze = vi.fn(() => controller.abort());

  await warmUpAnalyzers(contentContext(), [analyze], controller.signal);

  expect(analyze).toHaveBeenCalledOnce();
});
