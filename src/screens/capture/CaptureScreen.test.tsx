import { act, screen, waitFor } from '@testing-library/react-native';
import { readPdf } from '../../../test/readers/readPdf';
import { openReview, saveAndWait } from '../../../test/support/appActions';
import { emitAppState } from '../../../test/support/emitAppState';
import { findPageEditor } from '../../../test/support/findPageEditor';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { readSavedPdfBytes } from '../../../test/support/savedFiles';
import { startImportTest } from '../../../test/support/startImportTest';
import { createScannedDraft } from '../../../test/support/startTestRuntime';
import { AppError } from '../../core/model/appError';
import type { PageMode } from '../../core/model/page';
import { openCapture } from '../../navigation/routes';

/** Opens the Page editor on a Draft with the pages A and B. */
async function openDraft(mode: PageMode = 'document') {
  const context = await startImportTest();
  const draftId = await createScannedDraft(
    context.runtime,
    ['A', 'B'].map(context.createImage),
    mode,
  );
  const [{ id: pageId }] = context.runtime.stores.drafts.getRecord(draftId).pages;
  await renderApp(context.services, `/draft/${draftId}/pages`);
  return { ...context, draftId, pageId };
}

describe('Capture on a new Draft', () => {
  it('opens the Page editor with the scanned pages', async () => {
    const { services, createImage, readAllPageTexts } = await startImportTest();
    services.camera.scans.enqueue(['A', 'B'].map(createImage));

    await renderApp(services, '/capture');

    await findPageEditor();
    expect(await readAllPageTexts()).toEqual([['A', 'B']]);
  });

  it('leaves no Draft and no file when the scanner is cancelled', async () => {
    const { services, readAllPageTexts } = await startImportTest();

    await renderApp(services, '/capture');
    await screen.findByRole('button', { name: 'Scan', disabled: false });

    expect(await readAllPageTexts()).toEqual([]);
    expect(services.fileStorage.listPaths()).toEqual([]);
  });

  it('refuses a zero-byte image with a message, and keeps nothing of it', async () => {
    const { services, readAllPageTexts } = await startImportTest();
    const { camera, fileStorage } = services;
    camera.scans.enqueue([fileStorage.addExternalFile('A.jpg', 'image/jpeg', new Uint8Array())]);

    await renderApp(services, '/capture');

    expect(await screen.findByText('“A.jpg” is empty.')).toBeOnTheScreen();
    expect(await readAllPageTexts()).toEqual([]);
    expect([...fileStorage.listPaths(), ...fileStorage.listCacheCopies()]).toEqual([]);
  });

  it('imports a photo when camera access is denied', async () => {
    const { services, createImage, readAllPageTexts } = await startImportTest();
    services.camera.isAccessGranted = false;
    services.pickers.photos.enqueue([createImage('A')]);
    await renderApp(services, '/capture');

    await pressControl('Import instead');
    await pressControl(/Photo library/);

    await findPageEditor();
    expect(await readAllPageTexts()).toEqual([['A']]);
  });

  it('offers Scan when access was granted while the app was in the background', async () => {
    const { services } = await startImportTest();
    services.camera.isAccessGranted = false;
    await renderApp(services, '/capture');
    await screen.findByRole('button', { name: 'Open Settings' });

    await emitAppState('background');
    services.camera.isAccessGranted = true;
    await emitAppState('active');

    expect(await screen.findByRole('button', { name: 'Scan' })).toBeEnabled();
  });
});

