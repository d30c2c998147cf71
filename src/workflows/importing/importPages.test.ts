import { createPdfFixture } from '../../../test/fixtures/createPdfFixture';
import { startImportTest } from '../../../test/support/startImportTest';
import { AppError } from '../../core/model/appError';
import { MAX_INPUT_BYTE_COUNT } from '../../core/model/importLimits';
import { removeDraft } from '../drafts/draftLifecycle';
import type { ImportProgress } from './decodePages';
import { importPages } from './importPages';

const mode = 'photo';

describe('importPages', () => {
  it('starts a Draft with the images and PDF pages in the order of files', async () => {
    const { services, runtime, createImage, readPageTexts } = await startImportTest();
    const pdf = createPdfFixture(services, { pages: [createImage('B'), createImage('C')] });

    const files = [createImage('A'), pdf, createImage('D')];
    const { draftIds } = await importPages(runtime, { files, mode });

    expect(await readPageTexts(draftIds[0])).toEqual(['A', 'B', 'C', 'D']);
  });

  it('appends to the Draft with draftId', async () => {
    const { runtime, createImage, createDraft, readPageTexts } = await startImportTest();
    const draftId = await createDraft('A');

    await importPages(runtime, { draftId, files: [createImage('B')], mode });

    expect(await readPageTexts(draftId)).toEqual(['A', 'B']);
  });

  it('marks a PDF page as cropped and a picked image as not cropped', async () => {
    const { services, runtime, createImage } = await startImportTest();
    const image = createImage('A');

    const files = [createPdfFixture(services, { pages: [image] }), image];
    await importPages(runtime, { files, mode });

    const [{ pages }] = runtime.stores.drafts.listRecords();
    expect(pages.map(({ isSourceCropped }) => isSourceCropped)).toEqual([true, false]);
  });

  it('reports unreadableFile with the name of a truncated JPEG', async () => {
    const { runtime, createImage, createTruncatedImage } = await startImportTest();

    const files = [createImage('A'), createTruncatedImage('B.jpg'), createImage('C')];
    const { failures } = await importPages(runtime, { files, mode });

    expect(failures).toEqual([{ code: 'unreadableFile', parameters: { fileName: 'B.jpg' } }]);
  });

  it('imports the files before and after a truncated JPEG', async () => {
    const { runtime, createImage, createTruncatedImage, readPageTexts } = await startImportTest();

    const files = [createImage('A'), createTruncatedImage('B.jpg'), createImage('C')];
    const { draftIds } = await importPages(runtime, { files, mode });

    expect(await readPageTexts(draftIds[0])).toEqual(['A', 'C']);
  });

  it.each([
    ['emptyFile', { byteCount: 0 }],
    ['fileTooLarge', { byteCount: MAX_INPUT_BYTE_COUNT + 1 }],
    ['unsupportedFile', { mimeType: 'video/mp4' }],
    ['unreadableFile', { uri: 'file:///external/missing' }],
  ])('reports %s and starts no Draft for a file with %j', async (code, fields) => {
    const { runtime, createImage } = await startImportTest();

    const files = [{ ...createImage('A'), ...fields }];
    const { failures } = await importPages(runtime, { files, mode });

    expect(failures).toEqual([{ code, parameters: { fileName: 'A.jpg' } }]);
    expect(runtime.stores.drafts.listRecords()).toEqual([]);
  });

  it('removes the partial file of a decoder that fails while writing', async () => {
    const { services, runtime, createImage } = await startImportTest();
    jest.spyOn(services.imageDecoder, 'normalizeImage').mockImplementation(async (_, targetUri) => {
      await services.fileStorage.writeUri(targetUri, new Uint8Array(8));
      throw new AppError('unreadableFile', 'decoding failed');
    });

    await importPages(runtime, { files: [createImage('A')], mode });

    expect(services.fileStorage.listPaths()).toEqual([]);
  });

  it('removes the cache copies of readable and unreadable files', async () => {
    const { services, runtime, createImage, createTruncatedImage } = await startImportTest();
    services.pickers.files.enqueue([createImage('A'), createTruncatedImage('B.jpg')]);

    await importPages(runtime, { files: await services.pickers.pickFiles(), mode });

    expect(services.fileStorage.listCacheCopies()).toEqual([]);
  });

  it('reports diskFull once for several files', async () => {
    const { services, runtime, createImage } = await startImportTest();
    services.fileStorage.isDiskFull = true;

    const files = [createImage('A'), createImage('B')];
    const { failures } = await importPages(runtime, { files, mode });

    expect(failures.map(({ code }) => code)).toEqual(['diskFull']);
  });

  it('adds 1 of 3 pages to a Draft of 199 and reports omittedPageCount 2', async () => {
    const { runtime, createImage, createDraft, padDraft } = await startImportTest();
    const draftId = await createDraft('A');
    await padDraft(draftId, 199);

    const files = ['B', 'C', 'D'].map(createImage);
    const { failures } = await importPages(runtime, { draftId, files, mode });

    expect(runtime.stores.drafts.getRecord(draftId).pages).toHaveLength(200);
    expect(failures).toEqual([{ code: 'pageLimitExceeded', parameters: { omittedPageCount: 2 } }]);
  });

  it('rasterizes a PDF page of 2484 × 3525 pt at the size of A4 at 300 dpi', async () => {
    const { services, runtime } = await startImportTest();
    const { pdfRasterizer } = services;
    jest.spyOn(pdfRasterizer, 'readPageSizes').mockResolvedValue([{ width: 2484, height: 3525 }]);
    const renderPage = jest.spyOn(pdfRasterizer, 'renderPage').mockResolvedValue();

    await importPages(runtime, { files: [createPdfFixture(services, { pages: [] })], mode });

    const { width, height } = renderPage.mock.calls[0][2];
    expect((width * height) / (2480 * 3508)).toBeCloseTo(1, 2);
  });

  it('reports progress for each page, with the pageCount of all files', async () => {
    const { services, runtime, createImage } = await startImportTest();
    const image = createImage('A');
    const onProgress = jest.fn();

    const files = [image, createPdfFixture(services, { pages: [image, image] })];
    await importPages(runtime, { files, mode, onProgress });

    expect(onProgress.mock.calls.flat()).toEqual(
      [1, 2, 3].map((pageNumber) => ({ pageNumber, pageCount: 3 })),
    );
  });

  it.each([1, 2])(
    'keeps only the earlier pages when aborted at page %i',
    async (abortedPageNumber) => {
      const { services, runtime, createImage } = await startImportTest();
      const controller = new AbortController();
      const onProgress = ({ pageNumber }: ImportProgress) => {
        if (pageNumber === abortedPageNumber) controller.abort();
      };

      const files = ['A', 'B', 'C'].map(createImage);
      await importPages(runtime, { files, mode, onProgress, signal: controller.signal });

      const pages = runtime.stores.drafts.listRecords().flatMap((draft) => draft.pages);
      expect(pages).toHaveLength(abortedPageNumber - 1);
      expect(services.fileStorage.listPaths()).toEqual(pages.map(({ source }) => source.path));
    },
  );

  it('leaves no file when the Draft is removed during the import', async () => {
    const { services, runtime, createImage, createDraft } = await startImportTest();
    const draftId = await createDraft('A');
    let removal;
    const onProgress = () => {
      removal = removeDraft(runtime, draftId);
    };

    await importPages(runtime, { draftId, files: ['B', 'C'].map(createImage), mode, onProgress });
    await removal;

    expect(services.fileStorage.listPaths()).toEqual([]);
  });
});

describe('importPages with a locked PDF', () => {
  async function importLockedPdf(...answers: (string | null)[]) {
    const { runtime, createImage, createPdf, readPageTexts } = await startImportTest();
    const requestPassword = jest.fn(async () => answers.shift() ?? null);
    const files = [createPdf('A', 'secret'), createImage('B')];
    const { draftIds, failures } = await importPages(runtime, { files, mode, requestPassword });
    return { requestPassword, failures, pageTexts: await readPageTexts(draftIds[0]) };
  }

  it('asks again with isRetry until the password is correct', async () => {
    const { requestPassword, pageTexts } = await importLockedPdf('wrong', 'secret');

    expect(requestPassword.mock.calls.flat()).toEqual([
      { fileName: 'A.pdf', isRetry: false },
      { fileName: 'A.pdf', isRetry: true },
    ]);
    expect(pageTexts).toEqual(['A', 'B']);
  });

  it('imports the other files when no password is given', async () => {
    const { failures, pageTexts } = await importLockedPdf(null);

    expect(failures).toEqual([{ code: 'passwordRequired', parameters: { fileName: 'A.pdf' } }]);
    expect(pageTexts).toEqual(['B']);
  });
});
