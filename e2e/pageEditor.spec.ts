import { expect, type Page } from '@playwright/test';
import { readPdf } from '../test/readers/readPdf';
import { getCenter, holdAndDrag } from './support/drag';
import type { SampleDirectory } from './support/SampleDirectory';
import { test } from './support/test';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function saveAndReadPages(page: Page, vault: SampleDirectory) {
  await getButton(page, 'Next').click();
  await getButton(page, 'Save').click();
  await page.getByText(/^Filed in /).waitFor({ timeout: 0 });
  const [pdfPath] = vault.listPaths().filter((path) => path.endsWith('.pdf'));
  return readPdf(vault.readBytes(pdfPath)).pages;
}

test.beforeEach(async ({ page, standIns }) => {
  await standIns.launchApp();
  await getButton(page, 'Choose folder').click();
  await standIns.chooseDirectory();
  await getButton(page, 'Scan').click();
});

test('saves the last page first after it is dragged onto the first', async ({
  page,
  standIns,
  vault,
}) => {
  await standIns.chooseSample('bill');
  const lastCell = page.getByRole('radio', { name: 'Page 3', exact: true });
  await lastCell.waitFor({ timeout: 0 });

  await holdAndDrag(lastCell, await getCenter(page.getByRole('radio', { name: 'Page 1' })));
  await page.mouse.up();

  const pages = await saveAndReadPages(page, vault);
  expect(pages.map(({ text }) => text.split('\n')[0])).toEqual([
    'Terms of supply',
    'Northfield Energy',
    'Meter readings',
  ]);
});

test('saves the top of a page after its bottom corners are dragged up', async ({
  page,
  standIns,
  vault,
}) => {
  await standIns.chooseSample('receipt');
  await page.getByRole('radio', { name: 'Page 1', exact: true }).waitFor({ timeout: 0 });
  await getButton(page, 'Crop').click();
  const top = await getCenter(getButton(page, /^Top left corner/));

  for (const name of [/^Bottom left corner/, /^Bottom right corner/]) {
    const { x, y } = await getCenter(getButton(page, name));
    await holdAndDrag(getButton(page, name), { x, y: top.y + 0.3 * (y - top.y) });
    await page.mouse.up();
    await expect(getButton(page, name)).toHaveAccessibleName(/ 30% from the top$/);
  }
  await getButton(page, 'Done').click();

  const [{ text, width, height }] = await saveAndReadPages(page, vault);
  expect(width).toBeGreaterThan(height);
  expect(text).toContain('Corner Hardware');
  expect(text).not.toContain('TOTAL');
});
