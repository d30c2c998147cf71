// Prints the fixture of the current format version. A released version's fixture is never rewritten.
import { consumeImage, drawImage, encodeJpeg } from '../../dev/node/rasterImage';
import { createId } from '../../src/core/model/id';
import { splitIntoWords } from '../../src/core/ocr/splitIntoWords';
import type { InputFile } from '../../src/services/inputFile';
import { updateDiagramDraft } from '../../src/workflows/diagram/editDiagramDraft';
import { storeDiagramPhoto } from '../../src/workflows/diagram/storeDiagramPhoto';
import { updateDraftEdits } from '../../src/workflows/drafts/draftLifecycle';
import { startMarkup } from '../../src/workflows/markup/startMarkup';
import { createStrokeWriter } from '../../src/workflows/markup/strokeFile';
import { addRedactions } from '../../src/workflows/redaction/addRedactions';
import type { Runtime } from '../../src/workflows/runtime';
import { waitForPages } from '../../src/workflows/saving/waitForPages';
import type { FakeServices } from '../fakes/createFakeServices';
import {
  createScannedDraft,
  reviewAndSaveDraft,
  startTestRuntime,
} from '../support/startTestRuntime';
import { exportStoredData } from './storedData';

interface Launch {
  services: FakeServices;
  runtime: Runtime;
}

function createBlankPhoto({ skia, fileStorage }: FakeServices): InputFile {
  const image = drawImage(skia, { width: 48, height: 64 }, () => {});
  return fileStorage.addExternalFile('Photo.jpg', 'image/jpeg', consumeImage(image, encodeJpeg));
}

/** The lines of `lineTexts` are recognized at y 0.1, 0.4 and 0.7. */
async function scanPage({ services, runtime }: Launch, lineTexts: string[]): Promise<string> {
  const lines = lineTexts.map((text, lineIndex) => ({
    words: splitIntoWords(text, { x: 0.1, y: 0.1 + 0.3 * lineIndex, width: 0.6, height: 0.04 }),
  }));
  services.recognizer.recognizeText = async () => ({ lines, uprightRotation: 0 });
  const draftId = await createScannedDraft(runtime, [createBlankPhoto(services)], 'bw');
  await waitForPages(runtime, draftId);
  return draftId;
}

async function storeFiling(launch: Launch): Promise<void> {
  const draftId = await scanPage(launch, ['Acme GmbH', 'Datum 04.03.2025', 'Strom 84,20 €']);
  await updateDraftEdits(launch.runtime, draftId, {
    templatePath: 'Templates/Bill.md',
    pdfDirectory: 'Bills/2025',
    properties: { tags: ['energy'] },
  });
  await reviewAndSaveDraft(launch.runtime, draftId);
}

async function storeRedactedDraft(launch: Launch): Promise<void> {
  const { runtime } = launch;
  const draftId = await scanPage(launch, ['Acme GmbH', 'Datum 05.01.2026', 'Kunde 88410237']);
  const pageId = runtime.stores.drafts.getRecord(draftId).pages[0].id;
  const rect = { x: 0, y: 0.6, width: 1, height: 0.3 };
  await addRedactions(runtime, draftId, [{ pageId, rect }]);
  await updateDraftEdits(runtime, draftId, { title: 'Reminder', properties: { amount: 12.5 } });
  await waitForPages(runtime, draftId);
}

async function storeMarkup({ services, runtime }: Launch): Promise<void> {
  const markupId = createId();
  await startMarkup(runtime, markupId, createBlankPhoto(services));
  const writeStrokes = createStrokeWriter(runtime, markupId);
  await writeStrokes([{ tool: 'pen', color: '#ff0000', width: 2, points: [{ x: 4, y: 8 }] }]);
}

async function storeDiagramDraft({ services, runtime }: Launch): Promise<void> {
  const diagramId = createId();
  await storeDiagramPhoto(runtime, diagramId, createBlankPhoto(services));
  await updateDiagramDraft(runtime, diagramId, { diagramSource: 'flowchart TD\n  A --> B' });
}

async function printStoredData(): Promise<void> {
  const launch = await startTestRuntime();
  await launch.runtime.stores.settings.updateSetting('fileNamePattern', '{title} {date:YYYY}');
  await launch.runtime.stores.settings.updateSetting('textLanguages', ['de-DE']);
  await storeFiling(launch);
  await storeRedactedDraft(launch);
  await storeMarkup(launch);
  await storeDiagramDraft(launch);
  console.log(JSON.stringify(await exportStoredData(launch.services), null, 2));
}

void printStoredData();
