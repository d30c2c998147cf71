import { useState } from 'react';
import type { Draft } from '../../core/model/draft';
import type { Page } from '../../core/model/page';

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
  if (draft.pages.length === 0) return null;

  const foundIndex = draft.pages.findIndex(({ id }) => id === pageId);
  const pageIndex = foundIndex >= 0 ? foundIndex : Math.min(lastIndex, draft.pages.length - 1);
  const page = draft.pages[pageIndex];
  if (page.id !== pageId) selectPage(page.id);
  if (pageIndex !== lastIndex) setLastIndex(pageIndex);
  return { draft, page, pageIndex, selectPage };
}
