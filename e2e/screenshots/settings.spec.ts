import { expect } from '@playwright/test';
import { captureState } from '../support/captureState';
import { test } from '../support/test';

test('settings and their sheets', async ({ page, standIns, t }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).click();
  await standIns.launchApp('/', { model: 'available' });
  await pressButton(t('destinations.choose'));
  await standIns.chooseDirectory();
  await page.getByRole('tab', { name: t('shell.tabs.settings') }).click();
  await captureState(page, 'settings');

  await pressButton(t('settings.defaultMode.title'));
  await captureState(page, 'settings-default-mode');
  await pressButton(t('common.close'));

  await pressButton(t('settings.paperSize.title'));
  await captureState(page, 'settings-paper-size');
  await pressButton(t('common.close'));

  await pressButton(t('settings.textLanguages.title'));
  await page.getByRole('checkbox', { name: 'Deutsch' }).click();
  await captureState(page, 'settings-text-languages');
  await pressButton(t('common.done'));

  await pressButton(t('settings.appearance.title'));
  await captureState(page, 'settings-appearance');
  await pressButton(t('common.close'));

  await pressButton(t('settings.fileName.title'));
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

test('about', async ({ page, standIns }) => {
  await standIns.launchApp('/about');
  const licenseRow = page.getByRole('button', { name: 'date-fns' });
  await expect(licenseRow).toBeVisible();
  await captureState(page, 'about');
  await licenseRow.click();
  await captureState(page, 'about-license');
});
