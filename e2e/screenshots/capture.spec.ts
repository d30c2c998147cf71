import { expect } from '@playwright/test';
import { captureState } from '../support/captureState';
import { test } from '../support/test';

test('Capture after the scanner was cancelled', async ({ app, page, standIns, t }) => {
  await standIns.launchApp('/capture');
  await standIns.cancelChooser();
  await expect(app.getButton(t('capture.import'))).toBeEnabled();
  await captureState(page, 'capture-ready');

  await page.getByRole('radio', { name: t('common.modes.bw') }).click();
  await captureState(page, 'capture-ready-bw');
});

test('Capture while it stores the scanned pages', async ({ page, standIns }) => {
  await standIns.launchApp('/capture', { decoding: 'paused' });
  await standIns.chooseSample('bill');
  await expect(page.getByRole('progressbar', { name: /1.*3/ })).toBeVisible();
  await captureState(page, 'capture-importing');
});

test('Capture with camera access denied', async ({ page, standIns, t }) => {
  await standIns.launchApp('/capture', { camera: 'denied' });
  await expect(page.getByText(t('capture.camera.denied.title'))).toBeVisible();
  await captureState(page, 'capture-denied');
});

test('Capture with a failing camera', async ({ page, standIns, t }) => {
  await standIns.launchApp('/capture', { camera: 'failing' });
  await expect(page.getByText(t('capture.scanFailed.title'))).toBeVisible();
  await captureState(page, 'capture-failed');

  await page.getByRole('radio', { name: t('common.modes.photo') }).click();
  await expect(page.getByText(t('capture.camera.failed.title'))).toBeVisible();
  await captureState(page, 'capture-camera-failed');
});

test('the plain camera', async ({ app, page, standIns, t }) => {
  await standIns.launchApp('/capture', { scanner: 'unavailable', recognition: 'paused' });
  const shutter = app.getButton(t('capture.camera.takePhoto'));
  await expect(shutter).toBeEnabled();
  await captureState(page, 'capture-camera');

  await page.getByRole('radio', { name: t('common.modes.photo') }).click();
  await app.getButton(t('capture.camera.turnTorchOn')).click();
  await shutter.click();
  await shutter.click();
  await expect(
    page.getByRole('status', { name: t('common.pageCount', { count: 2 }) }),
  ).toBeVisible();
  await captureState(page, 'capture-camera-pages');
});

for (const camera of ['granted', 'denied'] as const) {
  test(`the camera for one photo with access ${camera}`, async ({ app, page, standIns, t }) => {
    await standIns.launchApp('/diagram', { camera, model: 'available' });
    await app.getButton(t('capture.photoSource.takePhoto')).click();
    await expect(page.getByRole('dialog', { name: t('capture.photoSource.camera') })).toBeVisible();
    await captureState(page, `photo-camera-${camera}`);
  });
}
