import { expect } from '@playwright/test';
import { captureState } from '../support/captureState';
import { test } from '../support/test';

test('settings and their sheets', async ({ app, page, t }) => {
  await app.completeOnboarding('Personal vault', { model: 'available' });
  await page.getByRole('tab', { name: t('shell.tabs.settings') }).click();
  await captureState(page, 'settings');

  await app.getRow(t('settings.defaultMode.title')).click();
  await captureState(page, 'settings-default-mode');
  await app.closeSheet();

  await app.getRow(t('settings.paperSize.title')).click();
  await captureState(page, 'settings-paper-size');
  await app.closeSheet();

  await app.getRow(t('settings.textLanguages.title')).click();
  await page.getByRole('checkbox', { name: 'Deutsch' }).click();
  await captureState(page, 'settings-text-languages');
  await app.getButton(t('common.done')).click();

  await app.getRow(t('settings.appearance.title')).click();
  await captureState(page, 'settings-appearance');
  await app.closeSheet();

  await app.getRow(t('settings.fileName.title')).click();
  await captureState(page, 'settings-file-name');
  await page.getByRole('textbox').fill('{date} {sender}');
  await captureState(page, 'settings-file-name-invalid');
});

test('settings without a language model', async ({ page, standIns, t }) => {
  await standIns.launchApp('/settings');
  await expect(
    page.getByText(t('settings.languageModel.statuses.unsupportedDevice')),
  ).toBeVisible();
  await captureState(page, 'settings-model-unavailable');
});

test('privacy statement', async ({ page, standIns, t }) => {
  await standIns.launchApp('/privacy');
  await expect(page.getByText(t('settings.privacy.summary'))).toBeVisible();
  await captureState(page, 'privacy');
  await page.getByText(t('settings.about.independence')).scrollIntoViewIfNeeded();
  await captureState(page, 'privacy-end');
});

test('about', async ({ app, page, standIns }) => {
  await standIns.launchApp('/about');
  const licenseRow = app.getRow('date-fns');
  await expect(licenseRow).toBeVisible();
  await captureState(page, 'about');
  await licenseRow.click();
  await captureState(page, 'about-license');
});
