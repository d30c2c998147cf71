import { createDraft, transitionDraft } from '../../core/model/draft';
import { compareNewestFirst, createId } from '../../core/model/id';
import type { Runtime } from '../runtime';
import { insertPages, removePages } from './editPages';

/**
 * Moves the pages from `pageIndex` on into a new Draft, and resolves to its id. The new Draft is
 * stored first, so a kill leaves those pages in both Drafts and never in neither.
 */
export async function splitDraft(
  runtime: Runtime,
  draftId: string,
  pageIndex: number,
): Promise<string> {
  const { drafts } = runtime.stores;
  const { kind, destinationId, pages } = drafts.getRecord(draftId);
  if (pageIndex < 1 || pageIndex >= pages.length) {
    throw new Error(`pageIndex ${pageIndex} is outside 1..${pages.length - 1}`);
  }
  const movedPages = pages.slice(pageIndex);
  const newDraft = createDraft({
    id: createId(),
    kind,
    destinationId,
    createdAt: new Date().toISOString(),
  });
  try {
    await drafts.putRecord(transitionDraft({ ...newDraft, pages: movedPages }, 'editing'));
  } catch (error) {
    // The record exists in memory only.
    await drafts.removeRecord(newDraft.id).catch(() => undefined);
    throw error;
  }
  const movedPageIds = movedPages.map(({ id }) => id);
  await removePages(runtime, draftId, movedPageIds);
  return newDraft.id;
}

/** Appends the pages of the Draft that `splitDraft` created to the Draft that they came from. */
export async function undoSplit(
  runtime: Runtime,
  draftId: string,
  newDraftId: string,
): Promise<void> {
  const { drafts } = runtime.stores;
  const { pages } = drafts.getRecord(newDraftId);
  try {
    await insertPages(runtime, draftId, drafts.getRecord(draftId).pages.length, pages);
  } catch (error) {
    await finishInterruptedSplits(runtime);
    throw error;
  }
  await drafts.removeRecord(newDraftId);
}

/**
 * Leaves a page that is in two Drafts to the newer one. It must run before the queue starts and
 * before any Draft can be removed, since both assume that a page's files have one owner.
 */
export async function finishInterruptedSplits(runtime: Runtime): Promise<void> {
  const newestFirst = runtime.stores.drafts.listRecords().sort(compareNewestFirst);
  const ownedPageIds = new Set<string>();
  for (const draft of newestFirst) {
    const pageIds = draft.pages.map(({ id }) => id);
    const sharedPageIds = pageIds.filter((id) => ownedPageIds.has(id));
    for (const id of pageIds) ownedPageIds.add(id);
    if (sharedPageIds.length === 0) continue;
    // After a failed write the state in memory is correct, and the next launch repeats the write.
    await removePages(runtime, draft.id, sharedPageIds).catch(() => undefined);
  }
}
