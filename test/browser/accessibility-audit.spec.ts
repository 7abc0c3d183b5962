import AxeBuilder from '@axe-core/playwright';

import { SCENARIOS } from '../scenes';
import { waitForScene, waitForStableLayout } from '../scenes/support';
import { expect, test } from './support/fixtures';

const MIN_TARGET_SIZE = 44;

const CONTROL_SELECTOR =
  'a, button, input, textarea, [role="button"], [role="tab"], [role="radio"], [role="checkbox"]';

/** The exceptions of WCAG 2.5.5. */
const SIZE_EXEMPT_SELECTOR = [
  // An equivalent control is larger: a sheet's backdrop, and a switch's label.
  '[role="dialog"] > [aria-label="Close"]',
  '[role="switch"]',
  // The target is a word in a sentence.
  '[aria-label="Try it: tap a word"] > *',
].join();

async function findSeriousViolations(page) {
  // Legacy mode runs in the page itself instead of opening another. The app has no frames.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

async function findSmallTargets(page) {
  const targets = await page
    .locator(`:is(${CONTROL_SELECTOR}):not(${SIZE_EXEMPT_SELECTOR}, [inert] *):visible`)
    .evaluateAll((controls) =>
      controls
        .filter((control) => getComputedStyle(control).pointerEvents !== 'none')
        .map(({ ariaLabel, textContent, offsetWidth, offsetHeight }) => ({
          name: ariaLabel ?? textContent,
          size: Math.min(offsetWidth, offsetHeight),
        })),
    );
  return targets.filter(({ size }) => size < MIN_TARGET_SIZE);
}

test.describe('no serious axe violation and no small touch target', { tag: '@a11y' }, () => {
  for (const [scenarioName, runScenario] of SCENARIOS) {
    test(scenarioName, async ({ page, backend }) => {
      test.slow();

      async function auditScene(sceneName, readyLocator) {
        const scenePage = readyLocator.page();
        await waitForScene(readyLocator);
        for (const colorScheme of ['dark', 'light']) {
          await scenePage.emulateMedia({ colorScheme });
          await waitForStableLayout(scenePage);
          const violations = await findSeriousViolations(scenePage);
          expect.soft(violations, `${sceneName}: axe in ${colorScheme}`).toEqual([]);
        }
        expect.soft(await findSmallTargets(scenePage), `${sceneName}: touch targets`).toEqual([]);
      }

      await runScenario({ page, backend, capture: auditScene });
    });
  }
});

test.describe('the audit', { tag: '@a11y' }, () => {
  test('detects a button without a name', async ({ page }) => {
    await page.setContent('<button></button>');
    expect(await findSeriousViolations(page)).toContainEqual(expect.stringMatching(/^button-name/));
  });

  test('detects a small touch target', async ({ page }) => {
    await page.setContent('<button style="width: 80px; height: 43px">Save</button>');
    expect(await findSmallTargets(page)).toEqual([{ name: 'Save', size: 43 }]);
  });
});
