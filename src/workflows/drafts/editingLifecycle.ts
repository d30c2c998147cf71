import type { Runtime } from '../runtime';
import { discardDraft } from './discardDraft';
import { changeDraftState } from './draftLifecycle';

/** Returns a Draft from Review to `editing`, unless it is being saved. */
export async function resumeEditing(runtime: Runtime, draftId: string): Promise<void> {
  runtime.pageQueue.prioritizeDraft(draftId);
  const state = runtime.stores.drafts.findRecord(draftId)?.state;
  if (state === 'reviewing' || state === 'failed') {
    await changeDraftState(runtime, draftId, 'editing');
  }
}

export async function discardDraftIfEmpty(runtime: Runtime, draftId: string): Promise<void> {
  const draft = runtime.stores.drafts.findRecord(draftId);
  if (draft?.pages.length === 0) await discardDraft(runtime, draftId);
}
