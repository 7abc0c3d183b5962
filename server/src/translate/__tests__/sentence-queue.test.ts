import { expect, test, vi } from 'vitest';

import { enqueueSentence } from '../sentence-queue';

test('does not call translate when the signal is already aborted', async () => {
  const translate = vi.fn();
  const signal = AbortSignal.abort();
  await expect(enqueueSentence(translate, signal)).rejects.toBe(signal.reason);
  expect(translate).not.toHaveBeenCalled();
});

test('resolves to the translation when the signal aborts after it has started', async () => {
  const controller = new AbortController();
  async function translate() {
    controller.abort();
    return 'The house is big.';
  }
  expect(await enqueueSentence(translate, controller.signal)).toBe('The house is big.');
});
