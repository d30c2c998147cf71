import { expect } from '@playwright/test';
import { captureState } from '../support/captureState';
import { test } from '../support/test';

test('the Page editor and its sheets', async ({ page, standIns, t }) => {
  const getCell = (pageNumber: number) =>
    page.getByRole('radio', { name: t('common.pageNumber', { pageNumber }), exact: true });
  await standIns.launchApp('/capture', { recognition: 'paused' });
  await standIns.chooseSample('bill');
  await expect(page.getByRole('radio', { name: t('pages.status.reading') })).toBeVisible();
  await captureState(page, 'pages-reading');

  await standIns.setSwitches({ recognition: 'normal' });
  await getCell(3).waitFor({ timeout: 0 });
  await captureState(page, 'pages');

  await page.getByRole('button', { name: t('pages.add.title') }).click();
  await captureState(page, 'pages-add');
  await page.getByRole('button', { name: t('common.close') }).click();

  await getCell(2).click();
  await page.getByRole('button', { name: t('common.moreActions') }).click();
  await captureState(page, 'pages-menu');

  await page.getByRole('button', { name: t('pages.discard.action') }).click();
  await expect(page.getByText(t('pages.discard.title'))).toBeVisible();
  await captureState(page, 'pages-discard');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  await getCell(1).click();
  await getCell(1).click();
  await expect(page.getByRole('button', { name: t('common.copyText') })).toBeEnabled();
  await captureState(page, 'viewer');

  await page.getByRole('radio', { name: t('pages.viewer.text') }).click();
  await captureState(page, 'viewer-text');
});

test('a page whose text could not be read', async ({ page, standIns, t }) => {
  await standIns.launchApp('/capture', { recognition: 'failing' });
  await standIns.chooseSample('receipt');
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await captureState(page, 'pages-text-failed');

  await page.getByRole('radio', { name: t('pages.status.textFailed') }).click();
  await page.getByRole('radio', { name: t('pages.viewer.text') }).click();
  await captureState(page, 'viewer-text-failed');

  await page.getByRole('button', { name: t('common.delete') }).click();
  await expect(page.getByText(t('pages.empty.title'))).toBeVisible();
  await captureState(page, 'pages-empty');
});

test('Crop with a tilted photo', async ({ page, standIns, t }) => {
  await standIns.launchApp('/capture', { camera: 'denied' });
  await page.getByRole('button', { name: t('capture.importInstead') }).click();
  await page.getByRole('button', { name: t('capture.sources.library') }).click();
  await standIns.chooseSample('photo');
  await page
    .getByRole('radio', { name: t('common.pageNumber', { pageNumber: 1 }), exact: true })
    .waitFor();
  await page.getByRole('button', { name: t('pages.tools.crop') }).click();
  await captureState(page, 'crop');

  await page.getByRole('button', { name: t('pages.crop.corners.topLeft') }).hover();
  await page.mouse.down();
  await captureState(page, 'crop-magnifier');
});
