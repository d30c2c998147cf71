import { decodeImage } from '../../core/imaging/decodeImage';
import { renderPreviews } from '../../core/imaging/renderPreviews';
import type { DiagramDraft } from '../../core/model/diagramDraft';
import type { Filing } from '../../core/model/filing';
import type { SkiaApi } from '../../core/model/skiaApi';
import { requireDestination } from '../destinations/destinationAccess';
import { recordFiling } from '../filings/recordFiling';
import type { Runtime } from '../runtime';
import type { FilePaths } from '../vault/findFreeFileName';
import { planDiagramFiling } from './planDiagramFiling';

function renderThumbnail(skia: SkiaApi, photoBytes: Uint8Array): Uint8Array {
  const image = decodeImage(skia, photoBytes);
  try {
    return renderPreviews(skia, image).thumbnail.bytes;
  } finally {
    image.dispose();
  }
}

/** Adds the diagram that was written to `paths` to Home and Search. */
export async function recordDiagramFiling(
  runtime: Runtime,
  draft: DiagramDraft,
  { notePath, attachmentPath }: FilePaths,
): Promise<Filing> {
  const { skia, fileStorage } = runtime.services;
  const destination = requireDestination(runtime, draft.destinationId);
  const { title, date } = planDiagramFiling(runtime, draft, destination);
  const photoBytes =
    draft.photo && attachmentPath ? await fileStorage.readBytes(draft.photo.path) : null;
  const filing: Filing = {
    id: draft.id,
    kind: 'diagram',
    destinationId: destination.id,
    title,
    savedAt: new Date().toISOString(),
    documentDate: date,
    attachmentPath,
    attachmentByteCount: photoBytes?.length ?? 0,
    notePath,
    pageCount: photoBytes ? 1 : 0,
    templatePath: null,
    properties: [],
    total: null,
    sender: null,
  };
  await recordFiling(runtime, filing, {
    text: draft.diagramSource.trim(),
    thumbnailBytes: photoBytes && renderThumbnail(skia, photoBytes),
  });
  return filing;
}
