import { expect } from '@playwright/test';
import { captureState } from '../support/captureState';
import { test } from '../support/DiagramPage';

test('a conversion, its editor and its save', async ({ app, page, standIns, diagram, t }) => {
  await diagram.openFromHome({ model: 'available', modelAnswer: 'paused' });
  await expect(page.getByText(t('diagram.start.available.title'))).toBeVisible();
  await captureState(page, 'diagram-start');

  await diagram.pickSamplePhoto();
  await expect(page.getByText(t('diagram.progress.connecting'))).toBeVisible();
  await captureState(page, 'diagram-converting');

  await standIns.setSwitches({ modelAnswer: 'normal' });
  await expect(diagram.preview).toBeVisible();
  await captureState(page, 'diagram');

  await diagram.editor.fill(`${await diagram.editor.inputValue()}\n  E --> F[Notify`);
  await captureState(page, 'diagram-typing');

  await app.getButton(t('common.done')).click();
  await diagram.chooseSampleNote();
  await captureState(page, 'diagram-error');

  await app.getRow(t('diagram.target.label')).click();
  await captureState(page, 'diagram-options');
});

test('a device without a model', async ({ app, page, standIns, diagram, t }) => {
  await diagram.openFromHome({ model: 'unsupportedDevice' });
  await expect(page.getByText(t('diagram.start.unsupportedDevice.title'))).toBeVisible();
  await captureState(page, 'diagram-unsupported');

  await app.getButton(t('diagram.start.fromScratch')).click();
  await expect(diagram.preview).toBeVisible();
  await captureState(page, 'diagram-from-scratch');

  await app.getButton(t('diagram.photoSheet.add')).click();
  await diagram.pickSamplePhoto();
  await page.getByRole('radio', { name: t('diagram.view.photo') }).click();
  await captureState(page, 'diagram-labels');

  await standIns.setSwitches({ vault: 'paused' });
  await app.getButton(t('common.save')).click();
  await captureState(page, 'diagram-saving');
  await app.getButton(t('common.cancel')).click();
  await app.getButton(t('common.save')).waitFor();

  await standIns.setSwitches({ vault: 'accessLost' });
  await app.getButton(t('common.save')).click();
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await captureState(page, 'diagram-access-lost');
});

test('a model that is switched off', async ({ page, diagram, t }) => {
  await diagram.openFromHome({ model: 'disabledInSystem' });
  await expect(page.getByText(t('diagram.start.disabledInSystem.title'))).toBeVisible();
  await captureState(page, 'diagram-model-off');
});
