import type { Locator } from '@playwright/test';
import type { Point } from '../../src/core/model/geometry';

/** Longer than the activation delay of a hold-and-drag gesture. */
const HOLD_DURATION_MS = 700;
const STEP_COUNT = 12;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator.toString()} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Holds the center of `locator` and drags it to `target`. The mouse button stays down. */
export async function holdAndDrag(locator: Locator, target: Point): Promise<void> {
  const page = locator.page();
  await locator.hover();
  await page.mouse.down();
  await page.waitForTimeout(HOLD_DURATION_MS);
  await page.mouse.move(target.x, target.y, { steps: STEP_COUNT });
  await page.waitForTimeout(HOLD_DURATION_MS);
}
