import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from '../../hooks/useRuntime';

export interface PageItem {
  pageId: string;
  isLast: boolean;
  isSelected: boolean;
  isProcessing: boolean;
}

/** The grid renders each item whose identity changed, so idle pages keep theirs between renders. */
export function usePageItems(draftId: string, selectedPageId: string): PageItem[] {
  const { stores, pageQueue } = useRuntime();
  const activePageId = useStore(pageQueue.state, (state) => state.activePageId);
  const pageIds = useStore(
    stores.drafts.state,
    useShallow(({ records }) => records[draftId]?.pages.map(({ id }) => id) ?? []),
  );
  const idleItems = useMemo(
    () =>
      pageIds.map((pageId) => ({
        pageId,
        isLast: pageId === pageIds.at(-1),
        isSelected: false,
        isProcessing: false,
      })),
    [pageIds],
  );
  return idleItems.map((item) => {
    const isSelected = item.pageId === selectedPageId;
    const isProcessing = item.pageId === activePageId;
    return isSelected || isProcessing ? { ...item, isSelected, isProcessing } : item;
  });
}
