import type { SkImage } from '@shopify/react-native-skia';
import { detectGeometry } from '../../core/imaging/detectGeometry';
import { renderRecognitionImage } from '../../core/imaging/renderRecognitionImage';
import type { Size } from '../../core/model/geometry';
import { createId } from '../../core/model/id';
import { resolvePageGeometry, type Page } from '../../core/model/page';
import { computeRecognitionKey, needsGeometryDetection } from '../../core/model/pageStatus';
import type { QrCode, Recognition } from '../../core/model/recognition';
import { arrangeInReadingOrder } from '../../core/ocr/readingOrder';
import type { RecognizedText } from '../../services/recognizer';
import { buildRecognitionPath, buildRevisionDirectory } from '../storage/storagePaths';
import { readStoredImage } from '../storage/readStoredImage';
import type { ProcessingContext } from './processingContext';

/** `text` and `qrCodes` are null where the Recognizer failed. */
interface RecognizerResult {
  page: Page;
  size: Size;
  text: RecognizedText | null;
  qrCodes: QrCode[] | null;
}

async function runRecognizer(
  page: Page,
  source: SkImage,
  context: ProcessingContext,
): Promise<RecognizerResult> {
  const { skia, fileStorage, recognizer } = context.services;
  const { bytes, ...size } = await renderRecognitionImage(
    skia,
    source,
    resolvePageGeometry(page),
    context.yieldIfDue,
  );
  // No page names this revision, so the queue removes the image after the step.
  const imagePath = `${buildRevisionDirectory(page.id, createId())}/image.jpg`;
  await fileStorage.writeFile(imagePath, bytes);
  const imageUri = fileStorage.getUri(imagePath);
  const [text, qrCodes] = await Promise.all([
    recognizer.recognizeText(imageUri, context.textLanguages).catch(() => null),
    recognizer.readQrCodes(imageUri).catch(() => null),
  ]);
  await context.yieldIfDue();
  return { page, size, text, qrCodes };
}

/** The text's direction decides the rotation, so a page that is not upright is read twice. */
async function detectGeometryAndRunRecognizer(
  page: Page,
  source: SkImage,
  context: ProcessingContext,
): Promise<RecognizerResult> {
  const detectedGeometry = await detectGeometry(
    context.services.skia,
    source,
    page,
    context.yieldIfDue,
  );
  const result = await runRecognizer({ ...page, detectedGeometry }, source, context);
  const rotation = result.text?.uprightRotation ?? 0;
  if (rotation === 0 || page.manualRotation !== null) return result;
  return runRecognizer(
    { ...page, detectedGeometry: { ...detectedGeometry, rotation } },
    source,
    context,
  );
}

/** Detects the page's geometry if that is still unknown, then reads and stores its Recognition. */
export async function recognizePage(
  page: Page,
  context: ProcessingContext,
): Promise<Pick<Page, 'detectedGeometry' | 'recognition'>> {
  const source = await readStoredImage(context.services, page.source);
  const readPage = needsGeometryDetection(page) ? detectGeometryAndRunRecognizer : runRecognizer;
  const result = await readPage(page, source, context).finally(() => source.dispose());

  const revision = createId();
  const recognition: Recognition = {
    ...result.size,
    lines: arrangeInReadingOrder(result.text?.lines ?? [], result.size),
    qrCodes: result.qrCodes ?? [],
    uprightRotation: result.text?.uprightRotation,
  };
  await context.services.fileStorage.writeFile(
    buildRecognitionPath(page.id, revision),
    JSON.stringify(recognition),
  );
  return {
    detectedGeometry: result.page.detectedGeometry,
    recognition: {
      key: computeRecognitionKey(result.page),
      revision,
      hasTextFailed: result.text === null,
      hasQrReadingFailed: result.qrCodes === null,
    },
  };
}
