import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { VIEWPORTS } from './viewports';

const OUTPUT_DIRECTORY = join(__dirname, '..', '..', 'screenshots');
/** Reanimated's transitions run in JavaScript, where Playwright cannot skip them. */
const TRANSITION_MS = 350;

async function waitForStableLayout(page: Page): Promise<void> {
  await page.waitForTimeout(TRANSITION_MS);
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      Array.from(document.images).every((image) => image.complete || image.loading === 'lazy'),
  );
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/**
 * Writes the current state to `screenshots/<name>/<language>-<viewport>-<color scheme>.png`. A
 * serious axe violation fails the test without stopping it. `restoreState` is for a state that the
 * change to the tablet's layout resets.
 */
export async function captureState(
  page: Page,
  name: string,
  restoreState?: () => Promise<void>,
): Promise<void> {
  const language = await page.evaluate(() => navigator.language.slice(0, 2));
  const initialViewport = page.viewportSize() ?? VIEWPORTS.phone;
  const violations = new Set<string>();

  for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    if (restoreState && viewport === VIEWPORTS.tablet) {
      await waitForStableLayout(page);
      await restoreState();
    }
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForStableLayout(page);
      const fileName = `${language}-${viewportName}-${colorScheme}.png`;
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, name, fileName) });
      // Both phones show the same elements.
      if (viewport === VIEWPORTS.small) continue;
      for (const violation of await listSeriousViolations(page)) violations.add(violation);
    }
  }

  await page.setViewportSize(initialViewport);
  await waitForStableLayout(page);
  expect.soft([...violations], `serious axe violations in "${name}"`).toEqual([]);
}
