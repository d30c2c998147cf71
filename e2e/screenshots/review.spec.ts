import { captureState } from '../support/captureState';
import { test } from '../support/test';
import { VIEWPORTS } from '../support/viewports';

test('Review, its sheets and Saved', async ({ app, page, standIns, vault, t }) => {
  vault.writeFile('Templates/Meeting.md', '---\ndate:\nattendees: [Ana\n---\n');
  const captureSheet = async (name: string) => {
    await captureState(page, name);
    await app.closeSheet();
  };
  await app.completeOnboarding();
  await app.scanSample('bill');
  await app.openReview();
  await app.getValueButton(t('review.tokens.title')).click();
  await captureState(page, 'review-title');
  await app.getButton('Electricity bill March').click();
  await app.chooseTemplate('Bill');
  await app.getValueButton('tags').click();
  await page.getByRole('textbox', { name: 'tags' }).fill('energy');
  await captureSheet('review-tags');
  await captureState(page, 'review');

  await app.getButton(t('review.template.button', { name: 'Bill' })).click();
  await captureSheet('review-templates');
  await app
    .getButton(t('review.showSource', { key: 'date', source: t('review.sources.rules') }))
    .click();
  await captureSheet('review-source');
  await page.setViewportSize(VIEWPORTS.tablet);
  await app
    .getButton(t('review.showSource', { key: 'amount', source: t('review.sources.qr') }))
    .click();
  await captureState(page, 'review-source-beside-page');
  await page.setViewportSize(VIEWPORTS.phone);
  await app.getValueButton('date').click();
  await captureSheet('review-date');
  await app.getButton(t('review.addProperty.action')).click();
  await captureSheet('review-add-property');
  await app.getButton(t('review.preview.action')).click();
  await captureSheet('review-note');

  await standIns.setSwitches({ vault: 'paused' });
  await app.getButton(t('common.save')).click();
  await captureState(page, 'review-saving');
  await standIns.setSwitches({ vault: 'normal' });
  await app.getButton(t('review.saved.scanAnother')).waitFor();
  await captureState(page, 'saved');
});

test('Review while reading, with an invalid name and after failed saves', async ({
  app,
  page,
  standIns,
  t,
}) => {
  await app.completeOnboarding('Personal vault', { recognition: 'paused' });
  await app.scanSample('receipt');
  await app.getButton(t('common.next')).click();
  await captureState(page, 'review-reading');

  await standIns.setSwitches({ recognition: 'normal' });
  await app.chooseTemplate('Receipt');
  await app.getValueButton(t('review.tokens.fileName')).click();
  await page.getByRole('textbox').fill('Screws: 4/5');
  await captureState(page, 'review-file-name');
  await page
    .getByRole('textbox')
    .fill('Wood screws and masking tape for the shelves in the upstairs storage room');
  await app.closeSheet();

  await standIns.setSwitches({ vault: 'diskFull' });
  await app.getButton(t('common.save')).click();
  await page.getByText(t('errors.diskFull')).waitFor();
  await captureState(page, 'review-disk-full');

  await standIns.setSwitches({ vault: 'accessLost' });
  await app.getButton(t('common.retry')).click();
  await app.getRow(t('destinations.reconnect.title')).waitFor();
  await captureState(page, 'review-access-lost');

  await standIns.launchApp('/', { vault: 'normal' });
  await page.getByText(t('home.status.failed')).waitFor();
  await captureState(page, 'home-failed-draft');
  await app.getButton(t('common.moreActions')).click();
  await captureState(page, 'home-failed-draft-actions');
});

test('Review without a Destination and with a plain directory', async ({
  app,
  page,
  standIns,
  t,
}) => {
  await standIns.launchApp();
  await app.getButton(t('destinations.choose')).waitFor();
  await standIns.requestScan();
  await standIns.chooseSample('letter');
  await app.openReview();
  await captureState(page, 'review-no-destination');

  await app.getButton(t('destinations.choose')).click();
  await standIns.chooseDirectory('Empty folder');
  await app.getButton(t('common.save')).waitFor();
  await captureState(page, 'review-plain-directory');
});
