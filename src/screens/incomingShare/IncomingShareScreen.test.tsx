import { screen } from '@testing-library/react-native';
import { emitAppState } from '../../../test/support/emitAppState';
import { findPageEditor } from '../../../test/support/findPageEditor';
import { openSystemLink } from '../../../test/support/openSystemLink';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { startImportTest } from '../../../test/support/startImportTest';

describe('an incoming share', () => {
  it('becomes one Draft from a cold start, and is cleared afterwards', async () => {
    const { services, createImage, createPdf, readAllPageTexts } = await startImportTest();
    const files = [createImage('A'), createPdf('B')];
    services.systemEntry.incomingShare = { files, unsupportedItemCount: 0 };

    await renderApp(services, '/', '/expo-sharing');

    await findPageEditor();
    expect(await readAllPageTexts()).toEqual([['A', 'B']]);
    expect(services.systemEntry.incomingShare.files).toEqual([]);
  });

  it('is imported on return to the foreground when no link announces it', async () => {
    const { services, createImage } = await startImportTest();
    await renderApp(services);
    await screen.findByText('No documents filed yet');
    services.systemEntry.incomingShare = { files: [createImage('A')], unsupportedItemCount: 0 };

    await emitAppState('active');

    expect(await findPageEditor()).toBeOnTheScreen();
  });

  it('is imported once when its link arrives during the import', async () => {
    const { services, createImage, createPdf, readAllPageTexts } = await startImportTest();
    const files = [createImage('A'), createPdf('B', 'secret')];
    services.systemEntry.incomingShare = { files, unsupportedItemCount: 0 };
    await renderApp(services);
    await screen.findByText('This PDF is locked');

    await openSystemLink('scannotes://expo-sharing');
    await pressControl('Skip this file');

    await findPageEditor();
    expect(await readAllPageTexts()).toEqual([['A']]);
  });

  it('says how many items beside its files were left out', async () => {
    const { services, createImage } = await startImportTest();
    await renderApp(services);
    services.systemEntry.incomingShare = { files: [createImage('A')], unsupportedItemCount: 2 };

    await openSystemLink('scannotes://expo-sharing');

    await findPageEditor();
    expect(await screen.findByText(/^2 items were left out/)).toBeOnTheScreen();
  });

  it.each([
    ['This can’t be imported', 1],
    ['Nothing arrived', 0],
  ])(
    'shows "%s" without files and with unsupportedItemCount %i',
    async (expected, unsupportedItemCount) => {
      const { services } = await startImportTest();
      await renderApp(services);
      services.systemEntry.incomingShare = { files: [], unsupportedItemCount };

      await openSystemLink('scannotes://expo-sharing');

      expect(await screen.findByText(expected)).toBeOnTheScreen();
    },
  );
});
