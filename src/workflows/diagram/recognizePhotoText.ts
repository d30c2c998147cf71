import { renderRecognitionImage } from '../../core/imaging/renderRecognitionImage';
import type { Rotation } from '../../core/model/geometry';
import { createId } from '../../core/model/id';
import { IDENTITY_GEOMETRY, type StoredImage } from '../../core/model/page';
import type { PageText } from '../../core/model/recognition';
import { createYieldIfDue } from '../../core/model/timeSlice';
import { sanitizeLines } from '../../core/ocr/sanitizeLines';
import type { Runtime } from '../runtime';
import { readStoredImage } from '../storage/readStoredImage';
import { TEMPORARY_DIRECTORY } from '../storage/storagePaths';

async function recognizeImage(
  { services, stores }: Runtime,
  { path, width, height }: StoredImage,
): Promise<PageText & { uprightRotation: Rotation }> {
  const { lines, uprightRotation } = await services.recognizer.recognizeText(
    services.fileStorage.getUri(path),
    stores.settings.getSettings().textLanguages,
  );
  return { lines: sanitizeLines(lines), width, height, uprightRotation };
}

async function writeRotatedCopy(
  { services }: Runtime,
  photo: StoredImage,
  rotation: Rotation,
): Promise<StoredImage> {
  const source = await readStoredImage(services, photo);
  const { bytes, ...size } = await renderRecognitionImage(
    services.skia,
    source,
    { ...IDENTITY_GEOMETRY, rotation },
    createYieldIfDue(),
  ).finally(() => source.dispose());
  const path = `${TEMPORARY_DIRECTORY}/${createId()}.jpg`;
  await services.fileStorage.writeFile(path, bytes);
  return { path, ...size };
}

/** Positions refer to the upright photo, so a photo whose text is sideways is read twice. */
export async function recognizePhotoText(runtime: Runtime, photo: StoredImage): Promise<PageText> {
  const text = await recognizeImage(runtime, photo);
  if (text.uprightRotation === 0) return text;
  const uprightCopy = await writeRotatedCopy(runtime, photo, text.uprightRotation);
  return recognizeImage(runtime, uprightCopy).finally(() =>
    runtime.services.fileStorage.removeEntry(uprightCopy.path),
  );
}
