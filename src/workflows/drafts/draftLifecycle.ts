import {
  createDraft,
  transitionDraft,
  type DraftEdits,
  type DraftState,
} from '../../core/model/draft';
import { createId } from '../../core/model/id';
import { removeMarkup } from '../markup/removeMarkup';
import type { Runtime } from '../runtime';
import { buildOwnerDirectory } from '../storage/storagePaths';

/** Creates an empty Draft for the active Destination, and resolves to its id. */
export async function startDraft({ stores, pageQueue }: Runtime): Promise<string> {
  const draft = createDraft({
    id: createId(),
    kind: 'scan',
    destinationId: stores.settings.getSettings().activeDestinationId,
    createdAt: new Date().toISOString(),
  });
  pageQueue.prioritizeDraft(draft.id);
  await stores.drafts.putRecord(draft);
  return draft.id;
}

export function changeDraftState(
  runtime: Runtime,
  draftId: string,
  state: DraftState,
): Promise<void> {
  return runtime.stores.drafts.updateRecord(draftId, (draft) => transitionDraft(draft, state));
}

/** `changes.properties` is merged by key. An undefined field returns to its suggested value. */
export function updateDraftEdits(
  runtime: Runtime,
  draftId: string,
  changes: Partial<DraftEdits>,
): Promise<void> {
  return runtime.stores.drafts.updateRecord(draftId, (draft) => ({
    ...draft,
    edits: {
      ...draft.edits,
      ...changes,
      properties: { ...draft.edits.properties, ...changes.properties },
    },
  }));
}

/** Removes the Draft's record, its Markup, and the files of its current and deleted pages. */
export async function removeDraft(runtime: Runtime, draftId: string): Promise<void> {
  const { stores, services, detachedPages } = runtime;
  // The Markup is first, because the next launch finishes the removal of a saved Draft only.
  if (stores.markups.findRecord(draftId)) await removeMarkup(runtime, draftId);
  const pageIds = new Set(stores.drafts.findRecord(draftId)?.pages.map(({ id }) => id));
  for (const [pageId, ownerId] of detachedPages) {
    if (ownerId === draftId) pageIds.add(pageId);
  }
  await stores.drafts.removeRecord(draftId);
  for (const pageId of pageIds) {
    detachedPages.delete(pageId);
    await services.fileStorage.removeEntry(buildOwnerDirectory('pages', pageId));
  }
  await services.fileStorage.removeEntry(buildOwnerDirectory('saves', draftId));
}
