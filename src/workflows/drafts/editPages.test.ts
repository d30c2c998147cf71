import {
  listPageIds,
  listPages,
  saveAndReadPages,
  startPendingDraft,
  startProcessedDraft,
} from '../../../test/drafts/draftActions';
import { getRectCorners } from '../../core/model/geometry';
import { getPageStatus } from '../../core/model/pageStatus';
import { waitForPages } from '../saving/waitForPages';
import {
  cropPage,
  insertPages,
  movePage,
  retryFailedPages,
  rotatePage,
  setAllPageModes,
  setPageMode,
} from './editPages';

const TOP_HALF = getRectCorners({ x: 0, y: 0, width: 1, height: 0.5 });
const BOTTOM_HALF = getRectCorners({ x: 0, y: 0.5, width: 1, height: 0.5 });

describe('movePage', () => {
  it.each([
    { pageIndex: 2, targetIndex: 0, expectedOrder: [2, 0, 1] },
    { pageIndex: 0, targetIndex: 1, expectedOrder: [1, 0, 2] },
    { pageIndex: 0, targetIndex: 2, expectedOrder: [1, 2, 0] },
  ])(
    'moves the page at index $pageIndex to index $targetIndex',
    async ({ pageIndex, targetIndex, expectedOrder }) => {
      const { runtime, draftId, pageIds } = await startPendingDraft(['A', 'B', 'C']);

      await movePage(runtime, draftId, pageIds[pageIndex], targetIndex);

      expect(listPageIds(runtime, draftId)).toEqual(expectedOrder.map((index) => pageIds[index]));
    },
  );
});

describe('insertPages', () => {
  it('rejects with pageLimitExceeded for a 201st page', async () => {
    const { runtime, draftId } = await startPendingDraft(['A']);
    const [page] = listPages(runtime, draftId);
    const newPages = Array.from({ length: 200 }, (_, index) => ({ ...page, id: `copy${index}` }));

    await expect(insertPages(runtime, draftId, 0, newPages)).rejects.toMatchObject({
      code: 'pageLimitExceeded',
    });
    expect(listPages(runtime, draftId)).toEqual([page]);
  });
});

describe('cropPage', () => {
  it('removes the text outside the corners from the PDF', async () => {
    const { services, runtime, draftId, pageIds } = await startPendingDraft(['Kept', 'Removed']);

    await cropPage(runtime, draftId, pageIds[0], TOP_HALF);
    await cropPage(runtime, draftId, pageIds[1], BOTTOM_HALF);

    expect(await saveAndReadPages(services, runtime, draftId)).toMatchObject([
      { text: 'Kept' },
      { text: '' },
    ]);
  });

  it('restores the cropped content when the corners are null', async () => {
    const { services, runtime, draftId, pageIds } = await startProcessedDraft(['Invoice 42']);
    await cropPage(runtime, draftId, pageIds[0], BOTTOM_HALF);
    await waitForPages(runtime, draftId);

    await cropPage(runtime, draftId, pageIds[0], null);

    expect(await saveAndReadPages(services, runtime, draftId)).toMatchObject([
      { text: 'Invoice 42' },
    ]);
  });

  it('leaves the source image unchanged', async () => {
    const { services, runtime, draftId } = await startProcessedDraft(['A']);
    const [{ id, source }] = listPages(runtime, draftId);
    const expectedBytes = await services.fileStorage.readBytes(source.path);

    await cropPage(runtime, draftId, id, TOP_HALF);
    await waitForPages(runtime, draftId);

    expect(await services.fileStorage.readBytes(source.path)).toEqual(expectedBytes);
  });
});

describe('setPageMode', () => {
  it('changes the encoding of that page only', async () => {
    const { services, runtime, draftId, pageIds } = await startPendingDraft(['A', 'B']);

    await setPageMode(runtime, draftId, pageIds[1], 'bw');

    expect(await saveAndReadPages(services, runtime, draftId)).toMatchObject([
      { images: [{ bitsPerComponent: 8 }] },
      { images: [{ bitsPerComponent: 1 }] },
    ]);
  });
});

describe('setAllPageModes', () => {
  it('sets the mode of every page', async () => {
    const { runtime, draftId } = await startPendingDraft(['A', 'B']);

    await setAllPageModes(runtime, draftId, 'bw');

    expect(listPages(runtime, draftId)).toMatchObject([{ mode: 'bw' }, { mode: 'bw' }]);
  });
});

describe('retryFailedPages', () => {
  it('reads a page again after its text recognition failed', async () => {
    const { services, runtime, draftId, pageIds } = await startProcessedDraft(['A']);
    services.recognizer.isTextRecognitionFailing = true;
    await rotatePage(runtime, draftId, pageIds[0]);
    await waitForPages(runtime, draftId);
    expect(listPages(runtime, draftId).map(getPageStatus)).toEqual(['textFailed']);
    services.recognizer.isTextRecognitionFailing = false;

    await retryFailedPages(runtime, draftId);
    await waitForPages(runtime, draftId);

    expect(listPages(runtime, draftId).map(getPageStatus)).toEqual(['ready']);
  });

  it('returns only the failed page to the queue', async () => {
    const { services, runtime, draftId, pageIds } = await startProcessedDraft(['A', 'B']);
    services.fileStorage.isDiskFull = true;
    await rotatePage(runtime, draftId, pageIds[1]);
    await expect(waitForPages(runtime, draftId)).rejects.toMatchObject({ code: 'pageUnreadable' });
    runtime.pageQueue.pauseProcessing('test');

    await retryFailedPages(runtime, draftId);

    expect(listPages(runtime, draftId).map(getPageStatus)).toEqual(['ready', 'pending']);
  });
});
