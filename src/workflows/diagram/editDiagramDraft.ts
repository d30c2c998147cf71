import { createDiagramDraft, type DiagramDraft } from '../../core/model/diagramDraft';
import type { Runtime } from '../runtime';

/** Does nothing when the DiagramDraft exists. */
export async function startDiagramDraft({ stores }: Runtime, diagramId: string): Promise<void> {
  if (stores.diagramDrafts.findRecord(diagramId)) return;
  const createdAt = new Date().toISOString();
  await stores.diagramDrafts.putRecord(createDiagramDraft({ id: diagramId, createdAt }));
}

export function updateDiagramDraft(
  { stores }: Runtime,
  diagramId: string,
  changes: Partial<DiagramDraft>,
): Promise<void> {
  return stores.diagramDrafts.updateRecord(diagramId, (draft) => ({ ...draft, ...changes }));
}
