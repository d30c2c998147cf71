import { AppError, convertToFailure, throwIfAborted } from '../../core/model/appError';
import type { Filing } from '../../core/model/filing';
import { waitForState } from '../../store/waitForState';
import { markAccessLost, resolveDestination } from '../destinations/destinationAccess';
import type { Runtime } from '../runtime';
import { abandonAfterAbort } from '../saving/abandonAfterAbort';
import { enqueueDraftWrite } from '../saving/enqueueDraftWrite';
import type { FilePaths } from '../vault/findFreeFileName';
import { removeDiagramDraft } from './discardDiagramDraft';
import { updateDiagramDraft } from './editDiagramDraft';
import { recordDiagramFiling } from './recordDiagramFiling';
import { settleEarlierWrite } from './settleEarlierWrite';
import { type DiagramSaveOptions, writeDiagram } from './writeDiagram';

async function writeDiagramOnce(
  runtime: Runtime,
  diagramId: string,
  options: DiagramSaveOptions,
): Promise<FilePaths> {
  const { diagramDrafts, filings } = runtime.stores;
  await waitForState(filings.state, ({ isLoaded }) => isLoaded);
  const appendedPaths = await settleEarlierWrite(runtime, diagramId);
  if (appendedPaths) return appendedPaths;
  throwIfAborted(options.signal);
  return enqueueDraftWrite(runtime, diagramId, () =>
    writeDiagram(runtime, diagramDrafts.getRecord(diagramId), options),
  );
}

/** Appended text cannot be taken back, so an append that has started is never abandoned. */
function writeUnlessCancelled(
  runtime: Runtime,
  diagramId: string,
  { signal, onAppendStart }: DiagramSaveOptions,
): Promise<FilePaths> {
  let hasAppendStarted = false;
  const write = writeDiagramOnce(runtime, diagramId, {
    signal,
    onAppendStart() {
      hasAppendStarted = true;
      onAppendStart?.();
    },
  });
  return abandonAfterAbort(write, signal).catch((error: unknown) => {
    if (hasAppendStarted) return write;
    throw error;
  });
}

async function recordFailure(runtime: Runtime, diagramId: string, error: unknown): Promise<void> {
  const failure = convertToFailure(error);
  if (failure.code === 'cancelled') {
    // The provider may still be writing. A retry or a discard repeats a rollback that fails here.
    settleEarlierWrite(runtime, diagramId).catch(() => undefined);
    return updateDiagramDraft(runtime, diagramId, { isSaving: false });
  }
  await updateDiagramDraft(runtime, diagramId, { isSaving: false, failure });
  const { pendingWrite, destinationId } = runtime.stores.diagramDrafts.getRecord(diagramId);
  const destination = resolveDestination(runtime, pendingWrite?.destinationId ?? destinationId);
  if (failure.code === 'accessLost' && destination) await markAccessLost(runtime, destination.id);
}

/**
 * Files a DiagramDraft, and then removes it. After a rejection it is whole, and holds the Failure
 * unless `signal` cancelled the save. A second call during or after a save rejects with `cancelled`
 * and changes nothing.
 */
export async function saveDiagram(
  runtime: Runtime,
  diagramId: string,
  options: DiagramSaveOptions = {},
): Promise<Filing> {
  const draft = runtime.stores.diagramDrafts.findRecord(diagramId);
  if (!draft || draft.isSaving) {
    throw new AppError('cancelled', `DiagramDraft ${diagramId} is already saving or saved`);
  }

  let filing: Filing;
  try {
    await updateDiagramDraft(runtime, diagramId, { isSaving: true, failure: null });
    const paths = await writeUnlessCancelled(runtime, diagramId, options);
    filing = await recordDiagramFiling(runtime, draft, paths);
  } catch (error) {
    // On a full disk the Failure is kept in memory only, and the first error is the one to report.
    await recordFailure(runtime, diagramId, error).catch(() => undefined);
    throw error;
  }
  // The next launch repeats a removal that fails here.
  await removeDiagramDraft(runtime, diagramId).catch(() => undefined);
  return filing;
}
