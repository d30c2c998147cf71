import type { Runtime } from '../runtime';
import { buildOwnerDirectory } from '../storage/storagePaths';

export async function discardMarkup(
  { stores, services }: Runtime,
  markupId: string,
): Promise<void> {
  await stores.markups.removeRecord(markupId);
  await services.fileStorage.removeEntry(buildOwnerDirectory('markups', markupId));
}
