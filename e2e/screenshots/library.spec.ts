import { captureState } from '../support/captureState';
import { test } from '../support/test';

test('Home without Filings', async ({ app, page, standIns, t }) => {
  await app.completeOnboarding();
  await captureState(page, 'home-empty');

  await standIns.launchApp('/', { vault: 'accessLost' });
  await page.getByText(t('destinations.reconnect.title')).waitFor();
  await captureState(page, 'home-access-lost');

  await standIns.launchApp('/filing/unknown');
  await page.getByText(t('shell.notFound.title')).waitFor();
  await captureState(page, 'not-found');
});

test('a screen that throws while rendering', async ({ app, page, pageErrors, t }) => {
  await app.completeOnboarding();
  await page.getByRole('tab', { name: t('shell.tabs.folders') }).click();
  // A Destination's screen normalizes its example link.
  await page.evaluate(() => Reflect.deleteProperty(String.prototype, 'normalize'));
  await app.getRow(t('destinations.details.open')).click();
  await page.getByText(t('shell.failure.message')).waitFor();
  await captureState(page, 'screen-failure');
  pageErrors.length = 0;
});

test('Home, Search and a Filing', async ({ app, page, vault, t }) => {
  test.slow();
  await app.completeOnboarding();
  await app.fileSample('receipt', 'Receipt');
  await app.fileSample('letter', 'Letter');
  await app.fileSample('bill', 'Bill');
  await app.scanSample('flowchart');
  await app.getButton(t('common.back')).click();
  await page.getByText(t('home.status.ready')).waitFor();
  await captureState(page, 'home');

  await app.getButton(t('common.moreActions')).nth(1).click();
  await captureState(page, 'home-actions');
  await app.closeSheet();
  await app.getButton(t('common.moreActions')).first().click();
  await app.getButton(t('common.discard')).click();
  await page.getByText(t('home.discard.message')).waitFor();
  await captureState(page, 'home-discard');
  await app.getButton(t('common.discard')).click();
  await page.getByText(t('home.inProgress')).waitFor({ state: 'detached' });
  await app.getButton(t('home.showAs.grid')).click();
  await captureState(page, 'home-grid');

  await page.getByRole('tab', { name: t('shell.tabs.search') }).click();
  await captureState(page, 'search');
  await page.getByRole('textbox').fill('zebra');
  await captureState(page, 'search-no-results');
  await page.getByRole('textbox').fill('berlin');
  await captureState(page, 'search-results');

  await app.getButton(/^Northfield Energy.*Berlin/).click();
  await app
    .getButton(t('common.pageNumber', { pageNumber: 1 }))
    .locator('img')
    .waitFor();
  await captureState(page, 'filing');
  await app.getButton(t('common.pageNumber', { pageNumber: 1 })).click();
  await captureState(page, 'filing-viewer');
  await app.closeSheet();

  await app.getButton(t('common.back')).click();
  vault.removeEntry('Attachments');
  vault.removeEntry('Inbox');
  await app.getButton(/^Northfield Energy.*Berlin/).click();
  await page.getByText(t('errors.fileMissing')).waitFor();
  await captureState(page, 'filing-missing');
  await app.getButton(t('common.back')).click();
  await page.getByRole('tab', { name: t('shell.tabs.index') }).click();
  await captureState(page, 'home-filing-missing');
});
