import type { Runtime } from '../runtime';
import { buildOwnerDirectory } from '../storage/storagePaths';

/** Removes the Markup's record, photo and strokes, but not its Draft. */
export async function removeMarkup({ stores, services }: Runtime, markupId: string): Promise<void> {
  await stores.markups.removeRecord(markupId);
  await services.fileStorage.removeEntry(buildOwnerDirectory('markups', markupId));
}
