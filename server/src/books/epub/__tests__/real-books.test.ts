import { readFileSync } from 'node:fs';

import { beforeAll, expect, test } from 'vitest';

import { sharedPath } from '../../../../../dev/server/local-defaults';
import { readTestEpub } from '../../../../../test/support/epub-reading';
import { TEST_ENVIRONMENT } from '../../../../../test/support/test-api';
import { createLogger } from '../../../logger';
import { contentSettingsSchema, parseSettings } from '../../../settings';
import { loadSpanish } from '../../../spanish/load';
import { inspectEpub } from '../inspect';

const NOVEL_TIMEOUT_MS = 240_000;

const folder = sharedPath('epubs');
const samples = folder ? JSON.parse(readFileSync(`${folder}/expected.json`, 'utf8')) : [];
if (!folder) test.skip('real books need ../shared/epubs');

let spanish;
beforeAll(async () => {
  const settings = parseSettings(contentSettingsSchema, TEST_ENVIRONMENT);
  spanish = await loadSpanish({ settings, logger: createLogger(settings) });
});

test.each(samples)(
  '$file',
  async ({ file, outcome, title, author, approxWords, firstSentenceOfBody }) => {
    const bytes = readFileSync(`${folder}/${file}`);
    const inspection = await inspectEpub(file, bytes, spanish);
    expect(inspection).toMatchObject({ outcome, title, author });
    if (outcome !== 'ready') return;

    const words = inspection.chapters.flatMap(({ sentences }) =>
      sentences.join(' ').match(/\p{L}+/gu),
    );
    expect(words.length / approxWords).toBeCloseTo(1, 3);
    const { firstStoryChapter } = await readTestEpub(bytes);
    expect(inspection.chapters[firstStoryChapter].sentences).toContain(firstSentenceOfBody);
  },
  NOVEL_TIMEOUT_MS,
);
