import type { Locator, Page } from '@playwright/test';
import type { Point, Rect } from '../../src/core/model/geometry';

/** Longer than the activation delay of a hold-and-drag gesture. */
const HOLD_DURATION_MS = 700;
const STEP_COUNT = 12;

export async function getBounds(locator: Locator): Promise<Rect> {
  const bounds = await locator.boundingBox();
  if (!bounds) throw new Error(`${locator.toString()} is not visible`);
  return bounds;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await getBounds(locator);
  return { x: x + width / 2, y: y + height / 2 };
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

/** Moves two fingers apart, from `startOffset` to `endOffset` pixels on each side of `center`. */
export async function pinchOut(
  page: Page,
  center: Point,
  startOffset: number,
  endOffset: number,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= STEP_COUNT; stepIndex++) {
    const offset = startOffset + ((endOffset - startOffset) * stepIndex) / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-offset, offset].map((shift, id) => ({
        id,
        x: center.x + shift,
        y: center.y + shift,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
