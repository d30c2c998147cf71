import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { encode } from 'jpeg-js';
import { captureState } from '../support/captureState';
import { test } from '../support/test';

function createBlankImage() {
  const size = { width: 840, height: 1188 };
  const { data } = encode({ ...size, data: Buffer.alloc(4 * size.width * size.height, 255) });
  return { name: 'blank.jpg', mimeType: 'image/jpeg', buffer: data };
}

test('the Page editor and its sheets', async ({ app, page, standIns, t }) => {
  await app.launchAndScanSample('bill', { recognition: 'paused' });
  await expect(page.getByRole('radio', { name: t('pages.status.reading') })).toBeVisible();
  await captureState(page, 'pages-reading');

  await standIns.setSwitches({ recognition: 'normal' });
  await app.getPageCell(3).waitFor({ timeout: 0 });
  await captureState(page, 'pages');

  await app.getButton(t('pages.add.title')).click();
  await captureState(page, 'pages-add');
  await app.closeSheet();

  await app.getPageCell(2).click();
  await app.getButton(t('common.moreActions')).click();
  await captureState(page, 'pages-menu');

  await app.getRow(t('pages.discard.action')).click();
  await expect(page.getByText(t('pages.discard.title'))).toBeVisible();
  await captureState(page, 'pages-discard');
  await app.getButton(t('common.cancel')).click();

  await app.getPageCell(1).click();
  await app.getPageCell(1).click();
  await expect(app.getButton(t('common.copyText'))).toBeEnabled();
  await captureState(page, 'viewer');

  await page.getByRole('radio', { name: t('pages.viewer.text') }).click();
  await captureState(page, 'viewer-text');
});

test('a page whose text could not be read', async ({ app, page, t }) => {
  await app.launchAndScanSample('receipt', { recognition: 'failing' });
  await expect(app.getRow(t('common.retry'))).toBeVisible();
  await captureState(page, 'pages-text-failed');

  await page.getByRole('radio', { name: t('pages.status.textFailed') }).click();
  await page.getByRole('radio', { name: t('pages.viewer.text') }).click();
  await captureState(page, 'viewer-text-failed');

  await app.getButton(t('common.delete')).click();
  await expect(page.getByText(t('pages.empty.title'))).toBeVisible();
  await captureState(page, 'pages-empty');
});

test('redacted, blank, textless and failed pages', async ({ app, page, standIns, t }) => {
  await app.launchAndScanSample('letter');
  await app.getButton(t('pages.tools.redact')).click();
  await app.getButton(t('redact.lines.action')).click();
  await page.getByRole('checkbox', { name: 'Sample Customer' }).first().click();
  await app.getButton(t('redact.lines.confirm', { count: 1 })).click();
  await app.getButton(t('common.done')).click();
  await app.getPageCell(1, t('common.redactionCount', { count: 1 })).waitFor();
  const pressRescan = () => app.getButton(t('pages.tools.rescan')).click();
  await pressRescan();
  await captureState(page, 'pages-rescan-warning', pressRescan);

  await page.route(/recognizeText/, (route) =>
    route.fulfill({ json: { lines: [], uprightRotation: 0 } }),
  );
  await app.getButton(t('pages.add.title')).click();
  await app.getRow(t('capture.sources.filesHint')).click();
  await standIns.chooseComputerFiles([
    createBlankImage(),
    { name: 'icon.png', mimeType: 'image/png', buffer: readFileSync('assets/icon.png') },
  ]);
  await app.getPageCell(3, t('pages.status.noText')).waitFor();
  const blankCell = app.getPageCell(2, t('pages.status.blank'));
  await blankCell.click();
  await captureState(page, 'pages-blank');

  await blankCell.click();
  await page.getByRole('radio', { name: t('pages.viewer.text'), exact: true }).click();
  await captureState(page, 'viewer-text-blank');
  await app.getPageCell(3).click();
  await captureState(page, 'viewer-text-none');
  await app.getButton(t('common.close')).click();

  await page.route(/readBytes.*source/, (route) => route.abort());
  await app.getButton(t('pages.add.title')).click();
  await app.getRow(t('pages.add.cameraHint')).click();
  await standIns.chooseSample('receipt');
  await app.getPageCell(4, t('pages.status.failed')).click();
  await captureState(page, 'pages-failed');
  await app.getButton(t('common.next')).click();
  await app.getButton(t('destinations.choose')).waitFor();
  await captureState(page, 'review-page-failed');
});

test('Crop with a tilted photo', async ({ app, page, standIns, t }) => {
  await standIns.launchApp('/capture', { camera: 'denied' });
  await app.getButton(t('capture.importInstead')).click();
  await app.getRow(t('capture.sources.library')).click();
  await standIns.chooseSample('photo');
  await app.getPageCell(1).waitFor();
  await app.getButton(t('pages.tools.crop')).click();
  await captureState(page, 'crop');

  await app.getRow(t('pages.crop.corners.topLeft')).hover();
  await page.mouse.down();
  await captureState(page, 'crop-magnifier');
});
