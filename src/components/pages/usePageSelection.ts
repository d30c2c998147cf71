import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import type { Draft } from '../../core/model/draft';
import type { Page } from '../../core/model/page';

/** The selection of the focused screen. The Draft's screens below it follow. */
const focusedSelection = createStore<{ draftId?: string; pageId?: string }>(() => ({}));

export function selectPageInCoveredScreens(draftId: string, pageId: string | undefined): void {
  focusedSelection.setState({ draftId, pageId });
}

export interface PageSelection {
  draft: Draft;
  page: Page;
  pageIndex: number;
  /** Keeps its identity between renders. */
  selectPage(pageId: string): void;
}

/**
 * The selection follows a page that moves. When that page is deleted or rescanned, it passes to the
 * page at the same index. Null for a Draft without pages.
 */
export function usePageSelection(draft: Draft, initialPageId?: string): PageSelection | null {
  const [pageId, selectPage] = useState(initialPageId);
  const [lastIndex, setLastIndex] = useState(0);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) selectPageInCoveredScreens(draft.id, pageId);
  }, [isFocused, draft.id, pageId]);
  useEffect(
    () =>
      focusedSelection.subscribe((selection) => {
        if (!isFocused && selection.draftId === draft.id) selectPage(selection.pageId);
      }),
    [isFocused, draft.id],
  );

  if (draft.pages.length === 0) return null;

  const foundIndex = draft.pages.findIndex(({ id }) => id === pageId);
  const pageIndex = foundIndex >= 0 ? foundIndex : Math.min(lastIndex, draft.pages.length - 1);
  const page = draft.pages[pageIndex];
  if (page.id !== pageId) selectPage(page.id);
  if (pageIndex !== lastIndex) setLastIndex(pageIndex);
  return { draft, page, pageIndex, selectPage };
}
