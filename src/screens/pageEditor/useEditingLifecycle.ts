import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { useShowToast } from '../../components/toast/ToastProvider';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import { discardDraftIfEmpty, resumeEditing } from '../../workflows/drafts/editingLifecycle';

/** Keeps the Draft in `editing` while the editor is focused. Leaving ends Undo and an empty Draft. */
export function useEditingLifecycle(draftId: string): void {
  const runtime = useRuntime();
  const showToast = useShowToast();
  const showError = useShowError();

  useFocusEffect(
    useCallback(
      () => void resumeEditing(runtime, draftId).catch(showError),
      [runtime, draftId, showError],
    ),
  );

  const finishEditing = useEffectEvent(() => {
    showToast(null);
    discardDraftIfEmpty(runtime, draftId).catch(showError);
  });
  useEffect(() => () => finishEditing(), []);
}
