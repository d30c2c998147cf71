import { expect } from '@playwright/test';
import { captureState } from '../support/captureState';
import { dragBox, IBAN_RECT, startScribble } from '../support/redactGestures';
import { test } from '../support/test';

test('the Redact view and its sheets', async ({ page, standIns, t }) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const closeSheet = () =>
    page
      .getByRole('dialog')
      .locator(getButton(t('common.close')))
      .click();
  await standIns.launchApp('/capture', { recognition: 'paused' });
  await standIns.chooseSample('bill');
  await getButton(t('pages.tools.redact')).click();
  await expect(page.getByText(t('redact.preparing', { pageNumber: 1 }))).toBeVisible();
  await captureState(page, 'redact-preparing');

  await standIns.setSwitches({ recognition: 'normal' });
  await getButton(t('redact.suggestions.label', { count: 2 })).waitFor({ timeout: 0 });
  await captureState(page, 'redact-empty');

  await dragBox(page, IBAN_RECT);
  await expect(page.getByText(t('redact.hints.scribble'))).toBeVisible();
  await captureState(page, 'redact-box');

  await getButton(t('common.done')).click();
  await expect(page.getByText(t('redact.unconfirmed.message'))).toBeVisible();
  await captureState(page, 'redact-unconfirmed');
  await closeSheet();
  await expect(page.getByText(t('redact.unconfirmed.message'))).toBeHidden();

  await startScribble(page, IBAN_RECT);
  await page.mouse.up();
  const occurrenceHint = getButton(t('redact.hints.occurrences', { count: 1 }));
  await expect(occurrenceHint).toBeVisible();
  await captureState(page, 'redact');

  await getButton(t('redact.lines.action')).click();
  await page.getByRole('checkbox', { name: 'Invoice 2025-03-1187' }).click();
  await captureState(page, 'redact-lines');
  await getButton(t('redact.lines.confirm', { count: 1 })).click();

  await getButton(t('redact.hints.occurrences', { count: 2 })).click();
  await captureState(page, 'redact-suggestions');
});

test('a page without text', async ({ page, standIns, t }) => {
  await standIns.launchApp('/capture', { recognition: 'failing' });
  await standIns.chooseSample('receipt');
  await page.getByRole('button', { name: t('pages.tools.redact') }).click();

  await page.getByRole('button', { name: t('redact.lines.action') }).click();
  await expect(page.getByText(t('redact.lines.emptyTitle'))).toBeVisible();
  await captureState(page, 'redact-lines-empty');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: t('redact.suggestions.title') }).click();
  await expect(page.getByText(t('redact.suggestions.emptyTitle'))).toBeVisible();
  await captureState(page, 'redact-suggestions-empty');
});

test('a page whose QR codes could not be read', async ({ page, standIns, t }) => {
  await page.route(/readQrCodes/, (route) => route.abort());
  await standIns.launchApp('/capture');
  await standIns.chooseSample('receipt');
  await page.getByRole('button', { name: t('pages.tools.redact') }).click();

  await expect(page.getByText(t('redact.unavailable'))).toBeVisible();
  await captureState(page, 'redact-failed');
});
