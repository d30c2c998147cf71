import { startImportTest } from '../../../test/support/startImportTest';
import type { Quad } from '../../core/model/geometry';
import type { InputFile } from '../../services/inputFile';
import { updatePage } from '../drafts/updatePage';
import { replacePage } from './replacePage';

/** The Draft has the pages A, B and C, and `replaceSecondPage` rescans B. */
async function startRescanTest() {
  const context = await startImportTest();
  const { runtime } = context;
  const draftId = await context.createDraft('A', 'B', 'C');
  const getPages = () => runtime.stores.drafts.getRecord(draftId).pages;
  const pageId = getPages()[1].id;
  const replaceSecondPage = (files: InputFile[], options = {}) =>
    replacePage(runtime, { draftId, files, mode: 'photo', ...options }, pageId);
  return { ...context, draftId, pageId, getPages, replaceSecondPage };
}

describe('replacePage', () => {
  it('inserts all new pages at the index of the replaced page', async () => {
    const { draftId, createImage, readPageTexts, replaceSecondPage } = await startRescanTest();

    await replaceSecondPage([createImage('X'), createImage('Y')]);

    expect(await readPageTexts(draftId)).toEqual(['A', 'X', 'Y', 'C']);
  });

  it('removes the files of the replaced page', async () => {
    const { services, createImage, getPages, replaceSecondPage } = await startRescanTest();

    await replaceSecondPage([createImage('X')]);

    const sourcePaths = getPages().map(({ source }) => source.path);
    expect(services.fileStorage.listPaths()).toEqual(sourcePaths.sort());
  });

  it('drops the redactions of the replaced page', async () => {
    const { runtime, draftId, pageId, createImage, getPages, replaceSecondPage } =
      await startRescanTest();
    const point = { x: 0.5, y: 0.5 };
    const sourceCorners: Quad = [point, point, point, point];
    await updatePage(runtime, draftId, pageId, () => ({
      redactions: [{ id: 'r', sourceCorners, qrCodeCorners: [], hiddenTexts: [] }],
    }));

    await replaceSecondPage([createImage('X')]);

    expect(getPages()[1].redactions).toEqual([]);
  });

  it('changes no page or file when one new image is unreadable', async () => {
    const { services, createImage, createTruncatedImage, getPages, replaceSecondPage } =
      await startRescanTest();
    const expected = [getPages(), services.fileStorage.listPaths()];

    await replaceSecondPage([createImage('X'), createTruncatedImage('Y.jpg')]);

    expect([getPages(), services.fileStorage.listPaths()]).toEqual(expected);
  });

  it('changes no page or file when aborted at the second new page', async () => {
    const { services, createImage, getPages, replaceSecondPage } = await startRescanTest();
    const expected = [getPages(), services.fileStorage.listPaths()];
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort()).mockImplementationOnce(() => {});

    await replaceSecondPage(['X', 'Y'].map(createImage), { onProgress, signal: controller.signal });

    expect([getPages(), services.fileStorage.listPaths()]).toEqual(expected);
  });

  it('keeps 1 of 2 new pages in a Draft of 200 pages', async () => {
    const { draftId, createImage, padDraft, replaceSecondPage } = await startRescanTest();
    await padDraft(draftId, 200);

    expect(await replaceSecondPage([createImage('X'), createImage('Y')])).toMatchObject({
      importedPageCount: 1,
      failures: [{ code: 'pageLimitExceeded', parameters: { omittedPageCount: 1 } }],
    });
  });
});
