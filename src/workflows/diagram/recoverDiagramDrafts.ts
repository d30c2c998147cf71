import type { DiagramDraft } from '../../core/model/diagramDraft';
import type { Runtime } from '../runtime';
import { discardIfUntouched, removeDiagramDraft } from './discardDiagramDraft';
import { updateDiagramDraft } from './editDiagramDraft';
import { recordDiagramFiling } from './recordDiagramFiling';
import { settleEarlierWrite } from './settleEarlierWrite';

/** Appended text cannot be taken back, so such a save is finished. Any other is rolled back. */
async function settleInterruptedSave(runtime: Runtime, draft: DiagramDraft): Promise<void> {
  const appendedPaths = await settleEarlierWrite(runtime, draft.id);
  if (appendedPaths) await recordDiagramFiling(runtime, draft, appendedPaths);
}

async function recoverDiagramDraft(runtime: Runtime, draft: DiagramDraft): Promise<void> {
  if (!draft.isSaving) return discardIfUntouched(runtime, draft.id);
  const hasFiling = (): boolean => runtime.stores.filings.findRecord(draft.id) !== undefined;
  // The user's retry repeats a step that fails here.
  if (!hasFiling()) await settleInterruptedSave(runtime, draft).catch(() => undefined);
  if (hasFiling()) return removeDiagramDraft(runtime, draft.id);
  await updateDiagramDraft(runtime, draft.id, {
    isSaving: false,
    failure: { code: 'interrupted', parameters: {} },
  });
}

/** Settles the DiagramDrafts that the previous launch left untouched or in the middle of a save. */
export async function recoverDiagramDrafts(
  runtime: Runtime,
  storedDrafts: DiagramDraft[],
): Promise<void> {
  for (const draft of storedDrafts) await recoverDiagramDraft(runtime, draft);
}
