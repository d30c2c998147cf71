import { scanPage } from '../../../test/drafts/draftActions';
import { readPdf } from '../../../test/readers/readPdf';
import { readSavedNote, readSavedPdfBytes } from '../../../test/support/savedFiles';
import {
  launchRuntime,
  reviewAndSaveDraft,
  startTestRuntime,
} from '../../../test/support/startTestRuntime';
import { MAX_PAGE_COUNT } from '../../core/model/draft';
import { buildRecognitionPath, buildSourcePath, findOutputPath } from '../storage/storagePaths';
import { saveDraft } from './saveDraft';
import { waitForPages } from './waitForPages';

async function processPage(lines = ['Lease']) {
  const { services, runtime } = await startTestRuntime();
  const draftId = await scanPage(services, runtime, { lines }, 'bw');
  await waitForPages(runtime, draftId);
  const [page] = runtime.stores.drafts.getRecord(draftId).pages;
  return { services, runtime, draftId, page };
}

describe('saveDraft with a damaged private file', () => {
  it('saves the text on retry after a truncated Recognition', async () => {
    const { services, runtime, draftId, page } = await processPage();
    const path = buildRecognitionPath(page.id, page.recognition!.revision);
    await services.fileStorage.writeFile(path, '{"width"');
    await expect(reviewAndSaveDraft(runtime, draftId)).rejects.toThrow();

    await saveDraft(runtime, draftId);

    expect(readSavedNote(services)).toContain('Page 1\nLease');
  });

  it('rejects with pageUnreadable for a truncated encoded page', async () => {
    const { services, runtime, draftId, page } = await processPage();
    const { fileStorage } = services;
    const path = findOutputPath(page, 'encoded')!;
    await fileStorage.writeFile(path, (await fileStorage.readBytes(path)).slice(0, -20));

    await expect(reviewAndSaveDraft(runtime, draftId)).rejects.toMatchObject({
      code: 'pageUnreadable',
    });
  });

  it('saves without the thumbnail', async () => {
    const { services, runtime, draftId, page } = await processPage();
    await services.fileStorage.removeEntry(findOutputPath(page, 'thumbnail')!);

    await reviewAndSaveDraft(runtime, draftId);

    expect(readSavedNote(services)).toContain('Lease');
  });
});

test('saveDraft writes every word of 200 pages of 400 words after a restart', async () => {
  const lines = new Array(25).fill(new Array(16).fill('ab').join(' '));
  const { services, runtime, draftId, page } = await processPage(lines);
  const { fileStorage } = services;
  // Copies of one processed page, since rendering all of them would take minutes.
  const paths = fileStorage.listPaths();
  const pages = Array.from({ length: MAX_PAGE_COUNT }, (_, pageIndex) => {
    const id = `copy${pageIndex}`;
    return { ...page, id, source: { ...page.source, path: buildSourcePath(id) } };
  });
  for (const { id } of pages) {
    for (const path of paths) {
      await fileStorage.writeFile(path.replace(page.id, id), await fileStorage.readBytes(path));
    }
  }
  await runtime.stores.drafts.updateRecord(draftId, (draft) => ({ ...draft, pages }));

  await reviewAndSaveDraft(await launchRuntime(services), draftId);

  const pdfPages = readPdf(readSavedPdfBytes(services)).pages;
  const noteText = readSavedNote(services).split('## Text')[1];
  expect(pdfPages.flatMap(({ text }) => text.match(/ab/g)).length).toBe(80_000);
  expect(noteText.match(/ab/g)?.length).toBe(80_000);
});
