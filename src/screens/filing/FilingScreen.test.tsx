import { screen, waitFor } from '@testing-library/react-native';
import { createPageFixture } from '../../../test/fixtures/createPageFixture';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import {
  createScannedDraft,
  reviewAndSaveDraft,
  startTestRuntime,
} from '../../../test/support/startTestRuntime';

async function fileLease() {
  const { services, runtime } = await startTestRuntime();
  const page = createPageFixture(services, { lines: ['Lease'] });
  const draftId = await createScannedDraft(runtime, [page], 'photo');
  const { filing } = await reviewAndSaveDraft(runtime, draftId);
  return { services, route: `/filing/${filing.id}`, pdfPath: filing.attachmentPath! };
}

describe('FilingScreen', () => {
  it('shares the PDF that is in the vault', async () => {
    const { services, route, pdfPath } = await fileLease();
    await renderApp(services, route);

    await pressControl('Share PDF');

    await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
    expect(services.sharing.sharedFiles[0].bytes).toEqual(services.vaultStore.readBytes(pdfPath));
  });

  it('offers to remove a Filing whose PDF was deleted from the vault', async () => {
    const { services, route, pdfPath } = await fileLease();
    await services.vaultStore.removeEntry(services.vaultStore.bookmark, pdfPath);
    await renderApp(services, route);

    await pressControl('Remove from list');

    expect(await screen.findByText('No documents filed yet')).toBeOnTheScreen();
  });
});
