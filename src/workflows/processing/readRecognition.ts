import type { Page } from '../../core/model/page';
import { isRecognitionCurrent } from '../../core/model/pageStatus';
import type { Recognition, RedactedDocument } from '../../core/model/recognition';
import { listHiddenTexts } from '../../core/redaction/listRedactions';
import { redactDocument } from '../../core/redaction/redactDocument';
import { computeRedactionRects } from '../../core/redaction/redactionGeometry';
import type { PageRedactionInput } from '../../core/redaction/redactPage';
import type { FileStorage } from '../../services/fileStorage';
import { buildRecognitionPath } from '../storage/storagePaths';

/** A stale Recognition has other coordinates than the redactions, so it reads as empty. */
async function readRecognition(fileStorage: FileStorage, page: Page): Promise<Recognition> {
  if (!page.recognition || !isRecognitionCurrent(page)) {
    return { width: page.source.width, height: page.source.height, lines: [], qrCodes: [] };
  }
  const json = await fileStorage.readText(buildRecognitionPath(page.id, page.recognition.revision));
  return JSON.parse(json) as Recognition;
}

export async function readRedactionInput(
  fileStorage: FileStorage,
  page: Page,
): Promise<PageRedactionInput> {
  return {
    recognition: await readRecognition(fileStorage, page),
    redactionRects: computeRedactionRects(page),
    recordedHiddenTexts: listHiddenTexts([page]),
  };
}

export async function readRedactedDocument(
  fileStorage: FileStorage,
  pages: Page[],
): Promise<RedactedDocument> {
  const inputs: PageRedactionInput[] = [];
  for (const page of pages) inputs.push(await readRedactionInput(fileStorage, page));
  return redactDocument(inputs);
}
