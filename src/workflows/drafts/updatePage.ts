import type { Page } from '../../core/model/page';
import type { Runtime } from '../runtime';

/** The queue notices a changed geometry, mode or redaction by itself. */
export function updatePage(
  runtime: Runtime,
  draftId: string,
  pageId: string,
  computeChanges: (page: Page) => Partial<Page>,
): Promise<void> {
  return runtime.stores.drafts.updateRecord(draftId, (draft) => ({
    ...draft,
    pages: draft.pages.map((page) =>
      page.id === pageId ? { ...page, ...computeChanges(page) } : page,
    ),
  }));
}
