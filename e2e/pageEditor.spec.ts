import { expect } from '@playwright/test';
import { readPdf } from '../test/readers/readPdf';
import type { AppPage } from './support/AppPage';
import { getCenter, holdAndDrag } from './support/gestures';
import type { SampleDirectory } from './support/SampleDirectory';
import { test } from './support/test';
import { VIEWPORTS } from './support/viewports';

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

test.describe('on a small phone, with a notice below the grid', () => {
  test.use({ viewport: VIEWPORTS.small });
  test.beforeEach(({ page }) => page.route(/readBytes.*source/, (route) => route.abort()));

  test('keeps added pages in view', async ({ app, page, standIns }) => {
    await app.scanSample('receipt');

    await app.getButton('More actions').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Add pages' }).click();
    await app.getRow('PDFs and images').click();
    await standIns.chooseComputerFiles(['assets/icon.png', 'assets/icon.png']);

    const lastCell = app.getPageCell(3, 'Failed');
    await lastCell.waitFor();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await expect(lastCell).toBeInViewport({ ratio: 0.9 });
  });

  test('scrolls to the failed page that Review leads to', async ({ app, page }) => {
    await app.scanSample('bill');
    await app.getPageCell(3, 'Failed').click();
    await page.getByText('Hold and drag').scrollIntoViewIfNeeded();
    await app.getButton('Next').click();

    await app.getRow('3 pages couldn’t be prepared').click();

    await expect(app.getPageCell(1, 'Failed')).toBeInViewport({ ratio: 0.9 });
  });
});
