import * as Haptics from 'expo-haptics';
import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { hasErrorCode } from '../../../core/model/appError';
import { useRecord } from '../../../hooks/useRecords';
import { useRuntime } from '../../../hooks/useRuntime';
import { returnToHome } from '../../../navigation/routes';
import { saveDiagram } from '../../../workflows/diagram/saveDiagram';

/** Returns the function that starts the save. Saved replaces the screen once it has succeeded. */
export function useSaveDiagram(diagramId: string): () => Promise<void> {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const hasDraft = useRecord(runtime.stores.diagramDrafts, diagramId) !== undefined;
  const isSaved = useRecord(runtime.stores.filings, diagramId) !== undefined && !hasDraft;

  useEffect(() => {
    if (!isSaved || !isFocused) return;
    returnToHome();
    router.push(`/saved/${diagramId}`);
  }, [isSaved, isFocused, diagramId]);

  return async () => {
    try {
      await saveDiagram(runtime, diagramId);
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    } catch (error) {
      // The DiagramDraft now holds the Failure, which SaveBar shows.
      if (hasErrorCode(error, 'cancelled')) return;
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
    }
  };
}
