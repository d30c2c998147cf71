import type { Draft } from '../../src/core/model/draft';
import { formatLineText } from '../../src/core/ocr/pageText';
import { createStores } from '../../src/store/stores';
import { createPageFixture } from '../fixtures/createPageFixture';
import { createScannedDraft, startTestRuntime, stopRuntime } from './startTestRuntime';

/** A runtime that processes no page, and helpers that tell pages apart by their printed text. */
export async function startImportTest() {
  const { services, runtime } = await startTestRuntime({});
  stopRuntime(services);

  const createImage = (text: string) =>
    createPageFixture(services, { lines: [text], name: `${text}.jpg` });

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
    createImage,
    createTruncatedImage,
    createDraft,
    padDraft,
    loadStoredDrafts,
    readPageTexts,
    readAllPageTexts,
  };
}
