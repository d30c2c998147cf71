import { refreshAllDestinations } from './destinations/refreshDestination';
import { recoverDiagramDrafts } from './diagram/recoverDiagramDrafts';
import { finishInterruptedSplits } from './drafts/splitDraft';
import type { Runtime } from './runtime';
import { recoverDrafts } from './saving/recoverDrafts';
import { removeUnusedFiles } from './storage/removeUnusedFiles';
import { TEMPORARY_DIRECTORY } from './storage/storagePaths';

async function finishStartup(runtime: Runtime, storageKeys: readonly string[]): Promise<void> {
  const { fileStorage } = runtime.services;
  const storedDrafts = runtime.stores.drafts.listRecords();
  const storedDiagramDrafts = runtime.stores.diagramDrafts.listRecords();
  await Promise.all([
    runtime.stores.filings.loadRecords(storageKeys),
    fileStorage.removeEntry(TEMPORARY_DIRECTORY),
    fileStorage.clearCacheCopies(),
  ]);
  await recoverDrafts(runtime, storedDrafts);
  await recoverDiagramDrafts(runtime, storedDiagramDrafts);
  await removeUnusedFiles(runtime);
  await refreshAllDestinations(runtime);
}

/**
 * Resolves once the first screen can be shown. Loading the Filings, recovering from a kill and
 * reading the vaults' settings go on in `backgroundWork`.
 */
export async function startRuntime(runtime: Runtime): Promise<{ backgroundWork: Promise<void> }> {
  const { settings, destinations, drafts, markups, diagramDrafts } = runtime.stores;
  const storageKeys = await runtime.services.recordStorage.getAllKeys();
  await Promise.all([
    settings.loadSettings(),
    ...[destinations, drafts, markups, diagramDrafts].map((store) =>
      store.loadRecords(storageKeys),
    ),
  ]);
  await finishInterruptedSplits(runtime);
  runtime.pageQueue.startProcessing();
  return { backgroundWork: finishStartup(runtime, storageKeys) };
}
