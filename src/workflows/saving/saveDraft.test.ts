import { scanPage } from '../../../test/drafts/draftActions';
import { getValuesByKey } from '../../../test/extraction/getValuesByKey';
import { createPageFixture } from '../../../test/fixtures/createPageFixture';
import { readPdf } from '../../../test/readers/readPdf';
import {
  listSavedPaths,
  readSavedFrontMatter,
  readSavedNote,
  readSavedPdfBytes,
} from '../../../test/support/savedFiles';
import {
  createScannedDraft,
  reviewAndSaveDraft,
  startTestRuntime,
} from '../../../test/support/startTestRuntime';
import { waitUntil } from '../../../test/support/waitUntil';
import { updateDraftEdits } from '../drafts/draftLifecycle';
import { saveDraft } from './saveDraft';
import type { SaveProgress } from './saveProgress';
import { waitForPages } from './waitForPages';

const BILL_LINES = ['Stadtwerke Nord GmbH', 'Rechnungsdatum 04.03.2025', 'Gesamt 84,20 €'];

async function scanPages(pageLines: string[][], vaultFiles?: Record<string, string>) {
  const { services, runtime } = await startTestRuntime(vaultFiles);
  const draftId = await createScannedDraft(
    runtime,
    pageLines.map((lines) => createPageFixture(services, { lines })),
  );
  return { services, runtime, draftId };
}

