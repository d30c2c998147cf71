import { hasErrorCode } from '../../core/model/appError';
import type { Page } from '../../core/model/page';
import type { Runtime } from '../runtime';
import { insertPages, removePages } from './editPages';

interface PageDeletion {
  draftId: string;
  page: Page;
  pageIndex: number;
}

/** Undoes a deletion. Does nothing once it is undone, or once the Draft is saved or discarded. */
export async function restorePage(
  runtime: Runtime,
  { draftId, page, pageIndex }: PageDeletion,
): Promise<void> {
  if (!runtime.detachedPages.has(page.id)) return;
  runtime.detachedPages.delete(page.id);
  try {
    await insertPages(runtime, draftId, pageIndex, [page]);
  } catch (error) {
    if (hasErrorCode(error, 'pageLimitExceeded')) runtime.detachedPages.set(page.id, draftId);
    throw error;
  }
}

/**
 * Takes a page out of its Draft, and keeps its files for `restorePage` until the Draft is removed
 * or the app restarts. Resolves to null when the Draft has no such page.
 */
export async function deletePage(
  runtime: Runtime,
  draftId: string,
  pageId: string,
): Promise<PageDeletion | null> {
  const { pages } = runtime.stores.drafts.getRecord(draftId);
  const pageIndex = pages.findIndex(({ id }) => id === pageId);
  if (pageIndex < 0) return null;

  // The queue keeps only the source image of a page that is deleted during its processing step.
  const isActive = runtime.pageQueue.state.getState().activePageId === pageId;
  const page = isActive
    ? { ...pages[pageIndex], recognition: null, output: null }
    : pages[pageIndex];
  const deletion = { draftId, page, pageIndex };

  runtime.detachedPages.set(pageId, draftId);
  try {
    await removePages(runtime, draftId, [pageId]);
  } catch (error) {
    // The stored record still has the page, so only the state in memory needs it back.
    await restorePage(runtime, deletion).catch(() => undefined);
    throw error;
  }
  return deletion;
}
