import * as Haptics from 'expo-haptics';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { usePageQueuePause } from '../../hooks/usePageQueuePause';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import { movePage } from '../../workflows/drafts/editPages';
import { computeTargetIndex, type MoveAction } from './moveActions';

interface PageReordering {
  startDrag(): void;
  endDrag(pageId: string, targetIndex: number): void;
  /** Keeps its identity between renders. */
  runMoveAction(pageId: string, action: MoveAction): void;
}

export function usePageReordering(draftId: string): PageReordering {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showError = useShowError();
  const { pauseQueue, resumeQueue } = usePageQueuePause();

  function startDrag(): void {
    pauseQueue();
    void Haptics.selectionAsync();
  }

  function endDrag(pageId: string, targetIndex: number): void {
    movePage(runtime, draftId, pageId, targetIndex).catch(showError);
    resumeQueue();
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  }

  const runMoveAction = useCallback(
    (pageId: string, action: MoveAction) => {
      const { pages } = runtime.stores.drafts.getRecord(draftId);
      const pageIndex = pages.findIndex(({ id }) => id === pageId);
      const targetIndex = computeTargetIndex(action, pageIndex, pages.length);
      movePage(runtime, draftId, pageId, targetIndex).catch(showError);
      AccessibilityInfo.announceForAccessibility(
        t('pages.move.result', { pageNumber: targetIndex + 1, pageCount: pages.length }),
      );
    },
    [runtime, draftId, showError, t],
  );

  return { startDrag, endDrag, runMoveAction };
}
