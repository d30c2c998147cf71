import type { Runtime } from '../runtime';
import { enqueueDraftWrite } from '../saving/enqueueDraftWrite';
import { rollBackDraftWrite } from '../saving/rollBackDraftWrite';
import type { FilePaths } from '../vault/findFreeFileName';
import { findAppendedDiagram } from './writeDiagram';

/**
 * Rolls back an unfinished save, and resolves to null. Appended text cannot be taken back, so such
 * a save stays with its photo, and this resolves to its paths.
 */
export async function settleEarlierWrite(
  runtime: Runtime,
  diagramId: string,
): Promise<FilePaths | null> {
  const { diagramDrafts } = runtime.stores;
  const appendedPaths = await enqueueDraftWrite(runtime, diagramId, () =>
    findAppendedDiagram(runtime, diagramDrafts.getRecord(diagramId)),
  );
  if (!appendedPaths) await rollBackDraftWrite(runtime, diagramDrafts, diagramId);
  return appendedPaths;
}
