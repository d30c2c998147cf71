import * as Haptics from 'expo-haptics';
import { router, useIsFocused, usePreventRemove } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { hasErrorCode } from '../../core/model/appError';
import { useRecord } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { returnToHome } from '../../navigation/routes';
import { changeDraftState } from '../../workflows/drafts/draftLifecycle';
import { saveDraft } from '../../workflows/saving/saveDraft';
import type { SaveProgress } from '../../workflows/saving/saveProgress';
import type { Review } from './useReview';

interface SaveControls {
  /** Null unless a save is running. */
  progress: SaveProgress | null;
  startSave(): void;
  cancelSave(): void;
}

/** Runs the save, and replaces the flow's screens with Saved when it has succeeded. */
export function useSave({ draft, modelResult }: Review): SaveControls {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const controllerRef = useRef<AbortController | null>(null);
  const initialProgress: SaveProgress = {
    phase: 'assembling',
    completedPageCount: 0,
    pageCount: draft.pages.length,
  };
  const [progress, setProgress] = useState(initialProgress);
  const storedState = useRecord(runtime.stores.drafts, draft.id)?.state ?? 'saved';
  const isSaved =
    useRecord(runtime.stores.filings, draft.id) !== undefined && storedState === 'saved';

  const cancelSave = (): void => controllerRef.current?.abort();
  usePreventRemove(storedState === 'saving', cancelSave);

  useEffect(() => {
    if (!isSaved || !isFocused) return;
    returnToHome();
    router.push(`/saved/${draft.id}`);
  }, [isSaved, isFocused, draft.id]);

  async function runSave(): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setProgress(initialProgress);
    try {
      if (draft.state === 'editing') await changeDraftState(runtime, draft.id, 'reviewing');
      await saveDraft(runtime, draft.id, {
        signal: controllerRef.current.signal,
        onProgress: setProgress,
        modelResult,
      });
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    } catch (error) {
      // The Draft now holds the Failure, which ReviewNotice shows.
      if (!hasErrorCode(error, 'cancelled'))
        void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
    }
    controllerRef.current = null;
  }

  return {
    progress: storedState === 'saving' || isSaved ? progress : null,
    startSave: () => void runSave(),
    cancelSave,
  };
}
