import type { Failure } from '../../core/model/appError';
import { MAX_PAGE_COUNT, transitionDraft } from '../../core/model/draft';
import type { Page } from '../../core/model/page';
import { startDraft } from '../drafts/draftLifecycle';
import type { Runtime } from '../runtime';
import { decodePages, type ImportRequest, type PageSource } from './decodePages';
import { findInterruptedDraft, insertImportedPage } from './importCheckpoint';

export interface ImportResult {
  /** The Drafts that hold the imported pages. */
  draftIds: string[];
  /** A resumed import also counts the pages from before the kill. */
  importedPageCount: number;
  /** One for each file that could not be read, and one if the page limit left pages out. */
  failures: Failure[];
}

/**
 * Appends the pages of `request.files` to a Draft in order. An unreadable file does not stop the
 * others, and aborting keeps the pages that were already appended. Files that are offered again
 * after a kill continue their earlier Draft, and a page that failed then is tried again.
 */
export async function importPages(runtime: Runtime, request: ImportRequest): Promise<ImportResult> {
  const { drafts } = runtime.stores;
  const interruptedDraft = findInterruptedDraft(drafts.listRecords(), request.files);
  let draftId = request.draftId ?? interruptedDraft?.id;
  let importedPageCount = interruptedDraft?.pages.length ?? 0;

  function getCapacity(): number {
    const draft = draftId === undefined ? undefined : drafts.findRecord(draftId);
    return MAX_PAGE_COUNT - (draft?.pages.length ?? 0);
  }

  async function addPage(page: Page, source: PageSource): Promise<void> {
    draftId ??= await startDraft(runtime);
    importedPageCount++;
    runtime.detachedPages.delete(page.id);
    await drafts.updateRecord(draftId, (draft) =>
      transitionDraft(insertImportedPage(draft, page, source, request), 'editing'),
    );
  }

  const failures = await decodePages(runtime, request, { getCapacity, addPage });
  const draftIds = draftId !== undefined && importedPageCount > 0 ? [draftId] : [];
  return { draftIds, importedPageCount, failures };
}
