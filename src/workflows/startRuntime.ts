import { refreshAllDestinations } from './destinations/refreshDestination';
import { recoverDiagramDrafts } from './diagram/recoverDiagramDrafts';
import { finishInterruptedSplits } from './drafts/splitDraft';
import type { Runtime } from './runtime';
import { recoverDrafts } from './saving/recoverDrafts';
import { removeUnusedFiles } from './storage/removeUnusedFiles';
import { TEMPORARY_DIRECTORY } from './storage/storagePaths';

/** Runs `steps` in order, those after a failure too, and then rejects with the first error. */
async function runEveryStep(steps: (() => Promise<unknown>)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const runStep of steps) await runStep().catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}

async function finishStartup(runtime: Runtime, storageKeys: readonly string[]): Promise<void> {
  const { fileStorage } = runtime.services;
  const storedDrafts = runtime.stores.drafts.listRecords();
  const storedDiagramDrafts = runtime.stores.diagramDrafts.listRecords();
  const filingLoad = runtime.stores.filings.loadRecords(storageKeys);
  await runEveryStep([
    // Both start before a screen can create a file there.
    () =>
      Promise.all([fileStorage.removeEntry(TEMPORARY_DIRECTORY), fileStorage.clearCacheCopies()]),
    () => filingLoad,
    () => recoverDrafts(runtime, storedDrafts),
    () => recoverDiagramDrafts(runtime, storedDiagramDrafts),
    () => removeUnusedFiles(runtime),
    () => refreshAllDestinations(runtime),
  ]);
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
