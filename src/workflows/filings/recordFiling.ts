import type { Filing } from '../../core/model/filing';
import { createSearchEntry } from '../../core/search/searchEntries';
import type { Runtime } from '../runtime';
import { readThumbnail } from '../storage/readThumbnail';
import {
  buildFilingTextPath,
  buildOwnerDirectory,
  findFilingThumbnailPath,
} from '../storage/storagePaths';
import { readFilingText } from './readFilingText';

interface FilingContent {
  /** Already redacted. */
  text: string;
  /** A JPEG 256 px wide. Null when the Filing has no attachment. */
  thumbnailBytes: Uint8Array | null;
}

/** Adds a finished save to Home and Search. The record is written last. */
export async function recordFiling(
  { services: { fileStorage }, stores, searchIndex }: Runtime,
  filing: Filing,
  { text, thumbnailBytes }: FilingContent,
): Promise<void> {
  const thumbnailPath = findFilingThumbnailPath(filing);
  await fileStorage.writeFile(buildFilingTextPath(filing.id), text);
  if (thumbnailPath && thumbnailBytes) await fileStorage.writeFile(thumbnailPath, thumbnailBytes);
  await searchIndex.updateEntry(filing.id, createSearchEntry(filing, text));
  await stores.filings.putRecord(filing);
}

/** Removes all that the app keeps of a Filing, and nothing in its Destination. */
export async function removeFiling(
  { services, stores, searchIndex }: Runtime,
  filingId: string,
): Promise<void> {
  await stores.filings.removeRecord(filingId);
  await services.fileStorage.removeEntry(buildOwnerDirectory('filings', filingId));
  await searchIndex.updateEntry(filingId, null);
}

/** Resolves to the function that undoes the removal. */
export async function removeFilingWithUndo(
  runtime: Runtime,
  filing: Filing,
): Promise<() => Promise<void>> {
  const { fileStorage } = runtime.services;
  const text = await readFilingText(fileStorage, filing.id);
  const thumbnailBytes = await readThumbnail(fileStorage, findFilingThumbnailPath(filing));
  await removeFiling(runtime, filing.id);
  return () => recordFiling(runtime, filing, { text, thumbnailBytes });
}