describe('Capture with the plain camera', () => {
  it('files a photo when the scanner rejects as unavailable', async () => {
    const { services, createImage, enableProcessing } = await startImportTest();
    enableProcessing();
    services.camera.scans.enqueue(new AppError('scannerUnavailable', 'module is missing'));
    services.camera.photos.enqueue([createImage('Invoice')]);
    await renderApp(services, '/capture');

    await pressControl('Take photo');
    await screen.findByRole('button', { name: 'Take photo', disabled: false });
    await pressControl('Done');
    await openReview();
    await saveAndWait();

    expect(readPdf(readSavedPdfBytes(services)).pages).toMatchObject([{ text: 'Invoice' }]);
  });

  it('stores each photo of Photo mode before Done is pressed', async () => {
    const { services, createImage, readAllPageTexts } = await startImportTest();
    services.camera.photos.enqueue([createImage('A')]);
    services.camera.photos.enqueue([createImage('B')]);
    await renderApp(services, '/capture?mode=photo');

    await pressControl('Take photo');
    await pressControl('Take photo');

    await screen.findByLabelText('2 pages');
    expect(await readAllPageTexts()).toEqual([['A', 'B']]);
  });

  it('turns the torch on', async () => {
    const { services } = await startImportTest();
    services.camera.hasDocumentScanner = false;
    await renderApp(services, '/capture');

    await pressControl('Turn light on');

    expect(services.camera.isTorchOn).toBe(true);
  });

  it('enables the shutter after a failed live view is retried', async () => {
    const { services } = await startImportTest();
    services.camera.isPreviewFailing = true;
    await renderApp(services, '/capture?mode=photo');
    await screen.findByText('The camera didn’t start');

    services.camera.isPreviewFailing = false;
    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});

describe('Capture on an existing Draft', () => {
  it('offers the mode before scanning when there is no mode parameter', async () => {
    const { services, draftId, createImage, loadStoredDrafts } = await openDraft();
    services.camera.scans.enqueue([createImage('C')]);

    await act(() => openCapture({ draftId }));
    await screen.findByRole('button', { name: 'Scan', disabled: false });
    await pressControl('Black & White', 'radio');
    await pressControl('Scan');

    await findPageEditor();
    const { pages } = (await loadStoredDrafts()).getRecord(draftId);
    expect(pages.map(({ mode }) => mode)).toEqual(['document', 'document', 'bw']);
  });

  it('shows a scanner error, and appends page 3 on retry', async () => {
    const { services, draftId, createImage, readPageTexts } = await openDraft();
    services.camera.scans.enqueue(new Error('scanner crashed'));
    services.camera.scans.enqueue([createImage('C')]);

    await act(() => openCapture({ draftId, mode: 'document' }));
    await screen.findByText('The scan didn’t work');
    await pressControl('Try again');

    await findPageEditor();
    expect(await readPageTexts(draftId)).toEqual(['A', 'B', 'C']);
  });

  it('keeps both pages when the process ends while the scanner is open', async () => {
    const { services, draftId } = await openDraft();
    const scanDocument = jest
      .spyOn(services.camera, 'scanDocument')
      .mockReturnValue(new Promise(() => {}));
    await act(() => openCapture({ draftId, mode: 'document' }));
    await waitFor(() => expect(scanDocument).toHaveBeenCalled());

    await screen.unmount();
    await renderApp(services, `/draft/${draftId}/pages`);

    expect(await screen.findByText(/^2 pages/)).toBeOnTheScreen();
  });

  it('replaces a Photo page with the first photo of its rescan', async () => {
    const { services, draftId, pageId, createImage, readPageTexts } = await openDraft('photo');
    services.camera.photos.enqueue([createImage('X')]);

    await act(() => openCapture({ draftId, pageId }));
    await pressControl('Take photo');

    await findPageEditor();
    expect(await readPageTexts(draftId)).toEqual(['X', 'B']);
  });

  it('leaves the page unchanged when its rescan is cancelled', async () => {
    const { draftId, pageId, readPageTexts } = await openDraft();

    await act(() => openCapture({ draftId, pageId }));
    await screen.findByRole('button', { name: 'Scan', disabled: false });
    await pressControl('Close');

    await findPageEditor();
    expect(await readPageTexts(draftId)).toEqual(['A', 'B']);
  });
});
