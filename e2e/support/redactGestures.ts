import type { Page } from '@playwright/test';
import type { Point, Rect } from '../../src/core/model/geometry';
import { getBounds } from './gestures';

const SCRIBBLE_SEGMENT_COUNT = 12;

/** On the first page of the sample bill. */
export const IBAN_RECT: Rect = { x: 0.15, y: 0.7, width: 0.375, height: 0.029 };

export function getPageBounds(page: Page): Promise<Rect> {
  return getBounds(page.getByTestId('redaction-overlay'));
}

/** `points` are normalized to the page image. The mouse button stays down. */
async function startStroke(page: Page, points: Point[]): Promise<void> {
  const { x, y, width, height } = await getPageBounds(page);
  for (const [index, point] of points.entries()) {
    await page.mouse.move(x + point.x * width, y + point.y * height, { steps: 3 });
    if (index === 0) await page.mouse.down();
  }
}

export async function dragBox(page: Page, { x, y, width, height }: Rect): Promise<void> {
  await startStroke(page, [
    { x, y },
    { x: x + width, y: y + height },
  ]);
  await page.mouse.up();
}

/** Draws a zigzag that fills the rectangle. The mouse button stays down. */
export function startScribble(page: Page, { x, y, width, height }: Rect): Promise<void> {
  const points = Array.from({ length: SCRIBBLE_SEGMENT_COUNT + 1 }, (_, index) => ({
    x: x + (width * index) / SCRIBBLE_SEGMENT_COUNT,
    y: y + height * (index % 2),
  }));
  return startStroke(page, points);
}
