import { AppError, convertToFailure } from '../../core/model/appError';
import type { Filing } from '../../core/model/filing';
import { waitForState } from '../../store/waitForState';
import { markAccessLost, resolveDestination } from '../destinations/destinationAccess';
import type { Runtime } from '../runtime';
import { rollBackDraftWrite } from '../saving/rollBackDraftWrite';
import { removeDiagramDraft } from './discardDiagramDraft';
import { updateDiagramDraft } from './editDiagramDraft';
import { recordDiagramFiling } from './recordDiagramFiling';
import { findAppendedDiagram, writeDiagram } from './writeDiagram';

async function fileDiagram(runtime: Runtime, diagramId: string): Promise<Filing> {
  const { diagramDrafts, filings } = runtime.stores;
  await waitForState(filings.state, ({ isLoaded }) => isLoaded);
  const draft = diagramDrafts.getRecord(diagramId);
  const appendedPaths = await findAppendedDiagram(runtime, draft);
  if (appendedPaths) return recordDiagramFiling(runtime, draft, appendedPaths);
  await rollBackDraftWrite(runtime, diagramDrafts, diagramId);
  return recordDiagramFiling(runtime, draft, await writeDiagram(runtime, draft));
}

async function recordFailure(runtime: Runtime, diagramId: string, error: unknown): Promise<void> {
  const failure = convertToFailure(error);
  await updateDiagramDraft(runtime, diagramId, { isSaving: false, failure });
  const { pendingWrite, destinationId } = runtime.stores.diagramDrafts.getRecord(diagramId);
  const destination = resolveDestination(runtime, pendingWrite?.destinationId ?? destinationId);
  if (failure.code === 'accessLost' && destination) await markAccessLost(runtime, destination.id);
}

/**
 * Files a DiagramDraft, and then removes it. After a rejection it is whole and holds the Failure.
 * A second call during or after a save rejects with `cancelled` and changes nothing.
 */
export async function saveDiagram(runtime: Runtime, diagramId: string): Promise<Filing> {
  const draft = runtime.stores.diagramDrafts.findRecord(diagramId);
  if (!draft || draft.isSaving) {
    throw new AppError('cancelled', `DiagramDraft ${diagramId} is already saving or saved`);
  }

  let filing: Filing;
  try {
    await updateDiagramDraft(runtime, diagramId, { isSaving: true, failure: null });
    filing = await fileDiagram(runtime, diagramId);
  } catch (error) {
    // On a full disk the Failure is kept in memory only, and the first error is the one to report.
    await recordFailure(runtime, diagramId, error).catch(() => undefined);
    throw error;
  }
  // The next launch repeats a removal that fails here.
  await removeDiagramDraft(runtime, diagramId).catch(() => undefined);
  return filing;
}
