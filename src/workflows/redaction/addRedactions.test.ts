import { decode } from 'jpeg-js';
import { saveAndReadPages, waitForIdleQueue } from '../../../test/drafts/draftActions';
import { getValuesByKey } from '../../../test/extraction/getValuesByKey';
import { findTextBounds } from '../../../test/fixtures/createPageFixture';
import {
  createEpcPayload,
  IBAN,
  SPACED_IBAN,
} from '../../../test/redaction/createRecognitionFixture';
import { findLeaks, MAX_BLACK_LEVEL, measureMaxLevel } from '../../../test/redaction/findLeaks';
import { startRedactionTest } from '../../../test/redaction/startRedactionTest';
import {
  createScannedDraft,
  launchRuntime,
  reviewAndSaveDraft,
} from '../../../test/support/startTestRuntime';
import { getRectCorners, type Rect } from '../../core/model/geometry';
import { updateDraftEdits } from '../drafts/draftLifecycle';
import { discardDraft } from '../drafts/discardDraft';
import { cropPage, movePage, rotatePage } from '../drafts/editPages';
import { waitForPages } from '../saving/waitForPages';
import { findFilingThumbnailPath } from '../storage/storagePaths';
import { reprocessPage } from './redactionCanvas';

const BILL = {
  lines: ['Linden Dental GmbH', 'Patient Maria Weber', `IBAN ${SPACED_IBAN}`],
  qrPayloads: [createEpcPayload({ payee: 'Linden Dental GmbH', message: 'Root canal' })],
};

function rotateClockwise({ x, y, width, height }: Rect): Rect {
  return { x: 1 - y - height, y: x, width: height, height: width };
}

