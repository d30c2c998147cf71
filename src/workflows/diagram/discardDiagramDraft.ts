import { isDiagramDraftUntouched } from '../../core/model/diagramDraft';
import type { Runtime } from '../runtime';
import { rollBackDraftWrite } from '../saving/rollBackDraftWrite';
import { buildOwnerDirectory } from '../storage/storagePaths';
import { findAppendedDiagram } from './writeDiagram';

/** Removes the record and its private files, and nothing in its Destination. */
export async function removeDiagramDraft(runtime: Runtime, diagramId: string): Promise<void> {
  await runtime.stores.diagramDrafts.removeRecord(diagramId);
  await runtime.services.fileStorage.removeEntry(buildOwnerDirectory('diagrams', diagramId));
}

/** Appended text cannot be taken back, so the photo that it embeds stays too. */
async function rollBackDiagramWrite(runtime: Runtime, diagramId: string): Promise<void> {
  const { diagramDrafts } = runtime.stores;
  const draft = diagramDrafts.findRecord(diagramId);
  if (!draft?.pendingWrite || (await findAppendedDiagram(runtime, draft))) return;
  await rollBackDraftWrite(runtime, diagramDrafts, diagramId);
}

export async function discardDiagramDraft(runtime: Runtime, diagramId: string): Promise<void> {
  // A lost grant must not make a DiagramDraft impossible to discard.
  await rollBackDiagramWrite(runtime, diagramId).catch(() => undefined);
  await removeDiagramDraft(runtime, diagramId);
}

export async function discardIfUntouched(runtime: Runtime, diagramId: string): Promise<void> {
  const draft = runtime.stores.diagramDrafts.findRecord(diagramId);
  if (draft && isDiagramDraftUntouched(draft)) await removeDiagramDraft(runtime, diagramId);
}
