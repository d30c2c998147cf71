import { AppError } from '../../core/model/appError';
import { getPageStatus, isPagePending } from '../../core/model/pageStatus';
import { waitForState } from '../../store/waitForState';
import type { Runtime } from '../runtime';
import type { SaveMonitor } from './saveProgress';

/** Resolves when every page has a current output. Rejects with `pageUnreadable` or `cancelled`. */
export async function waitForPages(
  { stores: { drafts }, pageQueue }: Runtime,
  draftId: string,
  { signal, onProgress }: SaveMonitor = {},
): Promise<void> {
  pageQueue.prioritizeDraft(draftId);
  const areAllPagesProcessed = (): boolean => {
    const pages = drafts.findRecord(draftId)?.pages ?? [];
    const pendingCount = pages.filter(isPagePending).length;
    if (pendingCount > 0) {
      onProgress?.({
        phase: 'reading',
        completedPageCount: pages.length - pendingCount,
        pageCount: pages.length,
      });
    }
    return pendingCount === 0;
  };
  await waitForState(drafts.state, areAllPagesProcessed, signal);

  const failedIndex = drafts
    .getRecord(draftId)
    .pages.findIndex((page) => getPageStatus(page) === 'failed');
  if (failedIndex >= 0) {
    throw new AppError('pageUnreadable', `pageIndex ${failedIndex} has no output`, {
      pageNumber: failedIndex + 1,
    });
  }
}
