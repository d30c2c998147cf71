import type { Page } from '../../core/model/page';
import type { Runtime } from '../runtime';

/** The page queue observes the Drafts, so it processes a changed page without a call. */
export function updatePages(
  runtime: Runtime,
  draftId: string,
  update: (pages: Page[]) => Page[],
): Promise<void> {
  return runtime.stores.drafts.updateRecord(draftId, (draft) => ({
    ...draft,
    pages: update(draft.pages),
  }));
}

export function updatePage(
  runtime: Runtime,
  draftId: string,
  pageId: string,
  computeChanges: (page: Page) => Partial<Page>,
): Promise<void> {
  return updatePages(runtime, draftId, (pages) =>
    pages.map((page) => (page.id === pageId ? { ...page, ...computeChanges(page) } : page)),
  );
}
