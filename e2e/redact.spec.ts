import { expect, type Page } from '@playwright/test';
import { getPixel, readPdf } from '../test/readers/readPdf';
import { dragBox, getPageBounds, IBAN_RECT, startScribble } from './support/redactGestures';
import { test } from './support/test';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

async function redactIban(page: Page) {
  await dragBox(page, IBAN_RECT);
  await expect(page.getByText('Now scribble over the box to black it out')).toBeVisible();
  await startScribble(page, IBAN_RECT);
  await page.mouse.up();
}

/** Spreads two fingers diagonally around a point in pixels. */
async function pinchOut(page: Page, x: number, y: number) {
  const session = await page.context().newCDPSession(page);
  for (let offset = 30; offset <= 80; offset += 5) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [-offset, offset].map((shift, id) => ({ id, x: x + shift, y: y + shift })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ page, standIns }) => {
  await standIns.launchApp();
  await getButton(page, 'Choose folder').click();
  await standIns.chooseDirectory();
  await getButton(page, 'Scan').click();
  await standIns.chooseSample('bill');
  await page.getByRole('radio', { name: 'Page 3', exact: true }).waitFor({ timeout: 0 });
  await getButton(page, 'Redact').click();
});

test('saves the IBAN black and without its text after a box and a scribble', async ({
  page,
  vault,
}) => {
  await redactIban(page);
  await expect(page.getByText('Page 1 · 6 words removed')).toBeVisible();
  await getButton(page, 'Done').click();
  await getButton(page, 'Next').click();
  await getButton(page, 'Save').click();
  await page.getByText(/^Filed in /).waitFor({ timeout: 0 });

  const [pdfPath, notePath] = vault.listPaths().filter((path) => path.includes('2025-03-04'));
  const [{ text, rendering }] = readPdf(vault.readBytes(pdfPath), { renderScale: 1 }).pages;
  expect(Math.max(...getPixel(rendering, { x: 0.3, y: 0.703 }))).toBeLessThan(16);
  expect(text).toContain('IBAN\nReference');
  expect(vault.readText(notePath)).not.toMatch(/DE89|3704/);
});

test('zooms with two fingers, and redacts the same words on the zoomed page', async ({ page }) => {
  const { x, y, width, height } = await getPageBounds(page);

  await pinchOut(page, x + 0.25 * width, y + 0.7 * height);
  await expect.poll(async () => (await getPageBounds(page)).width).toBeGreaterThan(1.3 * width);
  await redactIban(page);

  await expect(page.getByText('Page 1 · 6 words removed')).toBeVisible();
});
