import { rm } from 'node:fs/promises';
import path from 'node:path';

import { test as browserTest } from '../browser/support/fixtures';
import { SCENARIOS } from '../scenes';
import { waitForScene } from '../scenes/support';
import { writeContactSheet } from './contact-sheet';
import { emulateFontScale } from './font-scale';

const OUTPUT_ROOT = path.join(import.meta.dirname, '../../screenshots');

const test = browserTest.extend({ fontScale: [1, { option: true }] });

for (const [scenarioName, runScenario] of SCENARIOS) {
  test(scenarioName, async ({ page, backend, browser, viewport, fontScale }, { project }) => {
    const outputDirectory = path.join(OUTPUT_ROOT, project.name, scenarioName);
    await rm(outputDirectory, { recursive: true, force: true });
    if (fontScale !== 1) await page.context().addInitScript(emulateFontScale, fontScale);

    const scenes = [];
    async function capture(sceneName, readyLocator) {
      await waitForScene(readyLocator);
      const imagePath = path.join(outputDirectory, `${sceneName}.png`);
      const image = await readyLocator.page().screenshot({ path: imagePath });
      scenes.push({ image, caption: sceneName });
    }

    try {
      await runScenario({ page, backend, capture });
    } finally {
      const outputPath = `${outputDirectory}.png`;
      await writeContactSheet(browser, scenes, { sceneWidth: viewport.width, outputPath });
    }
  });
}
