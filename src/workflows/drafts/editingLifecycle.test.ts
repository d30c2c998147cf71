import { listPageIds, startPendingDraft } from '../../../test/drafts/draftActions';
import { deletePage } from './deletePage';
import { discardDraftIfEmpty, resumeEditing } from './editingLifecycle';

describe('resumeEditing', () => {
  it.each([
    ['reviewing', 'editing'],
    ['failed', 'editing'],
    ['saving', 'saving'],
  ] as const)('leaves a Draft that was %s in the state %s', async (state, expectedState) => {
    const { runtime, draftId } = await startPendingDraft(['A']);
    await runtime.stores.drafts.updateRecord(draftId, (draft) => ({ ...draft, state }));

    await resumeEditing(runtime, draftId);

    expect(runtime.stores.drafts.getRecord(draftId).state).toBe(expectedState);
  });
});

describe('discardDraftIfEmpty', () => {
  it('removes the record and the files after the last page was deleted', async () => {
    const { services, runtime, draftId, pageIds } = await startPendingDraft(['A']);
    await deletePage(runtime, draftId, pageIds[0]);

    await discardDraftIfEmpty(runtime, draftId);

    expect(runtime.stores.drafts.listRecords()).toEqual([]);
    expect(await services.fileStorage.listDirectory('pages')).toEqual([]);
  });

  it('keeps a Draft that has a page', async () => {
    const { runtime, draftId, pageIds } = await startPendingDraft(['A']);

    await discardDraftIfEmpty(runtime, draftId);

    expect(listPageIds(runtime, draftId)).toEqual(pageIds);
  });
});
