import { expect } from '@playwright/test';
import { readPdf } from '../test/readers/readPdf';
import type { AppPage } from './support/AppPage';
import { getCenter, holdAndDrag } from './support/gestures';
import type { SampleDirectory } from './support/SampleDirectory';
import { test } from './support/test';

async function saveAndReadPages(app: AppPage, vault: SampleDirectory) {
  await app.openReview();
  await app.saveDraft();
  const [pdfPath] = vault.listPaths().filter((path) => path.endsWith('.pdf'));
  return readPdf(vault.readBytes(pdfPath)).pages;
}

test.beforeEach(({ app }) => app.completeOnboarding());

test('saves the last page first after it is dragged onto the first', async ({
  app,
  page,
  vault,
}) => {
  await app.scanSample('bill');
  const lastCell = app.getPageCell(3);
  await lastCell.waitFor({ timeout: 0 });

  await holdAndDrag(lastCell, await getCenter(app.getPageCell(1)));
  await page.mouse.up();

  const pages = await saveAndReadPages(app, vault);
  expect(pages.map(({ text }) => text.split('\n')[0])).toEqual([
    'Terms of supply',
    'Northfield Energy',
    'Meter readings',
  ]);
});

test('saves the top of a page after its bottom corners are dragged up', async ({
  app,
  page,
  vault,
}) => {
  await app.scanSample('receipt');
  await app.getPageCell(1).waitFor({ timeout: 0 });
  await app.getButton('Crop').click();
  const top = await getCenter(app.getButton(/^Top left corner/));

  for (const name of [/^Bottom left corner/, /^Bottom right corner/]) {
    const { x, y } = await getCenter(app.getButton(name));
    await holdAndDrag(app.getButton(name), { x, y: top.y + 0.3 * (y - top.y) });
    await page.mouse.up();
    await expect(app.getButton(name)).toHaveAccessibleName(/ 30% from the top$/);
  }
  await app.getButton('Done').click();

  const [{ text, width, height }] = await saveAndReadPages(app, vault);
  expect(width).toBeGreaterThan(height);
  expect(text).toContain('Corner Hardware');
  expect(text).not.toContain('TOTAL');
});
