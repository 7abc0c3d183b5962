import path from 'node:path';

import { bookRow, openBook } from '../browser/support/catalog';
import { button, openTab, test } from '../browser/support/fixtures';
import { leaveForWords, openWordCard } from '../browser/support/lookup';
import { bubble, setAppearance, tapWord } from '../browser/support/reader';
import { openWords } from '../browser/support/words';
import { SAVED_WORDS, STORY_TITLE } from '../scenes/sample-data';
import { captureScene, writeContactSheet } from './images';

const outputPath = path.join(import.meta.dirname, '../../docs/images/overview.png');

test('README overview', async ({ page, backend, browser, viewport }) => {
  const scenes = [];
  const capture = async (readyLocator) => scenes.push({ image: await captureScene(readyLocator) });

  await openWords(page, backend, SAVED_WORDS);
  await openTab(page, 'Catalog');
  await capture(bookRow(page, STORY_TITLE));

  await openBook(page, STORY_TITLE);
  await setAppearance(page, { choices: ['Sepia'] });
  await tapWord(page, 'vino');
  await capture(bubble(page).getByText('came'));

  await setAppearance(page, { choices: ['Dark'] });
  await capture(button(await openWordCard(page, 'vino'), 'Save'));

  await leaveForWords(page);
  await button(page, 'Review (2 due)').click();
  await button(page, 'Show translation').click();
  await capture(button(page, /^Good/));

  await writeContactSheet(browser, scenes, { sceneWidth: viewport.width, outputPath });
});
