import { screen } from '@testing-library/react-native';
import { createPageFixture, findTextBounds } from '../fixtures/createPageFixture';
import { readPdf } from '../readers/readPdf';
import { IBAN } from '../redaction/createRecognitionFixture';
import { findLeaks, MAX_BLACK_LEVEL, measureMaxLevel } from '../redaction/findLeaks';
import { dragBox, openRedactView, scribbleOver } from '../redaction/redactViewActions';
import { openReview, saveAndWait } from '../support/appActions';
import { pressControl, renderApp } from '../support/renderApp';
import { readSavedNote, readSavedPdfBytes } from '../support/savedFiles';
import { startTestRuntime } from '../support/startTestRuntime';

describe('acceptance check 4: redaction', () => {
  it('saves a black region and no text where the IBAN was boxed and scribbled over', async () => {
    const { services } = await startTestRuntime();
    const fixture = createPageFixture(services, { lines: ['Rent March', `IBAN ${IBAN}`] });
    const rect = findTextBounds(fixture, `IBAN ${IBAN}`);
    await renderApp(services);
    services.camera.scans.enqueue([fixture]);
    await pressControl('Scan');

    await openRedactView();
    await dragBox(rect);
    await scribbleOver(rect);
    await screen.findByText('Page 1 · 2 words removed');
    await pressControl('Done');
    await openReview();
    await saveAndWait();

    const [{ text, rendering }] = readPdf(readSavedPdfBytes(services), { renderScale: 1 }).pages;
    expect(measureMaxLevel(rendering, rect)).toBeLessThan(MAX_BLACK_LEVEL);
    expect(text).toBe('Rent March');
    expect(readSavedNote(services)).toContain('Rent March');
    expect(await findLeaks(services, 'DE89')).toEqual([]);
  });
});
