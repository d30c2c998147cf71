import { expect } from '@playwright/test';
import { captureState } from '../support/captureState';
import { dragBox, IBAN_RECT, startScribble } from '../support/redactGestures';
import { test } from '../support/test';

test('the Redact view and its sheets', async ({ app, page, standIns, t }) => {
  await app.launchAndScanSample('bill', { recognition: 'paused' });
  await app.getButton(t('pages.tools.redact')).click();
  await expect(page.getByText(t('redact.preparing', { pageNumber: 1 }))).toBeVisible();
  await captureState(page, 'redact-preparing');

  await standIns.setSwitches({ recognition: 'normal' });
  await app.getButton(t('redact.suggestions.label', { count: 2 })).waitFor({ timeout: 0 });
  await captureState(page, 'redact-empty');

  await dragBox(page, IBAN_RECT);
  await expect(page.getByText(t('redact.hints.scribble'))).toBeVisible();
  await captureState(page, 'redact-box');

  await app.getButton(t('common.done')).click();
  await expect(page.getByText(t('redact.unconfirmed.message'))).toBeVisible();
  await captureState(page, 'redact-unconfirmed');
  await app.closeSheet();

  await startScribble(page, IBAN_RECT);
  await page.mouse.up();
  const occurrenceHint = app.getButton(t('redact.hints.occurrences', { count: 1 }));
  await expect(occurrenceHint).toBeVisible();
  await captureState(page, 'redact');

  await app.getButton(t('redact.lines.action')).click();
  await page.getByRole('checkbox', { name: 'Invoice 2025-03-1187' }).click();
  await captureState(page, 'redact-lines');
  await app.getButton(t('redact.lines.confirm', { count: 1 })).click();

  await app.getButton(t('redact.hints.occurrences', { count: 2 })).click();
  await captureState(page, 'redact-suggestions');
});

test('a page without text', async ({ app, page, t }) => {
  await app.launchAndScanSample('receipt', { recognition: 'failing' });
  await app.getButton(t('pages.tools.redact')).click();

  await app.getButton(t('redact.lines.action')).click();
  await expect(page.getByText(t('redact.lines.emptyTitle'))).toBeVisible();
  await captureState(page, 'redact-lines-empty');
  await app.closeSheet();

  await app.getRow(t('redact.suggestions.title')).click();
  await expect(page.getByText(t('redact.suggestions.emptyTitle'))).toBeVisible();
  await captureState(page, 'redact-suggestions-empty');
});

test('a page whose QR codes could not be read', async ({ app, page, t }) => {
  await page.route(/readQrCodes/, (route) => route.abort());
  await app.launchAndScanSample('receipt');
  await app.getButton(t('pages.tools.redact')).click();

  await expect(page.getByText(t('redact.unavailable'))).toBeVisible();
  await captureState(page, 'redact-failed');
});
