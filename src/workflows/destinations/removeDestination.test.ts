import { startMultiDirectoryRuntime } from '../../../test/destinations/startMultiDirectoryRuntime';
import { scanPage } from '../../../test/drafts/draftActions';
import { reviewAndSaveDraft, startTestRuntime } from '../../../test/support/startTestRuntime';
import { startDraft, updateDraftEdits } from '../drafts/draftLifecycle';
import { chooseDestination } from './connectDestination';
import { requireDestination } from './destinationAccess';
import { removeDestination } from './removeDestination';

describe('removeDestination', () => {
  it('makes no VaultStore call but releaseAccess', async () => {
    const { services, runtime } = await startTestRuntime();
    services.vaultStore.calls.length = 0;

    await removeDestination(runtime, requireDestination(runtime, null).id);

    expect(services.vaultStore.calls.map(({ method }) => method)).toEqual(['releaseAccess']);
  });

  it('activates a remaining Destination when the active one is removed', async () => {
    const { runtime, chooseDirectory } = await startMultiDirectoryRuntime();
    const homeId = await chooseDirectory('Home');

    await removeDestination(runtime, await chooseDirectory('Work'));

    expect(runtime.stores.settings.getSettings().activeDestinationId).toBe(homeId);
  });

  it('keeps the active Destination when another one is removed', async () => {
    const { runtime, chooseDirectory } = await startMultiDirectoryRuntime();
    await chooseDirectory('Home');
    const archiveId = await chooseDirectory('Archive');
    const workId = await chooseDirectory('Work');

    await removeDestination(runtime, archiveId);

    expect(runtime.stores.settings.getSettings().activeDestinationId).toBe(workId);
  });

  it('keeps the typed values of its Drafts and resets their paths', async () => {
    const { runtime, chooseDirectory } = await startMultiDirectoryRuntime();
    const workId = await chooseDirectory('Work');
    const draftId = await startDraft(runtime);
    const typedValues = { title: 'Lease', properties: { amount: 900 } };
    const paths = { templatePath: 'Bill.md', pdfDirectory: 'PDFs', noteDirectory: 'Notes' };
    await updateDraftEdits(runtime, draftId, { ...typedValues, ...paths });

    await removeDestination(runtime, workId);

    expect(runtime.stores.drafts.getRecord(draftId).edits).toEqual(typedValues);
  });

  it('leaves a Draft that can be saved once a directory is chosen', async () => {
    const { services, runtime } = await startTestRuntime({});
    const draftId = await scanPage(services, runtime);
    await removeDestination(runtime, requireDestination(runtime, null).id);
    await chooseDestination(runtime);

    const { filing } = await reviewAndSaveDraft(runtime, draftId);

    expect(services.vaultStore.listFilePaths()).toEqual([filing.notePath, filing.attachmentPath]);
  });
});
