import { type SaveControls, useSaveControls } from '../../../components/saving/useSaveControls';
import { useRecord } from '../../../hooks/useRecords';
import { useRuntime } from '../../../hooks/useRuntime';
import { saveDiagram } from '../../../workflows/diagram/saveDiagram';

export function useSaveDiagram(diagramId: string): SaveControls {
  const runtime = useRuntime();
  const storedDraft = useRecord(runtime.stores.diagramDrafts, diagramId);
  const openStatus = storedDraft?.isSaving ? 'saving' : 'idle';
  return useSaveControls({
    draftId: diagramId,
    status: storedDraft ? openStatus : 'closed',
    runSave: (signal) => saveDiagram(runtime, diagramId, signal),
  });
}
