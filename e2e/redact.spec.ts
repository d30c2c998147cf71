import { expect, type Page } from '@playwright/test';
import { getPixel, readPdf } from '../test/readers/readPdf';
import { pinchOut } from './support/gestures';
import { dragBox, getPageBounds, IBAN_RECT, startScribble } from './support/redactGestures';
import { test } from './support/test';

async function redactIban(page: Page) {
  await dragBox(page, IBAN_RECT);
  await expect(page.getByText('Now scribble over the box to black it out')).toBeVisible();
  await startScribble(page, IBAN_RECT);
  await page.mouse.up();
}

test.beforeEach(async ({ app }) => {
  await app.completeOnboarding();
  await app.scanSample('bill');
  await app.getPageCell(3).waitFor({ timeout: 0 });
  await app.getButton('Redact').click();
});

test('saves the IBAN black and without its text after a box and a scribble', async ({
  app,
  page,
  vault,
}) => {
  await redactIban(page);
  await expect(page.getByText('Page 1 · 6 words removed')).toBeVisible();
  await app.getButton('Done').click();
  await app.openReview();
  await app.saveDraft();

  const [pdfPath, notePath] = vault.listPaths().filter((path) => path.includes('2025-03-04'));
  const [{ text, rendering }] = readPdf(vault.readBytes(pdfPath), { renderScale: 1 }).pages;
  expect(Math.max(...getPixel(rendering, { x: 0.3, y: 0.703 }))).toBeLessThan(16);
  expect(text).toContain('IBAN\nReference');
  expect(vault.readText(notePath)).not.toMatch(/DE89|3704/);
});

test('redacts the same words on a page that was zoomed with two fingers', async ({ page }) => {
  const { x, y, width, height } = await getPageBounds(page);

  await pinchOut(page, { x: x + 0.25 * width, y: y + 0.7 * height }, 30, 80);
  await expect.poll(async () => (await getPageBounds(page)).width).toBeGreaterThan(1.3 * width);
  await redactIban(page);

  await expect(page.getByText('Page 1 · 6 words removed')).toBeVisible();
});
