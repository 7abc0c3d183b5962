import { waitForScene } from '../scenes/support';

const STYLE = `
  body { display: flex; align-items: start; gap: 20px; width: max-content; margin: 0; padding: 20px;
    background: #cfd6e0; font: 16px/2 sans-serif; text-align: center }
  img { display: block; border-radius: 20px }`;

/** Resolves to a PNG of the scene without the browser's focus rings, which a phone does not draw. */
export async function captureScene(readyLocator, outputPath?) {
  await waitForScene(readyLocator);
  return readyLocator.page().screenshot({ path: outputPath, style: '* { outline: none }' });
}

/** Writes `scenes`, each `{ image, caption }`, side by side into one PNG at `outputPath`. */
export async function writeContactSheet(browser, scenes, { sceneWidth, outputPath }) {
  const figures = scenes.map(
    ({ image, caption = '' }) =>
      `<div>${caption}<img width="${sceneWidth}" src="data:image/png;base64,${image.toString('base64')}"></div>`,
  );
  const page = await browser.newPage({ isMobile: false, deviceScaleFactor: 1 });
  await page.setContent(`<!doctype html><style>${STYLE}</style>${figures.join('')}`);
  await page.locator('body').screenshot({ path: outputPath });
  await page.close();
}
