import { MAX_PAGE_COUNT, transitionDraft } from '../../core/model/draft';
import type { Page } from '../../core/model/page';
import type { Runtime } from '../runtime';
import { decodePages, type ImportRequest } from './decodePages';
import { removeDetachedPage } from './detachedPage';
import type { ImportResult } from './importPages';

/**
 * Replaces the page with `pageId` by the pages of `request.files`. Aborting, or any unreadable
 * file, leaves the Draft unchanged.
 */
export async function replacePage(
  runtime: Runtime,
  request: ImportRequest & { draftId: string },
  pageId: string,
): Promise<ImportResult> {
  const { drafts } = runtime.stores;
  const { draftId, signal } = request;
  const otherPageCount = drafts.getRecord(draftId).pages.length - 1;
  const newPages: Page[] = [];
  const failures = await decodePages(runtime, request, {
    getCapacity: () => MAX_PAGE_COUNT - otherPageCount - newPages.length,
    addPage: async (page) => void newPages.push(page),
  });

  const draft = drafts.findRecord(draftId);
  const isComplete = !signal?.aborted && failures.every(({ code }) => code === 'pageLimitExceeded');
  if (!isComplete || newPages.length === 0 || !draft?.pages.some(({ id }) => id === pageId)) {
    for (const { id } of newPages) await removeDetachedPage(runtime, id);
    return { draftIds: [], importedPageCount: 0, failures };
  }

  const pages = draft.pages.flatMap((page) => (page.id === pageId ? newPages : [page]));
  for (const { id } of newPages) runtime.detachedPages.delete(id);
  await drafts.putRecord(transitionDraft({ ...draft, pages }, 'editing'));
  await removeDetachedPage(runtime, pageId);
  return { draftIds: [draftId], importedPageCount: newPages.length, failures };
}
