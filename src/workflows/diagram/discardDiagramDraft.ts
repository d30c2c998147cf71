import { isDiagramDraftUntouched } from '../../core/model/diagramDraft';
import type { Runtime } from '../runtime';
import { buildOwnerDirectory } from '../storage/storagePaths';
import { settleEarlierWrite } from './settleEarlierWrite';

/** Removes the record and its private files, and nothing in its Destination. */
export async function removeDiagramDraft(runtime: Runtime, diagramId: string): Promise<void> {
  await runtime.stores.diagramDrafts.removeRecord(diagramId);
  await runtime.services.fileStorage.removeEntry(buildOwnerDirectory('diagrams', diagramId));
}

export async function discardDiagramDraft(runtime: Runtime, diagramId: string): Promise<void> {
  const draft = runtime.stores.diagramDrafts.findRecord(diagramId);
  // A lost grant must not make a DiagramDraft impossible to discard.
  if (draft?.pendingWrite) await settleEarlierWrite(runtime, diagramId).catch(() => undefined);
  await removeDiagramDraft(runtime, diagramId);
}

export async function discardIfUntouched(runtime: Runtime, diagramId: string): Promise<void> {
  const draft = runtime.stores.diagramDrafts.findRecord(diagramId);
  if (draft && isDiagramDraftUntouched(draft)) await removeDiagramDraft(runtime, diagramId);
}
