import type { Runtime } from '../runtime';
import { rollBackDraftWrite } from '../saving/rollBackDraftWrite';
import { buildOwnerDirectory } from '../storage/storagePaths';

export async function discardDiagramDraft(runtime: Runtime, diagramId: string): Promise<void> {
  const { diagramDrafts } = runtime.stores;
  // A lost grant must not make a DiagramDraft impossible to discard.
  await rollBackDraftWrite(runtime, diagramDrafts, diagramId).catch(() => undefined);
  await diagramDrafts.removeRecord(diagramId);
  await runtime.services.fileStorage.removeEntry(buildOwnerDirectory('diagrams', diagramId));
}