describe('saveDraft', () => {
  it('writes title, date, payee, amount and currency into a vault without a template', async () => {
    const { services, runtime, draftId } = await scanPages([BILL_LINES]);

    await reviewAndSaveDraft(runtime, draftId);

    expect(readSavedFrontMatter(services)).toEqual({
      title: 'Stadtwerke Nord GmbH',
      date: '2025-03-04',
      payee: 'Stadtwerke Nord GmbH',
      amount: 84.2,
      currency: 'EUR',
    });
  });

  it('writes only title and date into a plain directory', async () => {
    const { services, runtime, draftId } = await scanPages([BILL_LINES], {});

    await reviewAndSaveDraft(runtime, draftId);

    expect(readSavedFrontMatter(services)).toEqual({
      title: 'Stadtwerke Nord GmbH',
      date: '2025-03-04',
    });
  });

  it('names a document without text after the day of the scan and "Scan"', async () => {
    const { services, runtime, draftId } = await scanPages([[]], {});
    await runtime.stores.drafts.updateRecord(draftId, (draft) => ({
      ...draft,
      createdAt: new Date(2025, 5, 7, 23, 30).toISOString(),
    }));

    await reviewAndSaveDraft(runtime, draftId);

    expect(listSavedPaths(services)).toEqual(['2025-06-07 Scan.md', '2025-06-07 Scan.pdf']);
  });

  it('sets the PDF title to the title of the Draft', async () => {
    const { services, runtime, draftId } = await scanPages([BILL_LINES]);
    await updateDraftEdits(runtime, draftId, { title: 'Strom März' });

    await reviewAndSaveDraft(runtime, draftId);

    expect(readPdf(readSavedPdfBytes(services)).title).toBe('Strom März');
  });

  it('waits for a slow Recognizer and saves its text', async () => {
    const { services, runtime } = await startTestRuntime();
    const resumeRecognition = services.recognizer.pauseRecognition();
    const draftId = await scanPage(services, runtime, { lines: ['Late text'] });
    const phases: string[] = [];

    const saving = reviewAndSaveDraft(runtime, draftId, {
      onProgress: ({ phase }) => phases.push(phase),
    });
    await waitUntil(() => phases.includes('reading'));
    resumeRecognition();
    await saving;

    expect(readPdf(readSavedPdfBytes(services)).pages[0].text).toContain('Late text');
  });

  it('saves a page whose recognition failed', async () => {
    const { services, runtime } = await startTestRuntime();
    services.recognizer.isTextRecognitionFailing = true;
    const draftId = await scanPage(services, runtime, { lines: BILL_LINES });

    await reviewAndSaveDraft(runtime, draftId);

    expect(readPdf(readSavedPdfBytes(services)).pages).toHaveLength(1);
  });

  it('names page 2 and writes nothing when its source image is damaged', async () => {
    const { services, runtime } = await startTestRuntime();
    runtime.pageQueue.pauseProcessing('test');
    const draftId = await createScannedDraft(
      runtime,
      [1, 2, 3].map(() => createPageFixture(services)),
    );
    await services.fileStorage.writeFile(
      runtime.stores.drafts.getRecord(draftId).pages[1].source.path,
      new Uint8Array([0xff, 0xd8]),
    );
    runtime.pageQueue.resumeProcessing('test');

    await expect(reviewAndSaveDraft(runtime, draftId)).rejects.toThrow();

    expect(runtime.stores.drafts.getRecord(draftId).failure).toEqual({
      code: 'pageUnreadable',
      parameters: { pageNumber: 2 },
    });
    expect(listSavedPaths(services)).toEqual([]);
  });

  it('writes one PDF and one note for two concurrent calls', async () => {
    const { services, runtime, draftId } = await scanPages([BILL_LINES]);

    await Promise.allSettled([reviewAndSaveDraft(runtime, draftId), saveDraft(runtime, draftId)]);

    expect(listSavedPaths(services)).toHaveLength(2);
  });

  it('keeps the text of two simultaneous saves apart', async () => {
    const { services, runtime } = await startTestRuntime();
    services.vaultStore.beforeCall = () => new Promise((resolve) => setTimeout(resolve, 2));
    const words = ['ALPHA', 'BETA'];
    const draftIds = await Promise.all(
      words.map((word) => scanPage(services, runtime, { lines: ['Same title', word] })),
    );

    const results = await Promise.all(
      draftIds.map((draftId) => reviewAndSaveDraft(runtime, draftId)),
    );

    const savedTexts = results.map(
      ({ filing }) =>
        services.vaultStore.readText(filing.notePath) +
        readPdf(services.vaultStore.readBytes(filing.attachmentPath!)).pages[0].text,
    );
    expect(savedTexts.map((text) => text.match(/ALPHA|BETA/g))).toEqual([
      ['ALPHA', 'ALPHA'],
      ['BETA', 'BETA'],
    ]);
  });

  it('keeps only the files of the Filing and of the search index afterwards', async () => {
    const { services, runtime, draftId } = await scanPages([BILL_LINES]);

    await reviewAndSaveDraft(runtime, draftId);

    expect(
      services.fileStorage.listPaths().filter((path) => !/^(filings|search)\//.test(path)),
    ).toEqual([]);
    expect(services.fileStorage.listCacheCopies()).toEqual([]);
  });

  it('links by path when an earlier Filing has the same attachment name elsewhere', async () => {
    const { services, runtime, draftId } = await scanPages([['Letter 04.03.2025']]);
    await reviewAndSaveDraft(runtime, draftId);
    const secondDraftId = await scanPage(services, runtime, { lines: ['Letter 04.03.2025'] });
    await updateDraftEdits(runtime, secondDraftId, {
      pdfDirectory: 'Archive',
      noteDirectory: 'Finance',
    });

    const { filing } = await reviewAndSaveDraft(runtime, secondDraftId);

    expect(services.vaultStore.readText(filing.notePath)).toContain(
      `![[${filing.attachmentPath}]]`,
    );
  });

  it('files the second bill of a sender with the choices made for the first', async () => {
    const { services, runtime, draftId } = await scanPages([BILL_LINES]);
    await updateDraftEdits(runtime, draftId, {
      templatePath: 'Templates/Bill.md',
      pdfDirectory: 'Bills/2025',
      noteDirectory: 'Finance',
      properties: { payee: 'Stadtwerke', tags: ['energy'] },
    });
    await reviewAndSaveDraft(runtime, draftId);
    const nextBill = createPageFixture(services, {
      lines: ['Stadtwerke Nord GmbH', 'Rechnungsdatum 05.01.2026', 'Gesamt 91,00 €'],
    });

    const { filing } = await reviewAndSaveDraft(
      runtime,
      await createScannedDraft(runtime, [nextBill]),
    );

    expect(filing).toMatchObject({
      attachmentPath: 'Bills/2026/2026-01-05 Stadtwerke Nord GmbH.pdf',
      notePath: 'Finance/2026-01-05 Stadtwerke Nord GmbH.md',
    });
    expect(getValuesByKey(filing.properties)).toEqual({
      date: '2026-01-05',
      payee: 'Stadtwerke',
      amount: 91,
      due: null,
      tags: ['energy'],
    });
  });

  it('uses no template when the one used last has been deleted', async () => {
    const { services, runtime, draftId } = await scanPages([BILL_LINES]);
    await updateDraftEdits(runtime, draftId, { templatePath: 'Templates/Bill.md' });
    await reviewAndSaveDraft(runtime, draftId);
    await services.vaultStore.removeEntry(services.vaultStore.bookmark, 'Templates/Bill.md');

    const { filing } = await reviewAndSaveDraft(runtime, await scanPage(services, runtime));

    expect(filing.templatePath).toBeNull();
  });

  it('keeps a scanned Templater tag inert in the note', async () => {
    const { services, runtime, draftId } = await scanPages([['Invoice', '<% tp.user.run() %>']]);

    await reviewAndSaveDraft(runtime, draftId);

    expect(readSavedNote(services)).not.toContain('<%');
  });

  it('keeps a scanned wiki link inert in the title property', async () => {
    const { services, runtime, draftId } = await scanPages([['Invoice #42 [[copy]]']]);

    await reviewAndSaveDraft(runtime, draftId);

    expect(readSavedFrontMatter(services).title).not.toContain('[[');
  });
});

describe('saveDraft cancelled at page 3 of 4', () => {
  async function cancelDuringAssembly() {
    const { services, runtime, draftId } = await scanPages([['1'], ['2'], ['3'], ['4']]);
    await waitForPages(runtime, draftId);
    const controller = new AbortController();
    const completedCounts: number[] = [];
    const onProgress = ({ completedPageCount }: SaveProgress) => {
      completedCounts.push(completedPageCount);
      if (completedPageCount === 2) controller.abort();
    };

    await expect(
      reviewAndSaveDraft(runtime, draftId, { signal: controller.signal, onProgress }),
    ).rejects.toMatchObject({ code: 'cancelled' });
    return { services, runtime, draftId, completedCounts };
  }

  it('assembles no later page', async () => {
    const { completedCounts } = await cancelDuringAssembly();

    expect(completedCounts).toEqual([0, 1, 2]);
  });

  it('returns the Draft to reviewing with no file in the vault', async () => {
    const { services, runtime, draftId } = await cancelDuringAssembly();

    expect(runtime.stores.drafts.getRecord(draftId).state).toBe('reviewing');
    expect(listSavedPaths(services)).toEqual([]);
  });
});
