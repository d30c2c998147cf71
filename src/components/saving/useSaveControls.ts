import * as Haptics from 'expo-haptics';
import { router, useIsFocused, usePreventRemove } from 'expo-router';
import { useEffect, useRef } from 'react';
import { hasErrorCode } from '../../core/model/appError';
import { useRecord } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { returnToHome } from '../../navigation/routes';

interface SaveTarget {
  /** The id of the Draft or DiagramDraft, which its Filing takes over. */
  draftId: string;
  /** `closed` once the record is saved or removed. */
  status: 'idle' | 'saving' | 'closed';
  /** While false, going back leaves the save running. The default is true. */
  isCancellable?: boolean;
  /** It stores its Failure on the record, from where the screen shows it. */
  runSave(signal: AbortSignal): Promise<unknown>;
}

export interface SaveControls {
  /** It stays true after a success, until Saved has replaced the screen. */
  isSaving: boolean;
  startSave(): void;
  cancelSave(): void;
}

/** Going back cancels a running save. After a success, Saved replaces the flow's screens. */
export function useSaveControls({
  draftId,
  status,
  isCancellable = true,
  runSave,
}: SaveTarget): SaveControls {
  const isFocused = useIsFocused();
  const controllerRef = useRef<AbortController | null>(null);
  const filing = useRecord(useRuntime().stores.filings, draftId);
  const isSaved = filing !== undefined && status === 'closed';
  const cancelSave = (): void => controllerRef.current?.abort();

  usePreventRemove(status === 'saving' && isCancellable, cancelSave);
  useEffect(() => {
    if (!isSaved || !isFocused) return;
    returnToHome();
    router.push(`/saved/${draftId}`);
  }, [isSaved, isFocused, draftId]);

  async function startSave(): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    try {
      await runSave(controllerRef.current.signal);
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    } catch (error) {
      if (!hasErrorCode(error, 'cancelled')) {
        void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
      }
    }
    controllerRef.current = null;
  }

  return {
    isSaving: status === 'saving' || isSaved,
    startSave: () => void startSave(),
    cancelSave,
  };
}
