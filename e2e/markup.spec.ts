import { expect } from '@playwright/test';
import { decode } from 'jpeg-js';
import type { Point } from '../src/core/model/geometry';
import { test } from './support/MarkupPage';

/** Both are on blank parts of the sample. */
const LEFT_POINT = { x: 0.15, y: 0.15 };
const RIGHT_POINT = { x: 0.85, y: 0.85 };

function createLineThrough({ x, y }: Point): Point[] {
  return [-0.1, -0.05, 0, 0.05, 0.1].map((offset) => ({ x: x + offset, y }));
}

function isRed([red, green, blue]: Iterable<number>): boolean {
  return red > 190 && green < 110 && blue < 110;
}

test.beforeEach(async ({ markup, t }) => {
  await markup.openStartView();
  await markup.pickSamplePhoto();
  await markup.selectOption(t('markup.sizes.extraThick'));
});

test('keeps the photo with the strokes that were not undone, and a note of its text', async ({
  app,
  markup,
  vault,
  t,
}) => {
  const initialPaths = vault.listPaths();
  await markup.drawStroke(...createLineThrough(LEFT_POINT));
  await markup.drawStroke(...createLineThrough(RIGHT_POINT));
  await expect(markup.canvas).toHaveAccessibleName(t('markup.canvas.label', { count: 2 }));
  await app.getButton(t('common.undo')).click();

  await app.getButton(t('markup.keep')).click();
  await app.getButton(t('common.save')).click();
  await app.getButton(t('common.done')).waitFor();

  const [imagePath, notePath] = vault.listPaths().filter((path) => !initialPaths.includes(path));
  const { width, height, data } = decode(vault.readBytes(imagePath));
  const isRedAt = ({ x, y }: Point) =>
    isRed(data.subarray(4 * (Math.round(y * height) * width + Math.round(x * width))));
  expect([isRedAt(LEFT_POINT), isRedAt(RIGHT_POINT)]).toEqual([true, false]);
  expect(vault.readText(notePath)).toContain('Order received');
});

test('draws a stroke before it is committed', async ({ markup, t }) => {
  await markup.startStroke(...createLineThrough(LEFT_POINT));

  await expect.poll(async () => isRed(await markup.readDisplayedColor(LEFT_POINT))).toBe(true);
  await expect(markup.canvas).toHaveAccessibleName(t('markup.canvas.label', { count: 0 }));
});

test('maps a stroke to the zoomed photo after a pinch', async ({ markup, t }) => {
  // Above the unzoomed photo, where a touch draws nothing.
  const marginPoint = { x: 0.5, y: -0.1 };
  await markup.zoomIn({ x: 0.5, y: 0.5 });

  await markup.drawStroke(marginPoint);

  await expect.poll(async () => isRed(await markup.readDisplayedColor(marginPoint))).toBe(true);
  await expect(markup.canvas).toHaveAccessibleName(t('markup.canvas.label', { count: 1 }));
});

test('erases a stroke of a kept markup after a restart', async ({
  page,
  app,
  standIns,
  markup,
  t,
}) => {
  await markup.drawStroke(...createLineThrough(LEFT_POINT));
  await markup.drawStroke(...createLineThrough(RIGHT_POINT));
  await app.getButton(t('markup.keep')).click();
  await app.getButton(t('common.save')).waitFor();

  await standIns.launchApp('/');
  await page.getByText(t('home.markedUpPhoto')).click();
  await markup.selectOption(t('markup.tools.eraser'));
  await markup.drawStroke(LEFT_POINT);

  await expect.poll(async () => isRed(await markup.readDisplayedColor(RIGHT_POINT))).toBe(true);
  await expect.poll(async () => isRed(await markup.readDisplayedColor(LEFT_POINT))).toBe(false);
});
