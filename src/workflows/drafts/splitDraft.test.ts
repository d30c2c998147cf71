import {
  listPageIds,
  saveAndReadPages,
  startPendingDraft,
  startProcessedDraft,
} from '../../../test/drafts/draftActions';
import { launchRuntime } from '../../../test/support/startTestRuntime';
import type { Runtime } from '../runtime';
import { discardDraft } from './discardDraft';
import { updateDraftEdits } from './draftLifecycle';
import { splitDraft, undoSplit } from './splitDraft';

function listDraftIds(runtime: Runtime) {
  return runtime.stores.drafts.listStoredIds().sort();
}

/** The page ids of each Draft, oldest Draft first. */
function listPageIdsByDraft(runtime: Runtime) {
  return listDraftIds(runtime).map((draftId) => listPageIds(runtime, draftId));
}

/** Splits pages A and B, with a kill after the first of the two record writes. */
async function restartAfterInterruptedSplit() {
  const { services, runtime, draftId, pageIds } = await startProcessedDraft(['A', 'B']);
  services.recordStorage.isWriteRefused = (key) => key.endsWith(draftId);
  await expect(splitDraft(runtime, draftId, 1)).rejects.toThrow('cannot write');
  services.recordStorage.isWriteRefused = () => false;
  return { services, runtime: await launchRuntime(services), draftId, pageIds };
}

describe('splitDraft', () => {
  it('moves the pages from pageIndex on into a new Draft', async () => {
    const { runtime, draftId, pageIds } = await startPendingDraft(['A', 'B', 'C']);

    await splitDraft(runtime, draftId, 1);

    expect(listPageIdsByDraft(runtime)).toEqual([[pageIds[0]], [pageIds[1], pageIds[2]]]);
  });

  it('gives the new Draft the same Destination', async () => {
    const { runtime, draftId } = await startPendingDraft(['A', 'B']);
    await updateDraftEdits(runtime, draftId, { title: 'First letter' });

    const newDraft = runtime.stores.drafts.getRecord(await splitDraft(runtime, draftId, 1));

    expect(newDraft.destinationId).toBe(runtime.stores.destinations.listRecords()[0].id);
  });

  it('does not copy the edits to the new Draft', async () => {
    const { runtime, draftId } = await startPendingDraft(['A', 'B']);
    await updateDraftEdits(runtime, draftId, { title: 'First letter' });

    const newDraft = runtime.stores.drafts.getRecord(await splitDraft(runtime, draftId, 1));

    expect(newDraft.edits).toEqual({ properties: {} });
  });

  it.each([0, 2])('rejects pageIndex %i, which would leave an empty Draft', async (pageIndex) => {
    const { runtime, draftId } = await startPendingDraft(['A', 'B']);

    await expect(splitDraft(runtime, draftId, pageIndex)).rejects.toThrow('outside 1..1');
  });

  it('changes nothing when the new record cannot be written', async () => {
    const { services, runtime, draftId, pageIds } = await startPendingDraft(['A', 'B']);
    services.recordStorage.isWriteRefused = (key) => !key.endsWith(draftId);

    await expect(splitDraft(runtime, draftId, 1)).rejects.toThrow('cannot write');

    expect(listPageIdsByDraft(runtime)).toEqual([pageIds]);
  });

  it('leaves each page in exactly one Draft after a kill between the two writes', async () => {
    const { runtime, pageIds } = await restartAfterInterruptedSplit();

    expect(listPageIdsByDraft(runtime)).toEqual([[pageIds[0]], [pageIds[1]]]);
  });

  it('keeps the new Draft savable when the old one is discarded after that kill', async () => {
    const { services, runtime, draftId } = await restartAfterInterruptedSplit();

    await discardDraft(runtime, draftId);

    const [newDraftId] = listDraftIds(runtime);
    expect(await saveAndReadPages(services, runtime, newDraftId)).toMatchObject([{ text: 'B' }]);
  });
});

describe('undoSplit', () => {
  it('leaves one Draft that saves every page', async () => {
    const { services, runtime, draftId } = await startPendingDraft(['A', 'B']);

    await undoSplit(runtime, draftId, await splitDraft(runtime, draftId, 1));

    expect(listDraftIds(runtime)).toEqual([draftId]);
    expect(await saveAndReadPages(services, runtime, draftId)).toMatchObject([
      { text: 'A' },
      { text: 'B' },
    ]);
  });

  it('keeps the split when the record cannot be written', async () => {
    const { services, runtime, draftId, pageIds } = await startPendingDraft(['A', 'B']);
    const newDraftId = await splitDraft(runtime, draftId, 1);
    services.recordStorage.isWriteRefused = () => true;

    await expect(undoSplit(runtime, draftId, newDraftId)).rejects.toThrow('cannot write');

    expect(listPageIdsByDraft(runtime)).toEqual([[pageIds[0]], [pageIds[1]]]);
  });
});
