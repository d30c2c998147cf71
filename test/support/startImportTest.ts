import type { Draft } from '../../src/core/model/draft';
import { formatLineText } from '../../src/core/ocr/pageText';
import { createStores } from '../../src/store/stores';
import { createPageFixture } from '../fixtures/createPageFixture';
import { createPdfFixture } from '../fixtures/createPdfFixture';
import { createScannedDraft, startTestRuntime, stopRuntime } from './startTestRuntime';

/**
 * Helpers that tell pages apart by their printed text. Rendering takes seconds, so no page is
 * processed unless a test calls `enableProcessing` before it renders the app.
 */
export async function startImportTest() {
  const { services, runtime } = await startTestRuntime({});
  stopRuntime(services);
  // This stalls the queue of a rendered app, and leaves `recognizeText` working for the helpers.
  const readQrCodes = jest
    .spyOn(services.recognizer, 'readQrCodes')
    .mockReturnValue(new Promise(() => {}));

  const createImage = (text: string) =>
    createPageFixture(services, { lines: [text], name: `${text}.jpg` });

  const createPdf = (text: string, password?: string) =>
    createPdfFixture(services, { pages: [createImage(text)], password, name: `${text}.pdf` });

  const createTruncatedImage = (name: string) =>
    services.fileStorage.addExternalFile(name, 'image/jpeg', createImage('X').bytes.slice(0, 900));

  const createDraft = (...texts: string[]) => createScannedDraft(runtime, texts.map(createImage));

  /** Repeats the Draft's last page until it has `pageCount` pages. */
  const padDraft = (draftId: string, pageCount: number) =>
    runtime.stores.drafts.updateRecord(draftId, (draft) => ({
      ...draft,
      pages: Array.from(
        { length: pageCount },
        (_, index) => draft.pages[index] ?? { ...draft.pages.at(-1), id: `copy${index}` },
      ),
    }));

  const recognizeSources = ({ pages }: Draft) =>
    Promise.all(
      pages.map(async ({ source }) => {
        const uri = services.fileStorage.getUri(source.path);
        const { lines } = await services.recognizer.recognizeText(uri, []);
        return lines.map(formatLineText).join('\n');
      }),
    );

  /** Reads storage, so it also sees what a rendered app has written. */
  async function loadStoredDrafts() {
    const { drafts } = createStores(services.recordStorage);
    await drafts.loadRecords(await services.recordStorage.getAllKeys());
    return drafts;
  }

  const readPageTexts = async (draftId: string) =>
    recognizeSources((await loadStoredDrafts()).getRecord(draftId));

  /** The page texts of every Draft, sorted. */
  const readAllPageTexts = async () =>
    (await Promise.all((await loadStoredDrafts()).listRecords().map(recognizeSources))).sort();

  return {
    services,
    runtime,
    enableProcessing: () => readQrCodes.mockRestore(),
    createImage,
    createPdf,
    createTruncatedImage,
    createDraft,
    padDraft,
    loadStoredDrafts,
    readPageTexts,
    readAllPageTexts,
  };
}
