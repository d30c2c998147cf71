import { expect } from '@playwright/test';
import { captureState } from '../support/captureState';
import { test } from '../support/test';

test('onboarding', async ({ app, page, standIns, t }) => {
  // The scan line then stays at one position.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await standIns.launchApp();
  await expect(page.getByText(t('onboarding.title'))).toBeVisible();
  await captureState(page, 'onboarding');

  await app.getButton(t('destinations.choose')).click();
  await standIns.cancelChooser();
  await expect(page.getByText(t('onboarding.denied'))).toBeVisible();
  await captureState(page, 'onboarding-denied');
});
