import {
  listPageIds,
  saveAndReadPages,
  startPendingDraft,
  startProcessedDraft,
  waitForIdleQueue,
} from '../../../test/drafts/draftActions';
import { launchRuntime, stopRuntime } from '../../../test/support/startTestRuntime';
import { waitForState } from '../../store/waitForState';
import { removeUnusedFiles } from '../storage/removeUnusedFiles';
import { deletePage, restorePage } from './deletePage';
import { discardDraft } from './discardDraft';
import { setPageMode } from './editPages';

describe('deletePage', () => {
  it('leaves the page out of the PDF', async () => {
    const { services, runtime, draftId, pageIds } = await startPendingDraft(['A', 'B']);

    await deletePage(runtime, draftId, pageIds[0]);

    expect(await saveAndReadPages(services, runtime, draftId)).toMatchObject([{ text: 'B' }]);
  });

  it('leaves no file of the page after a save', async () => {
    const { services, runtime, draftId, pageIds } = await startPendingDraft(['A', 'B']);
    await deletePage(runtime, draftId, pageIds[0]);

    await saveAndReadPages(services, runtime, draftId);

    expect(await services.fileStorage.listDirectory('pages')).toEqual([]);
  });

  it('leaves no file of the page after a restart', async () => {
    const { services, runtime, draftId, pageIds } = await startPendingDraft(['A', 'B']);
    await deletePage(runtime, draftId, pageIds[0]);

    await launchRuntime(services);
    stopRuntime(services);

    expect(await services.fileStorage.listDirectory('pages')).toEqual([pageIds[1]]);
  });

  it('keeps the page when the record cannot be written', async () => {
    const { services, runtime, draftId, pageIds } = await startPendingDraft(['A', 'B']);
    services.recordStorage.isWriteRefused = () => true;

    await expect(deletePage(runtime, draftId, pageIds[0])).rejects.toThrow('cannot write');

    expect(listPageIds(runtime, draftId)).toEqual(pageIds);
  });
});

describe('restorePage', () => {
  it('returns the page to its index, also after unused files were removed', async () => {
    const { services, runtime, draftId, pageIds } = await startPendingDraft(['A', 'B', 'C']);
    const deletion = await deletePage(runtime, draftId, pageIds[1]);
    await removeUnusedFiles(runtime);

    await restorePage(runtime, deletion!);

    const pages = await saveAndReadPages(services, runtime, draftId);
    expect(pages.map(({ text }) => text)).toEqual(['A', 'B', 'C']);
  });

  it('restores a page that was deleted during its processing step', async () => {
    const { services, runtime, draftId, pageIds } = await startProcessedDraft(['A']);
    await setPageMode(runtime, draftId, pageIds[0], 'bw');
    await waitForState(runtime.pageQueue.state, ({ activePageId }) => activePageId !== null);
    const deletion = await deletePage(runtime, draftId, pageIds[0]);
    await waitForIdleQueue(runtime);

    await restorePage(runtime, deletion!);

    expect(await saveAndReadPages(services, runtime, draftId)).toMatchObject([{ text: 'A' }]);
  });

  it('inserts the page once for two concurrent calls', async () => {
    const { runtime, draftId, pageIds } = await startPendingDraft(['A']);
    const deletion = await deletePage(runtime, draftId, pageIds[0]);

    await Promise.all([restorePage(runtime, deletion!), restorePage(runtime, deletion!)]);

    expect(listPageIds(runtime, draftId)).toEqual(pageIds);
  });

  it('creates no Draft after a discard', async () => {
    const { runtime, draftId, pageIds } = await startPendingDraft(['A']);
    const deletion = await deletePage(runtime, draftId, pageIds[0]);
    await discardDraft(runtime, draftId);

    await restorePage(runtime, deletion!);

    expect(runtime.stores.drafts.listRecords()).toEqual([]);
  });
});