describe('addRedactions', () => {
  it('hides the number in a line-sized box of which 30% is covered', async () => {
    const line = `Kontoinhaber Beispiel GmbH, Musterbank Berlin, IBAN ${IBAN}`;
    const { services, runtime, draftId, pageIds, redactRect } = await startRedactionTest([
      { lines: [line] },
    ]);
    const words = [{ text: line, x: 0.1, y: 0.19, width: 0.8, height: 0.02 }];
    services.recognizer.recognizeText = async () => ({ lines: [{ words }], uprightRotation: 0 });
    await reprocessPage(runtime, draftId, pageIds[0]);
    await waitForPages(runtime, draftId);
    const rect = { x: 0.66, y: 0.19, width: 0.24, height: 0.02 };

    await redactRect(rect);

    const [{ text, images }] = await saveAndReadPages(services, runtime, draftId, {
      decodeImages: true,
    });
    expect(text).toMatch(/^Kontoinhaber Beispiel GmbH, Musterbank Berlin, IBAN?\s*$/);
    expect(await findLeaks(services, 'DE89')).toEqual([]);
    expect(measureMaxLevel(images[0], rect)).toBeLessThan(MAX_BLACK_LEVEL);
  });

  it('keeps a redaction on its word after the page is moved first and rotated', async () => {
    const { services, runtime, draftId, fixtures, pageIds, redactText } = await startRedactionTest([
      { lines: ['Sheet A'] },
      { lines: ['Sheet B SECRET'] },
    ]);
    await redactText('SECRET', 1);

    await movePage(runtime, draftId, pageIds[1], 0);
    await rotatePage(runtime, draftId, pageIds[1]);

    const [pageB, pageA] = await saveAndReadPages(services, runtime, draftId, {
      decodeImages: true,
    });
    const rect = findTextBounds(fixtures[1], 'SECRET');
    expect(measureMaxLevel(pageB.images[0], rotateClockwise(rect))).toBeLessThan(MAX_BLACK_LEVEL);
    expect(await findLeaks(services, 'SECRET')).toEqual([]);
    expect([pageA.text, measureMaxLevel(pageA.images[0], rect)]).toEqual(['Sheet A', 255]);
  });

  it('paints a touched QR code whole when it is not found after a restart and a rotation', async () => {
    const { services, draftId, fixtures, pageIds, redactRect } = await startRedactionTest([BILL]);
    const { bounds } = fixtures[0].qrCodes[0];
    await redactRect({ ...bounds, width: 0.01 });
    services.recognizer.readQrCodes = async () => [];

    const runtime = await launchRuntime(services);
    await rotatePage(runtime, draftId, pageIds[0]);

    const [{ images }] = await saveAndReadPages(services, runtime, draftId, { decodeImages: true });
    expect(measureMaxLevel(images[0], rotateClockwise(bounds))).toBeLessThan(MAX_BLACK_LEVEL);
  });

  it('takes no IBAN from the QR code after the redacted one is cropped away', async () => {
    const { runtime, draftId, pageIds, redactText } = await startRedactionTest([BILL]);
    await updateDraftEdits(runtime, draftId, { addedKeys: ['payee', 'iban'] });
    await redactText(SPACED_IBAN);

    await cropPage(
      runtime,
      draftId,
      pageIds[0],
      getRectCorners({ x: 0, y: 0.6, width: 1, height: 0.4 }),
    );

    const { filing } = await reviewAndSaveDraft(runtime, draftId);
    const values = getValuesByKey(filing.properties);
    expect(values).toMatchObject({ payee: 'Linden Dental GmbH', iban: null });
  });

  it('drops only the edits that hold the hidden text', async () => {
    const { runtime, draftId, redactText } = await startRedactionTest([BILL]);
    await updateDraftEdits(runtime, draftId, {
      title: 'Dentist Maria',
      fileName: 'weber_bill',
      pdfDirectory: 'People/Maria Weber',
      noteDirectory: 'Finance',
      properties: { tags: ['maria'], payee: 'Linden' },
    });

    const droppedEdits = await redactText('Maria Weber');

    expect(droppedEdits).toEqual({
      fields: ['title', 'fileName', 'pdfDirectory'],
      propertyKeys: ['tags'],
    });
    expect(runtime.stores.drafts.getRecord(draftId).edits).toEqual({
      noteDirectory: 'Finance',
      properties: { payee: 'Linden' },
    });
  });

  it('drops an edit whose value only the redacted QR code holds', async () => {
    const { runtime, draftId, fixtures, redactRect } = await startRedactionTest([BILL]);
    await updateDraftEdits(runtime, draftId, {
      properties: { reference: 'Root canal', iban: IBAN },
    });

    const { propertyKeys } = await redactRect(fixtures[0].qrCodes[0].bounds);

    expect(propertyKeys).toEqual(['reference']);
  });

  it('applies the sender history without the values that hold the hidden text', async () => {
    const { runtime, draftId, fixtures, redactText } = await startRedactionTest([BILL]);
    const earlierDraftId = await createScannedDraft(runtime, fixtures);
    await updateDraftEdits(runtime, earlierDraftId, {
      templatePath: 'Templates/Bill.md',
      title: 'Dentist Maria Weber',
      pdfDirectory: 'Health/Weber/Scans',
      noteDirectory: 'Health/Weber',
      properties: { tags: ['weber'], payee: 'Dentist of Ms Weber' },
    });
    await reviewAndSaveDraft(runtime, earlierDraftId);

    await redactText('Maria Weber');

    const { filing, plan } = await reviewAndSaveDraft(runtime, draftId);
    expect(plan).toMatchObject({ pdfDirectory: 'Health', noteDirectory: 'Health' });
    expect(JSON.stringify([filing, plan])).not.toMatch(/weber/i);
  });

  it('paints the thumbnail of the Filing', async () => {
    const { services, runtime, draftId, redactRect } = await startRedactionTest([BILL]);
    await redactRect({ x: 0.1, y: 0.18, width: 0.6, height: 0.1 });

    const { filing } = await reviewAndSaveDraft(runtime, draftId);

    const { data, ...size } = decode(
      await services.fileStorage.readBytes(findFilingThumbnailPath(filing)!),
    );
    const innerRect = { x: 0.12, y: 0.2, width: 0.56, height: 0.06 };
    expect(measureMaxLevel({ ...size, rgba: data }, innerRect)).toBeLessThan(MAX_BLACK_LEVEL);
  });

  it('leaves no file and no hidden text after the Draft is discarded', async () => {
    const { services, runtime, draftId, redactText } = await startRedactionTest([BILL]);
    await redactText('Maria Weber');
    await waitForIdleQueue(runtime);
    expect(await findLeaks(services, 'Weber')).not.toEqual([]);

    await discardDraft(runtime, draftId);

    expect(await findLeaks(services, 'Weber')).toEqual([]);
    expect(services.fileStorage.listPaths()).toEqual([]);
  });
});
