import { expect } from '@playwright/test';
import { captureState } from '../support/captureState';
import { test } from '../support/MarkupPage';

/** Around the sample's "Reorder" node. */
const CIRCLE_POINTS = Array.from({ length: 19 }, (_, index) => ({
  x: 0.775 + (0.18 + 0.001 * index) * Math.cos(0.38 * index - 2),
  y: 0.62 + (0.11 + 0.002 * index) * Math.sin(0.38 * index - 2),
}));

test('a markup from its start to its save', async ({ page, app, standIns, markup, t }) => {
  await markup.openStartView();
  await expect(page.getByText(t('markup.start.title'))).toBeVisible();
  await captureState(page, 'markup-start');

  await standIns.setSwitches({ decoding: 'paused' });
  await markup.pickSamplePhoto();
  await expect(page.getByText(t('markup.opening'))).toBeVisible();
  await captureState(page, 'markup-opening');

  await standIns.setSwitches({ decoding: 'normal' });
  await markup.drawStroke(...CIRCLE_POINTS);
  await markup.selectOption(t('markup.tools.highlighter'));
  await markup.selectOption(t('markup.sizes.thick'));
  await markup.drawStroke({ x: 0.42, y: 0.87 }, { x: 0.5, y: 0.86 }, { x: 0.58, y: 0.865 });
  await captureState(page, 'markup');

  await markup.selectOption(t('markup.tools.eraser'));
  await captureState(page, 'markup-eraser');

  await app.getButton(t('common.discard')).click();
  await captureState(page, 'markup-discard');

  await app.closeSheet();
  await app.getButton(t('markup.keep')).click();
  await expect(page.getByText(t('review.summary.searchable'), { exact: true })).toBeVisible();
  await captureState(page, 'markup-review');
});

test('a photo whose files cannot be read', async ({ page, markup, t }) => {
  await page.route(/strokes\.json/, (route) => route.fulfill({ body: '[' }));
  await markup.openStartView();
  await markup.pickSamplePhoto();
  await expect(page.getByText(t('markup.failure.title'))).toBeVisible();
  await captureState(page, 'markup-unreadable');
});
