import { waitFor } from '@testing-library/react-native';
import { createPageFixture } from '../fixtures/createPageFixture';
import { readPdf } from '../readers/readPdf';
import { openReview, saveAndWait } from '../support/appActions';
import { pressControl, renderApp } from '../support/renderApp';
import { listSavedPaths, readSavedNote, readSavedPdfBytes } from '../support/savedFiles';
import { startTestRuntime } from '../support/startTestRuntime';

describe('acceptance check 2: multi-page Black & White scan', () => {
  it('files 3 pages as one PDF of 1-bit images with a note that links to it', async () => {
    const { services } = await startTestRuntime();
    const pageLines = [['Water bill', 'Date 04.03.2025'], ['Second page'], ['Third page']];
    await renderApp(services);
    await pressControl('Scan');
    // The scanner opens at once, and with no scan queued the user cancels it.
    await waitFor(() => expect(services.camera.scans.requestCount).toBe(1));
    await pressControl('Black & White', 'radio');
    services.camera.scans.enqueue(pageLines.map((lines) => createPageFixture(services, { lines })));

    await pressControl('Scan');
    await openReview();
    await saveAndWait();

    expect(listSavedPaths(services)).toEqual([
      'Attachments/2025/2025-03-04 Water bill.pdf',
      'Inbox/2025-03-04 Water bill.md',
    ]);
    expect(readPdf(readSavedPdfBytes(services)).pages).toMatchObject(
      pageLines.map((lines) => ({
        text: expect.stringContaining(lines[0]),
        images: [{ bitsPerComponent: 1, componentCount: 1 }],
      })),
    );
    expect(readSavedNote(services)).toContain('![[2025-03-04 Water bill.pdf]]');
  });
});
