import type { DiagramDraft } from '../../core/model/diagramDraft';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import { updateDiagramDraft } from '../../workflows/diagram/editDiagramDraft';

/** Returns a function that stores changes to the DiagramDraft, and shows a failure to do so. */
export function useUpdateDiagram(diagramId: string): (changes: Partial<DiagramDraft>) => void {
  const runtime = useRuntime();
  const showError = useShowError();
  return (changes) => void updateDiagramDraft(runtime, diagramId, changes).catch(showError);
}
