import { expect, it, vi } from 'vitest';

import { analyzeBatch, batchesOf } from '../batches';

const createChapter = (text) => ({ title: '', blocks: [{ kind: 'paragraph', text }] });

it("analyses a chapter without markers in the whole book's variety", async () => {
  const [batch] = batchesOf(['Subió al coche.', 'Llegó al aeropuerto.'].map(createChapter));
  const analyze = vi.fn(() => []);

  await analyzeBatch(batch, { analyze, parseParagraphs: () => [] });

  const variety = { isModern: true, isAmerican: false };
  expect(analyze).toHaveBeenCalledWith('Subió al coche.', variety, undefined);
});
