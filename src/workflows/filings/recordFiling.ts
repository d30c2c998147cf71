import type { Filing } from '../../core/model/filing';
import type { Runtime } from '../runtime';
import { buildFilingTextPath, buildFilingThumbnailPath } from '../storage/storagePaths';

interface FilingContent {
  /** Already redacted. */
  text: string;
  /** A JPEG 256 px wide. Null when the Filing has no attachment. */
  thumbnailBytes: Uint8Array | null;
}

/** Adds a finished save to Home and Search. The record is written last. */
export async function recordFiling(
  { services: { fileStorage }, stores }: Runtime,
  filing: Filing,
  { text, thumbnailBytes }: FilingContent,
): Promise<void> {
  await fileStorage.writeFile(buildFilingTextPath(filing.id), text);
  if (thumbnailBytes)
    await fileStorage.writeFile(buildFilingThumbnailPath(filing.id), thumbnailBytes);
  await stores.filings.putRecord(filing);
}
