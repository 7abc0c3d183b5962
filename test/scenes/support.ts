import { expect } from '../browser/support/fixtures';

const KEYBOARD_HEIGHT_RATIO = 0.4;

export const findText = (page, text) => page.getByText(text).filter({ visible: true }).first();

export const findSheet = (page, name) => page.getByRole('dialog', { name });

/** Runs in the page. Resolves to true if no element moved during several animation frames. */
async function isLayoutStable() {
  const getLayout = () =>
    [...document.querySelectorAll('[dir], [role="dialog"]')]
      .map((element) => JSON.stringify(element.getBoundingClientRect()))
      .join();
  await document.fonts.ready;
  const initialLayout = getLayout();
  for (let frame = 0; frame < 6; frame += 1) await new Promise(requestAnimationFrame);
  return getLayout() === initialLayout;
}

export const waitForStableLayout = (page) =>
  expect.poll(() => page.evaluate(isLayoutStable), { intervals: [0] }).toBe(true);

/** Waits until `readyLocator` is visible and every transition has ended. */
export async function waitForScene(readyLocator) {
  const page = readyLocator.page();
  await expect(readyLocator).toBeVisible({ timeout: 60_000 });
  for (const dialog of await page.getByRole('dialog').all()) await expect(dialog).toBeInViewport();
  await waitForStableLayout(page);
}

/** Shrinks the viewport by the height of a phone's keyboard while `callback` runs. */
export async function runWithKeyboard(page, callback) {
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: Math.round(height * (1 - KEYBOARD_HEIGHT_RATIO)) });
  await page.evaluate(() => document.activeElement.scrollIntoView({ block: 'nearest' }));
  await callback();
  await page.setViewportSize({ width, height });
}

/** Keeps the requests that match `urlPattern` pending while `callback` runs. */
export async function runWithRequestsPending(page, urlPattern, callback) {
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(urlPattern, (route) => released.then(() => route.fallback()));
  await callback();
  releaseRequests();
}
