import { useState } from 'react';
import { type SaveControls, useSaveControls } from '../../../components/saving/useSaveControls';
import { useRecord } from '../../../hooks/useRecords';
import { useRuntime } from '../../../hooks/useRuntime';
import { saveDiagram } from '../../../workflows/diagram/saveDiagram';

interface DiagramSaveControls extends SaveControls {
  /** False once the append to a note has started, also on a screen that is opened meanwhile. */
  isCancellable: boolean;
}

export function useSaveDiagram(diagramId: string): DiagramSaveControls {
  const runtime = useRuntime();
  const storedDraft = useRecord(runtime.stores.diagramDrafts, diagramId);
  const [isCancellable, setIsCancellable] = useState(false);
  const openStatus = storedDraft?.isSaving ? 'saving' : 'idle';
  const controls = useSaveControls({
    draftId: diagramId,
    status: storedDraft ? openStatus : 'closed',
    isCancellable,
    runSave(signal) {
      setIsCancellable(true);
      return saveDiagram(runtime, diagramId, {
        signal,
        onAppendStart: () => setIsCancellable(false),
      });
    },
  });
  return { ...controls, isCancellable };
}
