import { expect } from '@playwright/test';
import { captureState } from '../support/captureState';
import { test } from '../support/test';

const VAULT_NAME = 'Personal vault';

test.beforeEach(async ({ app, page, standIns, t }) => {
  await standIns.launchApp('/folders');
  await app.getButton(t('destinations.add')).click();
  await standIns.chooseDirectory(VAULT_NAME);
  await expect(page.getByRole('radio', { name: VAULT_NAME })).toBeChecked();
});

test('two destinations', async ({ app, page, standIns, t }) => {
  await app.getButton(t('destinations.add')).click();
  await standIns.chooseDirectory('Empty folder');
  await expect(page.getByRole('radio', { name: 'Empty folder' })).toBeChecked();
  await page.getByRole('radio', { name: VAULT_NAME }).click();
  await captureState(page, 'destinations');

  await app.getRow(t('destinations.settingNames.plainDirectory')).click();
  await captureState(page, 'destination-plain');
  await app.getButton(t('common.back')).click();

  await page.getByRole('tab', { name: t('shell.tabs.index') }).click();
  await app.getRow(t('home.filingInto')).click();
  await captureState(page, 'destination-sheet');
});

test('vault settings and removal', async ({ app, page, t }) => {
  await app.getRow(t('destinations.details.open')).click();
  await app.getRow(t('destinations.settingNames.attachmentDirectory')).click();
  await captureState(page, 'destination-override');
  await page.getByRole('radio', { name: t('destinations.values.besideNote') }).click();
  await expect(page.getByText(t('destinations.details.overridden'))).toBeVisible();
  await captureState(page, 'destination-vault');

  await app.getRow(t('destinations.remove.action')).click();
  await captureState(page, 'destination-remove');
  await app.getButton(t('destinations.remove.confirm')).click();
  await expect(page.getByText(t('destinations.empty.message'))).toBeVisible();
  await captureState(page, 'destinations-empty');
});

test('vault browser', async ({ app, page, standIns, t }) => {
  await app.getRow(t('destinations.details.open')).click();
  await app.getRow(t('destinations.settingNames.attachmentDirectory')).click();
  await app.getRow(t('destinations.details.otherDirectory')).click();
  await expect(app.getRow('Finance')).toBeVisible();
  await captureState(page, 'vault-browser');

  await app.getRow('Attachments').click();
  await app.getButton(t('destinations.browser.newDirectory')).click();
  await page.getByRole('textbox').fill('2025');
  await captureState(page, 'vault-browser-name-taken');
  await page.getByRole('textbox').fill('Insurance and pension 2026');
  await app.getButton(t('destinations.browser.create')).click();
  await captureState(page, 'vault-browser-new-directory');

  await standIns.setSwitches({ vault: 'accessLost' });
  await app.getButton(VAULT_NAME).click();
  await app.getRow('Finance').click();
  await expect(page.getByText(t('destinations.browser.failureTitle'))).toBeVisible();
  await captureState(page, 'vault-browser-access-lost');
});

test('lost access', async ({ app, page, standIns, t }) => {
  await standIns.launchApp('/folders', { vault: 'accessLost' });
  await expect(app.getRow(t('destinations.reconnect.title'))).toBeVisible();
  await captureState(page, 'destinations-access-lost');
});

test('unreadable vault settings', async ({ app, page, standIns, vault, t }) => {
  vault.writeFile('.obsidian-mobile/app.json', '{');
  await standIns.launchApp('/folders');
  await app.getRow(t('destinations.details.open')).click();
  await expect(page.getByText(t('destinations.details.unreadableSettings.title'))).toBeVisible();
  await captureState(page, 'destination-unreadable-settings');
});

test('vault browser with many directories', async ({ app, page, vault, t }) => {
  for (let index = 1; index <= 40; index++) vault.writeFile(`Client ${index}/Contract.md`, '');
  await app.getRow(t('destinations.details.open')).click();
  await app.getRow(t('destinations.settingNames.attachmentDirectory')).click();
  await app.getRow(t('destinations.details.otherDirectory')).click();
  await page.getByRole('textbox').fill('client 1');
  await expect(app.getButton('Client 10')).toBeVisible();
  await captureState(page, 'vault-browser-filtered');
  await page.getByRole('textbox').fill('tax');
  await captureState(page, 'vault-browser-no-match');
});
