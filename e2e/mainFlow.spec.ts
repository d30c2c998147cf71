import { expect } from '@playwright/test';
import { parse } from 'yaml';
import { readPdf } from '../test/readers/readPdf';
import { test } from './support/test';

const FILE_NAME = '2025-03-04 Northfield Energy';

test('files a scanned bill as a searchable PDF and a note in two taps', async ({
  app,
  page,
  vault,
}) => {
  await app.completeOnboarding();
  await app.scanSample('bill');

  await app.getButton('Next').click();
  await app.getButton('Save').click();
  await page.getByText('Filed in Personal vault').waitFor({ timeout: 0 });

  const { pages } = readPdf(vault.readBytes(`Attachments/2025/${FILE_NAME}.pdf`));
  expect(pages).toHaveLength(3);
  expect(pages[0].text).toContain('Electricity bill March');
  const [, frontMatter, body] = vault.readText(`Inbox/${FILE_NAME}.md`).split(/^---$/m);
  expect(parse(frontMatter)).toMatchObject({
    date: '2025-03-04',
    payee: 'Northfield Energy',
    amount: 12.5,
  });
  expect(body).toContain(`![[${FILE_NAME}.pdf]]`);
});

test('keeps a typed value after a restart and a change of template', async ({
  app,
  page,
  standIns,
}) => {
  await app.completeOnboarding();
  await app.scanSample('receipt');
  await app.openReview();
  await app.getValueButton('amount').click();
  await page.getByRole('textbox', { name: 'amount' }).fill('7,25');
  await app.getButton('Done').click();

  await standIns.launchApp();
  await app.getButton(/^Corner Hardware/).click();
  await app.chooseTemplate('Bill');

  await expect(app.getButton('amount: 7.25 EUR')).toBeVisible();
});

test('keeps a title that was typed before the language model answered', async ({
  app,
  page,
  standIns,
}) => {
  await app.completeOnboarding('Personal vault', { model: 'available', modelAnswer: 'paused' });
  await app.scanSample('letter');
  await app.openReview();
  await app.getValueButton('Title').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('My title');
  await app.getButton('Done').click();

  await standIns.setSwitches({ modelAnswer: 'normal' });

  await expect(app.getButton('Source of date: Suggested')).toBeVisible();
  await expect(app.getButton('Title: My title')).toBeVisible();
});
