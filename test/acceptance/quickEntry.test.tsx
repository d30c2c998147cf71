import { act, screen, waitFor } from '@testing-library/react-native';
import type { InputFile } from '../../src/services/inputFile';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createPageFixture } from '../fixtures/createPageFixture';
import { openSystemLink } from '../support/openSystemLink';
import { findPageEditor } from '../support/findPageEditor';
import { pressControl, renderApp } from '../support/renderApp';
import { startImportTest } from '../support/startImportTest';

const ENTRY_POINTS = [
  {
    name: 'the Scan intent',
    launchApp: (services: FakeServices) => {
      services.systemEntry.requestScan();
      return renderApp(services);
    },
    requestScan: (services: FakeServices) => act(() => services.systemEntry.requestScan()),
  },
  {
    name: 'scannotes://scan',
    launchApp: (services: FakeServices) => renderApp(services, '/', '/scan'),
    requestScan: () => openSystemLink('scannotes://scan'),
  },
];

const findIdleCapture = async () => {
  await screen.findByText('Ready to scan');
  return screen.findByRole('button', { name: 'Scan', disabled: false });
};

describe.each(ENTRY_POINTS)(
  'acceptance check 12: quick entry by $name',
  ({ launchApp, requestScan }) => {
    it('opens Capture and its scanner once from a cold start', async () => {
      const { services } = await startImportTest();

      await launchApp(services);

      expect(await findIdleCapture()).toBeOnTheScreen();
      expect(services.camera.scans.requestCount).toBe(1);
    });

    it('scans before onboarding when there is no Destination', async () => {
      const services = await createFakeServices();
      services.camera.scans.enqueue([createPageFixture(services)]);

      await launchApp(services);

      expect(await findPageEditor()).toBeOnTheScreen();
    });

    it('starts a new Draft while another is open in the Page editor', async () => {
      const { services, createDraft, createImage, readAllPageTexts } = await startImportTest();
      await renderApp(services, `/draft/${await createDraft('A')}/pages`);
      services.camera.scans.enqueue([createImage('B')]);

      await requestScan(services);

      await waitFor(() => expect(services.camera.scans.requestCount).toBe(1));
      await findPageEditor();
      expect(await readAllPageTexts()).toEqual([['A'], ['B']]);
    });

    it('hides a sheet that would cover Capture', async () => {
      const { services } = await startImportTest();
      await renderApp(services);
      await pressControl('Import');
      await screen.findByText('Photo library');

      await requestScan(services);

      await findIdleCapture();
      expect(screen.queryByText('Photo library', { includeHiddenElements: true })).toBeNull();
    });

    it('opens no second Capture above an open one', async () => {
      const { services } = await startImportTest();
      await launchApp(services);
      await findIdleCapture();

      await requestScan(services);
      await waitFor(() => expect(services.camera.scans.requestCount).toBe(2));
      await pressControl('Close');

      expect(await screen.findByText('No documents filed yet')).toBeOnTheScreen();
    });

    it('puts the pages of a scanner that was open for a rescan into a new Draft', async () => {
      const { services, runtime, createDraft, createImage, readAllPageTexts } =
        await startImportTest();
      const { id, pages } = runtime.stores.drafts.getRecord(await createDraft('A'));
      let finishScan: (files: InputFile[]) => void;
      const scanDocument = jest
        .spyOn(services.camera, 'scanDocument')
        .mockReturnValue(new Promise((resolve) => (finishScan = resolve)));
      await renderApp(services, `/capture?draftId=${id}&pageId=${pages[0].id}&mode=bw`);
      await waitFor(() => expect(scanDocument).toHaveBeenCalled());

      await requestScan(services);
      await screen.findByRole('heading', { name: 'Scan' });
      await act(() => finishScan([createImage('B')]));

      await findPageEditor();
      expect(await readAllPageTexts()).toEqual([['A'], ['B']]);
      expect(scanDocument).toHaveBeenCalledTimes(1);
    });
  },
);
