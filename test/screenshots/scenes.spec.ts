import { rm } from 'node:fs/promises';
import path from 'node:path';

import { test as browserTest } from '../browser/support/fixtures';
import { SCENARIOS } from '../scenes';
import { emulateFontScale } from './font-scale';
import { captureScene, writeContactSheet } from './images';

const OUTPUT_ROOT = path.join(import.meta.dirname, '../../screenshots');

const test = browserTest.extend({ fontScale: [1, { option: true }] });

for (const [scenarioName, runScenario] of SCENARIOS) {
  test(scenarioName, async ({ page, backend, browser, viewport, fontScale }, { project }) => {
    const outputDirectory = path.join(OUTPUT_ROOT, project.name, scenarioName);
    await rm(outputDirectory, { recursive: true, force: true });
    if (fontScale !== 1) await page.context().addInitScript(emulateFontScale, fontScale);

    const scenes = [];
    async function capture(sceneName, readyLocator) {
      const imagePath = path.join(outputDirectory, `${sceneName}.png`);
      scenes.push({ image: await captureScene(readyLocator, imagePath), caption: sceneName });
    }

    try {
      await runScenario({ page, backend, capture });
    } finally {
      const outputPath = `${outputDirectory}.png`;
      await writeContactSheet(browser, scenes, { sceneWidth: viewport.width, outputPath });
    }
  });
}
