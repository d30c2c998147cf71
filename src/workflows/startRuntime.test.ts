import { scanPage } from '../../test/drafts/draftActions';
import { listSavedPaths } from '../../test/support/savedFiles';
import { launchRuntime, startTestRuntime } from '../../test/support/startTestRuntime';
import type { Draft } from '../core/model/draft';
import { requireDestination } from './destinations/destinationAccess';
import { createRuntime } from './runtime';
import { waitForPages } from './saving/waitForPages';
import { startRuntime } from './startRuntime';

/** Stores a Draft in `state` whose save has left a temporary file in the vault. */
async function storeInterruptedDraft(state: Draft['state']) {
  const { services, runtime } = await startTestRuntime();
  const draftId = await scanPage(services, runtime);
  await waitForPages(runtime, draftId);
  services.vaultStore.addFile('.marker.tmp', '%PDF');
  const pendingWrite = {
    destinationId: requireDestination(runtime, null).id,
    directories: [],
    files: [{ directory: '', temporaryMarker: 'marker', finalName: null, sourcePath: '' }],
  };
  await runtime.stores.drafts.updateRecord(draftId, (draft) => ({ ...draft, state, pendingWrite }));
  return { services, draftId };
}

describe('startRuntime', () => {
  it('recovers an interrupted save although an earlier step fails', async () => {
    const { services, draftId } = await storeInterruptedDraft('saving');
    jest.spyOn(services.fileStorage, 'clearCacheCopies').mockRejectedValue(new Error('EBUSY'));
    const runtime = createRuntime(services, 'en');

    const { backgroundWork } = await startRuntime(runtime);

    await expect(backgroundWork).rejects.toThrow('EBUSY');
    expect(runtime.stores.drafts.getRecord(draftId).failure?.code).toBe('interrupted');
  });

  it('marks an interrupted save as failed before it calls the VaultStore', async () => {
    const { services, draftId } = await storeInterruptedDraft('saving');
    const runtime = createRuntime(services, 'en');

    await new Promise<void>((notifyCalled) => {
      services.vaultStore.beforeCall = () => new Promise(() => notifyCalled());
      void startRuntime(runtime);
    });

    expect(runtime.stores.drafts.getRecord(draftId).state).toBe('failed');
  });

  it('removes the temporary file that a cancelled save has left', async () => {
    const { services } = await storeInterruptedDraft('reviewing');

    await launchRuntime(services);

    expect(listSavedPaths(services)).toEqual([]);
  });

  it('removes the images of a saved Draft whose Filing was removed', async () => {
    const { services } = await storeInterruptedDraft('saved');

    await launchRuntime(services);

    expect(services.fileStorage.listPaths()).toEqual([]);
  });
});
