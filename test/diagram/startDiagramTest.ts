import type { DiagramDraft } from '../../src/core/model/diagramDraft';
import { updateDiagramDraft } from '../../src/workflows/diagram/editDiagramDraft';
import { storeDiagramPhoto } from '../../src/workflows/diagram/storeDiagramPhoto';
import { createPageFixture } from '../fixtures/createPageFixture';
import { startTestRuntime } from '../support/startTestRuntime';

export const DIAGRAM_ID = 'diagram1';
export const DIAGRAM_SOURCE = 'flowchart TD\n  A[Pay] --> B[Ship]';

/** A runtime with one DiagramDraft, whose photo has the label "Pay" unless `photoOptions` differ. */
export async function startDiagramTest(
  changes: Partial<DiagramDraft> = {},
  photoOptions: Parameters<typeof createPageFixture>[1] = { lines: ['Pay'] },
) {
  const { services, runtime } = await startTestRuntime();
  const destinationId = runtime.stores.destinations.listRecords()[0].id;
  await storeDiagramPhoto(runtime, DIAGRAM_ID, createPageFixture(services, photoOptions));
  await updateDiagramDraft(runtime, DIAGRAM_ID, {
    createdAt: '2025-03-04T12:00:00',
    destinationId,
    ...changes,
  });
  return { services, runtime, getDraft: () => runtime.stores.diagramDrafts.getRecord(DIAGRAM_ID) };
}
