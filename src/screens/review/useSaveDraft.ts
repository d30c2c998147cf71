import { useState } from 'react';
import { type SaveControls, useSaveControls } from '../../components/saving/useSaveControls';
import { useRecord } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { changeDraftState } from '../../workflows/drafts/draftLifecycle';
import { saveDraft } from '../../workflows/saving/saveDraft';
import type { SaveProgress } from '../../workflows/saving/saveProgress';
import type { Review } from './useReview';

export function useSaveDraft({
  draft,
  modelResult,
}: Review): SaveControls & { progress: SaveProgress } {
  const runtime = useRuntime();
  const initialProgress: SaveProgress = {
    phase: 'assembling',
    completedPageCount: 0,
    pageCount: draft.pages.length,
  };
  const [progress, setProgress] = useState(initialProgress);
  const storedState = useRecord(runtime.stores.drafts, draft.id)?.state ?? 'saved';
  const openStatus = storedState === 'saving' ? 'saving' : 'idle';

  const controls = useSaveControls({
    draftId: draft.id,
    status: storedState === 'saved' ? 'closed' : openStatus,
    runSave: async (signal) => {
      setProgress(initialProgress);
      if (draft.state === 'editing') await changeDraftState(runtime, draft.id, 'reviewing');
      await saveDraft(runtime, draft.id, { signal, onProgress: setProgress, modelResult });
    },
  });
  return { ...controls, progress };
}
