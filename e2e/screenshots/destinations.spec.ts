import { expect, type Page } from '@playwright/test';
import { captureState } from '../support/captureState';
import { test } from '../support/test';

const displayName = 'Personal vault';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

test.beforeEach(async ({ page, standIns, t }) => {
  await standIns.launchApp('/folders');
  await pressButton(page, t('destinations.add'));
  await standIns.chooseDirectory(displayName);
  await expect(page.getByRole('radio', { name: displayName })).toBeChecked();
});

test('two destinations', async ({ page, standIns, t }) => {
  await pressButton(page, t('destinations.add'));
  await standIns.chooseDirectory('Empty folder');
  await expect(page.getByRole('radio', { name: 'Empty folder' })).toBeChecked();
  await page.getByRole('radio', { name: displayName }).click();
  await captureState(page, 'destinations');

  await page
    .getByRole('button', { name: t('destinations.details.open') })
    .first()
    .click();
  await captureState(page, 'destination-plain');
  await pressButton(page, t('common.back'));

  await page.getByRole('tab', { name: t('shell.tabs.index') }).click();
  await pressButton(page, t('home.filingInto'));
  await captureState(page, 'destination-sheet');
});

test('vault settings and removal', async ({ page, t }) => {
  await pressButton(page, t('destinations.details.open'));
  await pressButton(page, t('destinations.settingNames.attachmentDirectory'));
  await captureState(page, 'destination-override');
  await page.getByRole('radio', { name: t('destinations.values.besideNote') }).click();
  await expect(page.getByText(t('destinations.details.overridden'))).toBeVisible();
  await captureState(page, 'destination-vault');

  await pressButton(page, t('destinations.remove.action'));
  await captureState(page, 'destination-remove');
  await pressButton(page, t('destinations.remove.confirm'));
  await expect(page.getByText(t('destinations.empty.message'))).toBeVisible();
  await captureState(page, 'destinations-empty');
});

test('vault browser', async ({ page, standIns, t }) => {
  await pressButton(page, t('destinations.details.open'));
  await pressButton(page, t('destinations.settingNames.attachmentDirectory'));
  await pressButton(page, t('destinations.details.otherDirectory'));
  await expect(page.getByRole('button', { name: 'Finance' })).toBeVisible();
  await captureState(page, 'vault-browser');

  await pressButton(page, /^Attachments$/);
  await pressButton(page, t('destinations.browser.newDirectory'));
  await page.getByRole('textbox').fill('2025');
  await captureState(page, 'vault-browser-name-taken');
  await page.getByRole('textbox').fill('Insurance and pension 2026');
  await pressButton(page, t('destinations.browser.create'));
  await captureState(page, 'vault-browser-new-directory');

  await standIns.setSwitches({ vault: 'accessLost' });
  await pressButton(page, displayName);
  await pressButton(page, 'Finance');
  await expect(page.getByText(t('destinations.browser.failureTitle'))).toBeVisible();
  await captureState(page, 'vault-browser-access-lost');
});

test('lost access', async ({ page, standIns, t }) => {
  await standIns.launchApp('/folders', { vault: 'accessLost' });
  await expect(page.getByRole('button', { name: t('destinations.reconnect.title') })).toBeVisible();
  await captureState(page, 'destinations-access-lost');
});

test('unreadable vault settings', async ({ page, standIns, vault, t }) => {
  vault.writeFile('.obsidian-mobile/app.json', '{');
  await standIns.launchApp('/folders');
  await pressButton(page, t('destinations.details.open'));
  await expect(page.getByText(t('destinations.details.unreadableSettings.title'))).toBeVisible();
  await captureState(page, 'destination-unreadable-settings');
});

test('vault browser with many directories', async ({ page, vault, t }) => {
  for (let index = 1; index <= 40; index++) vault.writeFile(`Client ${index}/Contract.md`, '');
  await pressButton(page, t('destinations.details.open'));
  await pressButton(page, t('destinations.settingNames.attachmentDirectory'));
  await pressButton(page, t('destinations.details.otherDirectory'));
  await page.getByRole('textbox').fill('client 1');
  await expect(page.getByRole('button', { name: 'Client 10', exact: true })).toBeVisible();
  await captureState(page, 'vault-browser-filtered');
  await page.getByRole('textbox').fill('tax');
  await captureState(page, 'vault-browser-no-match');
});
