import { createPdfFixture } from '../../../test/fixtures/createPdfFixture';
import { startImportTest } from '../../../test/support/startImportTest';
import { launchRuntime, stopRuntime } from '../../../test/support/startTestRuntime';
import { removePages } from '../drafts/editPages';
import { type FileGrouping, importDocuments } from './importDocuments';

const mode = 'photo';

describe('importDocuments', () => {
  it.each([
    ['combined', [['A', 'B', 'C', 'D']]],
    ['separate', [['A'], ['B', 'D'], ['C']]],
  ] as const)('imports PDF A, image B, PDF C and image D %s as %j', async (grouping, expected) => {
    const { runtime, createImage, createPdf, readAllPageTexts } = await startImportTest();

    const files = [createPdf('A'), createImage('B'), createPdf('C'), createImage('D')];
    await importDocuments(runtime, { files, mode, requestGrouping: async () => grouping });

    expect(await readAllPageTexts()).toEqual(expected);
  });

  it('does not call requestGrouping for one PDF among images', async () => {
    const { runtime, createImage, createPdf } = await startImportTest();
    const requestGrouping = jest.fn();

    const files = [createPdf('A'), createImage('B')];
    await importDocuments(runtime, { files, mode, requestGrouping });

    expect(requestGrouping).not.toHaveBeenCalled();
  });

  it('appends several PDFs to the Draft with draftId without separating them', async () => {
    const { runtime, createDraft, createPdf, readAllPageTexts } = await startImportTest();
    const draftId = await createDraft('A');

    const files = [createPdf('B'), createPdf('C')];
    await importDocuments(runtime, {
      draftId,
      files,
      mode,
      requestGrouping: async () => 'separate',
    });

    expect(await readAllPageTexts()).toEqual([['A', 'B', 'C']]);
  });
});

describe('importDocuments with a share that is offered again after a kill', () => {
  /** Image A, a PDF of B and C, and PDF D, of which `pageCount` pages were attempted. */
  async function createKilledImport(
    pageCount: number,
    options: { grouping?: FileGrouping; isPageBFailing?: boolean } = {},
  ) {
    const { grouping = 'combined', isPageBFailing = false } = options;
    const context = await startImportTest();
    const { services, createImage, createPdf } = context;
    const twoPagePdf = createPdfFixture(services, { pages: ['B', 'C'].map(createImage) });
    const files = [createImage('A'), twoPagePdf, createPdf('D')].map((file) => ({
      ...file,
      resumeKey: file.uri,
    }));
    const requestGrouping = jest.fn().mockResolvedValue(grouping);
    const request = { files, mode, requestGrouping } as const;
    const renderPage = jest.spyOn(services.pdfRasterizer, 'renderPage');
    if (isPageBFailing) renderPage.mockRejectedValueOnce(new Error('injected fault'));
    // The shared copies outlive a kill.
    jest.spyOn(services.fileStorage, 'removeCacheCopy').mockResolvedValue();
    const controller = new AbortController();
    let startedPageCount = 0;
    await importDocuments(context.runtime, {
      ...request,
      signal: controller.signal,
      onProgress: () => ++startedPageCount > pageCount && controller.abort(),
    });
    const runtime = await launchRuntime(services);
    stopRuntime(services);
    const repeatImport = () => importDocuments(runtime, request);
    return { ...context, runtime, requestGrouping, renderPage, repeatImport };
  }

  it.each([0, 1, 2, 3, 4])('completes one Draft when %i pages were stored', async (pageCount) => {
    const { repeatImport, readAllPageTexts } = await createKilledImport(pageCount);

    await repeatImport();

    expect(await readAllPageTexts()).toEqual([['A', 'B', 'C', 'D']]);
  });

  it.each([1, 3])('completes separate Drafts when %i pages were stored', async (pageCount) => {
    const { repeatImport, readAllPageTexts } = await createKilledImport(pageCount, {
      grouping: 'separate',
    });

    await repeatImport();

    expect(await readAllPageTexts()).toEqual([['A'], ['B', 'C'], ['D']]);
  });

  it('does not call requestGrouping again', async () => {
    const { repeatImport, requestGrouping } = await createKilledImport(1);

    await repeatImport();

    expect(requestGrouping).toHaveBeenCalledTimes(1);
  });

  it('counts a combined Draft once, whatever requestGrouping would answer now', async () => {
    const { runtime, repeatImport, requestGrouping } = await createKilledImport(3);
    const [{ id }] = runtime.stores.drafts.listRecords();
    requestGrouping.mockResolvedValue('separate');

    expect(await repeatImport()).toEqual({ draftIds: [id], importedPageCount: 4, failures: [] });
  });

  it.each([3, 4])(
    'inserts a failed page in order when %i pages were attempted',
    async (pageCount) => {
      const { repeatImport, readAllPageTexts } = await createKilledImport(pageCount, {
        isPageBFailing: true,
      });

      await repeatImport();

      expect(await readAllPageTexts()).toEqual([['A', 'B', 'C', 'D']]);
    },
  );

  it('reports a page that fails again', async () => {
    const { repeatImport, renderPage } = await createKilledImport(4, { isPageBFailing: true });
    renderPage.mockRejectedValue(new Error('injected fault'));

    const { failures } = await repeatImport();

    expect(failures).toEqual([
      { code: 'unreadableFile', parameters: { fileName: 'Document.pdf' } },
    ]);
  });

  it('resolves to the earlier Draft when no page is left to import', async () => {
    const { runtime, repeatImport } = await createKilledImport(4);
    const [{ id }] = runtime.stores.drafts.listRecords();

    expect(await repeatImport()).toMatchObject({ draftIds: [id] });
  });

  it('does not restore a page that the user deleted before the kill', async () => {
    const { runtime, repeatImport, readAllPageTexts } = await createKilledImport(2);
    const [{ id, pages }] = runtime.stores.drafts.listRecords();
    await removePages(runtime, id, [pages[0].id]);

    await repeatImport();

    expect(await readAllPageTexts()).toEqual([['B', 'C', 'D']]);
  });
});
