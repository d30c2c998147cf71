import { Buffer } from 'node:buffer';
import { expect } from '@playwright/test';
import { captureState } from '../support/captureState';
import { test } from '../support/test';

test('importing several unreadable files', async ({ app, page, standIns, t }) => {
  await standIns.launchApp('/capture', { camera: 'denied' });
  await app.getButton(t('capture.importInstead')).click();
  await captureState(page, 'import-sources');

  await app.getRow(t('capture.sources.filesHint')).click();
  await standIns.chooseComputerFiles([
    {
      name: 'Tenancy agreement 2025 (signed copy).pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from('%PDF'),
    },
    { name: 'Statement.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(0) },
    { name: 'Notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Notes') },
  ]);
  await expect(page.getByText(t('capture.grouping.title'))).toBeVisible();
  await captureState(page, 'import-grouping');

  await app.getRow(t('capture.grouping.separate')).click();
  await expect(page.getByText(t('capture.failures.noneTitle'))).toBeVisible();
  await captureState(page, 'import-failures');
});

test('a shared PDF with a password', async ({ page, standIns, t }) => {
  await standIns.launchApp('/incoming-share', { share: 'pdf', pdf: 'locked' });
  const passwordField = page.getByLabel(t('capture.password.label'), { exact: true });
  await expect(passwordField).toBeVisible();
  await captureState(page, 'import-password');

  await passwordField.fill('wrong');
  await passwordField.press('Enter');
  await expect(page.getByText(t('capture.password.incorrect'))).toBeVisible();
  await captureState(page, 'import-password-incorrect');

  await standIns.setSwitches({ decoding: 'paused' });
  await passwordField.fill('secret');
  await passwordField.press('Enter');
  await expect(page.getByRole('dialog').getByRole('progressbar')).toBeVisible();
  await captureState(page, 'import-progress');
});

test('a share of images', async ({ page, standIns }) => {
  await standIns.launchApp('/incoming-share', { share: 'images', decoding: 'paused' });
  await expect(page.getByRole('progressbar', { name: /1.*2/ })).toBeVisible();
  await captureState(page, 'share-importing');
});

test('a share without images or PDFs', async ({ page, standIns, t }) => {
  await standIns.launchApp('/incoming-share', { share: 'unsupported' });
  await expect(page.getByText(t('capture.share.unsupported.title'))).toBeVisible();
  await captureState(page, 'share-unsupported');
});
